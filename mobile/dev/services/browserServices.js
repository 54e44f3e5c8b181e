import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createBrowserServices(apiUrl) {
  return {
    apiUrl,
    sharing,
    tokenStorage,
  };
}

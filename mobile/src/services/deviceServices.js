import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    sharing,
    tokenStorage,
  };
}

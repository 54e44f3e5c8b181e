import { localFiles } from './localFiles';
import { mediaPicker } from './mediaPicker';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createBrowserServices(apiUrl) {
  return {
    apiUrl,
    localFiles,
    mediaPicker,
    sharing,
    tokenStorage,
  };
}

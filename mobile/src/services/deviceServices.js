import { localFiles } from './localFiles';
import { mediaPicker } from './mediaPicker';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    localFiles,
    mediaPicker,
    sharing,
    tokenStorage,
  };
}

import { localFiles } from './localFiles';
import { mediaPicker } from './mediaPicker';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import { VideoPlayer } from './VideoPlayer';
import { createConnection } from '../../src/services/connection';

export function createBrowserServices(apiUrl) {
  return {
    apiUrl,
    connection: createConnection(apiUrl),
    localFiles,
    mediaPicker,
    sharing,
    tokenStorage,
    VideoPlayer,
  };
}

import { localFiles } from './localFiles';
import { mediaPicker } from './mediaPicker';
import { push } from './push';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import { VideoPlayer } from './VideoPlayer';
import { createConnection } from '../../src/services/connection';
import { openSocket } from '../../src/services/openSocket';

export function createBrowserServices(apiUrl) {
  return {
    apiUrl,
    connection: createConnection(apiUrl),
    localFiles,
    mediaPicker,
    openSocket,
    push,
    sharing,
    tokenStorage,
    VideoPlayer,
  };
}

import { createConnection } from './connection';
import { localFiles } from './localFiles';
import { mediaPicker } from './mediaPicker';
import { openSocket } from './openSocket';
import { push } from './push';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import { VideoPlayer } from './VideoPlayer';

export function createDeviceServices(apiUrl) {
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

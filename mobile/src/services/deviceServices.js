import { createConnection } from './connection';
import { documentFiles } from './documentFiles';
import { localFiles } from './localFiles';
import { location } from './location';
import { MapView } from './MapView';
import { mediaPicker } from './mediaPicker';
import { openSocket } from './openSocket';
import { push } from './push';
import { sharing } from './sharing';
import { TimePicker } from './TimePicker';
import { tokenStorage } from './tokenStorage';
import { VideoPlayer } from './VideoPlayer';

export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    connection: createConnection(apiUrl),
    documentFiles,
    localFiles,
    location,
    MapView,
    mediaPicker,
    openSocket,
    push,
    sharing,
    TimePicker,
    tokenStorage,
    VideoPlayer,
  };
}

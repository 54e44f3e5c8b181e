import { createFakeConnection } from './fakeConnection';
import { createFakeMediaServices } from './fakeMediaServices';
import { createFakeRealtimeServices } from './fakeRealtimeServices';
import { createFakeStoreServices } from './fakeStoreServices';

export function createFakeServices() {
  return {
    apiUrl: 'https://api.example.com',
    connection: createFakeConnection(),
    ...createFakeMediaServices(),
    ...createFakeStoreServices(),
    ...createFakeRealtimeServices(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    tokenStorage: {
      readToken: jest.fn(async () => null),
      writeToken: jest.fn(async () => {}),
      deleteToken: jest.fn(async () => {}),
    },
    VideoPlayer: 'VideoPlayer',
  };
}

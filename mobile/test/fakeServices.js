import { createFakeConnection } from './fakeConnection';
import { createFakeMediaServices } from './fakeMediaServices';

export function createFakeServices() {
  return {
    apiUrl: 'https://api.example.com',
    connection: createFakeConnection(),
    ...createFakeMediaServices(),
    sharing: { shareText: jest.fn(async () => {}) },
    tokenStorage: {
      readToken: jest.fn(async () => null),
      writeToken: jest.fn(async () => {}),
      deleteToken: jest.fn(async () => {}),
    },
    VideoPlayer: 'VideoPlayer',
  };
}

import { createFakeConnection } from './fakeConnection';
import { createFakeMediaServices } from './fakeMediaServices';
import { createFakeRealtimeServices } from './fakeRealtimeServices';
import { createFakeStoreServices } from './fakeStoreServices';

function createFakeTokenStorage() {
  const tokensByAccountId = new Map();
  return {
    readToken: jest.fn(async (accountId) => tokensByAccountId.get(accountId) ?? null),
    writeToken: jest.fn(async (accountId, token) => tokensByAccountId.set(accountId, token)),
    deleteToken: jest.fn(async (accountId) => tokensByAccountId.delete(accountId)),
  };
}

export function createFakeServices() {
  return {
    apiUrl: 'https://api.example.com',
    connection: createFakeConnection(),
    ...createFakeMediaServices(),
    ...createFakeStoreServices(),
    ...createFakeRealtimeServices(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    tokenStorage: createFakeTokenStorage(),
    VideoPlayer: 'VideoPlayer',
  };
}

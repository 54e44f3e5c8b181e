export function createFakeRealtimeServices() {
  return {
    openSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    push: {
      getPermission: jest.fn(async () => 'unavailable'),
      requestPermission: jest.fn(async () => 'granted'),
      getDeviceToken: jest.fn(async () => ({ token: 'device-token', platform: 'ios' })),
      addTapListener: jest.fn(() => ({ remove: jest.fn() })),
    },
  };
}

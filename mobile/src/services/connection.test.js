import NetInfo from '@react-native-community/netinfo';

import { createConnection } from './connection';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportReachability(...values) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  values.forEach((isInternetReachable) => listener({ isInternetReachable }));
}

it('checks reachability against the API', () => {
  createConnection('https://api.example.com');

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    useNativeReachability: false,
    reachabilityUrl: 'https://api.example.com/health',
  });
});

it('is online until the first check ends', () => {
  const connection = createConnection('https://api.example.com');

  reportReachability(null);

  expect(connection.getIsOnline()).toBe(true);
});

it('stays offline while a check is in progress', () => {
  const connection = createConnection('https://api.example.com');

  reportReachability(false, null);

  expect(connection.getIsOnline()).toBe(false);
});

it('notifies a subscriber once for each change', () => {
  const listener = jest.fn();
  createConnection('https://api.example.com').subscribe(listener);

  reportReachability(true, false, false, null, true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

import { push } from './push';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'abc' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
}));

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await push.getPermission()).toBe(expectedPermission);
});

it('is unavailable in Expo Go', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);

  expect(await push.getPermission()).toBe('unavailable');
});

it('creates the Android channel when it asks', async () => {
  expect(await push.requestPermission('Avisos')).toBe('granted');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('default', {
    name: 'Avisos',
    importance: 5,
  });
});

it("returns the device token in the API's form", async () => {
  expect(await push.getDeviceToken()).toEqual({ token: 'abc', platform: 'ios' });
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});
  const onTap = jest.fn();

  push.addTapListener(onTap);

  expect(onTap).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

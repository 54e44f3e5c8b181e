import { render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { createDeviceServices } from './src/services/deviceServices';
import { buildAccount } from './test/factories';
import { mockApi } from './test/mockApi';
import { advanceTime, fillField, pressButton, pressControl } from './test/render';
import { findResponse } from './test/routeFixtures';

// The app's own services are real. These libraries need more than the presets' native mocks.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-secure-store');
jest.mock('expo-splash-screen');
jest.mock('expo-video', () => ({}));
jest.mock('react-native-maps', () => 'NativeMapView');
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));

async function startApp() {
  render(<App services={createDeviceServices('https://api.example.com')} />);
  await screen.findAllByRole('button');
  await advanceTime();
}

async function signIn() {
  await pressButton('Sign in');
  await fillField('Email', 'lucia@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
  await advanceTime();
}

beforeEach(async () => {
  global.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  SecureStore.getItemAsync.mockImplementation(
    async () => SecureStore.setItemAsync.mock.lastCall?.[1] ?? null,
  );
  mockApi.onGet().reply(findResponse);
  mockApi.onPost('/auth/login').reply(200, { token: 'session-token', user: buildAccount() });
  await startApp();
});

it('replaces the splash screen with Welcome', () => {
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Browse first' })).toBeOnTheScreen();
});

it('opens an encrypted socket after sign-in', async () => {
  await signIn();

  expect(WebSocket).toHaveBeenCalledWith(expect.stringMatching(/^wss:\/\/api\.example\.com\//));
});

it('restores the session after a restart', async () => {
  await signIn();
  screen.unmount();

  await startApp();

  expect(await screen.findByText('Smoky and steady.')).toBeOnTheScreen();
});

it.each([
  ['Map', 'Use my location'],
  ['Brands', 'Canarias'],
  ['Rondas', 'Amargos del Sur'],
  ['Profile', 'Amargo.'],
])('opens the %s tab', async (tabName, expectedText) => {
  await signIn();

  await pressControl('tab', tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

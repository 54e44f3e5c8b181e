import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { AboutScreen } from './AboutScreen';
import { mockApi } from '../../../test/mockApi';
import { pressControl, renderScreen } from '../../../test/render';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

beforeEach(() => {
  mockApi.onGet('/operator').reply(200, { contactEmail: 'hola@example.com' });
});

it('shows the version of the app', async () => {
  await renderScreen(AboutScreen, { user: null });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

it.each([
  [/^Write to us/, 'mailto:hola@example.com'],
  [/^Cities/, 'https://www.geonames.org'],
])('the link %s opens %s', async (name, expectedUrl) => {
  await renderScreen(AboutScreen);

  await pressControl('link', name);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('shows an error when no app handles the link', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await renderScreen(AboutScreen);

  await pressControl('link', /^Write to us/);

  expect(screen.getByRole('alert')).toHaveTextContent('No app on this phone can open this link.');
});

it('explains a missing contact address', async () => {
  mockApi.onGet('/operator').reply(200, { contactEmail: null });

  await renderScreen(AboutScreen);

  expect(screen.getByText(/hasn't published a contact address/)).toBeOnTheScreen();
});

it('keeps the credits and offers Retry without a connection', async () => {
  mockApi.onGet('/operator').networkError();

  await renderScreen(AboutScreen);

  expect(screen.getByText(/^Adapted from GeoNames/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

import { screen } from '@testing-library/react-native';

import { SettingsScreen } from './SettingsScreen';
import { getRequests, mockApi } from '../../../test/mockApi';
import { pressButton, pressControl, renderScreen } from '../../../test/render';

async function signOut() {
  const result = await renderScreen(SettingsScreen);
  await pressButton('Sign out');
  await pressButton('Sign out');
  return result;
}

it('changes the language', async () => {
  await renderScreen(SettingsScreen);

  await pressButton(/^Language/);
  await pressControl('radio', 'Português');

  expect(screen.getByRole('heading', { name: 'Configurações' })).toBeOnTheScreen();
});

it('changes the appearance', async () => {
  await renderScreen(SettingsScreen);

  await pressButton(/^Appearance/);
  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F2F0E4' });
});

it('revokes the session on sign-out', async () => {
  await signOut();

  expect(getRequests('post', '/auth/logout')[0].headers.Authorization).toBe('Bearer session-token');
});

it('deletes the token on sign-out without a connection', async () => {
  mockApi.onPost('/auth/logout').networkError();

  const { services } = await signOut();

  expect(services.tokenStorage.deleteToken).toHaveBeenCalled();
});

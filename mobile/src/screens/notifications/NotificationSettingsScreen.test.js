import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { createFakeServices } from '../../../test/fakeServices';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { advanceTime, pressButton, renderScreen } from '../../../test/render';

const COMMENT_SETTING_URL = '/me/notification-settings/comment';

function renderSettings(permission = 'granted') {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue(permission);
  mockApi.onGet('/me/notification-settings').reply(200, { mutedTypes: ['reaction'] });
  return renderScreen(NotificationSettingsScreen, { services });
}

async function disableComments() {
  fireEvent(screen.getByLabelText('Comments'), 'valueChange', false);
  await advanceTime();
}

it('shows which types are on', async () => {
  await renderSettings();

  expect(screen.getByLabelText('Reactions')).not.toBeChecked();
  expect(screen.getByLabelText('Ronda check-ins')).toBeChecked();
});

it('saves a toggle', async () => {
  mockApi.onPut(COMMENT_SETTING_URL).reply(204);
  await renderSettings();

  await disableComments();

  expect(getRequestBodies('put', COMMENT_SETTING_URL)).toEqual([{ isEnabled: false }]);
  expect(screen.getByLabelText('Comments')).not.toBeChecked();
});

it('restores a toggle that could not be saved', async () => {
  mockApi.onPut(COMMENT_SETTING_URL).networkError();
  await renderSettings();

  await disableComments();

  expect(screen.getByLabelText('Comments')).toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/^We can't reach Mateada/);
});

it('asks for push permission on request', async () => {
  const { services } = await renderSettings('undetermined');

  await pressButton('Turn on alerts');

  expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
});

it('opens the system settings when push permission is denied', async () => {
  await renderSettings('denied');

  await pressButton('Open phone settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('invites a guest to sign in', async () => {
  await renderScreen(NotificationSettingsScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

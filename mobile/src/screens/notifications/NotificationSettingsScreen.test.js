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

/** `toBeChecked` does not recognize Android's native switch, whose prop is `on`. */
function getSwitchValue(label) {
  const { props } = screen.getByLabelText(label);
  return props.on ?? props.value;
}

async function disableComments() {
  fireEvent(screen.getByLabelText('Comments'), 'valueChange', false);
  await advanceTime();
}

it('shows which types are on', async () => {
  await renderSettings();

  expect(getSwitchValue('Reactions')).toBe(false);
  expect(getSwitchValue('Ronda check-ins')).toBe(true);
});

it('saves a toggle', async () => {
  mockApi.onPut(COMMENT_SETTING_URL).reply(204);
  await renderSettings();

  await disableComments();

  expect(getRequestBodies('put', COMMENT_SETTING_URL)).toEqual([{ isEnabled: false }]);
  expect(getSwitchValue('Comments')).toBe(false);
});

it('restores a toggle that could not be saved', async () => {
  mockApi.onPut(COMMENT_SETTING_URL).networkError();
  await renderSettings();

  await disableComments();

  expect(getSwitchValue('Comments')).toBe(true);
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

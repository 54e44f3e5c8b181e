import { screen } from '@testing-library/react-native';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { getRequests, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';

async function submitPassword(password) {
  const result = await renderScreen(DeleteAccountScreen);
  await fillField('Password', password);
  await pressButton('Delete my account');
  return result;
}

it('removes the account and its token from the phone', async () => {
  mockApi.onDelete('/me', { data: { password: 'yerba con palo' } }).reply(204);

  const { services, store } = await submitPassword('yerba con palo');

  expect(store.getState().auth.account).toBeNull();
  expect(services.tokenStorage.deleteToken).toHaveBeenCalled();
});

it('sends no request without a password', async () => {
  await submitPassword('');

  expect(getRequests('delete', '/me')).toEqual([]);
});

it('shows a wrong password inline and keeps the session', async () => {
  mockApi.onDelete('/me').reply(401, { code: 'wrong_password', fields: ['password'] });

  const { store } = await submitPassword('wrong password');

  expect(screen.getByRole('alert')).toHaveTextContent("That isn't your current password.");
  expect(store.getState().auth.token).toBe('session-token');
});

it('offers Retry without a connection', async () => {
  mockApi.onDelete('/me').networkError();

  await submitPassword('yerba con palo');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('links to the export', async () => {
  const { onNavigate } = await renderScreen(DeleteAccountScreen);

  await pressButton('Export my data first');

  expect(onNavigate).toHaveBeenCalledWith('ExportData', undefined);
});

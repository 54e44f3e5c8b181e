import { screen } from '@testing-library/react-native';

import { ResetPasswordScreen } from './ResetPasswordScreen';
import { buildAccount } from '../../../test/factories';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';

const EMAIL = 'lucia@example.com';

async function fillForm(code) {
  const result = await renderScreen(ResetPasswordScreen, { user: null, params: { email: EMAIL } });
  await fillField('Code', code);
  await fillField('New password', 'yerba sin palo');
  return result;
}

it.each(['01234567', ' 0123 4567 '])('signs in with the code "%s"', async (code) => {
  mockApi
    .onPost('/auth/password-reset', { email: EMAIL, code, newPassword: 'yerba sin palo' })
    .reply(200, { token: 'new-token', user: buildAccount() });
  const { services } = await fillForm(code);

  await pressButton('Save and sign in');

  expect(services.tokenStorage.writeToken).toHaveBeenCalledWith('user-lucia', 'new-token');
});

it('rejects an incomplete code without a request', async () => {
  await fillForm('0123456');

  await pressButton('Save and sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the 8 digits from the email.');
  expect(getRequestBodies('post', '/auth/password-reset')).toEqual([]);
});

it('shows a wrong code inline and keeps the password', async () => {
  mockApi
    .onPost('/auth/password-reset')
    .reply(401, { code: 'invalid_reset_code', fields: ['code'] });
  await fillForm('01234567');

  await pressButton('Save and sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/^This code is wrong or no longer valid/);
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('yerba sin palo');
});

it('clears the code after requesting a new one', async () => {
  mockApi.onPost('/auth/reset-codes', { email: EMAIL }).reply(204);
  await fillForm('01234567');

  await pressButton('Send a new code');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

it('keeps the code when a new one is refused', async () => {
  mockApi.onPost('/auth/reset-codes').reply(429, { code: 'too_many_attempts' });
  await fillForm('01234567');

  await pressButton('Send a new code');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Too many attempts/);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('01234567');
});

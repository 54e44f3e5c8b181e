import { screen } from '@testing-library/react-native';

import { SignInScreen } from './SignInScreen';
import { buildAccount } from '../../../test/factories';
import { mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';

async function submitCredentials() {
  const result = await renderScreen(SignInScreen, { user: null });
  await fillField('Email', 'lucia@example.com');
  await fillField('Password', 'yerba con palo');
  await pressButton('Sign in');
  return result;
}

it('stores the token in the keychain', async () => {
  mockApi.onPost('/auth/login').reply(200, { token: 'new-token', user: buildAccount() });

  const { services } = await submitCredentials();

  expect(services.tokenStorage.writeToken).toHaveBeenCalledWith('user-lucia', 'new-token');
});

it('shows a wrong password inline', async () => {
  mockApi.onPost('/auth/login').reply(401, { code: 'invalid_credentials', fields: ['password'] });

  await submitCredentials();

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password.');
});

it('offers Retry after a timeout', async () => {
  mockApi.onPost('/auth/login').timeout();

  await submitCredentials();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('keeps the form when the server is unreachable', async () => {
  mockApi.onPost('/auth/login').networkError();

  await submitCredentials();

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('yerba con palo');
});

it('passes the typed email to the password reset', async () => {
  const { onNavigate } = await renderScreen(SignInScreen, { user: null });
  await fillField('Email', 'lucia@example.com');

  await pressButton('Forgot password?');

  expect(onNavigate).toHaveBeenCalledWith('ForgotPassword', { email: 'lucia@example.com' });
});

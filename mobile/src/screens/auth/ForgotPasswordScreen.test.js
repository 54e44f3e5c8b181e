import { screen } from '@testing-library/react-native';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { getRequests, mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

async function submitEmail(email) {
  const result = await renderScreen(ForgotPasswordScreen, { user: null, params: { email } });
  await pressButton('Send code');
  return result;
}

it('opens the code form with the trimmed email', async () => {
  mockApi.onPost('/auth/reset-codes', { email: 'lucia@example.com' }).reply(204);

  const { onNavigate } = await submitEmail(' lucia@example.com ');

  expect(onNavigate).toHaveBeenCalledWith('ResetPassword', { email: 'lucia@example.com' });
});

it('sends no request for a malformed email', async () => {
  await submitEmail('lucia');

  expect(getRequests('post', '/auth/reset-codes')).toEqual([]);
});

it('explains that the server cannot send email', async () => {
  mockApi.onPost('/auth/reset-codes').reply(503, { code: 'email_not_configured' });

  await submitEmail('lucia@example.com');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Sending email isn't set up/);
});

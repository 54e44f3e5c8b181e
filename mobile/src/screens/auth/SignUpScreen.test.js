import { screen } from '@testing-library/react-native';

import { SignUpScreen } from './SignUpScreen';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';

async function submitSignUp({ email = 'ana@example.com', password = 'yerba con palo' } = {}) {
  await renderScreen(SignUpScreen, { user: null });
  await fillField('Display name', 'Ana');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

it('sends the form with the current language', async () => {
  await submitSignUp();

  expect(getRequestBodies('post', '/auth/signup')).toEqual([
    { displayName: 'Ana', email: 'ana@example.com', password: 'yerba con palo', language: 'en' },
  ]);
});

it('refuses a password below 8 characters', async () => {
  await submitSignUp({ password: '1234567' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

it('refuses an email without a domain', async () => {
  await submitSignUp({ email: 'ana@' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
});

it('says when the email has an account', async () => {
  mockApi.onPost('/auth/signup').reply(409, { code: 'email_taken', fields: ['email'] });

  await submitSignUp();

  expect(screen.getByRole('alert')).toHaveTextContent('This email already has an account.');
});

it('states that the user accepts the guidelines and the privacy notice', async () => {
  await renderScreen(SignUpScreen, { user: null });

  expect(screen.getByText(/^By creating an account, you accept/)).toBeOnTheScreen();
});

it.each([
  ['Community guidelines', 'Guidelines'],
  ['Privacy notice', 'Privacy'],
])('links to "%s"', async (label, routeName) => {
  const { onNavigate } = await renderScreen(SignUpScreen, { user: null });

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(routeName, undefined);
});

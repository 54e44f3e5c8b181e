import { screen } from '@testing-library/react-native';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, PREVIOUS_SCREEN_TEXT, renderScreen } from '../../../test/render';

async function submitNewPassword(newPassword) {
  await renderScreen(ChangePasswordScreen);
  await fillField('Current password', 'yerba con palo');
  await fillField('New password', newPassword);
  await pressButton('Save password');
}

beforeEach(() => {
  mockApi.onPut('/me/password').reply(204);
});

it('sends the new password with its spaces', async () => {
  await submitNewPassword(' yerba sin palo ');

  expect(getRequestBodies('put', '/me/password')).toEqual([
    { password: 'yerba con palo', newPassword: ' yerba sin palo ' },
  ]);
});

it('closes after saving', async () => {
  await submitNewPassword('yerba sin palo');

  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('rejects a new password of 7 characters', async () => {
  await submitNewPassword('1234567');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

it('shows a wrong password inline and keeps the form', async () => {
  mockApi.onPut('/me/password').reply(401, { code: 'wrong_password', fields: ['password'] });

  await submitNewPassword('yerba sin palo');

  expect(screen.getByRole('alert')).toHaveTextContent("That isn't your current password.");
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('yerba sin palo');
});

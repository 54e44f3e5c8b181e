import { screen } from '@testing-library/react-native';

import { getRequestBodies } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';
import { EditProfileScreen } from './EditProfileScreen';

async function saveBio(bio) {
  await renderScreen(EditProfileScreen);
  await fillField('Bio', bio);
  await pressButton('Save changes');
}

it('sends the edited profile', async () => {
  await saveBio('Dulce.');

  expect(getRequestBodies('patch', '/me')).toMatchObject([{ displayName: 'Lucía', bio: 'Dulce.' }]);
});

it('refuses a bio above 160 characters', async () => {
  await saveBio('a'.repeat(161));

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 160 characters.');
});

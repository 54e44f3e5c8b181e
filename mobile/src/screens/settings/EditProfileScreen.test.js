import { screen } from '@testing-library/react-native';

import { EditProfileScreen } from './EditProfileScreen';
import { buildAccount } from '../../../test/factories';
import { getRequestBodies } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';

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

it.each([
  ['keeps', [], 'media-old'],
  ['replaces', ['Change photo', 'Choose from library'], 'media-1'],
  ['removes', ['Change photo', 'Remove photo'], null],
])('%s the avatar', async (_behavior, buttonNames, expectedMediaId) => {
  const user = buildAccount({ avatarMediaId: 'media-old', avatarUrl: '/media/media-old' });
  await renderScreen(EditProfileScreen, { user });
  for (const name of buttonNames) await pressButton(name);

  await pressButton('Save changes');

  expect(getRequestBodies('patch', '/me')).toMatchObject([{ avatarMediaId: expectedMediaId }]);
});

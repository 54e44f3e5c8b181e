import { screen } from '@testing-library/react-native';

import { BlockedUsersScreen } from './BlockedUsersScreen';
import { OTHER_USER } from '../../../test/communityFactories';
import { mockApi, mockList } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

async function unblockUser() {
  mockList('/blocks', [OTHER_USER]);
  await renderScreen(BlockedUsersScreen);
  mockList('/blocks', []);
  await pressButton('Unblock, Thiago');
  await pressButton('Unblock');
}

it('shows the empty state after the last user is unblocked', async () => {
  mockApi.onDelete('/blocks/user-thiago').reply(204);

  await unblockUser();

  expect(screen.getByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it('keeps the row and shows why unblocking failed', async () => {
  mockApi.onDelete('/blocks/user-thiago').networkError();

  await unblockUser();

  expect(screen.getByText('Thiago')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^We can't reach Mateada/);
});

it('invites a guest to sign in', async () => {
  await renderScreen(BlockedUsersScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { FollowListScreen } from './FollowListScreen';
import { buildUserListing } from '../../../test/communityFactories';
import { buildProfile } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { pressButton, pressControl, renderScreen } from '../../../test/render';

function renderList(direction, options) {
  return renderScreen(FollowListScreen, {
    params: { userId: 'user-lucia', direction },
    ...options,
  });
}

beforeEach(() => {
  mockApi.onGet('/users/user-lucia').reply(200, buildProfile());
  mockList('/users/user-lucia/followers', []);
  mockList('/users/user-lucia/following', [buildUserListing({ isFollowed: true })]);
});

it('switches from followers to following', async () => {
  await renderList('followers');

  await pressControl('radio', 'Following');

  expect(screen.getByText('Thiago')).toBeOnTheScreen();
});

it('keeps the row of an unfollowed user, so that the tap can be undone', async () => {
  mockApi.onDelete('/follows/user-thiago').reply(204);
  await renderList('following');
  mockList('/users/user-lucia/following', []);

  await pressButton('Following, Thiago');

  expect(screen.getByRole('button', { name: 'Follow, Thiago' })).toBeOnTheScreen();
});

it('leads from an own empty list to the search', async () => {
  const { onNavigate } = await renderList('followers');

  await pressButton('Find drinkers');

  expect(onNavigate).toHaveBeenCalledWith('UserSearch', undefined);
});

it('invites a guest to sign in', async () => {
  await renderList('followers', { user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { UserSearchScreen } from './UserSearchScreen';
import { buildUserListing } from '../../../test/communityFactories';
import { getRequests, mockApi, mockList } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/render';

beforeEach(() => {
  mockList('/me/suggested-users', [buildUserListing()]);
  mockList('/users', [buildUserListing({ id: 'user-kasia', displayName: 'Kasia' })]);
});

it('follows a suggested user', async () => {
  mockApi.onPost('/follows').reply(204);
  await renderScreen(UserSearchScreen);

  await pressButton('Follow, Thiago');

  expect(screen.getByRole('button', { name: 'Following, Thiago' })).toBeOnTheScreen();
});

it('prompts for a name when there are no suggestions', async () => {
  mockList('/me/suggested-users', []);

  await renderScreen(UserSearchScreen);

  expect(screen.getByText('Type a name to find your friends')).toBeOnTheScreen();
});

it('sends one request after typing stops', async () => {
  await renderScreen(UserSearchScreen);

  for (const text of ['k', 'ka', 'kas ']) await fillField('Search by name', text);

  expect(await screen.findByText('Kasia')).toBeOnTheScreen();
  expect(getRequests('get', '/users').map(({ params }) => params.query)).toEqual(['kas']);
});

it('opens the profile of a result', async () => {
  const { onNavigate } = await renderScreen(UserSearchScreen);
  await fillField('Search by name', 'kas');

  await pressButton(/^Kasia/);

  expect(onNavigate).toHaveBeenCalledWith('UserProfile', { userId: 'user-kasia' });
});

it('says when nobody matches', async () => {
  mockList('/users', []);
  await renderScreen(UserSearchScreen);

  await fillField('Search by name', 'zzz');

  expect(await screen.findByText('Nobody by that name')).toBeOnTheScreen();
});

it('offers Retry when the search fails', async () => {
  mockApi.onGet('/users').networkError();
  await renderScreen(UserSearchScreen);

  await fillField('Search by name', 'kas');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('invites a guest to sign in', async () => {
  await renderScreen(UserSearchScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { UserProfileScreen } from './UserProfileScreen';
import { OTHER_USER } from '../../../test/communityFactories';
import { buildAccount, buildProfile } from '../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import {
  pressButton,
  pressControl,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
} from '../../../test/render';

function mockProfile(overrides) {
  mockApi.onGet('/users/user-thiago').reply(200, buildProfile({ ...OTHER_USER, ...overrides }));
}

function renderProfile(overrides, options) {
  mockProfile(overrides);
  return renderScreen(UserProfileScreen, { params: { userId: 'user-thiago' }, ...options });
}

async function blockUser() {
  await renderProfile();
  await pressButton('More options');
  await pressButton('Block Thiago');
  await pressButton('Block');
}

beforeEach(() => {
  mockApi.onGet('/users/user-thiago/calendar').reply(200, { days: [], currentStreak: 0 });
  mockList('/users/user-thiago/badges', []);
  mockList('/users/user-thiago/checkins', []);
});

it('follows the user and updates the follower count', async () => {
  mockApi.onPost('/follows').reply(204);
  await renderProfile();
  mockProfile({ isFollowed: true, followerCount: 129 });

  await pressButton('Follow, Thiago');

  expect(getRequestBodies('post', '/follows')).toEqual([{ followeeId: 'user-thiago' }]);
  expect(screen.getByText('129 followers')).toBeOnTheScreen();
});

it('rolls back a failed follow with a message', async () => {
  mockApi.onPost('/follows').networkError();
  await renderProfile();

  await pressButton('Follow, Thiago');

  expect(screen.getByRole('button', { name: 'Follow, Thiago' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^We can't reach Mateada/);
});

it('offers to follow a follower back', async () => {
  await renderProfile({ followsViewer: true });

  expect(await screen.findByText('Follow back')).toBeOnTheScreen();
});

it('asks a guest to sign in before following', async () => {
  const { onNavigate } = await renderProfile({}, { user: null });

  await pressButton('Follow, Thiago');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

it.each(['Overview', 'History'])(
  'tells a non-follower why %s has no check-ins',
  async (tabName) => {
    await renderProfile();

    await pressControl('radio', tabName);

    expect(screen.getByText('Follow Thiago to see their check-ins')).toBeOnTheScreen();
  },
);

it('goes back after a confirmed block', async () => {
  mockApi.onPost('/blocks').reply(204);

  await blockUser();

  expect(getRequestBodies('post', '/blocks')).toEqual([{ userId: 'user-thiago' }]);
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('shows why a block failed', async () => {
  mockApi.onPost('/blocks').networkError();

  await blockUser();

  expect(screen.getByRole('alert')).toHaveTextContent(/^We can't reach Mateada/);
});

it('offers neither Follow nor Block on the own profile', async () => {
  await renderProfile({}, { user: buildAccount(OTHER_USER) });

  expect(await screen.findByText('128 followers')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Follow|More options/ })).not.toBeOnTheScreen();
});

it('says when the profile is unavailable', async () => {
  mockApi.onGet('/users/missing').reply(404, { code: 'user_not_found' });

  await renderScreen(UserProfileScreen, { params: { userId: 'missing' } });

  expect(screen.getByText("This profile isn't available.")).toBeOnTheScreen();
});

it('shows neither the wishlist nor the statistics', async () => {
  await renderProfile();

  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(screen.queryByText('Statistics')).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { OwnProfileScreen } from './OwnProfileScreen';
import { buildBadge, buildCheckin, buildProfile, buildReview } from '../../../test/factories';
import { mockApi, mockList } from '../../../test/mockApi';
import { pressButton, pressControl, renderScreen } from '../../../test/render';

beforeEach(() => {
  mockApi.onGet('/users/user-lucia').reply(200, buildProfile());
  mockApi
    .onGet('/users/user-lucia/calendar')
    .reply(200, { days: [{ date: '2027-02-28', checkinCount: 2 }], currentStreak: 6 });
  mockList('/users/user-lucia/badges', [
    buildBadge({ code: 'critic', target: 10, progress: 4, earnedAt: null }),
  ]);
  mockList('/users/user-lucia/checkins', [buildCheckin()]);
  mockList('/users/user-lucia/reviews', [buildReview()]);
});

it('shows the taste profile', async () => {
  await renderScreen(OwnProfileScreen);

  expect(screen.getByRole('img', { name: /^Smoothness 2.8/ })).toBeOnTheScreen();
});

it('shows the current streak', async () => {
  await renderScreen(OwnProfileScreen);

  expect(await screen.findByText('6-day streak')).toBeOnTheScreen();
});

it('shows the progress of a locked badge', async () => {
  await renderScreen(OwnProfileScreen);

  await pressButton('Critic, Not earned yet');

  expect(screen.getByText('4 of 10')).toBeOnTheScreen();
});

it('opens the check-ins of a calendar day', async () => {
  const { onNavigate } = await renderScreen(OwnProfileScreen);
  await pressButton('Previous month');

  await pressButton('28 February 2027, 2 check-ins');

  expect(onNavigate).toHaveBeenCalledWith('DayCheckins', {
    userId: 'user-lucia',
    date: '2027-02-28',
  });
});

it.each([
  ['History', 'On the rambla.'],
  ['Reviews', 'Smoky and steady.'],
])('lists posts under %s', async (tabName, expectedText) => {
  await renderScreen(OwnProfileScreen);

  await pressControl('radio', tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lets a guest open Settings', async () => {
  const { onNavigate } = await renderScreen(OwnProfileScreen, { user: null });

  await pressButton('Settings');

  expect(onNavigate).toHaveBeenCalledWith('Settings', undefined);
});

it.each([
  ['128 followers', 'followers'],
  ['94 following', 'following'],
])('opens the list behind "%s"', async (label, direction) => {
  const { onNavigate } = await renderScreen(OwnProfileScreen);

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith('FollowList', { userId: 'user-lucia', direction });
});

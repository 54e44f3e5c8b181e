import { screen } from '@testing-library/react-native';

import { RootStack } from './RootStack';
import { buildBadge, buildCheckin, buildVariant } from '../../test/factories';
import { mockApi, mockList } from '../../test/mockApi';
import { pressButton, renderWithProviders } from '../../test/render';

it('starts on Welcome after a fresh install', async () => {
  await renderWithProviders(<RootStack />, { user: null });

  expect(screen.getByRole('button', { name: 'Browse first' })).toBeOnTheScreen();
});

it('opens Brands after "Browse first"', async () => {
  await renderWithProviders(<RootStack />, { user: null });

  await pressButton('Browse first');

  expect(screen.getByRole('tab', { name: 'Brands' })).toBeSelected();
});

it('starts on Feed for a signed-in user', async () => {
  await renderWithProviders(<RootStack />);

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});

it('opens sign-in when the session has expired', async () => {
  mockApi.onGet('/feed').reply(401, { code: 'session_expired' });

  await renderWithProviders(<RootStack />);

  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
});

it('shows two earned badges in turn', async () => {
  const earnedBadges = [buildBadge(), buildBadge({ code: 'explorer' })];
  mockList('/me/recent-variants', [buildVariant()]);
  mockApi.onPost('/checkins').reply(201, { post: buildCheckin(), earnedBadges });
  await renderWithProviders(<RootStack />);
  await pressButton('Check in');
  await pressButton('Check in');
  await screen.findByRole('heading', { name: 'First Sip' });

  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Explorer' })).toBeOnTheScreen();
});

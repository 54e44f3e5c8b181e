import { screen } from '@testing-library/react-native';

import { StatisticsScreen } from './StatisticsScreen';
import { buildStatistics } from '../../../test/discoveryFactories';
import { mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';
import { StatisticsPreview } from '../../components/statistics/StatisticsPreview';

beforeEach(() => {
  mockApi.onGet('/me/statistics').reply(200, buildStatistics());
});

it.each([
  'Feb 2027: 0, Mar 2027: 12',
  'Longest streak: 7',
  'Canarias Tradicional: 8',
  'Uruguay: 12',
])('has a chart with the text equivalent "%s"', async (name) => {
  await renderScreen(StatisticsScreen);

  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

it('names the hour with the most check-ins', async () => {
  await renderScreen(StatisticsScreen);

  expect(screen.getByText('Peak: 17:00')).toBeOnTheScreen();
});

it('leads a user without check-ins to the check-in form', async () => {
  mockApi.onGet('/me/statistics').reply(200, buildStatistics({ checkinCount: 0 }));
  const { onNavigate } = await renderScreen(StatisticsScreen);

  await pressButton('Log your first mate');

  expect(onNavigate).toHaveBeenCalledWith('Checkin', undefined);
});

it('offers a guest an account', async () => {
  await renderScreen(StatisticsScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

it('opens from the preview', async () => {
  const { onNavigate } = await renderScreen(StatisticsPreview);

  await pressButton('See all statistics');

  expect(onNavigate).toHaveBeenCalledWith('Statistics', undefined);
});

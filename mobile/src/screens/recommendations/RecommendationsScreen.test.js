import { screen } from '@testing-library/react-native';

import { RecommendationsScreen } from './RecommendationsScreen';
import { buildRecommendations } from '../../../test/discoveryFactories';
import { mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

it('lists the matches on Retry after an error', async () => {
  mockApi.onGet('/me/recommendations').reply(500);
  await renderScreen(RecommendationsScreen);
  mockApi.onGet('/me/recommendations').reply(200, buildRecommendations());

  await pressButton('Retry');

  expect(screen.getByText('Smooth and mild, like Playadito Tradicional')).toBeOnTheScreen();
});

it('shows the empty state without matches', async () => {
  mockApi.onGet('/me/recommendations').reply(200, buildRecommendations({ items: [] }));

  await renderScreen(RecommendationsScreen);

  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
});

it('offers a guest an account', async () => {
  await renderScreen(RecommendationsScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { RecommendationSection } from './RecommendationSection';
import { buildRecommendations } from '../../../test/discoveryFactories';
import { getRequests, mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

function mockRecommendations(overrides) {
  mockApi.onGet('/me/recommendations').reply(200, buildRecommendations(overrides));
}

it('shows the match percentage and the reason', async () => {
  mockRecommendations();

  await renderScreen(RecommendationSection);

  expect(screen.getByText('94% match')).toBeOnTheScreen();
  expect(screen.getByText('Smooth and mild, like Playadito Tradicional')).toBeOnTheScreen();
});

it('opens the recommended variant', async () => {
  mockRecommendations();
  const { onNavigate } = await renderScreen(RecommendationSection);

  await pressButton('Kraus');

  expect(onNavigate).toHaveBeenCalledWith('BrandDetail', {
    brandId: 'brand-kraus',
    variantId: 'variant-kraus',
  });
});

it.each([
  [false, /^Give a yerba you like 4 or 5 stars/],
  [true, /^Nothing with enough ratings/],
])('explains an empty list when hasLikedReviews is %s', async (hasLikedReviews, expectedText) => {
  mockRecommendations({ items: [], hasLikedReviews });

  await renderScreen(RecommendationSection);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers a guest the quiz without requesting recommendations', async () => {
  const { onNavigate } = await renderScreen(RecommendationSection, { user: null });

  await pressButton('Find mine');

  expect(onNavigate).toHaveBeenCalledWith('Quiz', undefined);
  expect(getRequests('get', '/me/recommendations')).toEqual([]);
});

import { screen } from '@testing-library/react-native';

import { VariantReviewsScreen } from './VariantReviewsScreen';
import { buildReview } from '../../../test/factories';
import { mockList } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

function renderReviews(reviews) {
  mockList('/variants/variant-1/reviews', reviews);
  return renderScreen(VariantReviewsScreen, { params: { variantId: 'variant-1' } });
}

it("shows each review's axis ratings", async () => {
  await renderReviews([buildReview({ intensity: 5 })]);

  expect(screen.getByLabelText('Intensity, 5 out of 5')).toBeOnTheScreen();
});

it('leads to Write Review when there are none', async () => {
  const { onNavigate } = await renderReviews([]);

  await pressButton('Write the first review');

  expect(onNavigate).toHaveBeenCalledWith('WriteReview', { variantId: 'variant-1' });
});

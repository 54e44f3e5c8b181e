import { VariantReviewsScreen } from './VariantReviewsScreen';
import { WriteReviewScreen } from './WriteReviewScreen';

export const reviewRoutes = [
  { name: 'VariantReviews', component: VariantReviewsScreen },
  { name: 'WriteReview', component: WriteReviewScreen, isForm: true },
];

import { useTranslation } from 'react-i18next';

import { ReviewForm } from './ReviewForm';
import { useOwnReviewQuery } from './useOwnReviewQuery';
import { useGetVariantQuery } from '../../api/catalog';
import { combineQueries } from '../../api/combineQueries';
import { FormLoader } from '../../components/ui';
import { useQueuedPostSnapshot } from '../../hooks/useQueuedPostSnapshot';
import { getReviewKey } from '../../lib/queuedPosts';

function ReviewFormLoader({ variantId }) {
  const { t } = useTranslation();
  const variantQuery = useGetVariantQuery(variantId);
  const reviewQuery = useOwnReviewQuery(variantId);
  return (
    <FormLoader title={t('reviews.write')} query={combineQueries(variantQuery, reviewQuery)}>
      {([variant, { review, mayBeStale }]) => (
        <ReviewForm variant={variant} review={review} mayBeStale={mayBeStale} />
      )}
    </FormLoader>
  );
}

/** Starts from the user's queued review of `variantId`, or else from the posted one. */
export function WriteReviewScreen({ route }) {
  const { variantId } = route.params;
  const queuedPost = useQueuedPostSnapshot(getReviewKey(variantId));
  if (!queuedPost) return <ReviewFormLoader variantId={variantId} />;
  return <ReviewForm variant={queuedPost.variant} queuedPost={queuedPost} />;
}

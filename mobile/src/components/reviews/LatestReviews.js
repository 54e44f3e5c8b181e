import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../api/pagedQuery';
import { useListVariantReviewsInfiniteQuery } from '../../api/reviews';
import { PostItem } from '../posts/PostItem';
import { PostsSkeleton } from '../posts/PostsSkeleton';
import { QueryView, SectionHeader } from '../ui';
import { NoVariantReviews } from './NoVariantReviews';

const PREVIEW_COUNT = 3;

export function LatestReviews({ variantId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewsQuery = useListVariantReviewsInfiniteQuery(variantId);
  const reviews = getPagedItems(reviewsQuery.currentData);
  const seeAllAction = {
    label: t('common.seeAll'),
    'aria-label': t('reviews.seeAll'),
    onPress: () => navigation.navigate('VariantReviews', { variantId }),
  };

  return (
    <>
      <SectionHeader
        title={t('reviews.title')}
        action={reviews.length > PREVIEW_COUNT ? seeAllAction : undefined}
      />
      <QueryView isCompact query={reviewsQuery} skeleton={<PostsSkeleton postCount={1} />}>
        {() =>
          reviews.length === 0 ? (
            <NoVariantReviews isCompact variantId={variantId} />
          ) : (
            reviews
              .slice(0, PREVIEW_COUNT)
              .map((review) => <PostItem key={review.id} post={review} showsVariant={false} />)
          )
        }
      </QueryView>
    </>
  );
}

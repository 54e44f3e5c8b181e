import { useTranslation } from 'react-i18next';

import { useGetVariantQuery } from '../../api/catalog';
import { useListVariantReviewsInfiniteQuery } from '../../api/reviews';
import { RatingValue } from '../../components/catalog/Rating';
import { VariantBanner } from '../../components/catalog/VariantBanner';
import { PostList } from '../../components/posts/PostList';
import { NoVariantReviews } from '../../components/reviews/NoVariantReviews';
import { Screen, ScreenHeader } from '../../components/ui';

export function VariantReviewsScreen({ route }) {
  const { t } = useTranslation();
  const { variantId } = route.params;
  const { currentData: variant } = useGetVariantQuery(variantId);
  const reviewsQuery = useListVariantReviewsInfiniteQuery(variantId);
  return (
    <Screen>
      <ScreenHeader title={t('reviews.title')} />
      <PostList
        query={reviewsQuery}
        showsVariant={false}
        header={
          variant && (
            <VariantBanner
              variant={variant}
              detail={t('ratings.reviewCount', { count: variant.reviewCount })}
              trailing={<RatingValue rating={variant.rating} />}
            />
          )
        }
        emptyState={<NoVariantReviews variantId={variantId} />}
      />
    </Screen>
  );
}

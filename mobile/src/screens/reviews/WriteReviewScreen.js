import { useTranslation } from 'react-i18next';

import { ReviewForm } from './ReviewForm';
import { useGetVariantQuery } from '../../api/catalog';
import { combineQueries } from '../../api/combineQueries';
import { useFindUserReviewQuery } from '../../api/reviews';
import { FormLoader } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

export function WriteReviewScreen({ route }) {
  const { t } = useTranslation();
  const { variantId } = route.params;
  const user = useCurrentUser();
  const variantQuery = useGetVariantQuery(variantId);
  const reviewQuery = useFindUserReviewQuery({ userId: user?.id, variantId }, { skip: !user });

  return (
    <FormLoader title={t('reviews.write')} query={combineQueries(variantQuery, reviewQuery)}>
      {([variant, review]) => <ReviewForm variant={variant} review={review} />}
    </FormLoader>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAuthGuard } from '../../navigation/AuthGuard';
import { EmptyState } from '../ui';

export function NoVariantReviews({ variantId, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAuth = useAuthGuard();
  const writeReview = () => requireAuth(() => navigation.navigate('WriteReview', { variantId }));
  return (
    <EmptyState
      isCompact={isCompact}
      artwork="gourd"
      title={t('reviews.noneForVariant')}
      actions={[{ label: t('reviews.writeFirst'), onPress: writeReview }]}
    />
  );
}

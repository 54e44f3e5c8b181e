import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { CheckinForm } from './CheckinForm';
import { useRecentVariants } from './useRecentVariants';
import { useGetVariantQuery } from '../../api/catalog';
import { FormLoader } from '../../components/ui';
import { useQueuedPostSnapshot } from '../../hooks/useQueuedPostSnapshot';

/** Preselects `variantId` and `rondaId`. With `queuedPostKey`, it edits a refused check-in. */
export function CheckinScreen({ route }) {
  const { t } = useTranslation();
  const { variantId, rondaId, queuedPostKey } = route.params ?? {};
  const queuedPost = useQueuedPostSnapshot(queuedPostKey);
  const recentVariants = useRecentVariants();
  const variantQuery = useGetVariantQuery(variantId ?? skipToken);

  const renderForm = (variant) => (
    <CheckinForm
      initialVariant={variant}
      initialRondaId={rondaId}
      recentVariants={recentVariants}
      queuedPost={queuedPost}
    />
  );
  if (!variantId) return renderForm(null);
  return (
    <FormLoader title={t('checkins.checkIn')} query={variantQuery}>
      {renderForm}
    </FormLoader>
  );
}

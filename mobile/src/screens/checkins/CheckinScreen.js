import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { CheckinForm } from './CheckinForm';
import { useGetVariantQuery } from '../../api/catalog';
import { useListRecentVariantsQuery } from '../../api/checkins';
import { combineQueries } from '../../api/combineQueries';
import { FormLoader } from '../../components/ui';

/** Preselects `variantId`, or else the variant of the last check-in. */
export function CheckinScreen({ route }) {
  const { t } = useTranslation();
  const variantId = route.params?.variantId;
  const recentQuery = useListRecentVariantsQuery();
  const variantQuery = useGetVariantQuery(variantId ?? skipToken);
  const queries = variantId ? [recentQuery, variantQuery] : [recentQuery];

  return (
    <FormLoader title={t('checkins.checkIn')} query={combineQueries(...queries)}>
      {([recentVariants, variant]) => (
        <CheckinForm
          initialVariant={variant ?? recentVariants[0] ?? null}
          initialRondaId={route.params?.rondaId}
          recentVariants={recentVariants}
        />
      )}
    </FormLoader>
  );
}

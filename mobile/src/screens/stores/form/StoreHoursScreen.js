import { useTranslation } from 'react-i18next';

import { HoursField } from './HoursField';
import { useSetStoreHoursMutation } from '../../../api/stores';
import { AppText, FormScreen, useToast } from '../../../components/ui';
import { useApiForm } from '../../../hooks/useApiForm';

/** Adds hours to a store that has none. */
export function StoreHoursScreen({ route }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [setStoreHours] = useSetStoreHoursMutation();
  const form = useApiForm({
    defaultValues: { hours: null },
    draftKey: `store-hours:${route.params.storeId}`,
    async onSubmit({ hours }) {
      await setStoreHours({ storeId: route.params.storeId, hours }).unwrap();
      showToast(t('storeForm.updated'));
    },
  });

  return (
    <FormScreen title={t('hours.title')} form={form} submitLabel={t('hours.save')}>
      <AppText color="onSurfaceVariant">{t('hours.instructions')}</AppText>
      <HoursField isRequired control={form.control} />
    </FormScreen>
  );
}

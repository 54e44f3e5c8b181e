import { useTranslation } from 'react-i18next';

import { StoreFields } from './StoreFields';
import { buildStoreRequest, buildStoreValues, INLINE_ERROR_FIELDS } from './storeValues';
import { useGetStoreQuery, useUpdateStoreMutation } from '../../../api/stores';
import { FormLoader, FormScreen, useToast } from '../../../components/ui';
import { useApiForm } from '../../../hooks/useApiForm';

function EditStoreForm({ store }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [updateStore] = useUpdateStoreMutation();
  const form = useApiForm({
    defaultValues: buildStoreValues(store),
    draftKey: `store:${store.id}`,
    inlineErrorFields: INLINE_ERROR_FIELDS,
    async onSubmit(values) {
      await updateStore({ storeId: store.id, ...buildStoreRequest(values) }).unwrap();
      showToast(t('storeForm.updated'));
    },
  });

  return (
    <FormScreen title={t('storeForm.editTitle')} form={form} submitLabel={t('common.saveChanges')}>
      <StoreFields form={form} />
    </FormScreen>
  );
}

export function EditStoreScreen({ route }) {
  const { t } = useTranslation();
  const storeQuery = useGetStoreQuery(route.params.storeId);
  return (
    <FormLoader title={t('storeForm.editTitle')} query={storeQuery}>
      {(store) => <EditStoreForm store={store} />}
    </FormLoader>
  );
}

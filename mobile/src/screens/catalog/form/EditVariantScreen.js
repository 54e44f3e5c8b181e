import { useTranslation } from 'react-i18next';

import { VariantFields } from './VariantFields';
import { useGetVariantQuery } from '../../../api/catalog';
import { useUpdateVariantMutation } from '../../../api/catalogEntries';
import { VariantBanner } from '../../../components/catalog/VariantBanner';
import { FormLoader, FormScreen } from '../../../components/ui';
import { useApiForm } from '../../../hooks/useApiForm';

function EditVariantForm({ variant }) {
  const { t } = useTranslation();
  const [updateVariant] = useUpdateVariantMutation();
  const form = useApiForm({
    defaultValues: { name: variant.name, style: variant.style },
    draftKey: `variant:${variant.id}`,
    inlineErrorFields: ['name'],
    onSubmit: (values) => updateVariant({ id: variant.id, ...values }).unwrap(),
  });
  return (
    <FormScreen
      title={t('catalogForm.editVariant')}
      form={form}
      submitLabel={t('common.saveChanges')}
    >
      <VariantBanner variant={variant} />
      <VariantFields control={form.control} />
    </FormScreen>
  );
}

export function EditVariantScreen({ route }) {
  const { t } = useTranslation();
  const variantQuery = useGetVariantQuery(route.params.variantId);
  return (
    <FormLoader title={t('catalogForm.editVariant')} query={variantQuery}>
      {(variant) => <EditVariantForm variant={variant} />}
    </FormLoader>
  );
}

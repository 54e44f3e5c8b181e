import { useTranslation } from 'react-i18next';

import { BrandDetailFields, BrandNameField } from './BrandFields';
import { useGetBrandQuery } from '../../../api/catalog';
import { useUpdateBrandMutation } from '../../../api/catalogEntries';
import { FormLoader, FormScreen } from '../../../components/ui';
import { useApiForm } from '../../../hooks/useApiForm';
import { useLocale } from '../../../i18n/LocaleProvider';
import { getBrandDescription } from '../../../lib/catalogEntries';

function EditBrandForm({ brand }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const [updateBrand] = useUpdateBrandMutation();
  const { id, name, country } = brand;
  const form = useApiForm({
    defaultValues: { name, country, description: getBrandDescription(brand, language) },
    draftKey: `brand:${id}`,
    inlineErrorFields: ['name', 'description'],
    onSubmit: (values) => updateBrand({ id, language, ...values }).unwrap(),
  });
  return (
    <FormScreen
      title={t('catalogForm.editBrand')}
      form={form}
      submitLabel={t('common.saveChanges')}
    >
      <BrandNameField control={form.control} name="name" />
      <BrandDetailFields control={form.control} />
    </FormScreen>
  );
}

export function EditBrandScreen({ route }) {
  const { t } = useTranslation();
  const brandQuery = useGetBrandQuery(route.params.brandId);
  return (
    <FormLoader title={t('catalogForm.editBrand')} query={brandQuery}>
      {(brand) => <EditBrandForm brand={brand} />}
    </FormLoader>
  );
}

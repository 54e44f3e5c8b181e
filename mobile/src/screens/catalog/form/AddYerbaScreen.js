import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BrandDetailFields, BrandNameField } from './BrandFields';
import { BrandSuggestions, VariantSuggestions } from './SimilarEntries';
import { VariantFields } from './VariantFields';
import { useListBrandsQuery } from '../../../api/catalog';
import { useCreateVariantMutation } from '../../../api/catalogEntries';
import { getVariantCallback } from '../../../components/catalog/useAddYerba';
import { FormLoader, FormScreen, Notice, useToast } from '../../../components/ui';
import { useApiForm } from '../../../hooks/useApiForm';
import { useLocale } from '../../../i18n/LocaleProvider';
import { findByName, listSimilarEntries, splitFullName } from '../../../lib/similarNames';
import { capitalizeText } from '../../../lib/text';

/** Closes the form once `variant` is set, and hands it to the form's opener. */
function useFormResult(variant) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!variant) return;
    const callback = getVariantCallback();
    if (callback) {
      navigation.goBack();
      callback(variant);
    } else {
      const params = { brandId: variant.brand.id, variantId: variant.id };
      navigation.dispatch(StackActions.replace('BrandDetail', params));
    }
  }, [navigation, variant]);
}

function buildDefaultValues(brands, searchText) {
  const { brandName, variantName } = splitFullName(
    brands,
    searchText.replace(/\S+/g, capitalizeText),
  );
  return { brandName, name: variantName, style: 'traditional', country: '', description: '' };
}

function AddYerbaForm({ brands, searchText }) {
  const { t } = useTranslation();
  const { formatCountry, language } = useLocale();
  const { showToast } = useToast();
  const [createVariant] = useCreateVariantMutation();
  const [resultVariant, setResultVariant] = useState(null);
  useFormResult(resultVariant);

  const form = useApiForm({
    defaultValues: buildDefaultValues(brands, searchText),
    inlineErrorFields: ['name'],
    draftKey: `yerba:${searchText}`,
    async onSubmit({ brandName, country, description, ...variant }) {
      const newBrand = { name: brandName, country, description, language };
      const brand = findByName(brands, brandName)?.id ?? newBrand;
      const savedVariant = await createVariant({ ...variant, brand }).unwrap();
      showToast(
        t(savedVariant.status === 'pending' ? 'catalogForm.added' : 'catalogForm.alreadyListed'),
      );
      setResultVariant(savedVariant);
    },
  });
  const [brandName, variantName] = useWatch({ control: form.control, name: ['brandName', 'name'] });
  const listedBrand = findByName(brands, brandName);
  const similarBrands = listedBrand ? [] : listSimilarEntries(brands, brandName);
  const listedVariants = listedBrand?.variants ?? similarBrands.flatMap((brand) => brand.variants);

  const { resetField, setValue } = form;
  const selectBrand = useCallback(
    (brand) => {
      // The country field unmounts, and its error would remain.
      resetField('country');
      setValue('brandName', brand.name, { shouldValidate: true });
    },
    [resetField, setValue],
  );

  return (
    <FormScreen
      title={t('catalogForm.addTitle')}
      form={form}
      submitLabel={t('catalogForm.add')}
      confirmsDiscard={!resultVariant}
      closesOnSave={false}
    >
      <BrandNameField
        control={form.control}
        name="brandName"
        hint={
          listedBrand &&
          t('catalogForm.listedBrand', { country: formatCountry(listedBrand.country) })
        }
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <BrandSuggestions brands={similarBrands} onSelect={selectBrand} />
      <VariantFields control={form.control}>
        <VariantSuggestions
          variants={listSimilarEntries(listedVariants, variantName)}
          onSelect={setResultVariant}
        />
      </VariantFields>
      {!listedBrand && <BrandDetailFields control={form.control} />}
      <Notice message={t('catalogForm.approvalNotice')} />
    </FormScreen>
  );
}

export function AddYerbaScreen({ route }) {
  const { t } = useTranslation();
  const brandsQuery = useListBrandsQuery();
  return (
    <FormLoader title={t('catalogForm.addTitle')} query={brandsQuery}>
      {(brands) => <AddYerbaForm brands={brands} searchText={route.params.searchText} />}
    </FormLoader>
  );
}

import { getAlpha2Codes } from 'i18n-iso-countries/index';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../../api/inputLimits.json';
import { FormTextField, PickerField } from '../../../components/ui';
import { useLocale } from '../../../i18n/LocaleProvider';
import { listCountries } from '../../../lib/catalog';

// XK is not assigned in ISO 3166-1, so the server refuses it.
const ORIGINS = Object.keys(getAlpha2Codes())
  .filter((country) => country !== 'XK')
  .map((country) => ({ country }));

export function BrandNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('catalogForm.brand')}
      limits={inputLimits.BrandRequest.name}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function BrandDetailFields({ control }) {
  const { t } = useTranslation();
  const { formatCountry } = useLocale();
  const options = useMemo(
    () =>
      listCountries(ORIGINS, formatCountry).map((value) => ({
        value,
        label: formatCountry(value),
      })),
    [formatCountry],
  );
  return (
    <>
      <PickerField
        control={control}
        name="country"
        label={t('catalogForm.country')}
        options={[{ value: '', label: t('catalogForm.chooseCountry') }, ...options]}
        requiredMessage={t('catalogForm.countryRequired')}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('catalogForm.description')}
        limits={inputLimits.BrandRequest.description}
      />
    </>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HoursField } from './HoursField';
import { LocationField } from './LocationField';
import inputLimits from '../../../api/inputLimits.json';
import { FormTextField, PickerField, SectionHeader } from '../../../components/ui';
import { STORE_TYPES } from '../../../lib/stores';

const LIMITS = inputLimits.StoreRequest;

/** `children` render above the hours. */
export function StoreFields({ form: { control, setFocus }, children }) {
  const { t } = useTranslation();
  const isOnline = useWatch({ control, name: 'type' }) === 'online';
  const typeOptions = STORE_TYPES.map((value) => ({ value, label: t(`stores.types.${value}`) }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('storeForm.name')}
        limits={LIMITS.name}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(isOnline ? 'website' : 'address')}
      />
      <PickerField control={control} name="type" label={t('stores.type')} options={typeOptions} />
      {!isOnline && (
        <>
          <FormTextField
            control={control}
            name="address"
            label={t('storeForm.address')}
            placeholder={t('storeForm.addressPlaceholder')}
            limits={{ ...LIMITS.address, minLength: 1 }}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <LocationField control={control} />
        </>
      )}
      <FormTextField
        control={control}
        name="website"
        label={isOnline ? t('stores.website') : t('storeForm.optionalWebsite')}
        placeholder={t('storeForm.websitePlaceholder')}
        limits={{ ...LIMITS.website, minLength: isOnline ? 1 : 0 }}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {children}
      {!isOnline && (
        <>
          <SectionHeader title={t('hours.title')} caption={t('storeForm.optional')} />
          <HoursField control={control} />
        </>
      )}
    </>
  );
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, useActionSheet, useSheet } from '../ui';
import { StorePickerSheet } from './StorePickerSheet';

/** Sets a form's optional `store`, an `{id, name}` or null. */
export function StoreChip({ control }) {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { showActions } = useActionSheet();
  const { field } = useController({ control, name: 'store' });
  const store = field.value;

  const openPicker = () =>
    openSheet(<StorePickerSheet onSelect={({ id, name }) => field.onChange({ id, name })} />);
  const actions = [
    { label: t('storePicker.change'), icon: 'storefront-outline', onPress: openPicker },
    { label: t('storePicker.remove'), icon: 'close', onPress: () => field.onChange(null) },
  ];

  return (
    <Chip
      role="button"
      icon="storefront-outline"
      label={store?.name ?? t('storePicker.add')}
      isSelected={Boolean(store)}
      onPress={store ? () => showActions({ title: store.name, actions }) : openPicker}
    />
  );
}

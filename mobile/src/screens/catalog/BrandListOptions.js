import { useTranslation } from 'react-i18next';

import { Carousel, Chip, useActionSheet } from '../../components/ui';
import { VARIANT_STYLES } from '../../lib/catalogEntries';

const SORT_KEYS = ['name', 'rating', 'reviewCount'];

/** The first of `values` is the default; any other highlights the chip. */
function MenuChip({ title, icon, values, selectedValue, formatValue, onChange }) {
  const { showActions } = useActionSheet();
  const actions = values.map((value) => ({
    label: formatValue(value),
    isSelected: value === selectedValue,
    onPress: () => onChange(value),
  }));
  return (
    <Chip
      role="button"
      icon={icon}
      trailingIcon="chevron-down"
      label={formatValue(selectedValue)}
      aria-label={`${title}: ${formatValue(selectedValue)}`}
      isSelected={selectedValue !== values[0]}
      onPress={() => showActions({ title, actions })}
    />
  );
}

export function BrandListOptions({ sortKey, variantStyle, onChangeSortKey, onChangeVariantStyle }) {
  const { t } = useTranslation();
  return (
    <Carousel>
      <MenuChip
        title={t('brandOptions.sortBy')}
        icon="swap-vertical"
        values={SORT_KEYS}
        selectedValue={sortKey}
        formatValue={(value) => t(`brandOptions.sortKeys.${value}`)}
        onChange={onChangeSortKey}
      />
      <MenuChip
        title={t('brandOptions.style')}
        icon="leaf-outline"
        values={[null, ...VARIANT_STYLES]}
        selectedValue={variantStyle}
        formatValue={(value) => t(value ? `variantStyles.${value}` : 'brandOptions.allStyles')}
        onChange={onChangeVariantStyle}
      />
    </Carousel>
  );
}

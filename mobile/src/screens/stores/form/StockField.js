import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VariantPickerSheet } from '../../../components/catalog/VariantPickerSheet';
import { Chip, Column, Row, SectionHeader, useSheet } from '../../../components/ui';
import { getFullName } from '../../../lib/catalog';

export function StockField({ control }) {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { field } = useController({ control, name: 'variants' });
  const variants = field.value;

  const picker = (
    <VariantPickerSheet
      excludedIds={variants.map(({ id }) => id)}
      preferredBrandId={variants.at(-1)?.brand.id}
      onSelect={(variant) => field.onChange([...variants, variant])}
    />
  );
  return (
    <Column gap="xs">
      <SectionHeader title={t('stock.title')} caption={t('storeForm.optional')} />
      <Row wrap gap="xs">
        {variants.map((variant) => (
          <Chip
            key={variant.id}
            isSelected
            role="button"
            trailingIcon="close"
            label={getFullName(variant)}
            aria-label={t('storeForm.removeBrand', { name: getFullName(variant) })}
            onPress={() => field.onChange(variants.filter(({ id }) => id !== variant.id))}
          />
        ))}
        <Chip
          role="button"
          icon="add"
          label={t('storeForm.addBrand')}
          onPress={() => openSheet(picker)}
        />
      </Row>
    </Column>
  );
}

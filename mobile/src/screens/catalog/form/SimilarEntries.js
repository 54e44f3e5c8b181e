import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { PackTile } from '../../../components/catalog/Pack';
import { VariantOption } from '../../../components/catalog/VariantRow';
import { AppText, Column, ListGroup, ListRow } from '../../../components/ui';
import { useLocale } from '../../../i18n/LocaleProvider';

function SuggestionGroup({ title, entries, renderEntry }) {
  if (entries.length === 0) return null;
  return (
    <Column gap="xs">
      <AppText aria-live="polite" variant="label" color="secondary">
        {title}
      </AppText>
      <ListGroup>{entries.map(renderEntry)}</ListGroup>
    </Column>
  );
}

const BrandSuggestion = memo(function BrandSuggestion({ brand, onSelect }) {
  const { formatCountry } = useLocale();
  return (
    <ListRow
      leading={<PackTile variant={{ brand }} height={48} />}
      title={brand.name}
      subtitle={formatCountry(brand.country)}
      onPress={() => onSelect(brand)}
    />
  );
});

export function BrandSuggestions({ brands, onSelect }) {
  const { t } = useTranslation();
  return (
    <SuggestionGroup
      title={t('catalogForm.similarBrands')}
      entries={brands}
      renderEntry={(brand) => <BrandSuggestion key={brand.id} brand={brand} onSelect={onSelect} />}
    />
  );
}

export function VariantSuggestions({ variants, onSelect }) {
  const { t } = useTranslation();
  return (
    <SuggestionGroup
      title={t('catalogForm.similarVariants')}
      entries={variants}
      renderEntry={(variant) => (
        <VariantOption key={variant.id} variant={variant} onSelect={onSelect} />
      )}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { PackTile } from '../../../components/catalog/Pack';
import { VariantRow } from '../../../components/catalog/VariantRow';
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

export function BrandSuggestions({ brands, onSelect }) {
  const { t } = useTranslation();
  const { formatCountry } = useLocale();
  return (
    <SuggestionGroup
      title={t('catalogForm.similarBrands')}
      entries={brands}
      renderEntry={(brand) => (
        <ListRow
          key={brand.id}
          leading={<PackTile variant={{ brand }} height={48} />}
          title={brand.name}
          subtitle={formatCountry(brand.country)}
          onPress={() => onSelect(brand)}
        />
      )}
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
        <VariantRow key={variant.id} variant={variant} onPress={() => onSelect(variant)} />
      )}
    />
  );
}

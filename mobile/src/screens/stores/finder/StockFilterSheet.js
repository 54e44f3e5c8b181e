import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useListBrandsQuery } from '../../../api/catalog';
import { NoMatchingYerba } from '../../../components/catalog/NoMatchingYerba';
import { PackTile } from '../../../components/catalog/Pack';
import {
  ListRow,
  QueryView,
  RowsSkeleton,
  SearchField,
  Sheet,
  TextButton,
  useActionSheet,
  useBottomInset,
  useSheet,
} from '../../../components/ui';
import { getFullName, searchVariants } from '../../../lib/catalog';
import { matchesSearch } from '../../../lib/text';

/** The brands whose name matches `query`, and the matching variants of the other brands. */
function searchOptions(brands, query) {
  return brands.flatMap((brand) =>
    matchesSearch(brand.name, query) ? [brand] : searchVariants([brand], query),
  );
}

const BrandOption = memo(function BrandOption({ brand, onSelect }) {
  const { t } = useTranslation();
  const { showActions } = useActionSheet();
  const variantActions = brand.variants.map((variant) => ({
    label: variant.name,
    onPress: () => onSelect({ variantId: variant.id }),
  }));
  return (
    <ListRow
      aria-label={brand.name}
      leading={<PackTile variant={{ brand }} height={48} />}
      title={brand.name}
      action={
        brand.variants.length > 1 && (
          <TextButton
            label={t('brands.variantCount', { count: brand.variants.length })}
            onPress={() => showActions({ title: brand.name, actions: variantActions })}
          />
        )
      }
      onPress={() => onSelect({ brandId: brand.id, brandName: brand.name })}
    />
  );
});

const VariantOption = memo(function VariantOption({ variant, onSelect }) {
  return (
    <ListRow
      aria-label={getFullName(variant)}
      leading={<PackTile variant={variant} height={48} />}
      title={variant.brand.name}
      subtitle={variant.name}
      onPress={() => onSelect({ variantId: variant.id })}
    />
  );
});

/** Selects a whole brand, one of its variants, or null. */
export function StockFilterSheet({ onSelect }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const bottomInset = useBottomInset();
  const brandsQuery = useListBrandsQuery();
  const [searchText, setSearchText] = useState('');

  const selectFilter = useCallback(
    (filter) => {
      closeSheet();
      onSelect(filter);
    },
    [closeSheet, onSelect],
  );
  const renderOption = ({ item }) =>
    item.variants ? (
      <BrandOption brand={item} onSelect={selectFilter} />
    ) : (
      <VariantOption variant={item} onSelect={selectFilter} />
    );

  return (
    <Sheet isTall title={t('finder.brandCarried')}>
      <SearchField label={t('brands.search')} value={searchText} onChangeText={setSearchText} />
      <ListRow icon="apps" title={t('finder.anyBrand')} onPress={() => selectFilter(null)} />
      <QueryView query={brandsQuery} skeleton={<RowsSkeleton />}>
        {(brands) => (
          <FlatList
            data={searchOptions(brands, searchText)}
            renderItem={renderOption}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottomInset }}
            ListEmptyComponent={
              <NoMatchingYerba searchText={searchText} onClear={() => setSearchText('')} />
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}

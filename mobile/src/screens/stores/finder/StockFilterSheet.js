import { useState } from 'react';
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
import { searchBrands } from '../../../lib/catalog';

/** Selects a whole brand, one of its variants, or null. */
export function StockFilterSheet({ onSelect }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { showActions } = useActionSheet();
  const bottomInset = useBottomInset();
  const brandsQuery = useListBrandsQuery();
  const [searchText, setSearchText] = useState('');

  function selectFilter(filter) {
    closeSheet();
    onSelect(filter);
  }

  function showVariants(brand) {
    const actions = brand.variants.map((variant) => ({
      label: variant.name,
      onPress: () => onSelect({ variantId: variant.id }),
    }));
    showActions({ title: brand.name, actions });
  }

  const renderBrand = ({ item: brand }) => (
    <ListRow
      aria-label={brand.name}
      leading={<PackTile variant={{ brand }} height={48} />}
      title={brand.name}
      action={
        brand.variants.length > 1 && (
          <TextButton
            label={t('brands.variantCount', { count: brand.variants.length })}
            onPress={() => showVariants(brand)}
          />
        )
      }
      onPress={() => selectFilter({ brandId: brand.id, brandName: brand.name })}
    />
  );

  return (
    <Sheet isTall title={t('finder.brandCarried')}>
      <SearchField label={t('brands.search')} value={searchText} onChangeText={setSearchText} />
      <ListRow icon="apps" title={t('finder.anyBrand')} onPress={() => selectFilter(null)} />
      <QueryView query={brandsQuery} skeleton={<RowsSkeleton />}>
        {(brands) => (
          <FlatList
            data={searchBrands(brands, searchText)}
            renderItem={renderBrand}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottomInset }}
            ListEmptyComponent={<NoMatchingYerba onClear={() => setSearchText('')} />}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

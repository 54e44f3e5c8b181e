import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useListBrandsQuery } from '../../api/catalog';
import { searchVariants } from '../../lib/catalog';
import { QueryView, RowsSkeleton, SearchField, Sheet, useBottomInset, useSheet } from '../ui';
import { NoMatchingYerba } from './NoMatchingYerba';
import { VariantRow } from './VariantRow';

const VariantOption = memo(function VariantOption({ variant, onSelect }) {
  return <VariantRow variant={variant} onPress={() => onSelect(variant)} />;
});

export function VariantPickerSheet({ onSelect, preferredBrandId, excludedIds = [] }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const bottomInset = useBottomInset();
  const brandsQuery = useListBrandsQuery();
  const [searchText, setSearchText] = useState('');

  const selectVariant = useCallback(
    (variant) => {
      closeSheet();
      onSelect(variant);
    },
    [closeSheet, onSelect],
  );

  return (
    <Sheet isTall title={t('brands.pickerTitle')}>
      <SearchField label={t('brands.search')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={brandsQuery} skeleton={<RowsSkeleton />}>
        {(brands) => (
          <FlatList
            data={searchVariants(brands, searchText, preferredBrandId).filter(
              ({ id }) => !excludedIds.includes(id),
            )}
            renderItem={({ item }) => <VariantOption variant={item} onSelect={selectVariant} />}
            ListEmptyComponent={<NoMatchingYerba onClear={() => setSearchText('')} />}
            keyboardShouldPersistTaps="handled"
            windowSize={5}
            contentContainerStyle={{ paddingBottom: bottomInset }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useListBrandsQuery } from '../../api/catalog';
import { searchVariants } from '../../lib/catalog';
import {
  QueryView,
  RowsSkeleton,
  SearchField,
  Sheet,
  TextButton,
  useBottomInset,
  useSheet,
} from '../ui';
import { NoMatchingYerba } from './NoMatchingYerba';
import { useAddYerba } from './useAddYerba';
import { VariantOption } from './VariantRow';

export function VariantPickerSheet({ onSelect, preferredBrandId, excludedIds = [] }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const bottomInset = useBottomInset();
  const brandsQuery = useListBrandsQuery();
  const [searchText, setSearchText] = useState('');
  const isSelectable = ({ id }) => !excludedIds.includes(id);
  const variants = searchVariants(
    brandsQuery.currentData ?? [],
    searchText,
    preferredBrandId,
  ).filter(isSelectable);

  const selectVariant = useCallback(
    (variant) => {
      closeSheet();
      onSelect(variant);
    },
    [closeSheet, onSelect],
  );

  // The form can also return a variant that is already in the catalog.
  function selectAddedVariant(variant) {
    if (isSelectable(variant)) onSelect(variant);
  }
  const addYerba = useAddYerba(selectAddedVariant);

  return (
    <Sheet isTall title={t('brands.pickerTitle')}>
      <SearchField label={t('brands.search')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={brandsQuery} skeleton={<RowsSkeleton />}>
        {() => (
          <FlatList
            data={variants}
            renderItem={({ item }) => <VariantOption variant={item} onSelect={selectVariant} />}
            ListEmptyComponent={
              <NoMatchingYerba
                searchText={searchText}
                onClear={() => setSearchText('')}
                onAdded={selectAddedVariant}
              />
            }
            ListFooterComponent={
              variants.length > 0 && (
                <TextButton
                  label={t('catalogForm.addMissing')}
                  onPress={() => addYerba(searchText)}
                />
              )
            }
            keyboardShouldPersistTaps="handled"
            windowSize={5}
            contentContainerStyle={{ paddingBottom: bottomInset }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import { useSearchStoresQuery } from '../../api/stores';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { SEARCH_RADIUS_KM } from '../../lib/stores';
import {
  DebouncedSearchField,
  EmptyState,
  Notice,
  QueryView,
  RowsSkeleton,
  Sheet,
  useBottomInset,
  useSheet,
} from '../ui';
import { StoreRow } from './StoreRow';

const STORE_COUNT = 30;

function mergeStores(pages) {
  return pages
    .flatMap((page) => page.items)
    .filter((store, index, stores) => stores.findIndex(({ id }) => id === store.id) === index);
}

/** Lists nearby stores. A search by name also finds distant and online ones, after them. */
export function StorePickerSheet({ onSelect }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const bottomInset = useBottomInset();
  const { origin } = useSearchOrigin();
  const [query, setQuery] = useState('');
  const search = { query, limit: STORE_COUNT };
  const nearbyQuery = useSearchStoresQuery(
    origin ? { ...search, origin, radius: SEARCH_RADIUS_KM } : skipToken,
  );
  const nameQuery = useSearchStoresQuery(query ? search : skipToken);
  const storesQuery = combineQueries(
    ...[origin && nearbyQuery, query && nameQuery].filter(Boolean),
  );

  function selectStore(store) {
    closeSheet();
    onSelect(store);
  }

  return (
    <Sheet isTall title={t('storePicker.title')}>
      <DebouncedSearchField label={t('storePicker.search')} onChangeQuery={setQuery} />
      <QueryView query={storesQuery} skeleton={<RowsSkeleton />}>
        {(pages) => (
          <FlatList
            data={mergeStores(pages)}
            renderItem={({ item }) => <StoreRow store={item} onPress={() => selectStore(item)} />}
            ListEmptyComponent={
              <EmptyState
                isCompact
                artwork="sprigs"
                title={query ? t('storePicker.noMatchTitle') : t('storePicker.emptyTitle')}
                message={t('storePicker.emptyMessage')}
              />
            }
            ListFooterComponent={
              pages.some((page) => page.isTruncated) ? (
                <Notice message={t('storePicker.truncated')} />
              ) : null
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottomInset }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

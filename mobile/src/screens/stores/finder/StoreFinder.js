import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_FILTERS } from './filters';
import { FinderToolbar } from './FinderToolbar';
import { NoStoresFound } from './NoStoresFound';
import { OriginPrompt } from './OriginPrompt';
import { StoreList } from './StoreList';
import { StoreMap } from './StoreMap';
import { useFinderOrigin } from './useFinderOrigin';
import { useStoreResults } from './useStoreResults';
import { useGetVariantQuery } from '../../../api/catalog';
import { Notice } from '../../../components/ui';
import { useAuthGuard } from '../../../navigation/AuthGuard';

export function StoreFinder({ initialStore, initialVariantId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAuth = useAuthGuard();
  const location = useFinderOrigin(initialStore);
  const [isList, setIsList] = useState(false);
  const [filters, setFilters] = useState({
    ...DEFAULT_FILTERS,
    stock: initialVariantId ? { variantId: initialVariantId } : null,
    isOnline: initialStore?.type === 'online',
  });
  const { query, stores } = useStoreResults(location.origin, filters);
  const { currentData: variant } = useGetVariantQuery(filters.stock?.variantId ?? skipToken);
  const updateFilters = (changes) => setFilters((previous) => ({ ...previous, ...changes }));

  if (!location.origin && !filters.isOnline) {
    return (
      <OriginPrompt location={location} onShowOnline={() => updateFilters({ isOnline: true })} />
    );
  }

  const page = query.currentData;
  const viewProps = {
    query,
    stores,
    toolbar: (
      <FinderToolbar
        location={location}
        storeCount={page && stores.length}
        isTruncated={page?.isTruncated}
        filters={filters}
        isList={isList}
        onChangeFilters={updateFilters}
        onToggleList={() => setIsList(!isList)}
      />
    ),
    notice: page?.isTruncated && (
      <Notice
        message={t(filters.isOnline ? 'finder.truncatedOnline' : 'finder.truncated', {
          count: page.items.length,
        })}
      />
    ),
    emptyState: (
      <NoStoresFound
        origin={location.origin}
        filters={filters}
        hasClosedMatches={page?.items.length > 0}
        onChangeFilters={updateFilters}
      />
    ),
    onAddStore: () =>
      requireAuth(() => navigation.navigate('AddStore', { isOnline: filters.isOnline, variant })),
  };

  if (filters.isOnline) return <StoreList {...viewProps} />;
  if (isList) {
    const caption = location.isAtPosition ? null : t('finder.distancesFromCenter');
    return <StoreList {...viewProps} caption={caption} />;
  }
  return <StoreMap {...viewProps} location={location} initialStoreId={initialStore?.id} />;
}

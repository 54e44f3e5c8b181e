import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries';
import { useSearchStoresQuery } from '../../api/stores';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { SEARCH_RADIUS_KM } from '../../lib/stores';
import { ListGroup, ListRow, QueryView, RowsSkeleton } from '../ui';
import { StoreRow } from './StoreRow';
import { useOpenMap } from './useOpenMap';

/** The nearest stores that carry a variant, then online ones. It never prompts for location. */
export function VariantStoreList({ variantId, storeCount }) {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const { origin, status } = useSearchOrigin();
  const search = { variantId, limit: storeCount };
  const nearbyQuery = useSearchStoresQuery(
    origin ? { ...search, origin, radius: SEARCH_RADIUS_KM } : skipToken,
  );
  const onlineQuery = useSearchStoresQuery({ ...search, type: 'online' });
  const storesQuery = origin
    ? combineQueries(nearbyQuery, onlineQuery)
    : combineQueries(onlineQuery);
  const showOnMap = () => openMap({ variantId });

  return (
    <QueryView isCompact query={storesQuery} skeleton={<RowsSkeleton rowCount={2} />}>
      {(pages) => (
        <ListGroup>
          {!origin && (
            <ListRow
              hasChevron
              icon="location-outline"
              title={t('whereToBuy.findNearby')}
              subtitle={
                status === 'locating' ? t('location.locating') : t('whereToBuy.findNearbyHint')
              }
              onPress={showOnMap}
            />
          )}
          {nearbyQuery.currentData?.items.length === 0 && (
            <ListRow
              hasChevron
              icon="storefront-outline"
              title={t('whereToBuy.noneNearby')}
              subtitle={t('whereToBuy.noneNearbyHint')}
              onPress={showOnMap}
            />
          )}
          {pages
            .flatMap((page) => page.items)
            .map((store) => (
              <StoreRow key={store.id} store={store} />
            ))}
        </ListGroup>
      )}
    </QueryView>
  );
}

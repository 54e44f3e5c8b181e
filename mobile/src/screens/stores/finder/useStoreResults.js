import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { buildSearchParams } from './filters';
import { useSearchStoresQuery } from '../../../api/stores';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { getOpenStatus } from '../../../lib/openingHours';
import { SEARCH_RADIUS_KM } from '../../../lib/stores';

/** Returns the search's `query`, and the `stores` that remain after "Open now". */
export function useStoreResults(origin, filters) {
  const now = useCurrentMinute();
  const area = filters.isOnline ? {} : origin && { origin, radius: SEARCH_RADIUS_KM };
  const query = useSearchStoresQuery(area ? { ...area, ...buildSearchParams(filters) } : skipToken);
  const matches = query.currentData?.items;
  const requiresOpen = filters.isOpenNow && !filters.isOnline;

  const stores = useMemo(() => {
    const isOpen = ({ hours, timeZone }) => getOpenStatus(hours, timeZone, now).status === 'open';
    return (matches ?? []).filter((store) => !requiresOpen || isOpen(store));
  }, [matches, requiresOpen, now]);

  return { query, stores };
}

import { isFulfilled } from '@reduxjs/toolkit';

import { findCachedData, identifyEntry, listEvictedEndpoints, trimData } from './cachePolicy';
import { baseApi } from '../../api/baseApi';

/**
 * Copies responses into `responseCache`, and gives a query that starts without data its cached
 * data. The request still runs, so every query hook shows cached content and then refreshes it.
 *
 * @param {import('./ResponseCache').ResponseCache} responseCache
 */
export function createResponseCacheMiddleware(responseCache) {
  return ({ dispatch, getState }) => {
    function restoreQuery(query, accountId) {
      const value = findCachedData(responseCache, query, accountId);
      if (value === undefined) return;
      const entry = { endpointName: query.endpointName, arg: query.originalArgs, value };
      dispatch(baseApi.util.upsertQueryEntries([entry], { keepRequestState: true }));
    }

    function syncQuery(query, accountId) {
      if (query.status === 'pending' && query.data === undefined) restoreQuery(query, accountId);

      const identity = identifyEntry(query, accountId);
      if (!identity) return;
      if (query.status === 'fulfilled') {
        responseCache.saveEntry({ ...identity, data: trimData(query.data) });
      } else if (query.error?.status === 404) {
        responseCache.deleteEntry(identity);
      }
    }

    return (next) => (action) => {
      const previousState = getState();
      const result = next(action);
      const { api, auth } = getState();

      if (isFulfilled(action)) {
        const evictedEndpoints = listEvictedEndpoints(action.meta.arg?.endpointName);
        responseCache.deleteEntries((entry) => evictedEndpoints.includes(entry.endpointName));
      }
      for (const [queryKey, query] of Object.entries(api.queries)) {
        const hasChanged = query !== previousState.api.queries[queryKey];
        if (hasChanged) syncQuery(query, auth.account?.id ?? 'guest');
      }
      return result;
    };
  };
}

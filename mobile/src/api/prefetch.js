import { baseApi } from './baseApi';
import { isConnectionError } from './client';
import { formatLocalDate } from '../lib/calendar';

function prefetchQuery(endpointName, argument) {
  return baseApi.util.prefetch(endpointName, argument, {});
}

/** A thunk that starts every request of a profile's overview at once. */
export function prefetchProfile(userId) {
  return (dispatch) => {
    dispatch(prefetchQuery('getProfile', userId));
    dispatch(prefetchQuery('listBadges', userId));
    dispatch(prefetchQuery('getCalendar', { userId, today: formatLocalDate(new Date()) }));
  };
}

/** A thunk that caches what must open without a connection, also on a tab never visited. */
export function prefetchOfflineData(userId) {
  return (dispatch) => {
    dispatch(prefetchQuery('listBrands'));
    if (!userId) return;
    dispatch(prefetchQuery('listRecentVariants'));
    dispatch(prefetchQuery('listJoinedRondas'));
    dispatch(prefetchQuery('listRecommendations'));
    dispatch(prefetchQuery('listWishlist'));
    dispatch(prefetchProfile(userId));
    dispatch(prefetchQuery('listUserReviews', userId));
  };
}

/** A thunk that repeats the queries that got no response. */
export function refetchFailedQueries() {
  return (dispatch, getState) => {
    const queries = Object.values(getState()[baseApi.reducerPath].queries);
    for (const { endpointName, originalArgs, error } of queries) {
      if (!isConnectionError(error)) continue;
      dispatch(baseApi.util.prefetch(endpointName, originalArgs, { force: true }));
    }
  };
}

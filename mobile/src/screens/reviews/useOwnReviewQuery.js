import { useEffect } from 'react';

import { useLazyFindUserReviewQuery } from '../../api/reviews';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';

/**
 * A query whose data is `{review, mayBeStale}`. It waits for a new response, and settles for the
 * cached review only when the app is offline or the request fails.
 */
export function useOwnReviewQuery(variantId) {
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  // A query that is not lazy would return the cached review before its refetch starts.
  const [fetchReview, query] = useLazyFindUserReviewQuery();

  useEffect(() => {
    if (userId) fetchReview({ userId, variantId });
  }, [fetchReview, userId, variantId]);

  if (query.isUninitialized || (query.isFetching && isOnline)) {
    return { currentData: undefined, isFetching: true, refetch: () => {} };
  }
  const mayBeStale = query.isFetching || query.isError;
  return { currentData: { review: query.currentData ?? null, mayBeStale } };
}

import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';
import { prefetchOfflineData, refetchFailedQueries } from '../api/prefetch';

/** Fills the response cache, and refreshes the screens that failed, whenever the app is online. */
export function useOfflineData() {
  const dispatch = useDispatch();
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    dispatch(refetchFailedQueries());
    dispatch(prefetchOfflineData(userId));
  }, [dispatch, isOnline, userId]);
}

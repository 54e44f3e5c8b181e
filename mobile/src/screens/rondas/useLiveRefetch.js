import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

/** Refetches a query when its screen gains focus, and on each feed change while it has focus. */
export function useLiveRefetch({ refetch }) {
  const isFocused = useIsFocused();
  const feedRevision = useSelector((state) => state.feedRevision);
  useEffect(() => {
    if (isFocused) refetch();
  }, [isFocused, feedRevision, refetch]);
}

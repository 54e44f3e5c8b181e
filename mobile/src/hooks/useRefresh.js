import { useDispatch } from 'react-redux';

import { baseApi } from '../api/baseApi';

/** Returns an `onRefresh` handler for a screen with several queries, which provide `tags`. */
export function useRefresh(tags) {
  const dispatch = useDispatch();
  return async () => {
    dispatch(baseApi.util.invalidateTags(tags));
    const results = await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    return results.find((result) => result.error);
  };
}

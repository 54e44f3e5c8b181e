import { baseApi } from './baseApi';
import { selectIsPostCached } from './posts';

/** A thunk that refetches a cached post. `getPost` copies its counts into every list. */
export function refetchPostCounts(postId) {
  return async (dispatch, getState) => {
    if (!selectIsPostCached(getState(), postId)) return;
    // A request in flight may predate the change. Calls that wait here share the next request.
    await dispatch(baseApi.util.getRunningQueryThunk('getPost', postId));
    dispatch(baseApi.endpoints.getPost.initiate(postId, { forceRefetch: true, subscribe: false }));
  };
}

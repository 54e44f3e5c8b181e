import { baseApi } from './baseApi';
import { sendRequest } from './client';
import { getPagedItems } from './pagedQuery';

/** A query's data is a paged list, an array or one item. */
function listItems(data) {
  if (!data) return [];
  return data.pages ? getPagedItems(data) : [data].flat();
}

function selectQueries(state) {
  return Object.values(state[baseApi.reducerPath].queries);
}

export function selectIsItemCached(state, isMatch) {
  return selectQueries(state).some(({ data }) => listItems(data).some(isMatch));
}

/** A thunk that passes a mutable draft of every cached item that satisfies `isMatch` to `updateItem`. */
export function updateCachedItems(isMatch, updateItem) {
  return (dispatch, getState) => {
    for (const { endpointName, originalArgs, data } of selectQueries(getState())) {
      if (!listItems(data).some(isMatch)) continue;
      dispatch(
        baseApi.util.updateQueryData(endpointName, originalArgs, (draft) => {
          for (const item of listItems(draft).filter(isMatch)) updateItem(item);
        }),
      );
    }
  };
}

/** A thunk that refetches every query in use that provides a tag, and drops the unused ones. */
export function invalidateAllTags() {
  return (dispatch, getState) => {
    const tagTypes = Object.keys(getState()[baseApi.reducerPath].provided.tags);
    dispatch(baseApi.util.invalidateTags(tagTypes));
  };
}

/** For a mutation's `queryFn`. Dispatches the `cacheUpdate` thunk if `request` succeeds. */
export async function sendAndUpdateCache(request, cacheUpdate, queryApi) {
  const result = await sendRequest(request, queryApi);
  if (result.error) return result;
  // A query that started before the request would overwrite the update with older data.
  await Promise.all(queryApi.dispatch(baseApi.util.getRunningQueriesThunk()));
  queryApi.dispatch(cacheUpdate);
  return result;
}

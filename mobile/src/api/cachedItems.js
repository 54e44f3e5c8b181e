import { baseApi } from './baseApi';
import { getPagedItems } from './pagedQuery';

/** A query's data is a paged list, an array or one item. */
function listItems(data) {
  if (!data) return [];
  return data.pages ? getPagedItems(data) : [data].flat();
}

/** A thunk that passes a mutable draft of every cached item that satisfies `isMatch` to `updateItem`. */
export function updateCachedItems(isMatch, updateItem) {
  return (dispatch, getState) => {
    const queries = Object.values(getState()[baseApi.reducerPath].queries);
    for (const { endpointName, originalArgs, data } of queries) {
      if (!listItems(data).some(isMatch)) continue;
      dispatch(
        baseApi.util.updateQueryData(endpointName, originalArgs, (draft) => {
          for (const item of listItems(draft).filter(isMatch)) updateItem(item);
        }),
      );
    }
  };
}

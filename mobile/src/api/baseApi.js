import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './client';

const STALE_AFTER_SECONDS = 30;

/** Each resource module injects its endpoints here. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  // Catalog: brands, variants and ratings. Post: one post, by ID. PostList: every list of posts.
  // Profile: data derived from a user's posts.
  tagTypes: ['Catalog', 'Post', 'PostList', 'Profile'],
  endpoints: () => ({}),
});

/** For `invalidatesTags`: a refused or unsent mutation changes nothing, so it refetches nothing. */
export function invalidateOnSuccess(tags) {
  return (_result, error) => (error ? [] : tags);
}

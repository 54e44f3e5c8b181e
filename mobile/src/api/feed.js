import { baseApi } from './baseApi';
import { sendRequest } from './client';
import { definePagedQuery } from './pagedQuery';
import { updateCachedCounts } from './posts';

export const { useListFeedInfiniteQuery, useListNewestPostsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFeed: definePagedQuery(build, {
      query: () => ({ url: '/feed' }),
      providesTags: ['PostList'],
    }),
    /** Reads a list's first page without replacing the list. A new `revision` reads it again. */
    listNewestPosts: build.query({
      async queryFn({ url }, queryApi) {
        const result = await sendRequest({ url }, queryApi);
        result.data?.items.forEach((post) => queryApi.dispatch(updateCachedCounts(post)));
        return result;
      },
      providesTags: ['PostList'],
      keepUnusedDataFor: 0,
    }),
  }),
});

import { baseApi } from './baseApi';
import { definePagedQuery } from './pagedQuery';

export const { useListFeedInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFeed: definePagedQuery(build, {
      query: () => ({ url: '/feed' }),
      providesTags: ['PostList'],
    }),
  }),
});

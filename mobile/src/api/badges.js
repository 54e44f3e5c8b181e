import { baseApi } from './baseApi';

export const { useListBadgesQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBadges: build.query({
      query: (userId) => ({ url: `/users/${userId}/badges` }),
      transformResponse: (page) => page.items,
      providesTags: ['Profile'],
    }),
  }),
});

/** A thunk that always asks the server. */
export function fetchBadges(userId) {
  return baseApi.endpoints.listBadges.initiate(userId, { forceRefetch: true, subscribe: false });
}

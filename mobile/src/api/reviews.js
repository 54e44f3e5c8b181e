import { baseApi, invalidateOnSuccess } from './baseApi';
import { definePagedQuery } from './pagedQuery';

export const {
  useListVariantReviewsInfiniteQuery,
  useListUserReviewsInfiniteQuery,
  useFindUserReviewQuery,
  useSaveReviewMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listVariantReviews: definePagedQuery(build, {
      query: (variantId) => ({ url: `/variants/${variantId}/reviews` }),
      providesTags: ['PostList'],
    }),
    listUserReviews: definePagedQuery(build, {
      query: (userId) => ({ url: `/users/${userId}/reviews` }),
      providesTags: ['PostList'],
    }),
    findUserReview: build.query({
      query: ({ userId, variantId }) => ({
        url: `/users/${userId}/reviews`,
        params: { variantId },
      }),
      transformResponse: (page) => page.items[0] ?? null,
      providesTags: ['PostList'],
    }),
    saveReview: build.mutation({
      /** @param {import('./schema').ReviewRequest} data */
      query: (data) => ({ method: 'POST', url: '/reviews', data }),
      invalidatesTags: invalidateOnSuccess(['Catalog', 'Post', 'PostList', 'Profile']),
    }),
  }),
});

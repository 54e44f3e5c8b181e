import { baseApi, invalidateOnSuccess } from './baseApi';
import { sendRequest, SHORT_TIMEOUT_MS } from './client';
import { definePagedQuery } from './pagedQuery';

/**
 * Also caches the saved review, from which a later offline edit starts.
 * @param {import('./schema').ReviewRequest & {timeout?: number}} argument
 */
async function postReview({ timeout, ...data }, queryApi) {
  const result = await sendRequest({ method: 'POST', url: '/reviews', data, timeout }, queryApi);
  const userId = queryApi.getState().auth.account?.id;
  if (result.data && result.data.post.author.id === userId) {
    const arg = { userId, variantId: data.variantId };
    const entry = { endpointName: 'findUserReview', arg, value: result.data.post };
    queryApi.dispatch(baseApi.util.upsertQueryEntries([entry]));
  }
  return result;
}

export const reviewsApi = baseApi.injectEndpoints({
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
        timeout: SHORT_TIMEOUT_MS,
      }),
      transformResponse: (page) => page.items[0] ?? null,
      providesTags: ['PostList'],
    }),
    saveReview: build.mutation({
      queryFn: postReview,
      invalidatesTags: invalidateOnSuccess(['Catalog', 'Post', 'PostList', 'Profile']),
    }),
  }),
});

export const {
  useListVariantReviewsInfiniteQuery,
  useListUserReviewsInfiniteQuery,
  useFindUserReviewQuery,
  useLazyFindUserReviewQuery,
} = reviewsApi;

/** A thunk that always asks the server. */
export function fetchUserReview(userId, variantId) {
  const options = { forceRefetch: true, subscribe: false };
  return reviewsApi.endpoints.findUserReview.initiate({ userId, variantId }, options);
}

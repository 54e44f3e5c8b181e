import { baseApi, invalidateOnSuccess } from './baseApi';
import { updateCachedItems } from './cachedItems';

/** @typedef {import('./schema').ReviewResponse | import('./schema').CheckinResponse} Post */

export const { useGetPostQuery, useDeletePostMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPost: build.query({
      query: (postId) => ({ url: `/posts/${postId}` }),
      providesTags: (_post, _error, postId) => [{ type: 'Post', id: postId }],
    }),
    deletePost: build.mutation({
      query: (postId) => ({ method: 'DELETE', url: `/posts/${postId}` }),
      invalidatesTags: invalidateOnSuccess(['Catalog', 'PostList', 'Profile']),
    }),
  }),
});

/**
 * A thunk that patches a post in every cached list and detail that holds it.
 * @param {(post: Post) => void} updatePost Mutates a draft.
 */
export function updateCachedPost(postId, updatePost) {
  return updateCachedItems((item) => item.id === postId && 'reactionCounts' in item, updatePost);
}

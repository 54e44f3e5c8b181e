import { baseApi, invalidateOnSuccess } from './baseApi';
import { selectIsItemCached, updateCachedItems } from './cachedItems';
import { sendRequest } from './client';

/** @typedef {import('./schema').ReviewResponse | import('./schema').CheckinResponse} Post */

/** Also copies the post's counts into the lists that hold it, so that every screen agrees. */
async function fetchPost(postId, queryApi) {
  const result = await sendRequest({ url: `/posts/${postId}` }, queryApi);
  if (result.data) queryApi.dispatch(updateCachedCounts(result.data));
  return result;
}

export const { useGetPostQuery, useDeletePostMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPost: build.query({
      queryFn: fetchPost,
      providesTags: (_post, _error, postId) => [{ type: 'Post', id: postId }],
    }),
    deletePost: build.mutation({
      query: (postId) => ({ method: 'DELETE', url: `/posts/${postId}` }),
      invalidatesTags: invalidateOnSuccess(['Catalog', 'PostList', 'Profile']),
    }),
  }),
});

function matchPost(postId) {
  return (item) => item.id === postId && 'reactionCounts' in item;
}

export function selectIsPostCached(state, postId) {
  return selectIsItemCached(state, matchPost(postId));
}

/**
 * A thunk that patches a post in every cached list and detail that holds it.
 * @param {(post: Post) => void} updatePost Mutates a draft.
 */
export function updateCachedPost(postId, updatePost) {
  return updateCachedItems(matchPost(postId), updatePost);
}

/** A thunk that copies a fetched post's counts into the cache. Equal counts re-render nothing. */
export function updateCachedCounts({ id, commentCount, reactionCounts, viewerReaction }) {
  return updateCachedPost(id, (post) => {
    Object.assign(post, { commentCount, viewerReaction });
    Object.assign(post.reactionCounts, reactionCounts);
  });
}

import { baseApi } from './baseApi';
import { sendAndUpdateCache } from './cachedItems';
import { definePagedQuery } from './pagedQuery';
import { updateCachedPost } from './posts';
import { applyReaction } from '../lib/reactions';

export const { useListReactionsInfiniteQuery, useSetReactionMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: ['Reactions'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listReactions: definePagedQuery(build, {
        query: (postId) => ({ url: `/posts/${postId}/reactions` }),
        providesTags: (_data, _error, postId) => [{ type: 'Reactions', id: postId }],
      }),
      setReaction: build.mutation({
        /** A null `kind` removes the reaction. */
        queryFn: ({ postId, kind }, queryApi) =>
          sendAndUpdateCache(
            kind
              ? { method: 'POST', url: '/reactions', data: { postId, kind } }
              : { method: 'DELETE', url: '/reactions', params: { postId } },
            updateCachedPost(postId, (post) => Object.assign(post, applyReaction(post, kind))),
            queryApi,
          ),
        invalidatesTags: (_data, error, { postId }) =>
          error ? [] : [{ type: 'Reactions', id: postId }],
      }),
    }),
  });

import { baseApi } from './baseApi';
import { definePagedQuery } from './pagedQuery';

// Refetching the post updates its comment count in every list.
function invalidateComments(_data, error, { postId }) {
  return error ? [] : ['Comments', 'Post'].map((type) => ({ type, id: postId }));
}

export const { useListCommentsInfiniteQuery, useCreateCommentMutation, useDeleteCommentMutation } =
  baseApi.enhanceEndpoints({ addTagTypes: ['Comments'] }).injectEndpoints({
    endpoints: (build) => ({
      listComments: definePagedQuery(build, {
        query: (postId) => ({ url: `/posts/${postId}/comments` }),
        providesTags: (_data, _error, postId) => [{ type: 'Comments', id: postId }],
      }),
      createComment: build.mutation({
        /** @param {import('./schema').CommentRequest & {postId: string}} argument */
        query: ({ postId, ...data }) => ({
          method: 'POST',
          url: `/posts/${postId}/comments`,
          data,
        }),
        invalidatesTags: invalidateComments,
      }),
      deleteComment: build.mutation({
        /** @param {import('./schema').CommentResponse} comment */
        query: (comment) => ({ method: 'DELETE', url: `/comments/${comment.id}` }),
        invalidatesTags: invalidateComments,
      }),
    }),
  });

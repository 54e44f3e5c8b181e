import { baseApi, invalidateOnSuccess } from './baseApi';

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

import { baseApi, invalidateOnSuccess } from './baseApi';
import { definePagedQuery } from './pagedQuery';

// JoinedRondas: the user's own list. Ronda: every other response that describes a Ronda.
export const RONDA_TAGS = ['JoinedRondas', 'Ronda'];
// Membership decides which posts the user sees, and a post names its Rondas.
export const MEMBERSHIP_TAGS = [...RONDA_TAGS, 'Post', 'PostList', 'Profile'];

export const rondasApi = baseApi.enhanceEndpoints({ addTagTypes: MEMBERSHIP_TAGS });

export const {
  useListJoinedRondasQuery,
  useListPublicRondasInfiniteQuery,
  useGetRondaQuery,
  useListRondaPostsInfiniteQuery,
  useCreateRondaMutation,
  useUpdateRondaMutation,
  useDeleteRondaMutation,
  useRemoveRondaPostMutation,
  useRecordRondaVisitMutation,
} = rondasApi.injectEndpoints({
  endpoints: (build) => ({
    listJoinedRondas: build.query({
      query: () => ({ url: '/me/rondas' }),
      transformResponse: (page) => page.items,
      providesTags: ['JoinedRondas'],
    }),
    listPublicRondas: definePagedQuery(build, {
      /** @param {{query?: string, topic: string | null, excludeJoined?: boolean}} params */
      query: (params) => ({ url: '/rondas', params }),
      providesTags: ['Ronda'],
    }),
    getRonda: build.query({
      query: (rondaId) => ({ url: `/rondas/${rondaId}` }),
      providesTags: ['Ronda'],
    }),
    listRondaPosts: definePagedQuery(build, {
      query: (rondaId) => ({ url: `/rondas/${rondaId}/posts` }),
      providesTags: ['PostList'],
    }),
    createRonda: build.mutation({
      /** @param {import('./schema').RondaRequest} data */
      query: (data) => ({ method: 'POST', url: '/rondas', data }),
      invalidatesTags: invalidateOnSuccess([...RONDA_TAGS, 'Profile']),
    }),
    updateRonda: build.mutation({
      query: ({ rondaId, ...data }) => ({ method: 'PATCH', url: `/rondas/${rondaId}`, data }),
      invalidatesTags: invalidateOnSuccess(MEMBERSHIP_TAGS),
    }),
    deleteRonda: build.mutation({
      query: (rondaId) => ({ method: 'DELETE', url: `/rondas/${rondaId}` }),
      invalidatesTags: invalidateOnSuccess(MEMBERSHIP_TAGS),
    }),
    removeRondaPost: build.mutation({
      query: ({ rondaId, postId }) => ({
        method: 'DELETE',
        url: `/rondas/${rondaId}/posts/${postId}`,
      }),
      invalidatesTags: invalidateOnSuccess(['Post', 'PostList', 'Profile']),
    }),
    recordRondaVisit: build.mutation({
      query: (rondaId) => ({ method: 'POST', url: `/rondas/${rondaId}/visits` }),
      invalidatesTags: invalidateOnSuccess(['JoinedRondas']),
    }),
  }),
});

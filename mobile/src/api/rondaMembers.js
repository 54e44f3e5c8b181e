import { invalidateOnSuccess } from './baseApi';
import { definePagedQuery } from './pagedQuery';
import { MEMBERSHIP_TAGS, RONDA_TAGS, rondasApi } from './rondas';

export const {
  useListRondaMembersInfiniteQuery,
  useListRondaBansInfiniteQuery,
  useJoinPublicRondaMutation,
  useLeaveRondaMutation,
  useRemoveRondaMemberMutation,
  useDeleteRondaBanMutation,
  useTransferRondaMutation,
} = rondasApi.injectEndpoints({
  endpoints: (build) => ({
    listRondaMembers: definePagedQuery(build, {
      query: ({ rondaId, query }) => ({ url: `/rondas/${rondaId}/members`, params: { query } }),
      providesTags: ['Ronda'],
    }),
    listRondaBans: definePagedQuery(build, {
      query: (rondaId) => ({ url: `/rondas/${rondaId}/bans` }),
      providesTags: ['Ronda'],
    }),
    joinPublicRonda: build.mutation({
      query: (rondaId) => ({ method: 'POST', url: `/rondas/${rondaId}/membership` }),
      invalidatesTags: invalidateOnSuccess(MEMBERSHIP_TAGS),
    }),
    leaveRonda: build.mutation({
      query: (rondaId) => ({ method: 'DELETE', url: `/rondas/${rondaId}/membership` }),
      invalidatesTags: invalidateOnSuccess(MEMBERSHIP_TAGS),
    }),
    removeRondaMember: build.mutation({
      query: ({ rondaId, userId }) => ({
        method: 'DELETE',
        url: `/rondas/${rondaId}/members/${userId}`,
      }),
      invalidatesTags: invalidateOnSuccess(RONDA_TAGS),
    }),
    deleteRondaBan: build.mutation({
      query: ({ rondaId, userId }) => ({
        method: 'DELETE',
        url: `/rondas/${rondaId}/bans/${userId}`,
      }),
      invalidatesTags: invalidateOnSuccess(['Ronda']),
    }),
    transferRonda: build.mutation({
      query: ({ rondaId, userId }) => ({
        method: 'PUT',
        url: `/rondas/${rondaId}/owner`,
        data: { userId },
      }),
      invalidatesTags: invalidateOnSuccess(RONDA_TAGS),
    }),
  }),
});

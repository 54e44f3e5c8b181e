import { invalidateOnSuccess } from './baseApi';
import { MEMBERSHIP_TAGS, RONDA_TAGS, rondasApi } from './rondas';

export const {
  useGetInviteQuery,
  useGetInvitedRondaQuery,
  useJoinRondaByCodeMutation,
  useReplaceInviteMutation,
  useSendInviteEmailMutation,
} = rondasApi.injectEndpoints({
  endpoints: (build) => ({
    getInvite: build.query({
      query: (rondaId) => ({ url: `/rondas/${rondaId}/invite` }),
      providesTags: ['Ronda'],
    }),
    getInvitedRonda: build.query({
      query: (code) => ({ url: '/invite/ronda', params: { code } }),
      providesTags: ['Ronda'],
    }),
    joinRondaByCode: build.mutation({
      query: (inviteCode) => ({ method: 'POST', url: '/rondas/join', data: { inviteCode } }),
      invalidatesTags: invalidateOnSuccess(MEMBERSHIP_TAGS),
    }),
    replaceInvite: build.mutation({
      query: (rondaId) => ({ method: 'POST', url: `/rondas/${rondaId}/invite` }),
      invalidatesTags: invalidateOnSuccess(RONDA_TAGS),
    }),
    sendInviteEmail: build.mutation({
      query: ({ rondaId, email }) => ({
        method: 'POST',
        url: `/rondas/${rondaId}/invite/emails`,
        data: { email },
      }),
    }),
  }),
});

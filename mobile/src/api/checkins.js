import { baseApi } from './baseApi';
import { definePagedQuery } from './pagedQuery';

export const checkinsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCheckins: definePagedQuery(build, {
      query: ({ userId, date }) => ({ url: `/users/${userId}/checkins`, params: { date } }),
      providesTags: ['PostList'],
    }),
    getCalendar: build.query({
      query: ({ userId, today }) => ({ url: `/users/${userId}/calendar`, params: { today } }),
      providesTags: ['Profile'],
    }),
    listRecentVariants: build.query({
      query: () => ({ url: '/me/recent-variants' }),
      transformResponse: (page) => page.items,
      providesTags: ['Profile'],
    }),
    createCheckin: build.mutation({
      /** @param {import('./schema').CheckinRequest & {timeout?: number}} argument */
      query: ({ timeout, ...data }) => ({ method: 'POST', url: '/checkins', data, timeout }),
      invalidatesTags: (_result, error) => {
        if (!error) return ['PostList', 'Profile'];
        return error.code === 'not_ronda_member' ? ['JoinedRondas'] : [];
      },
    }),
  }),
});

export const { useListCheckinsInfiniteQuery, useGetCalendarQuery, useListRecentVariantsQuery } =
  checkinsApi;

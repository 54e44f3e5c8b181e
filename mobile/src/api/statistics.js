import { baseApi } from './baseApi';

export const { useGetStatisticsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStatistics: build.query({
      query: (today) => ({ url: '/me/statistics', params: { today } }),
      providesTags: ['Profile'],
    }),
  }),
});

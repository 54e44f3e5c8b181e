import { baseApi, invalidateOnSuccess } from './baseApi';

export const { useCreateReportMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: ['Store', 'StoreList'] })
  .injectEndpoints({
    endpoints: (build) => ({
      createReport: build.mutation({
        /** @param {import('./schema').ReportRequest} data */
        query: (data) => ({ method: 'POST', url: '/reports', data }),
        // A report can close a store.
        invalidatesTags: invalidateOnSuccess(['Store', 'StoreList']),
      }),
    }),
  });

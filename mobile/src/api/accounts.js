import { baseApi } from './baseApi';

const EXPORT_TIMEOUT_MS = 60_000;

export const { useDeleteAccountMutation, useExportAccountMutation, useGetOperatorQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      deleteAccount: build.mutation({
        /** @param {import('./schema').AccountDeletionRequest} data */
        query: (data) => ({ method: 'DELETE', url: '/me', data }),
      }),
      // A mutation, so that the response is never cached.
      exportAccount: build.mutation({
        query: () => ({ url: '/me/export', timeout: EXPORT_TIMEOUT_MS }),
      }),
      getOperator: build.query({
        query: () => ({ url: '/operator', isAnonymous: true }),
      }),
    }),
  });

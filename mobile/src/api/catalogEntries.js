import { baseApi, invalidateOnSuccess } from './baseApi';
import { invalidateAllTags, sendAndUpdateCache } from './cachedItems';

/** Posts, stores and recommendations all contain the names of brands and variants. */
function sendUpdate(url, data, queryApi) {
  return sendAndUpdateCache({ method: 'PUT', url, data }, invalidateAllTags(), queryApi);
}

export const { useCreateVariantMutation, useUpdateBrandMutation, useUpdateVariantMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      createVariant: build.mutation({
        /** @param {import('./schema').VariantRequest} data */
        query: (data) => ({ method: 'POST', url: '/variants', data }),
        invalidatesTags: invalidateOnSuccess(['Catalog']),
      }),
      updateBrand: build.mutation({
        queryFn: ({ id, ...data }, queryApi) => sendUpdate(`/brands/${id}`, data, queryApi),
      }),
      updateVariant: build.mutation({
        queryFn: ({ id, ...data }, queryApi) => sendUpdate(`/variants/${id}`, data, queryApi),
      }),
    }),
  });

import { baseApi, invalidateOnSuccess } from './baseApi';
import { roundPosition } from '../lib/geo';

/** Every request with a position or a city name is anonymous, so neither is tied to an account. */
export function buildSearchRequest(url, { origin, ...params } = {}) {
  return { url, params: { ...params, ...(origin && roundPosition(origin)) }, isAnonymous: true };
}

/** A mutation that responds with the store, which then replaces the cached one. */
function defineStoreMutation(build, query) {
  return build.mutation({
    async queryFn(argument, { dispatch }, _options, sendRequest) {
      const result = await sendRequest(query(argument));
      if (result.data) {
        const entry = { endpointName: 'getStore', arg: result.data.id, value: result.data };
        dispatch(baseApi.util.upsertQueryEntries([entry]));
      }
      return result;
    },
    invalidatesTags: invalidateOnSuccess(['StoreList']),
  });
}

export const {
  useSearchStoresQuery,
  useFindNearestStoreQuery,
  useFindDuplicateStoresMutation,
  useSearchCitiesQuery,
  useGetStoreQuery,
  useCreateStoreMutation,
  useUpdateStoreMutation,
  useSetStoreHoursMutation,
  useConfirmStoreMutation,
  useConfirmStockMutation,
  useReportStockAbsenceMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Store', 'StoreList'] }).injectEndpoints({
  endpoints: (build) => ({
    searchStores: build.query({
      query: (search) => buildSearchRequest('/stores', search),
      providesTags: ['StoreList'],
    }),
    findNearestStore: build.query({
      query: (search) => buildSearchRequest('/stores/nearest', search),
      providesTags: ['StoreList'],
    }),
    // A mutation, so that its result is never cached.
    findDuplicateStores: build.mutation({
      query: (identity) => buildSearchRequest('/stores/duplicates', identity),
      transformResponse: (page) => page.items,
    }),
    searchCities: build.query({
      query: (search) =>
        search.query
          ? buildSearchRequest('/cities', search)
          : buildSearchRequest('/cities/suggestions'),
      transformResponse: (page) => page.items,
    }),
    getStore: build.query({
      query: (storeId) => ({ url: `/stores/${storeId}` }),
      providesTags: ['Store'],
    }),
    createStore: defineStoreMutation(build, (data) => ({ method: 'POST', url: '/stores', data })),
    updateStore: defineStoreMutation(build, ({ storeId, ...data }) => ({
      method: 'PUT',
      url: `/stores/${storeId}`,
      data,
    })),
    setStoreHours: defineStoreMutation(build, ({ storeId, ...data }) => ({
      method: 'PUT',
      url: `/stores/${storeId}/hours`,
      data,
    })),
    confirmStore: defineStoreMutation(build, (storeId) => ({
      method: 'POST',
      url: `/stores/${storeId}/confirmations`,
    })),
    confirmStock: defineStoreMutation(build, ({ storeId, ...data }) => ({
      method: 'POST',
      url: `/stores/${storeId}/brands`,
      data,
    })),
    reportStockAbsence: defineStoreMutation(build, ({ storeId, variantId }) => ({
      method: 'POST',
      url: `/stores/${storeId}/brands/${variantId}/absences`,
    })),
  }),
});

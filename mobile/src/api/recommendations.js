import { baseApi } from './baseApi';
import { buildSearchRequest } from './stores';

export const {
  useListRecommendationsQuery,
  useGetTasteMatchQuery,
  useListSimilarVariantsQuery,
  useListQuizSuggestionsQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listRecommendations: build.query({
      query: () => ({ url: '/me/recommendations' }),
      providesTags: ['Catalog'],
    }),
    getTasteMatch: build.query({
      query: (variantId) => ({ url: `/variants/${variantId}/match` }),
      providesTags: ['Catalog'],
    }),
    listSimilarVariants: build.query({
      query: ({ variantId, ...area }) => buildSearchRequest(`/variants/${variantId}/similar`, area),
      transformResponse: (page) => page.items,
      providesTags: ['Catalog', 'StoreList'],
    }),
    listQuizSuggestions: build.query({
      query: (answers) => ({ url: '/quiz/suggestions', params: answers }),
      transformResponse: (page) => page.items,
      providesTags: ['Catalog'],
    }),
  }),
});

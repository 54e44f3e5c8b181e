import { baseApi } from './baseApi';

const MAX_PAGE_SIZE = 100;

/** The whole catalog is on the phone, so that search answers at once and without a connection. */
async function fetchAllBrands(_argument, _queryApi, _options, sendRequest) {
  /** @type {import('./schema').BrandResponse[]} */
  const brands = [];
  let cursor;
  do {
    const { data, error } = await sendRequest({
      url: '/brands',
      params: { limit: MAX_PAGE_SIZE, cursor },
    });
    if (error) return { error };
    brands.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { data: brands };
}

export const { useListBrandsQuery, useGetBrandQuery, useGetVariantQuery } = baseApi.injectEndpoints(
  {
    endpoints: (build) => ({
      listBrands: build.query({
        queryFn: fetchAllBrands,
        providesTags: ['Catalog'],
      }),
      getBrand: build.query({
        query: (brandId) => ({ url: `/brands/${brandId}` }),
        providesTags: ['Catalog'],
      }),
      getVariant: build.query({
        query: (variantId) => ({ url: `/variants/${variantId}` }),
        providesTags: ['Catalog'],
      }),
    }),
  },
);

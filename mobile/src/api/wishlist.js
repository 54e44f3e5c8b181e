import { baseApi } from './baseApi';
import { sendAndUpdateCache } from './cachedItems';
import { definePagedQuery } from './pagedQuery';

function updateCachedWishlist(variant, isSaved) {
  return baseApi.util.updateQueryData('listWishlist', undefined, ({ pages }) => {
    for (const page of pages) page.items = page.items.filter(({ id }) => id !== variant.id);
    if (isSaved) pages[0].items.unshift(variant);
  });
}

export const { useListWishlistInfiniteQuery, useSetWishlistItemMutation } = baseApi.injectEndpoints(
  {
    endpoints: (build) => ({
      listWishlist: definePagedQuery(build, {
        query: () => ({ url: '/me/wishlist', params: { limit: 100 } }),
        // A check-in invalidates this tag, and takes its variant off the list.
        providesTags: ['Profile'],
      }),
      setWishlistItem: build.mutation({
        /** @param {{variant: import('./schema').VariantResponse, isSaved: boolean}} argument */
        queryFn: ({ variant, isSaved }, queryApi) =>
          sendAndUpdateCache(
            isSaved
              ? { method: 'POST', url: '/me/wishlist', data: { variantId: variant.id } }
              : { method: 'DELETE', url: `/me/wishlist/${variant.id}` },
            updateCachedWishlist(variant, isSaved),
            queryApi,
          ),
      }),
    }),
  },
);

import { useEffect } from 'react';

import { getPagedItems } from '../../api/pagedQuery';
import { useListWishlistInfiniteQuery } from '../../api/wishlist';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Returns `isInWishlist(variantId)`, and loads every page of the wishlist to answer it. */
export function useIsInWishlist() {
  const user = useCurrentUser();
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } =
    useListWishlistInfiniteQuery(undefined, { skip: !user });

  useEffect(() => {
    if (currentData && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [currentData, hasNextPage, isFetching, isError, fetchNextPage]);

  const variants = getPagedItems(currentData);
  return (variantId) => variants.some(({ id }) => id === variantId);
}

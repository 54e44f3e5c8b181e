/** `stock` is null, `{brandId, brandName}` or `{variantId}`. */
export const DEFAULT_FILTERS = { type: null, stock: null, isOpenNow: false, isOnline: false };

/** The filters that the server applies. */
export function buildSearchParams({ type, stock, isOnline }) {
  return {
    type: isOnline ? 'online' : (type ?? undefined),
    brandId: stock?.brandId,
    variantId: stock?.variantId,
  };
}

import { getFullName } from '../../../lib/catalog';

/** `stock` is null, or has a `label` and either a `brandId` or a `variantId`. */
export const DEFAULT_FILTERS = { type: null, stock: null, isOpenNow: false, isOnline: false };

export function buildVariantFilter(variant) {
  return { label: getFullName(variant), variantId: variant.id };
}

/** The filters that the server applies. */
export function buildSearchParams({ type, stock, isOnline }) {
  return {
    type: isOnline ? 'online' : (type ?? undefined),
    brandId: stock?.brandId,
    variantId: stock?.variantId,
  };
}

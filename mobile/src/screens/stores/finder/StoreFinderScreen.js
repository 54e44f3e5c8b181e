import { StoreFinder } from './StoreFinder';

/** Each `openMap` call resets the search, to one store or to the stores that carry one variant. */
export function StoreFinderScreen({ route }) {
  const { store, variantId, openedAt } = route.params ?? {};
  return <StoreFinder key={openedAt} initialStore={store} initialVariantId={variantId} />;
}

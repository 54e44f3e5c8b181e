import { skipToken } from '@reduxjs/toolkit/query';

import { StoreFinder } from './StoreFinder';
import { useGetVariantQuery } from '../../../api/catalog';
import { useGetStoreQuery } from '../../../api/stores';

/** Each `openMap` call resets the search, to one store or to the stores that carry one variant. */
export function StoreFinderScreen({ route }) {
  const { storeId, variantId, openedAt } = route.params ?? {};
  const { currentData: store } = useGetStoreQuery(storeId ?? skipToken);
  const { currentData: variant } = useGetVariantQuery(variantId ?? skipToken);
  return (
    <StoreFinder
      key={[openedAt, store?.id, variant?.id].join()}
      initialStore={store}
      initialVariant={variant}
    />
  );
}

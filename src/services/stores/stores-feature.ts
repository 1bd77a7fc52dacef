import type { Feature } from '@/services/account/feature';
import { productsQuery } from '@/services/products/product-queries';

import { followWrite } from './follow-write';
import { followedStoresQuery, nearbyStoresQuery, onlineStoresQuery } from './store-queries';

export const storesFeature: Feature = {
  writes: [followWrite],
  // Everything that a report needs, so that a later cold start without network can file one.
  catchUp: ({ queryClient }) =>
    Promise.all([
      queryClient.prefetchQuery(productsQuery),
      queryClient.prefetchQuery(nearbyStoresQuery),
      queryClient.prefetchQuery(onlineStoresQuery),
      queryClient.prefetchQuery(followedStoresQuery),
    ]),
};

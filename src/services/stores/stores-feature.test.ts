import { listFollowedStores, listNearbyStores, listOnlineStores, listProducts } from '@/api';
import { productsQuery } from '@/services/products/product-queries';
import { openTestAccount } from '@/testing/test-account';

import { followedStoresQuery, nearbyStoresQuery, onlineStoresQuery } from './store-queries';
import { storesFeature } from './stores-feature';

jest.mock('@/api');
jest.useFakeTimers();

test('a connection saves the products and stores that a cold start needs for a report', async () => {
  listProducts.mockResolvedValue({ data: ['product'] });
  listNearbyStores.mockResolvedValue({ data: ['nearby'] });
  listOnlineStores.mockResolvedValue({ data: ['online'] });
  listFollowedStores.mockResolvedValue({ data: ['followed'] });
  const account = await openTestAccount([storesFeature]);
  await storesFeature.catchUp(account);
  await jest.advanceTimersByTimeAsync(2_000);
  await account.close();

  const { queryClient } = await openTestAccount([storesFeature], { adapters: account.adapters });

  const queries = [productsQuery, nearbyStoresQuery, onlineStoresQuery, followedStoresQuery];
  expect(queries.flatMap(({ queryKey }) => queryClient.getQueryData(queryKey))).toEqual([
    'product',
    'nearby',
    'online',
    'followed',
  ]);
});

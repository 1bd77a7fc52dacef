import { queryOptions, useQuery } from '@tanstack/react-query';

import { getProduct, listShelfPrices } from '@/api';
import { getOriginParameters } from '@/services/stores/origin';

export const PRICES_KEY = ['prices'];

export function createShelfPricesQuery(storeId: string) {
  return queryOptions({
    queryKey: [...PRICES_KEY, 'store', storeId],
    queryFn: async ({ signal }) =>
      (await listShelfPrices({ path: { store_id: storeId }, signal })).data,
    // A restock report can carry prices too, so each visit checks for new ones.
    staleTime: 0,
  });
}

export function useProductDetail(productId: string) {
  return useQuery({
    queryKey: [...PRICES_KEY, 'product', productId],
    async queryFn({ client, signal }) {
      const query = getOriginParameters(client);
      return (await getProduct({ path: { product_id: productId }, query, signal })).data;
    },
    staleTime: 0,
  });
}

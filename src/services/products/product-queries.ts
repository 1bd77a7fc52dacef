import { queryOptions, useQuery } from '@tanstack/react-query';

import { listProducts } from '@/api';

const CATALOGUE_STALE_TIME_MS = 5 * 60_000;

export const productsQuery = queryOptions({
  queryKey: ['products'],
  queryFn: async ({ signal }) => (await listProducts({ signal })).data,
  staleTime: CATALOGUE_STALE_TIME_MS,
});

/** The whole catalogue, newest first. It is prefetched, so it is there offline. */
export function useProducts() {
  return useQuery(productsQuery);
}

export function useCatalogueProduct(productId: string) {
  return useProducts().data?.find(({ id }) => id === productId);
}

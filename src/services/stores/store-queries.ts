import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  countStoresByRadius,
  getStore,
  listFollowedStores,
  listNearbyStores,
  listOnlineStores,
  type NearbyStore,
  type StoreDetail,
} from '@/api';
import { getStoreDistanceKm } from '@/lib/distance';
import type { Position } from '@/lib/geo';

import { getOriginParameters, NEARBY_STORES_KEY, useOrigin } from './origin';

const STORE_LISTS_KEY = ['stores', 'lists'];

// The key has no origin, so that the last list is still there offline, wherever the user is.
export const nearbyStoresQuery = queryOptions({
  queryKey: NEARBY_STORES_KEY,
  queryFn: async ({ client, signal }) =>
    (await listNearbyStores({ query: getOriginParameters(client), signal })).data,
});

export const onlineStoresQuery = queryOptions({
  queryKey: [...STORE_LISTS_KEY, 'online'],
  queryFn: async ({ signal }) => (await listOnlineStores({ signal })).data,
});

export const followedStoresQuery = queryOptions({
  queryKey: [...STORE_LISTS_KEY, 'followed'],
  queryFn: async ({ signal }) => (await listFollowedStores({ signal })).data,
  // The saved cache can predate a follow that was sent just before the app was closed.
  staleTime: 0,
});

/** The number of stores around the home, for every radius at once. */
export const storeCountsQuery = queryOptions({
  queryKey: ['stores', 'counts'],
  queryFn: async ({ signal }) => (await countStoresByRadius({ signal })).data,
  staleTime: 0,
});

export function applyDistanceFrom<Store extends NearbyStore>(
  origin: Position | null,
  store: Store,
): Store {
  return origin ? { ...store, distanceKm: getStoreDistanceKm(store, origin) } : store;
}

/** Nearest first, from the current position when it is known, even offline. */
export function useNearbyStores() {
  const origin = useOrigin();
  const sortByDistance = useCallback(
    (stores: NearbyStore[]) =>
      stores
        .map((store) => applyDistanceFrom(origin, store))
        .sort((first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0)),
    [origin],
  );
  return useQuery({ ...nearbyStoresQuery, select: sortByDistance });
}

export function useOnlineStores() {
  return useQuery(onlineStoresQuery);
}

export function useFollowedStores() {
  return useQuery(followedStoresQuery);
}

function findListedStore(queryClient: QueryClient, storeId: string) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: STORE_LISTS_KEY })) {
    const store = (query.state.data as NearbyStore[] | undefined)?.find(({ id }) => id === storeId);
    if (!store) continue;
    const detail: StoreDetail = {
      ...store,
      status: 'active',
      url: null,
      positionApproximate: false,
    };
    return { detail, updatedAt: query.state.dataUpdatedAt };
  }
  return undefined;
}

/** A store of a cached list shows at once, and offline, while its details load. */
export function useStore(storeId: string) {
  const queryClient = useQueryClient();
  const origin = useOrigin();
  return useQuery({
    queryKey: ['stores', 'detail', storeId],
    queryFn: async ({ signal }) => (await getStore({ path: { store_id: storeId }, signal })).data,
    initialData: () => findListedStore(queryClient, storeId)?.detail,
    initialDataUpdatedAt: () => findListedStore(queryClient, storeId)?.updatedAt,
    staleTime: 0,
    select: useCallback((store: StoreDetail) => applyDistanceFrom(origin, store), [origin]),
  });
}

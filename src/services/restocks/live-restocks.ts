import type { QueryClient } from '@tanstack/react-query';

import type { Restock, ServerEvent } from '@/api';
import { getStoreDistanceKm } from '@/lib/distance';
import { followedStoresQuery } from '@/services/stores/store-queries';
import { currentUserQuery } from '@/services/users/current-user';

import { addRestock, removeRestock, updateRestock } from './restock-cache';
import { restockKeys } from './restock-keys';

export function isStoreFollowed(queryClient: QueryClient, storeId: string): boolean {
  const stores = queryClient.getQueryData(followedStoresQuery.queryKey) ?? [];
  return stores.some((store) => store.id === storeId);
}

/** Adds `restock` to every cached list and viewport that it belongs to. */
export function receiveRestock(queryClient: QueryClient, restock: Restock): void {
  const user = queryClient.getQueryData(currentUserQuery.queryKey);
  if (!user) return;
  // One event goes to every user, so it has no distance.
  const distanceKm = getStoreDistanceKm(restock.store, user.home.position);
  const isFollowed = isStoreFollowed(queryClient, restock.store.id);
  addRestock(queryClient, { ...restock, store: { ...restock.store, distanceKm } }, isFollowed);
}

export async function refetchRestocks(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: restockKeys.all };
  // An invalidation joins a first load in flight, whose response can predate the connection.
  const firstLoadCount = queryClient.isFetching({
    ...filters,
    predicate: ({ state }) => !state.data,
  });
  await queryClient.invalidateQueries(filters);
  if (firstLoadCount > 0) await queryClient.invalidateQueries(filters);
}

export function applyFeedEvent(queryClient: QueryClient, event: ServerEvent): void {
  if (event.type === 'feed:added') receiveRestock(queryClient, event.restock);
  if (event.type === 'feed:removed') removeRestock(queryClient, event.id);
  if (event.type === 'feed:updated') {
    const { type, ...changes } = event;
    updateRestock(queryClient, changes);
  }
}

import { useMemo } from 'react';

import type { MapStore, MapViewport, Restock } from '@/api';
import type { Bounds } from '@/lib/geo';
import { useMapViewport } from '@/services/restocks/restock-queries';
import type { RestockFilters } from '@/stores/restock-filter-store';

function listRestockedStores(restocks: Restock[]): MapStore[] {
  const storesById = new Map<string, MapStore>();
  for (const { id: restockId, store, soldOut } of restocks) {
    const { id, name, kind, lat, lng } = store;
    if (lat === null || lng === null || soldOut || storesById.has(id)) continue;
    storesById.set(id, { id, name, kind, lat, lng, restockId });
  }
  return [...storesById.values()];
}

/** The stores in `bounds`; until they load, and offline, those of the cached feed. */
export function useViewport(bounds: Bounds, filters: RestockFilters, feed: Restock[] | undefined) {
  const { productTypes, storeKinds, followedOnly } = filters;
  const query = useMapViewport({ ...bounds, productTypes, storeKinds, followedOnly });
  const feedViewport = useMemo<MapViewport>(
    () => ({ stores: listRestockedStores(feed ?? []), clusters: [] }),
    [feed],
  );
  const isOnlineOnly = filters.channel === 'online';
  return { query, viewport: (!isOnlineOnly && query.data) || feedViewport };
}

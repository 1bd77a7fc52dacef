import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { searchStores, type NearbyStore } from '@/api';
import { createFuzzySearch } from '@/lib/fuzzy-search';

import { useOrigin } from './origin';
import {
  applyDistanceFrom,
  useFollowedStores,
  useNearbyStores,
  useOnlineStores,
} from './store-queries';

export const MAX_STORE_RESULT_COUNT = 30;

const DEBOUNCE_DELAY_MS = 200;
const SEARCH_CACHE_TIME_MS = 5 * 60_000;

export interface StoreSearch {
  stores: readonly NearbyStore[];
  isSearching: boolean;
  /** The server is out of reach, so `stores` comes from the cached lists alone. */
  isPartial: boolean;
}

function omitDuplicates(stores: NearbyStore[]): NearbyStore[] {
  return [...new Map(stores.map((store) => [store.id, store])).values()];
}

function createStoreSearch(stores: NearbyStore[]) {
  return createFuzzySearch(omitDuplicates(stores), ({ name, address }) => `${name} ${address}`);
}

/**
 * Answers each keystroke on the device, then with the server's national search. The device searches
 * the previous response and the cached stores, so that a row that still matches stays in place.
 */
export function useStoreSearch(text: string): StoreSearch {
  const query = text.trim();
  const origin = useOrigin();
  const remote = useQuery({
    queryKey: ['stores', 'search', query, origin],
    async queryFn({ signal }) {
      // The next keystroke aborts `signal` during this delay, so that typing sends few requests.
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
      return (await searchStores({ query: { query, ...origin }, signal })).data;
    },
    enabled: query !== '',
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHE_TIME_MS,
    meta: { persist: false },
  });
  const nearby = useNearbyStores().data;
  const followed = useFollowedStores().data;
  const online = useOnlineStores().data;
  const searchKnownStores = useMemo(
    () => createStoreSearch([nearby, followed, remote.data, online].flatMap((list) => list ?? [])),
    [nearby, followed, remote.data, online],
  );

  const response = remote.isPlaceholderData ? undefined : remote.data;
  const isResponsePending = query !== '' && !response;
  const isPartial = isResponsePending && (remote.isPaused || remote.isError);
  const stores = (response ?? searchKnownStores(query))
    .slice(0, MAX_STORE_RESULT_COUNT)
    .map((store) => applyDistanceFrom(origin, store));
  return { stores, isSearching: isResponsePending && !isPartial, isPartial };
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { searchStores, type NearbyStore } from '@/api';
import { createFuzzySearch } from '@/lib/fuzzy-search';

import { useOrigin } from './origin';
import { useFollowedStores, useNearbyStores, useOnlineStores } from './store-queries';

const DEBOUNCE_DELAY_MS = 200;
const SEARCH_CACHE_TIME_MS = 5 * 60_000;

export interface StoreSearch {
  stores: readonly NearbyStore[];
  isSearching: boolean;
  /** The server is out of reach, so `stores` comes from the cached lists alone. */
  isPartial: boolean;
}

function useCachedStoreSearch() {
  const nearby = useNearbyStores().data;
  const followed = useFollowedStores().data;
  const online = useOnlineStores().data;
  return useMemo(() => {
    const stores = [nearby ?? [], followed ?? [], online ?? []].flat();
    const uniqueStores = stores.filter(
      (store, index) => stores.findIndex(({ id }) => id === store.id) === index,
    );
    return createFuzzySearch(uniqueStores, ({ name, address }) => `${name} ${address}`);
  }, [nearby, followed, online]);
}

/** Answers each keystroke from the cached stores, then with the server's national search. */
export function useStoreSearch(text: string): StoreSearch {
  const query = text.trim();
  const origin = useOrigin();
  const searchCachedStores = useCachedStoreSearch();
  const remote = useQuery({
    queryKey: ['stores', 'search', query, origin],
    async queryFn({ signal }) {
      // The next keystroke aborts `signal` during this delay, so that typing sends few requests.
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
      return (await searchStores({ query: { query, ...origin }, signal })).data;
    },
    enabled: query !== '',
    gcTime: SEARCH_CACHE_TIME_MS,
    meta: { persist: false },
  });

  if (remote.data) {
    return { stores: remote.data, isSearching: false, isPartial: false };
  }
  const isPartial = query !== '' && (remote.isPaused || remote.isError);
  return { stores: searchCachedStores(query), isSearching: query !== '' && !isPartial, isPartial };
}

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Database } from '@/database/database';
import { deleteValue, readValue, writeValue } from '@/database/key-value-table';
import { isTransientError } from '@/services/http/api-error';

/** Increment when a cached response changes shape incompatibly. The outbox is not affected. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline writes go through the outbox. Any other mutation fails at once instead of pausing.
      mutations: { networkMode: 'always' },
    },
  });
}

function shouldPersistQuery(query: Query): boolean {
  if (query.state.data === undefined || query.meta?.persist === false) return false;
  return query.isActive() || Date.now() - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS;
}

/** Stores a query whose refetch failed as its last success, since an error does not survive JSON. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Restores the cache from `database` and keeps saving it. Resolves to the stop function. */
export async function persistQueryCache(
  queryClient: QueryClient,
  database: Database,
): Promise<() => void> {
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    persister: createAsyncStoragePersister({
      serialize: serializeCache,
      storage: {
        getItem: (key) => readValue(database, key),
        setItem: (key, value) => writeValue(database, key, value),
        removeItem: (key) => deleteValue(database, key),
      },
    }),
  });
  await restoration;
  return stopPersisting;
}

/** Tells TanStack Query, and through it the outbox and the socket, about the device's state. */
export function connectDeviceState(): void {
  onlineManager.setEventListener((setOnline) => {
    const handleState = (state: NetworkState) => setOnline(state.isConnected !== false);
    const refreshState = () => void getNetworkStateAsync().then(handleState);
    refreshState();
    const subscriptions = [
      addNetworkStateListener(handleState),
      // Android reports a background app's blocked network as disconnected, with no event afterwards.
      AppState.addEventListener('change', (state) => state === 'active' && refreshState()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  });

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

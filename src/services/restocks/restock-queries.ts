import {
  hashKey,
  infiniteQueryOptions,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { getMapViewport, getRestock, listRestocks, listStoreRestocks, type Restock } from '@/api';
import { MINUTE_MS } from '@/lib/date-format';
import { flattenPages, sharePageItems } from '@/lib/page-items';
import { useCurrentUser } from '@/services/users/current-user';

import { isStoreFollowed } from './live-restocks';
import { findListedRestock } from './restock-cache';
import { restockKeys, type FeedQuery, type ListScope, type ViewportQuery } from './restock-keys';
import { isInScope } from './restock-rules';

const FEED_STALE_TIME_MS = 30_000;

/** Gives equal filters one query key. */
function omitUnsetFilters(query: FeedQuery): FeedQuery {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value)),
  );
}

function createListOptions(scope: ListScope) {
  return infiniteQueryOptions({
    queryKey: restockKeys.list(scope),
    async queryFn({ pageParam: cursor, signal }) {
      const response = await ('storeId' in scope
        ? listStoreRestocks({ path: { store_id: scope.storeId }, query: { cursor }, signal })
        : listRestocks({ query: { ...scope.query, cursor }, signal }));
      return response.data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Restock>,
    structuralSharing: sharePageItems<Restock>(({ id }) => id),
  });
}

/**
 * The active restocks around the home. The radius defaults to the alert radius. A new filter
 * starts from the matching rows of the unfiltered feed, so that it applies at once, offline too.
 */
export function useRestockFeed(query: FeedQuery) {
  const queryClient = useQueryClient();
  const { home, alertRadiusKm } = useCurrentUser();
  const radiusKm = query.radiusKm ?? alertRadiusKm;
  const scope = { query: { ...omitUnsetFilters(query), radiusKm }, home: home.position };
  const unfilteredKey = createListOptions({
    ...scope,
    query: { radiusKm: alertRadiusKm },
  }).queryKey;

  return useInfiniteQuery({
    ...createListOptions(scope),
    meta: { persist: hashKey(unfilteredKey) === hashKey(restockKeys.list(scope)) },
    initialData() {
      const unfiltered = queryClient.getQueryData(unfilteredKey);
      if (!unfiltered) return undefined;
      const items = flattenPages(unfiltered).filter((restock) =>
        isInScope(restock, scope, isStoreFollowed(queryClient, restock.store.id)),
      );
      return { pages: [{ items, nextCursor: null }], pageParams: [null] };
    },
    initialDataUpdatedAt: () => queryClient.getQueryState(unfilteredKey)?.dataUpdatedAt,
    // Those rows can be incomplete, so they are always refetched.
    staleTime: ({ state }) => (state.dataUpdateCount === 0 ? 0 : FEED_STALE_TIME_MS),
  });
}

export function useProductRestocks(productId: string) {
  return useRestockFeed({ productId });
}

/** The store's restocks of the last 14 days, expired ones included. */
export function useStoreRestocks(storeId: string) {
  return useInfiniteQuery(createListOptions({ storeId }));
}

/** Starts from the copy in a cached list, so that a restock opens at once, offline too. */
export function useRestock(id: string | null) {
  const queryClient = useQueryClient();
  const findListed = () => (id === null ? undefined : findListedRestock(queryClient, id));
  return useQuery({
    queryKey: restockKeys.detail(id ?? ''),
    queryFn:
      id === null
        ? skipToken
        : async ({ signal }) => (await getRestock({ path: { report_id: id }, signal })).data,
    initialData: () => findListed()?.restock,
    initialDataUpdatedAt: () => findListed()?.updatedAt,
    meta: { persist: false },
  });
}

export function useMapViewport(query: ViewportQuery) {
  return useQuery({
    queryKey: restockKeys.viewport(query),
    queryFn: async ({ signal }) => (await getMapViewport({ query, signal })).data,
    placeholderData: keepPreviousData,
    // Events update the listed stores, but neither expiry nor the counts of clusters.
    refetchInterval: 2 * MINUTE_MS,
    gcTime: 5 * MINUTE_MS,
    meta: { persist: false },
  });
}

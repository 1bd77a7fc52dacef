import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  findModeratedStores,
  getQueueCounts,
  getStoreContent,
  listAuditEntries,
  listQueueItems,
  type QueueSection,
} from '@/api';
import { CURSOR_PAGING, listPageItems } from '@/services/trades/paging';
import { useCurrentUser } from '@/services/users/current-user';

export const MODERATION_KEY = 'moderation';

const COUNT_REFRESH_INTERVAL_MS = 60_000;

// Reported messages and names are never written to the moderator's phone.
const UNSAVED = { staleTime: 0, meta: { persist: false } };

export function useQueueCounts() {
  return useQuery({
    queryKey: [MODERATION_KEY, 'counts'],
    queryFn: async ({ signal }) => (await getQueueCounts({ signal })).data,
    enabled: useCurrentUser().role === 'moderator',
    refetchInterval: COUNT_REFRESH_INTERVAL_MS,
    ...UNSAVED,
  });
}

/** Zero for a collector, for whom nothing is fetched. */
export function useQueueItemCount(): number {
  return Object.values(useQueueCounts().data ?? {}).reduce((sum, count) => sum + count, 0);
}

export function useQueueItems(section: QueueSection) {
  return useInfiniteQuery({
    queryKey: [MODERATION_KEY, 'queue', section],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listQueueItems({ query: { section, cursor }, signal })).data,
    select: (data) => listPageItems(data),
    ...CURSOR_PAGING,
    ...UNSAVED,
  });
}

export function useAuditEntries(inEffectOnly: boolean) {
  return useInfiniteQuery({
    queryKey: [MODERATION_KEY, 'log', inEffectOnly],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listAuditEntries({ query: { inEffectOnly, cursor }, signal })).data,
    select: (data) => listPageItems(data),
    ...CURSOR_PAGING,
    ...UNSAVED,
  });
}

export function useModeratedStoreSearch(query: string) {
  return useQuery({
    queryKey: [MODERATION_KEY, 'stores', query],
    queryFn: async ({ signal }) => (await findModeratedStores({ query: { query }, signal })).data,
    placeholderData: keepPreviousData,
    ...UNSAVED,
  });
}

export function useStoreContent(storeId: string) {
  return useQuery({
    queryKey: [MODERATION_KEY, 'store', storeId],
    queryFn: async ({ signal }) =>
      (await getStoreContent({ path: { store_id: storeId }, signal })).data,
    ...UNSAVED,
  });
}

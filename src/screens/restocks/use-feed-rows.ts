import { useMemo } from 'react';

import type { Restock } from '@/api';
import { useNow } from '@/hooks/use-now';
import { useQueuedRestocks, type QueuedRestock } from '@/services/restocks/queued-restocks';

export type FeedRow = { restock: Restock } & Partial<QueuedRestock>;

/** The queued reports, then `restocks`. A stale feed keeps its expired rows, as its last news. */
export function useFeedRows(restocks: Restock[] | undefined, isStale: boolean): FeedRow[] {
  const queuedRows = useQueuedRestocks();
  const now = useNow();

  return useMemo(() => {
    const queuedIds = new Set(queuedRows.map((row) => row.restock.id));
    const sentRows = (restocks ?? [])
      .filter(({ id, expiresAt }) => !queuedIds.has(id) && (isStale || Date.parse(expiresAt) > now))
      .map((restock) => ({ restock }));
    return [...queuedRows, ...sentRows];
  }, [queuedRows, restocks, isStale, now]);
}

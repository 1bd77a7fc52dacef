import { useMemo } from 'react';

import type { Restock } from '@/api';
import { useNow } from '@/hooks/use-now';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';
import { reportWrite, type ReportPayload } from '@/services/restocks/restock-writes';

export interface FeedRow {
  restock: Restock;
  syncStatus?: 'pending' | 'failed';
}

// The server sets the expiry; until it answers, the report is shown as active.
const UNKNOWN_EXPIRY = '9999-01-01T00:00:00Z';

function convertToRestock(payload: ReportPayload): Restock {
  return {
    ...payload,
    expiresAt: UNKNOWN_EXPIRY,
    confirmationCount: 0,
    lastConfirmedAt: null,
    soldOut: false,
    isOwn: true,
    ownVote: null,
  };
}

/** The queued reports, then `restocks`. A stale feed keeps its expired rows, as its last news. */
export function useFeedRows(restocks: Restock[] | undefined, isStale: boolean): FeedRow[] {
  const writes = useQueuedWrites(reportWrite);
  const now = useNow();
  const queuedRows = useMemo(
    () =>
      writes
        .map(({ payload, failure }): FeedRow => ({
          restock: convertToRestock(payload),
          syncStatus: failure ? 'failed' : 'pending',
        }))
        .reverse(),
    [writes],
  );

  return useMemo(() => {
    const queuedIds = new Set(queuedRows.map((row) => row.restock.id));
    const sentRows = (restocks ?? [])
      .filter(({ id, expiresAt }) => !queuedIds.has(id) && (isStale || Date.parse(expiresAt) > now))
      .map((restock) => ({ restock }));
    return [...queuedRows, ...sentRows];
  }, [queuedRows, restocks, isStale, now]);
}

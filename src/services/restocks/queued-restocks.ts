import { useMemo } from 'react';

import type { Restock } from '@/api';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';

import { reportWrite, type ReportPayload } from './restock-writes';

export interface QueuedRestock {
  restock: Restock;
  syncStatus: 'pending' | 'failed';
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

/** The reports that are still in the outbox, newest first. */
export function useQueuedRestocks(): QueuedRestock[] {
  const writes = useQueuedWrites(reportWrite);
  return useMemo(
    () =>
      writes
        .map(({ payload, failure }): QueuedRestock => ({
          restock: convertToRestock(payload),
          syncStatus: failure ? 'failed' : 'pending',
        }))
        .reverse(),
    [writes],
  );
}

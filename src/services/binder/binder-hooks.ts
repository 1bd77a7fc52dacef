import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { translateError } from '@/locales/translate-error';
import { useAccount } from '@/services/account/account-context';
import { useOutboxState } from '@/services/outbox/outbox-hooks';
import { showToast } from '@/stores/toast-store';

import { buildBinder, type BinderEdits } from './binder';
import { createEntriesQuery } from './binder-entries';
import { createSyncQuery } from './binder-sync';
import { enqueueEdits, isPendingBinderWrite } from './binder-write';

/** The local binder and wants, unsent edits included, as a query that never needs the network. */
export function useBinder() {
  const { database } = useAccount();
  const {
    data: entries,
    error,
    dataUpdatedAt,
    isPaused,
    refetch,
  } = useQuery(createEntriesQuery(database));
  const writes = useOutboxState((state) => state.writes.filter(isPendingBinderWrite));
  const data = useMemo(() => entries && buildBinder(entries.values(), writes), [entries, writes]);
  return { data, error, dataUpdatedAt, isPaused, refetch };
}

/** Pulls on mount, focus and reconnection. */
export function useBinderSync() {
  return useQuery(createSyncQuery(useAccount()));
}

/** The returned function resolves to false, after showing the error, if the edits were not stored. */
export function useEditBinder() {
  const { outbox } = useAccount();
  return useCallback(
    async (edits: Partial<BinderEdits>): Promise<boolean> => {
      try {
        await enqueueEdits(outbox, edits);
        return true;
      } catch (error) {
        showToast({ message: translateError(error), tone: 'danger' });
        return false;
      }
    },
    [outbox],
  );
}

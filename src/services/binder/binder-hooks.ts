import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { translateError } from '@/locales/translate-error';
import { useAccount } from '@/services/account/account-context';
import { useOutboxState } from '@/services/outbox/outbox-hooks';
import { showToast } from '@/stores/toast-store';

import { buildBinder, type BinderEdits, type ItemEdit, type WantEdit } from './binder';
import { buildWantEdit, listSatisfiedWants } from './binder-edits';
import { createEntriesQuery } from './binder-entries';
import { createSyncQuery } from './binder-sync';
import { enqueueEdits, isPendingBinderWrite } from './binder-write';
import { readBinder } from './read-binder';

/** Pulls on mount, focus and reconnection. */
export function useBinderSync() {
  return useQuery(createSyncQuery(useAccount()));
}

/** The local binder and wants, unsent edits included, as a query that works offline. */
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
  const binder = useMemo(() => entries && buildBinder(entries.values(), writes), [entries, writes]);
  // Until its first pull ends or fails, a new device cannot tell that the binder is empty.
  const sync = useBinderSync();
  const isUnknown =
    binder?.size === 0 && !sync.isFetched && sync.isPending && !sync.isPaused && !sync.failureCount;
  return { data: isUnknown ? undefined : binder, error, dataUpdatedAt, isPaused, refetch };
}

function showErrorToast(error: unknown): void {
  showToast({ message: translateError(error), tone: 'danger' });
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
        showErrorToast(error);
        return false;
      }
    },
    [outbox],
  );
}

/**
 * The returned function adds `items` and removes the wants that they satisfy. It resolves to those
 * wants, or to null if the edits were not stored.
 */
export function useAddItems() {
  const account = useAccount();
  const editBinder = useEditBinder();
  return async (items: ItemEdit[]): Promise<WantEdit[] | null> => {
    const binder = await readBinder(account).catch(showErrorToast);
    if (!binder) return null;
    const satisfiedWants = listSatisfiedWants(binder, items);
    const wants = satisfiedWants.map(({ card }) => buildWantEdit(card, null));
    return (await editBinder({ items, wants })) ? satisfiedWants : null;
  };
}

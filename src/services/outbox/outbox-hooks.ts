import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { StoredWrite } from '@/database/outbox-table';
import { useAccount } from '@/services/account/account-context';

import type { OutboxState } from './outbox';
import type { WriteDefinition } from './write-definition';

export function useOutboxState<Selection>(select: (state: OutboxState) => Selection): Selection {
  return useStore(useAccount().outbox.store, useShallow(select));
}

/** Returns the pending (`failure` is null) and failed writes of one kind, oldest first. */
export function useQueuedWrites<Payload, Result>(
  definition: WriteDefinition<Payload, Result>,
): StoredWrite<Payload>[] {
  return useOutboxState(({ writes }) =>
    writes.filter((write): write is StoredWrite<Payload> => write.kind === definition.kind),
  );
}

export function useOutboxCounts(): { pendingCount: number; failedCount: number } {
  return useOutboxState(({ writes }) => {
    const failedCount = writes.filter((write) => write.failure).length;
    return { pendingCount: writes.length - failedCount, failedCount };
  });
}

/** A mutation over `Outbox.submit`, for forms. */
export function useSubmitWrite<Payload, Result>(definition: WriteDefinition<Payload, Result>) {
  const { outbox } = useAccount();
  return useMutation({ mutationFn: (payload: Payload) => outbox.submit(definition, payload) });
}

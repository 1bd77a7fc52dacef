import i18next from 'i18next';

import { applyBinderChanges, type BinderChanges, type BinderUpdate } from '@/api';
import { upsertEntries } from '@/database/binder-tables';
import type { StoredWrite } from '@/database/outbox-table';
import { resolveLanguage } from '@/lib/language';
import { getCardName } from '@/services/cards/card-text';
import type { Outbox } from '@/services/outbox/outbox';
import type { WriteDefinition } from '@/services/outbox/write-definition';

import { listEditedCards, type BinderEdits } from './binder';
import { cacheEntries, joinCards, SYNC_QUERY_KEY } from './binder-entries';

const MAX_CHANGES_PER_REQUEST = 500;
const DESCRIBED_CARD_COUNT = 3;

function buildRequestBody({ items, wants }: BinderEdits): BinderChanges {
  return {
    items: items.map(({ card, attributes, ...change }) => ({
      cardId: card.id,
      ...attributes,
      ...change,
    })),
    wants: wants.map(({ card, terms }) => ({ cardId: card.id, terms })),
  };
}

export const binderWrite: WriteDefinition<BinderEdits, BinderUpdate> = {
  kind: 'binder.changes',
  send: async (edits, options) =>
    (await applyBinderChanges({ body: buildRequestBody(edits), ...options })).data,
  describe(edits) {
    const cards = listEditedCards(edits);
    const language = resolveLanguage(i18next.language);
    const names = cards.slice(0, DESCRIBED_CARD_COUNT).map((card) => getCardName(card, language));
    const key = edits.items.length > 0 ? 'binder:outbox.items' : 'binder:outbox.wants';
    return {
      title: names.join(', ') + (cards.length > names.length ? '…' : ''),
      detail: i18next.t(key, { count: cards.length }),
    };
  },
  storeResult: (transaction, update) => upsertEntries(transaction, joinCards(update)),
  onSent: (queryClient, update) => cacheEntries(queryClient, joinCards(update)),
  // The server may have applied a discarded write whose response was lost.
  onDiscarded: (queryClient) => void queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY }),
};

export function isPendingBinderWrite(write: StoredWrite): write is StoredWrite<BinderEdits> {
  return write.kind === binderWrite.kind && !write.failure;
}

/** Resolves once `edits` are stored, as one write unless they exceed the server's limit. */
export async function enqueueEdits(
  outbox: Outbox,
  { items = [], wants = [] }: Partial<BinderEdits>,
): Promise<void> {
  const editCount = Math.max(items.length, wants.length);
  for (let start = 0; start < editCount; start += MAX_CHANGES_PER_REQUEST) {
    const end = start + MAX_CHANGES_PER_REQUEST;
    await outbox.enqueue(binderWrite, {
      items: items.slice(start, end),
      wants: wants.slice(start, end),
    });
  }
}

import { queryOptions } from '@tanstack/react-query';

import type { SqlExecutor } from '@/adapters/sqlite';
import { getBinderPage, type BinderSyncPage } from '@/api';
import { selectEntries, upsertEntries, type StoredEntry } from '@/database/binder-tables';
import { readValue, writeValue } from '@/database/key-value-table';
import type { Account } from '@/services/account/account-context';
import type { Outbox } from '@/services/outbox/outbox';

import { listEditedCards } from './binder';
import { applyValues, cacheEntries, joinCards, SYNC_QUERY_KEY } from './binder-entries';
import { isPendingBinderWrite } from './binder-write';

const CURSOR_KEY = 'binder.cursor';

/**
 * `page` may already include a pending write whose response is late or lost. Storing the page while
 * that write is still applied on top of it would count the write twice.
 */
function waitForOverlappingWrites({ store }: Outbox, page: BinderSyncPage): Promise<void> {
  const cardIds = new Set(page.entries.map((entry) => entry.cardId));
  const listPendingWrites = () => store.getState().writes.filter(isPendingBinderWrite);
  const overlappingIds = new Set(
    listPendingWrites()
      .filter(({ payload }) => listEditedCards(payload).some((card) => cardIds.has(card.id)))
      .map((write) => write.id),
  );
  if (overlappingIds.size === 0) return Promise.resolve();

  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (listPendingWrites().some((write) => overlappingIds.has(write.id))) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Returns the entries that it has written. */
async function storePage(transaction: SqlExecutor, page: BinderSyncPage): Promise<StoredEntry[]> {
  const revaluedEntries = page.values
    ? applyValues(await selectEntries(transaction), page.values)
    : [];
  const entries = [...revaluedEntries, ...joinCards(page)];
  await upsertEntries(transaction, entries);
  await writeValue(transaction, CURSOR_KEY, page.cursor);
  return entries;
}

/** Each page commits with its cursor, so an interrupted pull resumes where it stopped. */
async function pullChanges(account: Account, signal: AbortSignal): Promise<void> {
  const { database, outbox, queryClient, token } = account;
  const headers = { Authorization: `Bearer ${token}` };
  let cursor = await readValue(database, CURSOR_KEY);

  for (let hasMore = true; hasMore;) {
    const { data: page } = await getBinderPage({ query: { cursor }, headers, signal });
    await waitForOverlappingWrites(outbox, page);
    if (signal.aborted) return;

    const entries = await database.runInTransaction((transaction) => storePage(transaction, page));
    cacheEntries(queryClient, entries);
    ({ cursor, hasMore } = page);
  }
}

/** Its data says only that a pull has completed; its state says when, and whether the last one failed. */
export function createSyncQuery(account: Account) {
  return queryOptions({
    queryKey: SYNC_QUERY_KEY,
    queryFn: ({ signal }) => pullChanges(account, signal).then(() => true),
  });
}

/** Pulls the server's changes. A pull in flight restarts, since it may have missed the latest one. */
export async function syncBinder(account: Account): Promise<void> {
  const query = createSyncQuery(account);
  await account.queryClient.cancelQueries({ queryKey: query.queryKey });
  await account.queryClient.prefetchQuery({ ...query, staleTime: 0 });
}

/** Pulls after the server has filled the binder, which shows as loading, not empty, until then. */
export function syncFilledBinder(account: Account): Promise<void> {
  void account.queryClient.resetQueries({ queryKey: SYNC_QUERY_KEY });
  return syncBinder(account);
}

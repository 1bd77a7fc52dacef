import { queryOptions, type QueryClient } from '@tanstack/react-query';

import type { BinderSyncPage, BinderUpdate } from '@/api';
import { selectEntries, type StoredEntry } from '@/database/binder-tables';
import type { Database } from '@/database/database';

type EntryMap = ReadonlyMap<string, StoredEntry>;

const ENTRIES_QUERY_KEY = ['binder-entries'];
export const SYNC_QUERY_KEY = ['binder-sync'];

/** Reads SQLite once per launch; `cacheEntries` then keeps the result equal to the table. */
export function createEntriesQuery(database: Database) {
  return queryOptions({
    queryKey: ENTRIES_QUERY_KEY,
    queryFn: async (): Promise<EntryMap> =>
      new Map((await selectEntries(database)).map((entry) => [entry.cardId, entry])),
    staleTime: 'static',
    gcTime: Infinity,
    networkMode: 'always',
    structuralSharing: false,
    meta: { persist: false },
  });
}

export function joinCards({ entries, cards }: BinderUpdate): StoredEntry[] {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  return entries.map((entry) => ({ ...entry, card: cardsById.get(entry.cardId) ?? null }));
}

/** Returns the `entries` that `values` lists, with those values. */
export function applyValues(
  entries: StoredEntry[],
  values: NonNullable<BinderSyncPage['values']>,
): StoredEntry[] {
  return entries.flatMap(({ card, ...entry }) => {
    const variantValues = values[entry.cardId];
    if (!card || !variantValues) return [];
    const variants = card.variants.map((variant) => {
      const [valueEur, valueDate] = variantValues[variant.key] ?? [null, null];
      return { ...variant, valueEur, valueDate };
    });
    return { ...entry, card: { ...card, variants } };
  });
}

/** Applies to the query cache what `upsertEntries` has just committed. */
export function cacheEntries(queryClient: QueryClient, entries: StoredEntry[]): void {
  if (entries.length === 0) return;
  const cachedEntries = queryClient.getQueryData<EntryMap>(ENTRIES_QUERY_KEY);
  // A first read that is still in flight may predate the commit.
  if (!cachedEntries) return void queryClient.resetQueries({ queryKey: ENTRIES_QUERY_KEY });

  const updatedEntries = new Map(cachedEntries);
  for (const entry of entries) {
    const cachedRevision = updatedEntries.get(entry.cardId)?.revision ?? 0;
    if (entry.revision >= cachedRevision) updatedEntries.set(entry.cardId, entry);
  }
  queryClient.setQueryData(ENTRIES_QUERY_KEY, updatedEntries);
}

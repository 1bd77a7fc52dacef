import type { SqlExecutor } from '@/adapters/sqlite';
import type { BinderEntry, CardSummary, SetDetail } from '@/api';

import type { Migration } from './database';

/** The server's state of one card. A deletion has no `card`, and is kept for its `revision`. */
export interface StoredEntry extends BinderEntry {
  card: CardSummary | null;
}

export interface OpenedSet extends SetDetail {
  savedAt: number;
}

export const binderMigration: Migration = {
  name: 'create binder_entries and opened_sets',
  sql: `
    CREATE TABLE binder_entries (card_id TEXT PRIMARY KEY, revision INTEGER NOT NULL, json TEXT NOT NULL);
    CREATE TABLE opened_sets (id TEXT PRIMARY KEY, json TEXT NOT NULL);`,
};

/** One string crosses from SQLite to JavaScript much faster than thousands of rows. */
async function selectDocuments<Document>(
  executor: SqlExecutor,
  source: string,
  parameters: string[] = [],
): Promise<Document[]> {
  const [row] = await executor.getAll<{ documents: string | null }>(
    `SELECT group_concat(json) AS documents FROM ${source}`,
    parameters,
  );
  return JSON.parse(`[${row?.documents ?? ''}]`);
}

export function selectEntries(executor: SqlExecutor): Promise<StoredEntry[]> {
  return selectDocuments(executor, 'binder_entries');
}

/** Ignores an entry that is older than the stored one, since responses can overtake each other. */
export function upsertEntries(executor: SqlExecutor, entries: StoredEntry[]): Promise<void> {
  return executor.run(
    `INSERT INTO binder_entries (card_id, revision, json)
     SELECT json_extract(value, '$.cardId'), json_extract(value, '$.revision'), value
     FROM json_each(?) WHERE true
     ON CONFLICT (card_id) DO UPDATE SET revision = excluded.revision, json = excluded.json
     WHERE excluded.revision >= revision`,
    [JSON.stringify(entries)],
  );
}

export function selectOpenedSets(executor: SqlExecutor): Promise<OpenedSet[]> {
  return selectDocuments(executor, 'opened_sets');
}

export async function selectOpenedSet(
  executor: SqlExecutor,
  id: string,
): Promise<OpenedSet | null> {
  const [openedSet] = await selectDocuments<OpenedSet>(executor, 'opened_sets WHERE id = ?', [id]);
  return openedSet ?? null;
}

export function upsertOpenedSet(executor: SqlExecutor, openedSet: OpenedSet): Promise<void> {
  return executor.run('INSERT OR REPLACE INTO opened_sets (id, json) VALUES (?, ?)', [
    openedSet.cardSet.id,
    JSON.stringify(openedSet),
  ]);
}

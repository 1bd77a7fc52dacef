import type { SqlExecutor } from '@/adapters/sqlite';

import type { Migration } from './database';

export interface WriteFailure {
  code: string;
  details: Record<string, unknown>;
}

export interface StoredWrite<Payload = unknown> {
  /** Also the idempotency key. */
  id: string;
  kind: string;
  payload: Payload;
  createdAt: string;
  /** The server's refusal; null while the write is pending. */
  failure: WriteFailure | null;
}

interface OutboxRow {
  id: string;
  kind: string;
  payload: string;
  created_at: string;
  failure: string | null;
}

export const outboxMigration: Migration = {
  name: 'create outbox',
  sql: `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    payload TEXT NOT NULL,
    created_at TEXT NOT NULL,
    failure TEXT
  )`,
};

/** Returns the pending and failed writes, oldest first. */
export async function selectWrites(executor: SqlExecutor): Promise<StoredWrite[]> {
  const rows = await executor.getAll<OutboxRow>('SELECT * FROM outbox ORDER BY sequence');
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    payload: JSON.parse(row.payload),
    createdAt: row.created_at,
    failure: row.failure === null ? null : JSON.parse(row.failure),
  }));
}

export function insertWrite(executor: SqlExecutor, write: StoredWrite): Promise<void> {
  return executor.run('INSERT INTO outbox (id, kind, payload, created_at) VALUES (?, ?, ?, ?)', [
    write.id,
    write.kind,
    JSON.stringify(write.payload),
    write.createdAt,
  ]);
}

export function updateWriteFailure(
  executor: SqlExecutor,
  id: string,
  failure: WriteFailure | null,
): Promise<void> {
  return executor.run('UPDATE outbox SET failure = ? WHERE id = ?', [
    failure && JSON.stringify(failure),
    id,
  ]);
}

export function deleteWrite(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run('DELETE FROM outbox WHERE id = ?', [id]);
}

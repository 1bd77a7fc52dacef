import type { SqlExecutor } from '@/adapters/sqlite';

import type { Migration } from './database';

export const keyValueMigration: Migration = {
  name: 'create key_values',
  sql: 'CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
};

export async function readValue(executor: SqlExecutor, key: string): Promise<string | null> {
  const [row] = await executor.getAll<{ value: string }>(
    'SELECT value FROM key_values WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export function writeValue(executor: SqlExecutor, key: string, value: string): Promise<void> {
  return executor.run('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [key, value]);
}

export function deleteValue(executor: SqlExecutor, key: string): Promise<void> {
  return executor.run('DELETE FROM key_values WHERE key = ?', [key]);
}

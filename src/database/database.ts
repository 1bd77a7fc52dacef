import type { SqlExecutor, SqliteConnection } from '@/adapters/sqlite';

export interface Migration {
  /** Unique and permanent: a name that a device has applied is never applied again. */
  name: string;
  sql: string;
}

export interface Database extends SqlExecutor {
  /** `task` must use `transaction` only; a call on the database waits for the commit and deadlocks. */
  runInTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Rejects an operation that starts after `close`, such as the end of a request that outlived its session. */
export class DatabaseClosedError extends Error {
  constructor() {
    super('The database is closed.');
    this.name = 'DatabaseClosedError';
  }
}

/** Runs operations one at a time, so that none joins another caller's open transaction. */
function createDatabase(connection: SqliteConnection): Database {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new DatabaseClosedError());
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  return {
    execute: (sql) => enqueue(() => connection.execute(sql)),
    run: (sql, parameters) => enqueue(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => enqueue(() => connection.getAll(sql, parameters)),
    close() {
      const closing = enqueue(() => connection.close());
      isClosed = true;
      return closing;
    },
    runInTransaction: (task) =>
      enqueue(async () => {
        await connection.execute('BEGIN');
        try {
          const result = await task(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as a full disk.
          await connection.execute('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
  };
}

/** Wraps `connection` and applies, in order, the `migrations` that it lacks. */
export async function initializeDatabase(
  connection: SqliteConnection,
  migrations: Migration[],
): Promise<Database> {
  const database = createDatabase(connection);
  await database.runInTransaction(async (transaction) => {
    await transaction.execute('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');
    const rows = await transaction.getAll<{ name: string }>('SELECT name FROM migrations');
    const appliedNames = new Set(rows.map((row) => row.name));
    for (const { name, sql } of migrations) {
      if (appliedNames.has(name)) continue;
      await transaction.execute(sql);
      await transaction.run('INSERT INTO migrations (name) VALUES (?)', [name]);
    }
  });
  return database;
}

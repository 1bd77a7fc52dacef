import * as SQLite from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs a script of one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqliteConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface SqliteAdapter {
  open(fileName: string): Promise<SqliteConnection>;
  delete(fileName: string): Promise<void>;
}

export const nativeSqlite: SqliteAdapter = {
  async open(fileName) {
    const database = await SQLite.openDatabaseAsync(fileName);
    return {
      execute: (sql) => database.execAsync(sql),
      async run(sql, parameters = []) {
        await database.runAsync(sql, parameters);
      },
      getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  delete: (fileName) => SQLite.deleteDatabaseAsync(fileName),
};

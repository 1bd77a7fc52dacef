import initSqlJs from 'sql.js';

import type { SqliteAdapter } from '@/adapters/sqlite';

const loadingSql = initSqlJs();

// WebAssembly must finish compiling before a test installs fake timers.
beforeAll(() => loadingSql);

/** In-memory databases that, like files, keep their content when a connection closes. */
export function createSqlJsAdapter(): SqliteAdapter {
  const databases = new Map();

  return {
    async open(fileName) {
      const { Database } = await loadingSql;
      if (!databases.has(fileName)) databases.set(fileName, new Database());
      let database = databases.get(fileName);

      return {
        execute: async (sql) => void database.exec(sql),
        run: async (sql, parameters = []) => void database.run(sql, parameters),
        async getAll(sql, parameters = []) {
          const statement = database.prepare(sql, parameters);
          const rows = [];
          while (statement.step()) rows.push(statement.getAsObject());
          statement.free();
          return rows;
        },
        async close() {
          database = null;
        },
      };
    },

    delete: async (fileName) => void databases.delete(fileName),
  };
}

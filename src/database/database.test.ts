import { createSqlJsAdapter } from '@/testing/sql-js-adapter';

import { initializeDatabase } from './database';

const createNotes = { name: 'create notes', sql: 'CREATE TABLE notes (text TEXT)' };
const insertNote = { name: 'insert note', sql: "INSERT INTO notes VALUES ('migrated')" };

test('only the missing migrations are applied', async () => {
  const connection = await createSqlJsAdapter().open('test');
  await initializeDatabase(connection, [createNotes]);

  const database = await initializeDatabase(connection, [createNotes, insertNote]);

  expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'migrated' }]);
});

test('a rollback does not undo a concurrent statement', async () => {
  const database = await initializeDatabase(await createSqlJsAdapter().open('test'), [createNotes]);

  await Promise.allSettled([
    database.runInTransaction(async (transaction) => {
      await transaction.run("INSERT INTO notes VALUES ('rolled back')");
      throw new Error('failure');
    }),
    database.run("INSERT INTO notes VALUES ('kept')"),
  ]);

  expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

import { client } from '@/api/client.gen';

import { createTransportError, stubTransport } from './stub-transport';

/** A write for tests of the outbox itself. Its local change is a row in `notes`. */
export const noteWrite = {
  kind: 'test.note',
  send: async (text, options) =>
    (await client.post({ url: '/notes', body: { text }, ...options })).data,
  describe: (text) => ({ title: text, detail: '' }),
  revertLocalChange: (transaction, text) =>
    transaction.run('DELETE FROM notes WHERE text = ?', [text]),
};

export const noteFeature = {
  migrations: [{ name: 'create notes', sql: 'CREATE TABLE notes (text TEXT)' }],
  writes: [noteWrite],
};

/**
 * A server that honours Idempotency-Key. Each entry of `faults` spoils one request: an HTTP status,
 * `unreachable`, `timeout`, or, after the commit, `lost-response` or `no-response`. Null is no fault.
 */
export function startNoteServer(faults = []) {
  const server = { faults, appliedNotes: [], authorizations: [] };
  const responsesByKey = new Map();

  stubTransport(({ headers, data }) => {
    server.authorizations.push(headers.Authorization);
    const fault = server.faults.shift();
    if (fault === 'unreachable') throw createTransportError();
    if (fault === 'timeout') throw createTransportError('ECONNABORTED');
    if (typeof fault === 'number') return { status: fault, data: { code: `error_${fault}` } };

    const key = headers.get('Idempotency-Key');
    if (!responsesByKey.has(key)) {
      responsesByKey.set(key, { noteCount: server.appliedNotes.push(JSON.parse(data).text) });
    }
    if (fault === 'lost-response') throw createTransportError();
    if (fault === 'no-response') return new Promise(() => {});
    return { data: responsesByKey.get(key) };
  });
  return server;
}

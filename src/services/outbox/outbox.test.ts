import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { noteFeature, noteWrite, startNoteServer } from '@/testing/note-server';
import { openTestAccount } from '@/testing/test-account';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getWrites = (account) => account.outbox.store.getState().writes;
const listLocalNotes = (account) => account.database.getAll('SELECT text FROM notes');
const insertLocalNote = (text) => (transaction) =>
  transaction.run('INSERT INTO notes VALUES (?)', [text]);

async function openAccountWithNotes(notes, options) {
  const account = await openTestAccount([noteFeature], options);
  for (const note of notes) await account.outbox.enqueue(noteWrite, note, insertLocalNote(note));
  await advanceTime();
  return account;
}

/** Only the SQLite files survive, as when the system kills the app. */
async function restartApp(account, options = {}) {
  await account.close();
  return openAccountWithNotes([], { adapters: account.adapters, ...options });
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

describe('a write is applied exactly once', () => {
  test('when the app is killed while it is queued', async () => {
    const server = startNoteServer();
    onlineManager.setOnline(false);
    const account = await openAccountWithNotes(['a']);
    await account.close();
    onlineManager.setOnline(true);

    const restartedAccount = await restartApp(account);

    expect(server.appliedNotes).toEqual(['a']);
    expect(getWrites(restartedAccount)).toEqual([]);
  });

  test.each([
    ['in flight', 'no-response'],
    ['in backoff', 503],
  ])('when the app is killed while it is %s', async (_state, fault) => {
    const server = startNoteServer([fault]);
    const account = await openAccountWithNotes(['a']);

    const restartedAccount = await restartApp(account);

    expect(server.authorizations).toHaveLength(2);
    expect(server.appliedNotes).toEqual(['a']);
    expect(getWrites(restartedAccount)).toEqual([]);
  });

  test('when the response is lost after the commit', async () => {
    const server = startNoteServer(['lost-response']);
    const account = await openAccountWithNotes(['a']);

    await advanceTime(1_000);

    expect(server.appliedNotes).toEqual(['a']);
    expect(getWrites(account)).toEqual([]);
  });

  test('after a 401 followed by a sign-in', async () => {
    const server = startNoteServer([401]);
    const account = await openAccountWithNotes(['a'], { token: 'expired' });
    await advanceTime(60_000);

    await restartApp(account, { token: 'renewed' });

    expect(server.authorizations).toEqual(['Bearer expired', 'Bearer renewed']);
    expect(server.appliedNotes).toEqual(['a']);
  });

  test('and in order, under any sequence of faults and restarts', async () => {
    const fault = fc.constantFrom(null, 408, 500, 'timeout', 'lost-response', 'no-response');
    await fc.assert(
      fc.asyncProperty(fc.array(fault, { maxLength: 6 }), async (faults) => {
        const server = startNoteServer([...faults]);
        let account = await openAccountWithNotes(['a', 'b', 'c']);

        while (getWrites(account).length > 0) {
          await advanceTime(1_000);
          account = await restartApp(account);
        }

        expect(server.appliedNotes).toEqual(['a', 'b', 'c']);
      }),
      { numRuns: 25 },
    );
  });
});

test('another account on the same phone neither sees nor sends a write', async () => {
  const server = startNoteServer(['unreachable']);
  const account = await openAccountWithNotes(['a'], { userId: 'first', token: 'first' });

  const otherAccount = await restartApp(account, { userId: 'second', token: 'second' });
  await advanceTime(60_000);

  expect(getWrites(otherAccount)).toEqual([]);
  expect(server.authorizations).toEqual(['Bearer first']);
});

test('a write in backoff holds back later writes', async () => {
  const server = startNoteServer([500]);

  await openAccountWithNotes(['a', 'b']);

  expect(server.appliedNotes).toEqual([]);
});

test('reconnecting sends a write without waiting for its backoff', async () => {
  const server = startNoteServer(['unreachable']);
  await openAccountWithNotes(['a']);

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await advanceTime();

  expect(server.appliedNotes).toEqual(['a']);
});

test('a failed local change stores no write', async () => {
  const server = startNoteServer();
  const account = await openAccountWithNotes([]);

  const enqueuing = account.outbox.enqueue(noteWrite, 'a', () => Promise.reject(new Error('full')));

  await expect(enqueuing).rejects.toThrow('full');
  await restartApp(account);
  expect(server.appliedNotes).toEqual([]);
});

describe('a refused write', () => {
  test('does not stop the queue', async () => {
    const server = startNoteServer([422]);

    await openAccountWithNotes(['a', 'b']);

    expect(server.appliedNotes).toEqual(['b']);
  });

  test('keeps its reason across a restart', async () => {
    startNoteServer([429]);

    const account = await restartApp(await openAccountWithNotes(['a']));

    expect(getWrites(account)).toMatchObject([{ payload: 'a', failure: { code: 'error_429' } }]);
  });

  test('is sent again on retry', async () => {
    const server = startNoteServer([429]);
    const account = await openAccountWithNotes(['a']);

    await account.outbox.retry(getWrites(account)[0].id);
    await advanceTime();

    expect(server.appliedNotes).toEqual(['a']);
  });

  test('reverts its local change when it is discarded', async () => {
    startNoteServer([422]);
    const account = await openAccountWithNotes(['a', 'b']);

    await account.outbox.discard(getWrites(account)[0].id);

    expect(getWrites(account)).toEqual([]);
    expect(await listLocalNotes(account)).toEqual([{ text: 'b' }]);
  });
});

test('a write in flight cannot be discarded', async () => {
  startNoteServer(['no-response']);
  const account = await openAccountWithNotes(['a']);

  await account.outbox.discard(getWrites(account)[0].id);

  expect(getWrites(account)).toHaveLength(1);
});

describe('submit', () => {
  test('resolves to the result of an accepted write', async () => {
    startNoteServer();
    const { outbox } = await openAccountWithNotes([]);

    const outcome = await outbox.submit(noteWrite, 'a');

    expect(outcome).toEqual({ status: 'sent', result: { noteCount: 1 } });
  });

  test('rejects with a refusal and keeps no write', async () => {
    startNoteServer([422]);
    const account = await openAccountWithNotes([]);

    await expect(account.outbox.submit(noteWrite, 'a')).rejects.toMatchObject({ status: 422 });

    expect(getWrites(account)).toEqual([]);
  });

  test('resolves to queued at once when offline', async () => {
    onlineManager.setOnline(false);
    const { outbox } = await openAccountWithNotes([]);

    expect(await outbox.submit(noteWrite, 'a')).toEqual({ status: 'queued' });
  });

  test('resolves to queued when the server is slow', async () => {
    startNoteServer(['no-response']);
    const { outbox } = await openAccountWithNotes([]);

    const outcome = outbox.submit(noteWrite, 'a');
    await advanceTime(4_000);

    expect(await outcome).toEqual({ status: 'queued' });
  });
});

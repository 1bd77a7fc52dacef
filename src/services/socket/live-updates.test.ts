import { createTestAdapters, openTestAccount } from '@/testing/test-account';

import { startLiveSocket } from './live-socket';
import { startLiveUpdates } from './live-updates';

jest.mock('./live-socket');

async function runCatchUp(catchUp) {
  const adapters = createTestAdapters({ pushGateway: { onReceive: jest.fn() } });
  startLiveUpdates(await openTestAccount([], { adapters }), [{ catchUp }]);
  return startLiveSocket.mock.lastCall[0].onConnect();
}

test('a catch-up that outlives its account ends silently', async () => {
  const catchUp = jest.fn(async (account) => {
    await account.close();
    await account.database.getAll('SELECT 1');
  });

  await expect(runCatchUp(catchUp)).resolves.toBeUndefined();
  await expect(catchUp.mock.results[0].value).rejects.toThrow('The database is closed.');
});

test('any other failure of a catch-up is not hidden', async () => {
  await expect(runCatchUp(() => Promise.reject(new Error('defect')))).rejects.toThrow('defect');
});

test('a pushed event of an unknown type is ignored', async () => {
  const onReceive = jest.fn();
  const handleEvent = jest.fn();
  const adapters = createTestAdapters({ pushGateway: { onReceive } });
  startLiveUpdates(await openTestAccount([], { adapters }), [{ handleEvent }]);

  onReceive.mock.lastCall[0]({ type: 'from:newer-server' });

  expect(handleEvent).not.toHaveBeenCalled();
});

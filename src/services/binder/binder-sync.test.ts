import fc from 'fast-check';

import { configureHttpClient } from '@/services/http/http-client';
import { BinderServer } from '@/testing/binder-server';
import { buildCard, buildItem, buildVariant } from '@/testing/cards';
import { createTestAdapters, openTestAccount } from '@/testing/test-account';

import { countCopies } from './binder';
import { buildItemEdit, buildWantEdit } from './binder-edits';
import { binderFeature } from './binder-feature';
import { syncBinder } from './binder-sync';
import { enqueueEdits } from './binder-write';
import { readBinder } from './read-binder';

const CARD_IDS = ['a', 'b', 'c'];

let server: BinderServer;

function startServer() {
  server = new BinderServer();
  configureHttpClient({ apiUrl: 'http://api', tokenStorage: null, adapter: server.sendRequest });
}

beforeEach(() => {
  jest.useFakeTimers();
  startServer();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

class Device {
  adapters = createTestAdapters();
  account;

  async start() {
    await this.account?.close();
    this.account = await openTestAccount([binderFeature], { adapters: this.adapters });
    return this;
  }

  async addCopies(id, count) {
    await enqueueEdits(this.account.outbox, {
      items: [buildItemEdit(buildCard({ id }), buildItem(), count)],
    });
    await flushPromises();
  }

  async setWant(id, maxPriceEur) {
    const terms = maxPriceEur && { language: null, maxPriceEur };
    await enqueueEdits(this.account.outbox, { wants: [buildWantEdit(buildCard({ id }), terms)] });
  }

  async startPull() {
    void syncBinder(this.account);
    await flushPromises();
  }

  readBinder() {
    return readBinder(this.account);
  }

  async countCopies(id) {
    return countCopies((await this.readBinder()).get(id)?.items);
  }
}

async function completeExchanges() {
  await flushPromises();
  while (server.exchanges.length > 0) {
    server.advanceExchange();
    await flushPromises();
  }
}

async function synchronize(...devices) {
  devices.forEach((device) => device.account.outbox.flush());
  await completeExchanges();
  for (const device of devices) await device.startPull();
  await completeExchanges();
}

/** The server has applied the device's addition of one copy of `a`, which is still in the outbox. */
async function startDeviceWithLostResponse() {
  const device = await new Device().start();
  await device.addCopies('a', 1);
  server.advanceExchange();
  server.dropExchange();
  return device;
}

function summarize(entries) {
  return CARD_IDS.map((id) => [
    countCopies(entries.get(id)?.items),
    entries.get(id)?.want?.maxPriceEur,
  ]);
}

test('an unsent edit survives a restart', async () => {
  const device = await new Device().start();
  await device.addCopies('a', 2);

  await device.start();

  expect(await device.countCopies('a')).toBe(2);
});

test('a pulled binder opens after a restart without the network', async () => {
  const [first, second] = [await new Device().start(), await new Device().start()];
  for (const id of CARD_IDS) await first.addCopies(id, 1);
  await synchronize(first, second);

  await second.start();

  expect([...(await second.readBinder()).keys()]).toEqual(CARD_IDS);
});

test('a pull after a lost response does not count the write twice', async () => {
  const device = await startDeviceWithLostResponse();

  await device.startPull();
  await completeExchanges();

  expect(await device.countCopies('a')).toBe(1);
});

test('a late page does not undo a newer write', async () => {
  const device = await new Device().start();
  await device.addCopies('a', 1);
  await completeExchanges();
  await device.startPull();
  server.advanceExchange(0);
  await device.addCopies('a', -1);
  server.advanceExchange(1);
  server.advanceExchange(1);

  await completeExchanges();
  await device.start();

  expect(await device.countCopies('a')).toBe(0);
});

test('refreshed values replace the stored ones', async () => {
  const device = await new Device().start();
  await device.addCopies('a', 1);
  await synchronize(device);
  server.values = { a: { reverse: ['2.50', '2027-01-11'] } };

  await synchronize(device);
  await device.start();

  expect((await device.readBinder()).get('a').card.variants).toEqual([
    buildVariant('normal', null),
    buildVariant('reverse', '2.50', '2027-01-11'),
  ]);
});

test('refreshed values do not undo a change on the same page', async () => {
  const [first, second] = [await new Device().start(), await new Device().start()];
  await first.addCopies('a', 1);
  await synchronize(first, second);
  server.values = { a: {} };
  await first.addCopies('a', 1);

  await synchronize(first, second);
  await second.start();

  expect(await second.countCopies('a')).toBe(2);
});

test('a discarded write that the server had applied returns with the next pull', async () => {
  const device = await startDeviceWithLostResponse();
  await device.startPull();
  await completeExchanges();
  const { outbox } = device.account;

  await outbox.discard(outbox.store.getState().writes[0].id);
  await completeExchanges();

  expect(await device.countCopies('a')).toBe(1);
});

test('a refused write leaves the binder and stays in the outbox', async () => {
  const device = await new Device().start();
  server.refusesWrites = true;

  await device.addCopies('a', 1);
  await completeExchanges();

  expect(await device.countCopies('a')).toBe(0);
  expect(device.account.outbox.store.getState().writes[0].failure.code).toBe('binder_card_unknown');
});

test('edits beyond the limit of one request are split into several writes', async () => {
  const { account } = await new Device().start();

  await enqueueEdits(account.outbox, { wants: Array(501).fill(buildWantEdit(buildCard())) });

  expect(account.outbox.store.getState().writes.map(({ payload }) => payload.wants.length)).toEqual(
    [500, 1],
  );
});

describe('interleaved edits on two devices', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      action: fc.constantFrom(
        'edit',
        'edit',
        'advance',
        'advance',
        'advance',
        'advance',
        'drop',
        'pull',
        'retry',
        'restart',
      ),
      deviceIndex: fc.nat(1),
      cardId: fc.constantFrom(...CARD_IDS),
      choice: fc.nat(5),
    }),
    { minLength: 20, maxLength: 50 },
  );

  async function runSteps(steps, editBinder, checkDevices = async (_devices) => {}) {
    startServer();
    const devices = [await new Device().start(), await new Device().start()];
    for (const step of steps) {
      const device = devices[step.deviceIndex];
      const exchangeCount = server.exchanges.length;
      if (step.action === 'edit') await editBinder(device, step);
      if (step.action === 'advance' && exchangeCount)
        server.advanceExchange(step.choice % exchangeCount);
      if (step.action === 'drop' && exchangeCount) server.dropExchange(step.choice % exchangeCount);
      if (step.action === 'pull') await device.startPull();
      if (step.action === 'retry') device.account.outbox.flush();
      if (step.action === 'restart') await device.start();
      await flushPromises();
      await checkDevices(devices);
    }
    await synchronize(...devices);
    const binders = await Promise.all(devices.map((device) => device.readBinder()));
    await Promise.all(devices.map((device) => device.account.close()));
    return binders;
  }

  test('count each increment exactly once, at every step and in the end', async () => {
    // Each device adds in its own unit, so that its share can be read back from a quantity.
    const units = [1, 100];
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const editCounts = units.map(() => ({ a: 0, b: 0, c: 0 }));

      const binders = await runSteps(
        steps,
        (device, { deviceIndex, cardId }) => {
          editCounts[deviceIndex][cardId] += 1;
          return device.addCopies(cardId, units[deviceIndex]);
        },
        async (devices) => {
          for (const [index, device] of devices.entries()) {
            const shares = summarize(await device.readBinder()).map(
              ([count]) => Math.floor(count / units[index]) % 100,
            );
            expect(shares).toEqual(Object.values(editCounts[index]));
          }
        },
      );

      const expected = CARD_IDS.map((id) => [
        editCounts[0][id] + 100 * editCounts[1][id],
        undefined,
      ]);
      expect(binders.map(summarize)).toEqual([expected, expected]);
    });
    await fc.assert(property, { numRuns: 40 });
  });

  test('converge on the server’s state, removals and wants included', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const binders = await runSteps(steps, (device, { cardId, choice }) =>
        choice < 4
          ? device.addCopies(cardId, [-2, -1, 1, 2][choice])
          : device.setWant(cardId, choice === 4 ? '5.00' : null),
      );

      const expected = summarize(server.entries);
      expect(binders.map(summarize)).toEqual([expected, expected]);
    });
    await fc.assert(property, { numRuns: 25 });
  });
});

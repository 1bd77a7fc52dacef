import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';

import { listMessages, type ThreadMessage } from '@/api';

import { buildThreadQuery, loadOlderMessages, receiveMessage } from './thread-queries';

jest.mock('@/api', () => ({ listMessages: jest.fn() }));

const threadQuery = buildThreadQuery('offer-1');
const SERVER_PAGE_SIZE = 2;

/** A server with small pages, and a device that shows the thread. */
async function openThread(messageCount = 0) {
  const server = { messages: [] as ThreadMessage[], lastSequence: 0, threadVersion: 0 };

  function postMessage() {
    const message = { offerId: 'offer-1', sequence: ++server.lastSequence } as ThreadMessage;
    server.messages.push(message);
    return message;
  }

  Array.from({ length: messageCount }, postMessage);
  jest.mocked(listMessages).mockImplementation((async ({ query: { after, before = Infinity } }) => {
    const { messages, lastSequence, threadVersion } = server;
    const range = messages.filter(({ sequence }) => sequence > (after ?? 0) && sequence < before);
    const items =
      after === undefined ? range.slice(-SERVER_PAGE_SIZE) : range.slice(0, SERVER_PAGE_SIZE);
    return { data: { items, hasMore: items.length < range.length, lastSequence, threadVersion } };
  }) as (options: { query: { after?: number; before?: number } }) => Promise<unknown> as never);

  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const observer = new QueryObserver(queryClient, threadQuery);
  observer.subscribe(() => {});
  await observer.refetch();

  return {
    server,
    postMessage,
    loadOlder: () => loadOlderMessages(queryClient, 'offer-1'),
    hasOlder: () => queryClient.getQueryData(threadQuery.queryKey)?.hasOlder,
    deliverEvent: (message: ThreadMessage) => receiveMessage(queryClient, message),
    reconnect: () => observer.refetch(),
    listSequences: () =>
      queryClient.getQueryData(threadQuery.queryKey)?.messages.map(({ sequence }) => sequence),
  };
}

test('the next message is shown without a request', async () => {
  const thread = await openThread();
  jest.mocked(listMessages).mockClear();

  await thread.deliverEvent(thread.postMessage());

  expect(thread.listSequences()).toEqual([1]);
  expect(listMessages).not.toHaveBeenCalled();
});

test('an event after a gap fetches the missed messages', async () => {
  const thread = await openThread();
  Array.from({ length: 5 }, thread.postMessage);

  await thread.deliverEvent(thread.postMessage());

  expect(thread.listSequences()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('older messages load page by page, up to the first one', async () => {
  const thread = await openThread(5);

  await thread.loadOlder();
  await thread.loadOlder();

  expect([thread.listSequences(), thread.hasOlder()]).toEqual([[1, 2, 3, 4, 5], false]);
});

test('older messages that load during a catch-up are kept', async () => {
  const thread = await openThread(4);
  thread.postMessage();

  await Promise.all([thread.loadOlder(), thread.reconnect()]);

  expect(thread.listSequences()).toEqual([1, 2, 3, 4, 5]);
});

test('a hidden message leaves the cached thread', async () => {
  const thread = await openThread();
  await thread.deliverEvent(thread.postMessage());
  await thread.deliverEvent(thread.postMessage());
  thread.server.messages.shift();
  thread.server.threadVersion += 1;

  await thread.reconnect();

  expect(thread.listSequences()).toEqual([2]);
});

test('lost, repeated and reordered events leave every message once and in order', async () => {
  const deliveredIndexes = fc.array(fc.integer({ min: 0, max: 6 }), { maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(deliveredIndexes, async (indexes) => {
      const thread = await openThread();
      const messages = Array.from({ length: 7 }, thread.postMessage);

      await Promise.all(indexes.map((index) => thread.deliverEvent(messages[index]!)));
      await thread.reconnect();

      expect(thread.listSequences()).toEqual([1, 2, 3, 4, 5, 6, 7]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

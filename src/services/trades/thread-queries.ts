import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { listMessages, markMessagesRead, type ListMessagesData, type ThreadMessage } from '@/api';

import { refreshQueries } from './refresh-queries';
import { addCatchUpPage, addLiveMessage, addOlderPage, createThread, type Thread } from './thread';
import { tradeKeys } from './trade-keys';

const CATCH_UP_PAGE_SIZE = 100;

async function fetchPage(offerId: string, query: ListMessagesData['query'], signal?: AbortSignal) {
  return (await listMessages({ path: { offer_id: offerId }, query, signal })).data;
}

/** Fetches everything after the cached messages, or starts again if some were hidden or deleted. */
async function synchronizeThread(queryClient: QueryClient, offerId: string, signal: AbortSignal) {
  const queryKey = tradeKeys.thread(offerId);
  let thread = queryClient.getQueryData<Thread>(queryKey);
  while (thread) {
    const query = { after: thread.syncedSequence, limit: CATCH_UP_PAGE_SIZE };
    const page = await fetchPage(offerId, query, signal);
    if (page.threadVersion !== thread.version) break;
    // The cache is read again, since a live message or an older page may have arrived meanwhile.
    thread = addCatchUpPage(queryClient.getQueryData<Thread>(queryKey) ?? thread, page);
    if (!page.hasMore) return thread;
    queryClient.setQueryData(queryKey, thread);
  }
  return createThread(await fetchPage(offerId, {}, signal));
}

export function buildThreadQuery(offerId: string) {
  return queryOptions({
    queryKey: tradeKeys.thread(offerId),
    queryFn: ({ client, signal }) => synchronizeThread(client, offerId, signal),
    staleTime: 0,
  });
}

export function useThread(offerId: string) {
  return useQuery(buildThreadQuery(offerId));
}

export async function receiveMessage(queryClient: QueryClient, message: ThreadMessage) {
  const { queryKey } = buildThreadQuery(message.offerId);
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  const thread = queryClient.setQueryData(
    queryKey,
    (cachedThread) => cachedThread && addLiveMessage(cachedThread, message),
  );
  const isComplete = thread && thread.syncedSequence >= message.sequence && !isFetching;
  await refreshQueries(queryClient, tradeKeys.inbox, ...(isComplete ? [] : [queryKey]));
}

export async function loadOlderMessages(queryClient: QueryClient, offerId: string): Promise<void> {
  const { queryKey } = buildThreadQuery(offerId);
  const before = queryClient.getQueryData(queryKey)?.messages[0]?.sequence;
  const page = await fetchPage(offerId, { before });
  queryClient.setQueryData(queryKey, (thread) => thread && addOlderPage(thread, page));
}

export function useLoadOlderMessages(offerId: string) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => loadOlderMessages(queryClient, offerId) });
}

export function useMarkThreadRead(offerId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sequence: number) =>
      markMessagesRead({ path: { offer_id: offerId }, body: { sequence } }),
    onSuccess: () => refreshQueries(queryClient, tradeKeys.inbox),
  });
}

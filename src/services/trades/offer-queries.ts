import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useIsFetching,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { answerBinderUpdate, countOffers, getOffer, listOffers } from '@/api';

import { CURSOR_PAGING, listPageItems } from './paging';
import { refreshQueries } from './refresh-queries';
import { tradeKeys } from './trade-keys';

export const offersQuery = infiniteQueryOptions({
  queryKey: tradeKeys.offers,
  queryFn: async ({ pageParam, signal }) =>
    (await listOffers({ query: { cursor: pageParam }, signal })).data,
  ...CURSOR_PAGING,
});

export function buildOfferQuery(offerId: string) {
  return queryOptions({
    queryKey: tradeKeys.offer(offerId),
    queryFn: async ({ signal }) => (await getOffer({ path: { offer_id: offerId }, signal })).data,
    staleTime: 0,
  });
}

export function useOffers() {
  return useInfiniteQuery(offersQuery);
}

/** Starts from the cached list, so that a thread opens at once and offline. */
export function useOffer(offerId: string) {
  const offers = useQueryClient().getQueryState(offersQuery.queryKey);
  return useQuery({
    ...buildOfferQuery(offerId),
    initialData: listPageItems(offers?.data).find((offer) => offer.id === offerId),
    initialDataUpdatedAt: offers?.dataUpdatedAt,
  });
}

/** True from a known change of the offer until its new state has loaded. */
export function useIsOfferReloading(offerId: string): boolean {
  const queryKey = tradeKeys.offer(offerId);
  return useIsFetching({ queryKey, predicate: ({ state }) => state.isInvalidated }) > 0;
}

export function useOfferCounts() {
  return useQuery({
    queryKey: tradeKeys.counts,
    queryFn: async ({ signal }) => (await countOffers({ signal })).data,
  });
}

/** The offers that have unread messages or await the user's answer. For adults only. */
export function useUnreadOfferCount(): number {
  return useOfferCounts().data?.attentionCount ?? 0;
}

export function refreshOffer(queryClient: QueryClient, offerId: string): Promise<void> {
  const keys = [tradeKeys.offer(offerId), tradeKeys.thread(offerId), tradeKeys.inbox];
  return refreshQueries(queryClient, ...keys);
}

export function useAnswerBinderUpdate(offerId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (shouldUpdate: boolean) =>
      answerBinderUpdate({ path: { offer_id: offerId }, body: { shouldUpdate } }),
    onSuccess: () => void refreshOffer(queryClient, offerId),
  });
}

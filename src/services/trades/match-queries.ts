import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  getTradeOptions,
  listAvailableCopies,
  listMatches,
  listNearbyCollectors,
  type Direction,
  type Match,
  type MatchSide,
  type TradeOptions,
} from '@/api';

import { CURSOR_PAGING, listPageItems } from './paging';
import { tradeKeys } from './trade-keys';

const matchesQuery = infiniteQueryOptions({
  queryKey: tradeKeys.matches,
  queryFn: async ({ pageParam, signal }) =>
    (await listMatches({ query: { cursor: pageParam }, signal })).data,
  ...CURSOR_PAGING,
});

/** While `isVisible` is false, a binder change only marks the matches as stale. */
export function useMatches(isVisible: boolean) {
  return useInfiniteQuery({ ...matchesQuery, subscribed: isVisible });
}

export function useNearbyCollectors(cardId: string) {
  return useQuery({
    queryKey: tradeKeys.nearbyCollectors(cardId),
    queryFn: async ({ signal }) =>
      (await listNearbyCollectors({ path: { card_id: cardId }, signal })).data,
  });
}

function convertMatchToOptions({ collector, give, receive }: Match): TradeOptions {
  const listCopies = ({ preview }: MatchSide) =>
    preview.map((copy) => ({ ...copy, isWanted: true, maxPriceEur: null }));
  return { collector, give: listCopies(give), receive: listCopies(receive) };
}

/** Starts from the cached match, so that an offer can be written offline. */
export function useTradeOptions(collectorId: string, cardId?: string) {
  const matches = useQueryClient().getQueryState(matchesQuery.queryKey);
  const match = listPageItems(matches?.data).find(({ collector }) => collector.id === collectorId);
  return useQuery({
    queryKey: tradeKeys.options(collectorId, cardId),
    queryFn: async ({ signal }) =>
      (await getTradeOptions({ path: { collector_id: collectorId }, query: { cardId }, signal }))
        .data,
    initialData: match && !cardId ? convertMatchToOptions(match) : undefined,
    initialDataUpdatedAt: matches?.dataUpdatedAt,
    staleTime: 0,
  });
}

export function useAvailableCopies(collectorId: string, direction: Direction, query: string) {
  return useInfiniteQuery({
    queryKey: tradeKeys.copies(collectorId, direction, query),
    queryFn: async ({ pageParam, signal }) => {
      const response = await listAvailableCopies({
        path: { collector_id: collectorId },
        query: { direction, query, cursor: pageParam, limit: 30 },
        signal,
      });
      return response.data;
    },
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

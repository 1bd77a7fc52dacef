import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { getCard, getSet, listSets, searchCards, type CardSummary } from '@/api';
import { selectOpenedSet, selectOpenedSets, upsertOpenedSet } from '@/database/binder-tables';
import { useAccount } from '@/services/account/account-context';
import { useBinder } from '@/services/binder/binder-hooks';

import { createCardSearchIndex } from './card-search-index';

const SEARCH_RESULT_COUNT = 50;
// The catalogue changes once a day.
const CATALOGUE_QUERY_OPTIONS = {
  staleTime: 10 * 60_000,
  gcTime: 10 * 60_000,
  meta: { persist: false },
};
const SQLITE_QUERY_OPTIONS = {
  networkMode: 'always',
  gcTime: 0,
  staleTime: 0,
  meta: { persist: false },
} as const;

function isServerUnreachable(query: { isPaused: boolean; failureCount: number }): boolean {
  return query.isPaused || query.failureCount > 0;
}

/** The cards of the binder, the wants and the opened sets, by id. */
function useLocalCards(enabled: boolean): ReadonlyMap<string, CardSummary> | undefined {
  const { database } = useAccount();
  const { data: binder } = useBinder();
  const { data: openedSets } = useQuery({
    ...SQLITE_QUERY_OPTIONS,
    queryKey: ['opened-sets'],
    queryFn: () => selectOpenedSets(database),
    enabled,
  });
  return useMemo(() => {
    if (!enabled || !binder || !openedSets) return undefined;
    const setCards = openedSets.flatMap((openedSet) => openedSet.cards);
    const heldCards = [...binder.values()].map((held) => held.card);
    return new Map([...setCards, ...heldCards].map((card) => [card.id, card]));
  }, [enabled, binder, openedSets]);
}

/** Searches the server's catalogue or, while it is unreachable, the cards that the device holds. */
export function useCardSearch(query: string) {
  const remote = useQuery({
    ...CATALOGUE_QUERY_OPTIONS,
    queryKey: ['cards', 'search', query],
    queryFn: async ({ signal }) =>
      (await searchCards({ query: { query, limit: SEARCH_RESULT_COUNT }, signal })).data,
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
  });
  const isLocal = isServerUnreachable(remote);
  const localCards = useLocalCards(isLocal);
  const searchIndex = useMemo(
    () => localCards && createCardSearchIndex(localCards.values()),
    [localCards],
  );
  const localResults = useMemo(() => {
    if (!searchIndex) return undefined;
    const cardIds = [...(searchIndex(query) ?? [])].slice(0, SEARCH_RESULT_COUNT);
    return cardIds.flatMap((id) => localCards?.get(id) ?? []);
  }, [localCards, searchIndex, query]);

  return {
    cards: isLocal ? localResults : remote.data,
    isLocal,
    isOutdated: !isLocal && remote.isPlaceholderData,
    refetch: remote.refetch,
  };
}

/** `data` is the card, from the server or the device. Only the server supplies `detail`. */
export function useCard(cardId: string) {
  const remote = useQuery({
    ...CATALOGUE_QUERY_OPTIONS,
    queryKey: ['cards', 'detail', cardId],
    queryFn: async () => (await getCard({ path: { card_id: cardId } })).data,
  });
  const heldCard = useBinder().data?.get(cardId)?.card;
  // Offline, the binder may be the only source of a card whose last copy is about to be removed.
  const [lastHeldCard, setLastHeldCard] = useState(heldCard);
  if (heldCard && heldCard !== lastHeldCard) setLastHeldCard(heldCard);
  const localCards = useLocalCards(!heldCard && isServerUnreachable(remote));
  const data = [remote.data?.card, heldCard, lastHeldCard, localCards?.get(cardId)].find(
    (card) => card?.id === cardId,
  );
  return { ...remote, data, detail: remote.data };
}

export function useSets() {
  return useQuery({
    queryKey: ['sets'],
    queryFn: async () => (await listSets()).data,
    staleTime: CATALOGUE_QUERY_OPTIONS.staleTime,
  });
}

/** Saves the set in SQLite, and shows the saved copy until the server answers. */
export function useSet(setId: string) {
  const { database } = useAccount();
  const remote = useQuery({
    ...CATALOGUE_QUERY_OPTIONS,
    queryKey: ['sets', setId],
    async queryFn() {
      const { data } = await getSet({ path: { set_id: setId } });
      const openedSet = { ...data, savedAt: Date.now() };
      await upsertOpenedSet(database, openedSet);
      return openedSet;
    },
  });
  const saved = useQuery({
    ...SQLITE_QUERY_OPTIONS,
    queryKey: ['opened-sets', setId],
    queryFn: () => selectOpenedSet(database, setId),
  });
  const data = remote.data ?? saved.data ?? undefined;
  return {
    ...remote,
    data,
    dataUpdatedAt: data?.savedAt ?? 0,
    isPaused: remote.isPaused && !saved.isPending,
  };
}

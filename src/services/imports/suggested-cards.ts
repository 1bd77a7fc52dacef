import { useQuery } from '@tanstack/react-query';

import { getCard } from '@/api';

export function useSuggestedCards(cardIds: readonly string[]) {
  return useQuery({
    queryKey: ['cards', 'suggestions', cardIds],
    queryFn: () =>
      Promise.all(cardIds.map(async (id) => (await getCard({ path: { card_id: id } })).data.card)),
    gcTime: 60_000,
    meta: { persist: false },
  });
}

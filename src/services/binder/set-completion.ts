import type { CardSummary } from '@/api';
import type { Language } from '@/lib/language';
import { getRarity } from '@/services/cards/card-text';
import { getCardValue, sumValues } from '@/services/cards/card-values';

import type { Binder } from './binder';
import { listOwnedLines } from './binder-lines';

/** The number of distinct owned cards, by set id. */
export function countOwnedCardsBySet(binder: Binder): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const { card, items } of binder.values()) {
    if (items.length > 0) counts.set(card.setId, (counts.get(card.setId) ?? 0) + 1);
  }
  return counts;
}

/** A card counts as owned in any variant; a missing one costs the value of its default variant. */
export function computeSetCompletion(cards: readonly CardSummary[], binder: Binder) {
  const isOwned = (card: CardSummary) => Boolean(binder.get(card.id)?.items.length);
  const missingCards = cards.filter((card) => !isOwned(card));
  const heldCards = cards.flatMap((card) => binder.get(card.id) ?? []);
  return {
    heldCards,
    ownedCards: cards.filter(isOwned),
    missingCards,
    isComplete: missingCards.length === 0,
    unwantedCards: missingCards.filter((card) => !binder.get(card.id)?.want),
    ownedValue: sumValues(listOwnedLines(heldCards)),
    cost: sumValues(missingCards.map((card) => ({ value: getCardValue(card), quantity: 1 }))),
  };
}

/** The cards of each rarity, the largest group first. A card may have no rarity. */
export function groupByRarity(cards: readonly CardSummary[], language: Language) {
  const groups = new Map<string, CardSummary[]>();
  for (const card of cards) {
    const rarity = getRarity(card, language);
    if (rarity) groups.set(rarity, [...(groups.get(rarity) ?? []), card]);
  }
  return [...groups].sort(([, first], [, second]) => second.length - first.length);
}

export type SetCompletion = ReturnType<typeof computeSetCompletion>;

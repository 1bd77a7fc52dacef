import type { CardSummary, OwnedItem } from '@/api';
import { getDefaultVariant } from '@/services/cards/card-values';
import { useCopyDefaultsStore } from '@/stores/copy-defaults-store';

import type { Binder, CopyAttributes, HeldCard, ItemEdit, WantEdit, WantTerms } from './binder';

const ANY_TERMS: WantTerms = { language: null, maxPriceEur: null };

/** The card's default variant, in the condition and language that the user last chose. */
export function getDefaultAttributes(card: CardSummary): CopyAttributes {
  return { ...useCopyDefaultsStore.getState(), variant: getDefaultVariant(card).key, grade: '' };
}

export function buildItemEdit(
  card: CardSummary,
  { variant, condition, language, grade }: CopyAttributes,
  quantityDelta = 1,
  tradeQuantityDelta = 0,
): ItemEdit {
  const attributes = { variant, condition, language, grade: grade.trim() };
  return { card, attributes, quantityDelta, tradeQuantityDelta };
}

export function buildWantEdit(card: CardSummary, terms: WantTerms | null = ANY_TERMS): WantEdit {
  return { card, terms: terms && { language: terms.language, maxPriceEur: terms.maxPriceEur } };
}

export function invertItemEdit({ card, attributes, ...deltas }: ItemEdit): ItemEdit {
  return buildItemEdit(card, attributes, -deltas.quantityDelta, -deltas.tradeQuantityDelta);
}

/** Removes `count` copies of `item`, those for trade first, so that the kept copies stay kept. */
export function buildRemovalEdit(card: CardSummary, item: OwnedItem, count: number): ItemEdit {
  return buildItemEdit(card, item, -count, -Math.min(count, item.tradeQuantity));
}

/** Gives `attributes` to `count` copies of `item`. */
export function buildMoveEdit(
  card: CardSummary,
  item: OwnedItem,
  attributes: CopyAttributes,
  count: number,
): ItemEdit {
  const { variant, condition, language, grade } = item;
  const source = { variant, condition, language, grade };
  return { ...buildItemEdit(card, attributes, count), source };
}

/** Returns the wants of `binder`, with their current terms, that the added `items` satisfy. */
export function listSatisfiedWants(binder: Binder, items: ItemEdit[]): WantEdit[] {
  const wantsByCardId = new Map<string, WantEdit>();
  for (const { card, attributes } of items) {
    const want = binder.get(card.id)?.want;
    if (want && (want.language === null || want.language === attributes.language)) {
      wantsByCardId.set(card.id, buildWantEdit(card, want));
    }
  }
  return [...wantsByCardId.values()];
}

const CONDITION_RANKS = { NM: 0, EX: 1, GD: 2, PL: 3, PO: 4 };

/** Graded copies first, then from the best condition to the worst. */
export function compareItems(first: OwnedItem, second: OwnedItem): number {
  return (
    second.grade.localeCompare(first.grade) ||
    CONDITION_RANKS[first.condition] - CONDITION_RANKS[second.condition] ||
    first.variant.localeCompare(second.variant) ||
    first.language.localeCompare(second.language)
  );
}

function buildCardDuplicateEdits({ card, items }: HeldCard): ItemEdit[] {
  const keptKeys = new Set<string>();
  return [...items].sort(compareItems).flatMap((item) => {
    const key = `${item.language} ${item.variant}`;
    const untradedCount = item.quantity - item.tradeQuantity;
    if (untradedCount === 0) return [];
    const minKeptQuantity = keptKeys.has(key) ? 0 : 1;
    const offeredCount = untradedCount - minKeptQuantity;
    keptKeys.add(key);
    return offeredCount > 0 && item.grade === ''
      ? [{ ...buildItemEdit(card, item, 0, offeredCount), minKeptQuantity }]
      : [];
  });
}

/** Offers all but the best copy of each variant and language. A graded copy is never offered. */
export function buildDuplicateEdits(heldCards: Iterable<HeldCard>): ItemEdit[] {
  return [...heldCards].flatMap(buildCardDuplicateEdits);
}

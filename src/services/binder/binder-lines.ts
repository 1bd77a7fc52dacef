import type { CardLanguage, Condition, OwnedItem } from '@/api';
import { foldAccents } from '@/lib/fold-accents';
import type { Language } from '@/lib/language';
import { getCardName } from '@/services/cards/card-text';
import { getCardValue, type DatedValue } from '@/services/cards/card-values';

import { countCopies, getAttributesKey, type Binder, type HeldCard } from './binder';

/** One cell of the grid: an owned item, or a want when `item` is null. */
export interface BinderLine {
  key: string;
  held: HeldCard;
  item: OwnedItem | null;
  quantity: number;
  value: DatedValue | null;
  addedOn: string;
}

export const SORT_ORDERS = ['value', 'recent', 'name', 'set'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const LINE_TRAITS = ['forTrade', 'duplicates', 'unvalued'] as const;
type LineTrait = (typeof LINE_TRAITS)[number];

export interface LineFilters {
  traits: LineTrait[];
  conditions: Condition[];
  languages: CardLanguage[];
}

export const NO_FILTERS: LineFilters = { traits: [], conditions: [], languages: [] };

const TRAIT_PREDICATES: Record<LineTrait, (line: BinderLine) => boolean> = {
  forTrade: ({ item }) => (item?.tradeQuantity ?? 0) > 0,
  duplicates: ({ held }) => countCopies(held.items) > 1,
  unvalued: ({ value }) => value === null,
};

export function listOwnedLines(heldCards: Iterable<HeldCard>): BinderLine[] {
  return [...heldCards].flatMap((held) =>
    held.items.map((item) => ({
      key: `${held.card.id}\n${getAttributesKey(item)}`,
      held,
      item,
      quantity: item.quantity,
      value: getCardValue(held.card, item.variant),
      addedOn: item.addedOn,
    })),
  );
}

export function listWantLines(binder: Binder): BinderLine[] {
  return [...binder.values()].flatMap((held) => {
    const { card, want } = held;
    if (!want) return [];
    return {
      key: card.id,
      held,
      item: null,
      quantity: 1,
      value: getCardValue(card),
      addedOn: want.addedOn,
    };
  });
}

function getSortKey(line: BinderLine, order: SortOrder, language: Language): number | string {
  const { card } = line.held;
  switch (order) {
    case 'value':
      return -(line.value?.cents ?? 0);
    case 'recent':
      return -Date.parse(line.addedOn);
    case 'name':
      return foldAccents(getCardName(card, language));
    case 'set':
      return `${card.setReleaseDate} ${card.setId} ${String(card.position).padStart(4, '0')}`;
  }
}

function compareKeys(first: number | string, second: number | string): number {
  return Number(first > second) - Number(first < second);
}

/** Compares precomputed keys, because a collator call per comparison is slow on Hermes. */
export function sortLines(lines: BinderLine[], order: SortOrder, language: Language): BinderLine[] {
  return lines
    .map((line) => ({
      line,
      sortKey: getSortKey(line, order, language),
      // `addedOn` has no time, so the revision orders the cards of one day.
      secondaryKey: order === 'recent' ? -(line.held.revision ?? Infinity) : 0,
    }))
    .sort(
      (first, second) =>
        compareKeys(first.sortKey, second.sortKey) ||
        compareKeys(first.secondaryKey, second.secondaryKey) ||
        compareKeys(first.line.key, second.line.key),
    )
    .map(({ line }) => line);
}

export function countFilters({ traits, conditions, languages }: LineFilters): number {
  return traits.length + conditions.length + languages.length;
}

/** `cardIds` is the result of a search, or null without one. */
export function filterLines(
  lines: BinderLine[],
  { traits, conditions, languages }: LineFilters,
  cardIds: ReadonlySet<string> | null,
): BinderLine[] {
  return lines.filter(
    (line) =>
      (!cardIds || cardIds.has(line.held.card.id)) &&
      traits.every((trait) => TRAIT_PREDICATES[trait](line)) &&
      (conditions.length === 0 ||
        conditions.some((condition) => condition === line.item?.condition)) &&
      (languages.length === 0 || languages.some((language) => language === line.item?.language)),
  );
}

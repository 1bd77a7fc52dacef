import type { AvailableCopy, TradeCopy } from '@/api';
import { findBalancedSwap } from '@/lib/balanced-swap';
import { convertDecimalToCents } from '@/lib/money';
import { getAttributesKey } from '@/services/binder/binder';
import { getCardValue, sumValues, type ValueTotal } from '@/services/cards/card-values';

export const MAX_CARDS_PER_SIDE = 50;
export const MAX_CASH_CENTS = 10_000_000;
export const MAX_MESSAGE_LENGTH = 2000;

export interface Swap {
  give: TradeCopy[];
  receive: TradeCopy[];
}

export function getCopyKey(copy: TradeCopy): string {
  return `${copy.card.id}\n${getAttributesKey(copy)}`;
}

export function getCopyCents({ card, variant }: TradeCopy): number | null {
  return getCardValue(card, variant)?.cents ?? null;
}

export function sumCopies(copies: readonly TradeCopy[]): ValueTotal {
  return sumValues(
    copies.map(({ card, variant, quantity }) => ({ value: getCardValue(card, variant), quantity })),
  );
}

/** What the user gains after paying `cashCents`. Null when a side has cards but no value. */
export function computeBalanceCents({ give, receive }: Swap, cashCents: number): number | null {
  const [given, received] = [sumCopies(give), sumCopies(receive)];
  if ([given, received].some((total) => total.cardCount > 0 && total.cents === null)) return null;
  return (received.cents ?? 0) - (given.cents ?? 0) - cashCents;
}

/**
 * The price of one received `copy`: its share of the cards given plus the cash paid. Shares follow
 * the indicative values, and are equal when one is unknown.
 */
function computeUnitPriceCents(copy: TradeCopy, swap: Swap, cashCents: number): number {
  const costCents = (sumCopies(swap.give).cents ?? 0) + cashCents;
  const { cents, valuedCount, cardCount } = sumCopies(swap.receive);
  const copyCents = getCopyCents(copy);
  if (cents === null || copyCents === null || valuedCount < cardCount) {
    return Math.round(costCents / cardCount);
  }
  return Math.round((costCents * copyCents) / cents);
}

export function findExceededMaximum(copy: AvailableCopy, swap: Swap, cashCents: number) {
  const maxCents = convertDecimalToCents(copy.maxPriceEur);
  const priceCents = computeUnitPriceCents(copy, swap, cashCents);
  return maxCents !== null && priceCents > maxCents ? { priceCents, maxCents } : null;
}

function listSwapCandidates(copies: readonly AvailableCopy[]) {
  const valuedCopies = copies.flatMap((copy) => {
    const cents = getCopyCents(copy);
    return copy.isWanted && cents !== null ? [{ cents, copy: { ...copy, quantity: 1 } }] : [];
  });
  // A want is for one copy of a card.
  return [...new Map(valuedCopies.map((item) => [item.copy.card.id, item])).values()];
}

export function suggestSwap(give: AvailableCopy[], receive: AvailableCopy[]): Swap | null {
  const swap = findBalancedSwap(listSwapCandidates(give), listSwapCandidates(receive));
  return (
    swap && { give: swap[0].map(({ copy }) => copy), receive: swap[1].map(({ copy }) => copy) }
  );
}

import type { AvailableCopy, Direction, TradeCopy, TradeOptions } from '@/api';
import { convertCentsToDecimal, convertDecimalToCents, parseCents } from '@/lib/money';
import { getCopyKey, MAX_CASH_CENTS, type Swap } from '@/services/trades/offer-values';
import type { OfferTerms } from '@/services/trades/trade-writes';

export type Payer = 'none' | 'me' | 'collector';

export interface Cash {
  payer: Payer;
  amountText: string;
}

export interface OfferDraft extends Swap {
  cash: Cash;
  message: string;
}

/** `cents` is positive when the user pays. */
export function buildCash(cents: number, formatAmount: (cents: number) => string): Cash {
  if (cents === 0) return { payer: 'none', amountText: '' };
  return { payer: cents > 0 ? 'me' : 'collector', amountText: formatAmount(Math.abs(cents)) };
}

/** Positive when the user pays; null while the amount is not valid. */
export function parseCashCents({ payer, amountText }: Cash): number | null {
  if (payer === 'none') return 0;
  const cents = parseCents(amountText);
  if (!cents || cents > MAX_CASH_CENTS) return null;
  return payer === 'me' ? cents : -cents;
}

export function createDraft(
  terms: OfferTerms,
  formatAmount: (cents: number) => string,
): OfferDraft {
  const cash = buildCash(convertDecimalToCents(terms.cashEur), formatAmount);
  return { give: terms.give, receive: terms.receive, cash, message: '' };
}

export function convertDraftToTerms({ give, receive, cash }: OfferDraft): OfferTerms {
  return { give, receive, cashEur: convertCentsToDecimal(parseCashCents(cash) ?? 0) };
}

/** A new offer is empty, unless it is about the card whose page the user comes from. */
export function buildOpeningTerms(options: TradeOptions, cardId?: string): OfferTerms {
  const copy = options.receive.find(({ card }) => card.id === cardId);
  return { give: [], receive: copy ? [{ ...copy, quantity: 1 }] : [], cashEur: '0' };
}

export function getSelectedQuantity(selection: readonly TradeCopy[], copy: TradeCopy): number {
  return selection.find((item) => getCopyKey(item) === getCopyKey(copy))?.quantity ?? 0;
}

export function setSelectedQuantity(selection: TradeCopy[], copy: TradeCopy, quantity: number) {
  const copiesByKey = new Map(selection.map((item) => [getCopyKey(item), item]));
  copiesByKey.set(getCopyKey(copy), { ...copy, quantity });
  return [...copiesByKey.values()].filter((item) => item.quantity > 0);
}

const MATCHING_ROW_COUNT = 4;

/** The first matching copies, then every other copy that is or was in the draft. */
export function listSideRows(
  options: TradeOptions,
  direction: Direction,
  addedCopies: readonly (TradeCopy | AvailableCopy)[],
): AvailableCopy[] {
  const matchingByKey = new Map(options[direction].map((copy) => [getCopyKey(copy), copy]));
  const rowsByKey = new Map([...matchingByKey].slice(0, MATCHING_ROW_COUNT));
  for (const copy of addedCopies) {
    const key = getCopyKey(copy);
    const row = matchingByKey.get(key) ?? rowsByKey.get(key);
    rowsByKey.set(key, row ?? { isWanted: false, maxPriceEur: null, ...copy });
  }
  return [...rowsByKey.values()];
}

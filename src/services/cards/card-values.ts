import type { CardSummary, VariantSummary } from '@/api';
import { convertDecimalToCents } from '@/lib/money';

export interface DatedValue {
  cents: number;
  date: string;
}

export interface ValueTotal {
  /** Null when no card has a value. */
  cents: number | null;
  /** The date of the oldest value in the total. */
  date: string | null;
  valuedCount: number;
  cardCount: number;
}

export function getDefaultVariant(card: CardSummary): VariantSummary {
  const [variant] = card.variants;
  if (!variant) throw new Error(`card.variants is empty for card.id=${card.id}.`);
  return variant;
}

/** The value of one ungraded copy. It is null when unknown, as for a variant that the catalogue lacks. */
export function getCardValue(
  card: CardSummary,
  variantKey = getDefaultVariant(card).key,
): DatedValue | null {
  const variant = card.variants.find((candidate) => candidate.key === variantKey);
  if (!variant?.valueEur || !variant.valueDate) return null;
  return { cents: convertDecimalToCents(variant.valueEur), date: variant.valueDate };
}

export function sumValues(
  lines: Iterable<{ value: DatedValue | null; quantity: number }>,
): ValueTotal {
  const total: ValueTotal = { cents: null, date: null, valuedCount: 0, cardCount: 0 };
  for (const { value, quantity } of lines) {
    total.cardCount += quantity;
    if (!value) continue;
    total.valuedCount += quantity;
    total.cents = (total.cents ?? 0) + value.cents * quantity;
    if (total.date === null || value.date < total.date) total.date = value.date;
  }
  return total;
}

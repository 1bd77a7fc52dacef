import type { ProductSummary, ShelfPrice } from '@/api';
import type { StoredWrite } from '@/database/outbox-table';
import { computeGapPercent } from '@/lib/gap';
import { convertDecimalToCents } from '@/lib/money';

import type { PricePayload } from './price-write';

/** A product of one store, with the server's prices and the user's latest unsent one. */
export interface ShelfItem {
  product: ProductSummary;
  statistics?: ShelfPrice;
  queuedWrite?: StoredWrite<PricePayload>;
}

/** `writes` is oldest first. The newest write comes first, where the server will list it. */
export function mergeShelfItems(
  prices: readonly ShelfPrice[],
  writes: readonly StoredWrite<PricePayload>[],
): ShelfItem[] {
  const items = new Map<string, ShelfItem>();
  for (const queuedWrite of [...writes].reverse()) {
    const { product } = queuedWrite.payload;
    if (!items.has(product.id)) items.set(product.id, { product, queuedWrite });
  }
  for (const statistics of prices) {
    const { product } = statistics;
    items.set(product.id, { ...items.get(product.id), product, statistics });
  }
  return [...items.values()];
}

export function computeProductGap(priceCents: number, { rrpEur }: ProductSummary): number | null {
  return rrpEur === null ? null : computeGapPercent(priceCents, convertDecimalToCents(rrpEur));
}

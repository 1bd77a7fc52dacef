import type { ShelfPrice } from '@/api';
import type { StoredWrite } from '@/database/outbox-table';

import type { PricePayload } from './price-write';
import { mergeShelfItems } from './shelf-items';

const buildPrice = (id: string) => ({ product: { id }, sightingCount: 2 }) as ShelfPrice;
const buildWrite = (id: string, priceCents: number) =>
  ({ payload: { product: { id }, priceCents } }) as StoredWrite<PricePayload>;

test('a product with an unsent price comes first', () => {
  const items = mergeShelfItems([buildPrice('a'), buildPrice('b')], [buildWrite('c', 600)]);

  expect(items.map(({ product }) => product.id)).toEqual(['c', 'a', 'b']);
});

test('a product has one row, with its statistics and its newest unsent price', () => {
  const items = mergeShelfItems([buildPrice('a')], [buildWrite('a', 600), buildWrite('a', 650)]);

  expect(items).toMatchObject([
    { statistics: { sightingCount: 2 }, queuedWrite: { payload: { priceCents: 650 } } },
  ]);
});

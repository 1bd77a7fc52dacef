import type { Channel, ProductType, Restock } from '@/api';

import type { ListScope } from './restock-keys';

export type RestockStatus = 'active' | 'sold_out' | 'expired';

export function getRestockStatus(restock: Restock, now: number): RestockStatus {
  if (restock.soldOut) return 'sold_out';
  return Date.parse(restock.expiresAt) <= now ? 'expired' : 'active';
}

export function getChannel({ store }: Pick<Restock, 'store'>): Channel {
  return store.kind === 'online' ? 'online' : 'in_store';
}

function passesFilter<Value>(filter: readonly Value[] | undefined, value: Value): boolean {
  return !filter?.length || filter.includes(value);
}

export function hasProductType(restock: Restock, productTypes?: readonly ProductType[]): boolean {
  return restock.products.some((product) => passesFilter(productTypes, product.type));
}

/** Mirrors the server's feed conditions, so that a live restock needs no request. */
export function isInScope(restock: Restock, scope: ListScope, isFollowed: boolean): boolean {
  const { store } = restock;
  if ('storeId' in scope) return store.id === scope.storeId;

  const { query } = scope;
  const channel = getChannel(restock);
  const isInRadius = (store.distanceKm ?? 0) <= query.radiusKm;
  return (
    (isFollowed || (!query.followedOnly && (isInRadius || restock.isOwn))) &&
    (query.channel ?? channel) === channel &&
    hasProductType(restock, query.productTypes) &&
    passesFilter(query.storeKinds, store.kind) &&
    passesFilter<Restock['purchaseMode']>(query.purchaseModes, restock.purchaseMode) &&
    (!query.productId || restock.products.some((product) => product.id === query.productId))
  );
}

/** The product that represents a restock: of a filtered type first, then with a known price. */
export function getFeaturedProduct(restock: Restock, productTypes?: readonly ProductType[]) {
  const candidates = restock.products.filter(({ type }) => passesFilter(productTypes, type));
  return candidates.find(({ priceEur }) => priceEur) ?? candidates[0] ?? restock.products[0];
}

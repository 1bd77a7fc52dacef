import { useMemo } from 'react';

import type { CatalogueProduct, ProductType } from '@/api';
import { createFuzzySearch } from '@/lib/fuzzy-search';

import { useProducts } from './product-queries';

/** The other names that collectors use for a type, in French and English. */
const TYPE_KEYWORDS: Record<ProductType, string> = {
  etb: 'etb coffret dresseur d’élite elite trainer box',
  display: 'display',
  booster: 'boosters packs',
  box: 'coffret box',
  other: '',
};
const MAIN_TYPES: readonly ProductType[] = ['etb', 'display', 'booster'];
const CURRENT_MAIN_PRODUCT_COUNT = 6;

/** Starts with the main products of the latest released set, and ends with unreleased ones. */
function sortCurrentFirst(products: readonly CatalogueProduct[], now: number) {
  const released = products.filter(
    ({ releaseDate }) => releaseDate === null || Date.parse(releaseDate) <= now,
  );
  const main = released.filter(({ type }) => MAIN_TYPES.includes(type));
  return [...new Set([...main.slice(0, CURRENT_MAIN_PRODUCT_COUNT), ...released, ...products])];
}

export function createProductSearch(products: readonly CatalogueProduct[], now: number) {
  return createFuzzySearch(sortCurrentFirst(products, now), ({ name, setName, type, ean }) =>
    [name, setName, TYPE_KEYWORDS[type], ean].join(' '),
  );
}

/** Searches the cached catalogue. An empty `query` returns every product, current ones first. */
export function useProductSearch(query: string): readonly CatalogueProduct[] {
  const { data, dataUpdatedAt } = useProducts();
  const searchProducts = useMemo(
    () => createProductSearch(data ?? [], dataUpdatedAt),
    [data, dataUpdatedAt],
  );
  return useMemo(() => searchProducts(query), [searchProducts, query]);
}

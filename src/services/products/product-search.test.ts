import type { CatalogueProduct, ProductType } from '@/api';

import { createProductSearch } from './product-search';

function buildProduct(name: string, type: ProductType, releaseDate: string): CatalogueProduct {
  return {
    id: name,
    name,
    type,
    releaseDate,
    setName: null,
    rrpEur: null,
    rrpEstimated: false,
    ean: null,
  };
}

const searchProducts = createProductSearch(
  [
    buildProduct('Display Poings Fluides', 'display', '2027-02-06'),
    buildProduct('Coffret Mew', 'box', '2026-12-04'),
    buildProduct('ETB Règne Delta', 'etb', '2026-11-06'),
    buildProduct('Booster Règne Delta', 'booster', '2026-11-06'),
    buildProduct('ETB Évolutions Prismatiques', 'etb', '2025-01-17'),
    buildProduct('Bundle 151', 'booster', '2023-09-22'),
  ],
  Date.parse('2027-01-10'),
);

const findNames = (query: string) => searchProducts(query).map(({ name }) => name);

test.each([
  ['REGNE etb', 'ETB Règne Delta'],
  ['evolution prismatik', 'ETB Évolutions Prismatiques'],
  ['prismatiqeus', 'ETB Évolutions Prismatiques'],
  ["dresseur d'elite delta", 'ETB Règne Delta'],
  ['151', 'Bundle 151'],
  ['!mew$', 'Coffret Mew'],
])('"%s" finds only %s', (query, expected) => {
  expect(findNames(query)).toEqual([expected]);
});

test('an unrelated word finds nothing', () => {
  expect(findNames('carrefour')).toEqual([]);
});

test('equal matches are listed newest first', () => {
  expect(findNames('etb')).toEqual(['ETB Règne Delta', 'ETB Évolutions Prismatiques']);
});

test('without a query, the main current products are first and unreleased ones last', () => {
  const names = findNames('');
  expect([names[0], names[names.length - 1]]).toEqual([
    'ETB Règne Delta',
    'Display Poings Fluides',
  ]);
});

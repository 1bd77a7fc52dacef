import { guessSearchScope } from './search-scope';

test.each([
  ['coffret', 'Le Coffre à Jouets', 'Coffret Mew', 'products'],
  ['151', 'Coop', 'Bundle 151', 'products'],
  ['car', 'Carrefour', 'Display Écarlate', 'stores'],
  ['lille', 'Fnac', 'Coffret Lilie', 'stores'],
])('%j between %j and %j shows the %s', (query, storeName, productName, expected) => {
  expect(guessSearchScope(query, [{ name: storeName }], [{ name: productName }])).toBe(expected);
});

test('a word that names more products than stores shows the products', () => {
  const products = [{ name: 'Booster 151' }, { name: 'Collection poster 151' }];

  expect(guessSearchScope('151', [{ name: 'Club 151' }], products)).toBe('products');
});

test('an article that starts a store name shows the stores', () => {
  expect(guessSearchScope('de', [{ name: 'Decathlon' }], [{ name: 'Lot de boosters' }])).toBe(
    'stores',
  );
});

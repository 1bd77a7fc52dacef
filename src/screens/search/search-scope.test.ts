import { guessSearchScope } from './search-scope';

test.each([
  ['coffret', 'Le Coffre à Jouets', 'Coffret Mew', 'products'],
  ['151', 'Coop', 'Bundle 151', 'products'],
  ['car', 'Carrefour', 'Display Écarlate', 'stores'],
  ['lille', 'Fnac', 'Coffret Lilie', 'stores'],
])('%j between %j and %j shows the %s', (query, storeName, productName, expected) => {
  expect(guessSearchScope(query, [{ name: storeName }], [{ name: productName }])).toBe(expected);
});

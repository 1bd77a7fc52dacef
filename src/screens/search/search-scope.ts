import { foldAccents } from '@/lib/fold-accents';

export type SearchScope = 'stores' | 'products';

type Results = readonly { name: string }[];

function hasExactName(results: Results, query: string): boolean {
  const words = foldAccents(query).split(/\s+/);
  return results.some(({ name }) => words.every((word) => foldAccents(name).includes(word)));
}

/** The scope with the better matches. A store that matches by a typo or a street number loses. */
export function guessSearchScope(query: string, stores: Results, products: Results): SearchScope {
  if (query === '' || products.length === 0 || hasExactName(stores, query)) return 'stores';
  return stores.length === 0 || hasExactName(products, query) ? 'products' : 'stores';
}

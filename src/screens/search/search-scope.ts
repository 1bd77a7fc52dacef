import { foldAccents } from '@/lib/fold-accents';

export type SearchScope = 'stores' | 'products';

// A shorter word is an article, or the start of a longer word.
const MIN_WHOLE_WORD_QUERY_LENGTH = 3;

type Results = readonly { name: string }[];

function splitWords(text: string): string[] {
  return foldAccents(text).split(/\s+/);
}

function countWholeWordMatches(results: Results, query: string): number {
  if (query.length < MIN_WHOLE_WORD_QUERY_LENGTH) return 0;
  const words = splitWords(query);
  return results.filter(({ name }) => words.every((word) => splitWords(name).includes(word)))
    .length;
}

function hasExactName(results: Results, query: string): boolean {
  const words = splitWords(query);
  return results.some(({ name }) => words.every((word) => foldAccents(name).includes(word)));
}

/** The scope with the better matches. A store that matches by a typo or a street number loses. */
export function guessSearchScope(query: string, stores: Results, products: Results): SearchScope {
  if (countWholeWordMatches(products, query) > countWholeWordMatches(stores, query)) {
    return 'products';
  }
  if (query === '' || products.length === 0 || hasExactName(stores, query)) return 'stores';
  return stores.length === 0 || hasExactName(products, query) ? 'products' : 'stores';
}

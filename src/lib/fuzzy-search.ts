import Fuse from 'fuse.js';

import { foldAccents } from './fold-accents';

// With one typo, a shorter word would match almost anything.
const MIN_FUZZY_WORD_LENGTH = 4;

function splitWords(text: string): string[] {
  return foldAccents(text).match(/[a-z0-9]+/g) ?? [];
}

/**
 * Returns a search for the items that have every word of a query, in any order, despite accents
 * and typos. Equally good matches keep the order of `items`; a query without words matches all.
 */
export function createFuzzySearch<Item>(items: readonly Item[], getText: (item: Item) => string) {
  const fuse = new Fuse(items, {
    keys: [{ name: 'text', getFn: (item) => splitWords(getText(item)).join(' ') }],
    useExtendedSearch: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    threshold: 0.34,
  });

  return function searchItems(query: string): readonly Item[] {
    const words = splitWords(query);
    if (words.length === 0) return items;
    // In Fuse's extended syntax, an apostrophe requires the exact text.
    const findItems = (minFuzzyLength: number) =>
      fuse
        .search(words.map((word) => (word.length < minFuzzyLength ? `'${word}` : word)).join(' '))
        .map(({ item }) => item);
    const exactMatches = findItems(Infinity);
    return exactMatches.length > 0 ? exactMatches : findItems(MIN_FUZZY_WORD_LENGTH);
  };
}

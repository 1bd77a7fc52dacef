import Fuse from 'fuse.js';

import type { CardSummary } from '@/api';
import { foldAccents } from '@/lib/fold-accents';

const MIN_FUZZY_WORD_LENGTH = 4;

/** Returns the ids of the cards that match every word of `query`, or null if it has no word. */
export type CardSearchIndex = (query: string) => ReadonlySet<string> | null;

/** `Éleveur TG05` gives `eleveur` and `tg5`. */
export function splitWords(text: string): string[] {
  const unpadded = foldAccents(text).replace(/(^|\D)0+(?=\d)/g, '$1');
  return unpadded.match(/[a-z0-9]+/g) ?? [];
}

function addToGroup(groups: Map<string, string[]>, key: string, value: string): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Fuse searches the distinct words, which are far fewer and shorter than the cards' texts. */
export function createCardSearchIndex(cards: Iterable<CardSummary>): CardSearchIndex {
  const cardIdsByText = new Map<string, string[]>();
  for (const card of cards) {
    const setText = `${card.setNameFr} ${card.setNameEn} ${card.setAbbreviation ?? ''} ${card.setOfficialCardCount}`;
    for (const text of [card.nameFr, card.nameEn, card.number, setText]) {
      addToGroup(cardIdsByText, text, card.id);
    }
  }
  const textsByWord = new Map<string, string[]>();
  for (const text of cardIdsByText.keys()) {
    for (const word of splitWords(text)) addToGroup(textsByWord, word, text);
  }
  const words = [...textsByWord.keys()];
  const fuse = new Fuse(words, { threshold: 0.3, distance: 10, shouldSort: false });

  function findWords(queryWord: string): string[] {
    const hasDigit = /\d/.test(queryWord);
    if (hasDigit && textsByWord.has(queryWord)) return [queryWord];
    const completions = words.filter((word) => word.startsWith(queryWord));
    if (completions.length > 0 || hasDigit || queryWord.length < MIN_FUZZY_WORD_LENGTH)
      return completions;
    return fuse.search(queryWord).map((result) => result.item);
  }

  return (query) => {
    let matchingIds: Set<string> | null = null;
    for (const queryWord of splitWords(query)) {
      const texts = findWords(queryWord).flatMap((word) => textsByWord.get(word) ?? []);
      const cardIds = texts.flatMap((text) => cardIdsByText.get(text) ?? []);
      matchingIds = new Set(cardIds.filter((id): boolean => matchingIds?.has(id) ?? true));
      if (matchingIds.size === 0) break;
    }
    return matchingIds;
  };
}

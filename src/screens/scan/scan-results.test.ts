import type { ScannedCard } from '@/api';
import { buildCard, buildVariant } from '@/testing/cards';

import {
  appendManualResult,
  applyConditionAndLanguage,
  createResults,
  replaceCard,
  selectResult,
} from './scan-results';

function buildScannedCard(id: string, confidence = 0.9): ScannedCard {
  return {
    cardId: id,
    card: buildCard({ id }),
    confidence,
    needsCheck: confidence < 0.6,
    indicativePriceEur: null,
    priceDate: null,
    outline: [],
    alternatives: [],
  };
}

const buildResult = (confidence?: number) => createResults([buildScannedCard('a', confidence)])[0]!;

test('results to check come first and unselected, each group in reading order', () => {
  const results = createResults([
    buildScannedCard('a'),
    buildScannedCard('b', 0.5),
    buildScannedCard('c'),
    buildScannedCard('d', 0.3),
  ]);

  expect(results.map(({ card, isSelected }) => [card.id, isSelected])).toEqual([
    ['b', false],
    ['d', false],
    ['a', true],
    ['c', true],
  ]);
});

test('selecting a result to check confirms it', () => {
  expect(selectResult(buildResult(0.5), true)).toMatchObject({ status: 'confirmed' });
});

test('a replacement that lacks the chosen variant takes its own default', () => {
  const replacement = buildCard({ id: 'b', variants: [buildVariant('holo', '3.00')] });

  expect(replaceCard(buildResult(), replacement).attributes.variant).toBe('holo');
});

test('a replaced card stays among the prints', () => {
  const { prints } = replaceCard(buildResult(), buildCard({ id: 'b' }));

  expect(prints.map(({ id }) => id)).toEqual(['b', 'a']);
});

test('a card added by name after a removal gets an unused key', () => {
  const remaining = createResults([buildScannedCard('a'), buildScannedCard('b')]).slice(1);

  const keys = appendManualResult(remaining, buildCard()).map(({ key }) => key);

  expect(new Set(keys).size).toBe(2);
});

test('applying a condition and language to all results keeps their variants', () => {
  const attributes = { variant: 'reverse', condition: 'PL', language: 'en', grade: '' } as const;

  const [result] = applyConditionAndLanguage([buildResult()], attributes);

  expect(result?.attributes).toEqual({ ...attributes, variant: 'normal' });
});

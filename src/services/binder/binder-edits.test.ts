import { buildCard, buildItem } from '@/testing/cards';

import { buildBinder } from './binder';
import {
  buildDuplicateEdits,
  buildItemEdit,
  buildMoveEdit,
  buildRemovalEdit,
  invertItemEdit,
  listSatisfiedWants,
} from './binder-edits';

const card = buildCard();

function applyEdits(items, edits) {
  const entry = { cardId: card.id, revision: 1, card, items, want: null };
  const write = { payload: { items: edits, wants: [] }, createdAt: '2027-01-10T10:00:00Z' };
  return buildBinder([entry], [write]).get(card.id)?.items ?? [];
}

function offerDuplicates(...items) {
  const edits = buildDuplicateEdits([{ card, items, want: null }]);
  return edits.map(({ attributes, tradeQuantityDelta }) => [
    attributes.condition,
    tradeQuantityDelta,
  ]);
}

test('the trade quantity never exceeds the quantity', () => {
  const item = buildItem({ quantity: 3, tradeQuantity: 3 });

  expect(applyEdits([item], [buildItemEdit(card, item, -1)])).toEqual([
    buildItem({ quantity: 2, tradeQuantity: 2 }),
  ]);
});

test('a removal takes a copy for trade before a kept one', () => {
  const item = buildItem({ quantity: 2, tradeQuantity: 1 });

  expect(applyEdits([item], [buildRemovalEdit(card, item, 1)])).toEqual([buildItem()]);
});

test('undoing a removal restores the copies for trade', () => {
  const item = buildItem({ quantity: 3, tradeQuantity: 2 });
  const removal = buildRemovalEdit(card, item, 3);

  expect(applyEdits([item], [removal, invertItemEdit(removal)])).toEqual([item]);
});

test('a copy whose condition changes merges with the copies in that condition', () => {
  const [nearMint, excellent] = [buildItem({ quantity: 2 }), buildItem({ condition: 'EX' })];

  const items = applyEdits([nearMint, excellent], [buildMoveEdit(card, nearMint, excellent, 1)]);

  expect(items).toEqual([buildItem(), buildItem({ condition: 'EX', quantity: 2 })]);
});

test('a change of condition that another device has already made adds no copy', () => {
  const excellent = buildItem({ condition: 'EX' });

  const items = applyEdits([excellent], [buildMoveEdit(card, buildItem(), excellent, 1)]);

  expect(items).toEqual([excellent]);
});

describe('offering duplicates', () => {
  test('keeps the copy in the best condition', () => {
    expect(offerDuplicates(buildItem({ condition: 'PL' }), buildItem({ quantity: 3 }))).toEqual([
      ['NM', 2],
      ['PL', 1],
    ]);
  });

  test('keeps one copy of each variant and language', () => {
    expect(
      offerDuplicates(
        buildItem(),
        buildItem({ variant: 'reverse' }),
        buildItem({ language: 'en' }),
      ),
    ).toEqual([]);
  });

  test('keeps the last copy when a better one is already for trade', () => {
    expect(
      offerDuplicates(buildItem({ tradeQuantity: 1 }), buildItem({ condition: 'EX' })),
    ).toEqual([]);
  });

  test('keeps one copy when another device has already offered them', () => {
    const edits = buildDuplicateEdits([{ card, items: [buildItem({ quantity: 3 })], want: null }]);
    const offeredItem = buildItem({ quantity: 3, tradeQuantity: 2 });

    expect(applyEdits([offeredItem], edits)).toEqual([offeredItem]);
  });

  test('leaves graded copies out', () => {
    expect(offerDuplicates(buildItem({ grade: 'PSA 10', quantity: 2 }))).toEqual([]);
  });
});

test.each([
  [null, 1],
  ['fr', 1],
  ['en', 0],
])('two French copies satisfy a want of language %s %i time', (language, expectedCount) => {
  const terms = { language, maxPriceEur: '5.00' };
  const binder = new Map([
    [card.id, { card, items: [], want: { ...terms, addedOn: '2027-01-10' } }],
  ]);
  const edits = ['NM', 'EX'].map((condition) => buildItemEdit(card, buildItem({ condition })));

  expect(listSatisfiedWants(binder, edits)).toEqual(Array(expectedCount).fill({ card, terms }));
});

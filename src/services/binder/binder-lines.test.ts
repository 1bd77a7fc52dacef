import { sumValues } from '@/services/cards/card-values';
import { buildCard, buildItem, buildVariant } from '@/testing/cards';

import { filterLines, listOwnedLines, NO_FILTERS, sortLines } from './binder-lines';
import { computeSetCompletion } from './set-completion';

const holdCard = (card, ...items) => ({ card, items, want: null });
const listIds = (lines) => lines.map((line) => line.held.card.id);

describe('the total', () => {
  test('values each copy by its own variant, and a graded copy as ungraded', () => {
    const held = holdCard(
      buildCard(),
      buildItem({ quantity: 3 }),
      buildItem({ variant: 'reverse', grade: 'PSA 10' }),
    );

    expect(sumValues(listOwnedLines([held])).cents).toBe(3 * 18 + 104);
  });

  test('is unknown, not zero, for a variant that the catalogue lacks', () => {
    const held = holdCard(buildCard(), buildItem({ variant: 'Tampon Staff', quantity: 2 }));

    expect(sumValues(listOwnedLines([held]))).toEqual({
      cents: null,
      date: null,
      valuedCount: 0,
      cardCount: 2,
    });
  });

  test('has the date of its oldest value', () => {
    const olderCard = buildCard({ variants: [buildVariant('normal', '1.00', '2027-01-02')] });
    const lines = listOwnedLines([
      holdCard(buildCard(), buildItem()),
      holdCard(olderCard, buildItem()),
    ]);

    expect(sumValues(lines).date).toBe('2027-01-02');
  });
});

test('the cards added on one day sort from the latest, unsent ones first', () => {
  const heldCards = Object.entries({ a: 1, b: 2, unsent: undefined }).map(([id, revision]) => ({
    ...holdCard(buildCard({ id }), buildItem()),
    revision,
  }));

  const lines = sortLines(listOwnedLines(heldCards), 'recent', 'fr');

  expect(listIds(lines)).toEqual(['unsent', 'b', 'a']);
});

describe('the grid', () => {
  const lines = listOwnedLines([
    holdCard(
      buildCard({
        id: 'a',
        nameFr: 'Évoli',
        position: 132,
        variants: [buildVariant('normal', null)],
      }),
      buildItem({ condition: 'EX' }),
    ),
    holdCard(
      buildCard({ id: 'b', nameFr: 'Fantominus', position: 91 }),
      buildItem({ quantity: 2, addedOn: '2027-01-11' }),
    ),
    holdCard(
      buildCard({ id: 'c', nameFr: 'Abra', position: 62 }),
      buildItem({ variant: 'reverse', language: 'en', tradeQuantity: 1 }),
    ),
  ]);

  test.each([
    ['value', ['c', 'b', 'a']],
    ['recent', ['b', 'a', 'c']],
    ['name', ['c', 'a', 'b']],
    ['set', ['c', 'b', 'a']],
  ])('sorts by %s', (order, expectedIds) => {
    expect(listIds(sortLines(lines, order, 'fr'))).toEqual(expectedIds);
  });

  test.each([
    [{ traits: ['forTrade'] }, ['c']],
    [{ traits: ['duplicates'] }, ['b']],
    [{ traits: ['unvalued'] }, ['a']],
    [{ conditions: ['NM'], languages: ['fr'] }, ['b']],
  ])('filters by %j', (filters, expectedIds) => {
    expect(listIds(filterLines(lines, { ...NO_FILTERS, ...filters }, null))).toEqual(expectedIds);
  });
});

test('the cost to complete a set includes its wanted cards and excludes its owned ones', () => {
  const cards = ['owned', 'wanted', 'missing'].map((id) => buildCard({ id }));
  const binder = new Map([
    ['owned', holdCard(cards[0], buildItem({ variant: 'reverse' }))],
    ['wanted', { ...holdCard(cards[1]), want: {} }],
  ]);

  expect(computeSetCompletion(cards, binder).cost).toMatchObject({ cents: 36, cardCount: 2 });
});

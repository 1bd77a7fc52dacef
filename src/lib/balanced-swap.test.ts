import fc from 'fast-check';

import { findBalancedSwap } from './balanced-swap';

const buildItems = (values: number[]) => values.map((cents) => ({ cents }));
const sumCents = (items: { cents: number }[]) => items.reduce((sum, { cents }) => sum + cents, 0);

test('several cheap cards balance one expensive card', () => {
  const swap = findBalancedSwap(buildItems([3000]), buildItems([1800, 1200, 900]));

  expect(swap).toEqual([buildItems([3000]), buildItems([1800, 1200])]);
});

test('cards that the other side cannot balance do not crowd out those it can', () => {
  const swap = findBalancedSwap(buildItems([...Array(20).fill(90_000), 500]), buildItems([480]));

  expect(swap).toEqual([buildItems([500]), buildItems([480])]);
});

test('there is no swap when no totals are within 10%', () => {
  expect(findBalancedSwap(buildItems([1000]), buildItems([899]))).toBeNull();
});

test('a swap takes its items from each side and is within 10%', () => {
  const items = fc.array(fc.integer({ min: 1, max: 2000 }), { maxLength: 12 }).map(buildItems);
  fc.assert(
    fc.property(items, items, (first, second) => {
      const swap = findBalancedSwap(first, second);
      fc.pre(swap !== null);
      const totals = swap.map(sumCents);
      expect(first).toEqual(expect.arrayContaining(swap[0]));
      expect(second).toEqual(expect.arrayContaining(swap[1]));
      expect(Math.min(...totals) * 10).toBeGreaterThanOrEqual(Math.max(...totals) * 9);
    }),
    { seed: 1, numRuns: 50 },
  );
});

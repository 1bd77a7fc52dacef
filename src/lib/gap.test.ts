import fc from 'fast-check';

import { computeGapPercent, getGapTone } from './gap';

test('60 € against a recommended 50 € is a gap of 20%', () => {
  expect(computeGapPercent(6000, 5000)).toBe(20);
});

test('half a percent rounds away from zero in both directions', () => {
  expect([computeGapPercent(1005, 1000), computeGapPercent(995, 1000)]).toEqual([1, -1]);
});

test('a discount under half a percent is zero, not negative zero', () => {
  expect(computeGapPercent(999, 1000)).toBe(0);
});

test('the gap is within half a percent of the exact ratio', () => {
  const cents = fc.integer({ min: 50, max: 200_000 });
  fc.assert(
    fc.property(cents, cents, (price, rrp) => {
      const error = computeGapPercent(price, rrp) * rrp - (price - rrp) * 100;
      return Math.abs(error) * 2 <= rrp;
    }),
  );
});

test('the tone is green up to 0%, amber up to 15% and red above', () => {
  expect([0, 1, 15, 16].map(getGapTone)).toEqual(['success', 'warning', 'warning', 'danger']);
});

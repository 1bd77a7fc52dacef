import fc from 'fast-check';

import { LANGUAGES } from './language';
import { convertCentsToDecimal, convertDecimalToCents, isPriceInRange, parseCents } from './money';
import { formatMoney, formatMoneyInput } from './number-format';

describe('parseCents', () => {
  test.each([
    ['59,99', 5999],
    ['59.99', 5999],
    ['59,99 €', 5999],
    ['€59.99', 5999],
    ['60', 6000],
    ['5,9', 590],
    ['5,', 500],
    [',5', 50],
    ['1 770,00', 177000],
    ['1\u00A0770,00', 177000],
    ['1\u202F770,00\u2009€', 177000],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseCents(text)).toBe(expectedCents);
  });

  test.each(['', '€', ',', 'abc', '-5', '5,999', '1,770.00', '1e3', '5€5', '9'.repeat(20)])(
    'rejects %j',
    (text) => {
      expect(parseCents(text)).toBeNull();
    },
  );

  test('reads back any amount displayed in French', () => {
    fc.assert(fc.property(fc.nat(), (cents) => parseCents(formatMoney(cents, 'fr')) === cents));
  });

  test('reads back the editable text of any amount in either language', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.constantFrom(...LANGUAGES),
        (cents, language) => parseCents(formatMoneyInput(cents, language)) === cents,
      ),
    );
  });
});

describe('API decimals', () => {
  test('any signed amount survives a round trip', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        (cents) => convertDecimalToCents(convertCentsToDecimal(cents)) === cents,
      ),
    );
  });

  test.each([
    ['1.15', 115],
    ['60', 6000],
    ['0.5', 50],
    ['19.9900', 1999],
    [null, null],
  ])('converts %j to %j cents', (decimal, expectedCents) => {
    expect(convertDecimalToCents(decimal)).toBe(expectedCents);
  });

  test('refuses a fraction of a cent', () => {
    expect(() => convertDecimalToCents('1.005')).toThrow(RangeError);
  });
});

test('the price range includes both of its bounds', () => {
  expect([49, 50, 200_000, 200_001].map(isPriceInRange)).toEqual([false, true, true, false]);
});

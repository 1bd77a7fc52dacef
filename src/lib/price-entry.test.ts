import fc from 'fast-check';

import { parseCents } from './money';
import { applyPadKey, type PadKey } from './price-entry';

const KEYS = [...'0123456789.', 'erase'] as PadKey[];

function pressKeys(keys: Iterable<string>): string {
  return ([...keys] as PadKey[]).reduce(applyPadKey, '');
}

test.each([
  ['59.99', '59.99'],
  ['.5', '0.5'],
  ['007', '7'],
  ['5.999', '5.99'],
  ['5..9', '5.9'],
  ['12345', '1234'],
])('the keys %s give %s', (keys, expected) => {
  expect(pressKeys(keys)).toBe(expected);
});

test('erase removes the last character', () => {
  expect(pressKeys(['5', '.', '9', 'erase'])).toBe('5.');
});

test('any sequence of keys gives an empty entry or an amount', () => {
  const property = fc.property(fc.array(fc.constantFrom(...KEYS)), (keys) => {
    const entry = pressKeys(keys);
    return entry === '' || parseCents(entry) !== null;
  });
  fc.assert(property, { seed: 1 });
});

import type { AvailableCopy } from '@/api';

import { computeBalanceCents, findExceededMaximum, suggestSwap } from './offer-values';

function buildCopy(cardId: string, valueEur: string | null, fields = {}): AvailableCopy {
  const variants = [{ key: 'normal', valueEur, valueDate: valueEur && '2027-01-09' }];
  const attributes = { variant: 'normal', condition: 'NM', language: 'fr', grade: '' };
  const availability = { quantity: 1, isWanted: true, maxPriceEur: null };
  return {
    card: { id: cardId, variants },
    ...attributes,
    ...availability,
    ...fields,
  } as AvailableCopy;
}

test('the balance counts quantities and the cash paid', () => {
  const swap = {
    give: [buildCopy('a', '10.10', { quantity: 2 })],
    receive: [buildCopy('b', '30')],
  };

  expect(computeBalanceCents(swap, 500)).toBe(480);
});

test('the balance is unknown when no card of a side has a value', () => {
  expect(computeBalanceCents({ give: [], receive: [buildCopy('a', null)] }, 500)).toBeNull();
});

test('a price equal to the maximum is not flagged', () => {
  const copy = buildCopy('a', '10', { maxPriceEur: '12.00' });

  expect(findExceededMaximum(copy, { give: [], receive: [copy] }, 1200)).toBeNull();
});

test('cards given and cash are shared among received cards by value', () => {
  const copy = buildCopy('a', '30', { maxPriceEur: '32.00' });
  const swap = { give: [buildCopy('c', '40')], receive: [copy, buildCopy('b', '10')] };

  expect(findExceededMaximum(copy, swap, 400)).toEqual({ priceCents: 3300, maxCents: 3200 });
});

test('a suggestion takes one copy of each wanted card', () => {
  const give = [
    buildCopy('a', '10', { quantity: 3 }),
    buildCopy('a', '10', { language: 'en' }),
    buildCopy('b', '10', { isWanted: false }),
  ];

  const swap = suggestSwap(give, [buildCopy('c', '10'), buildCopy('d', '10')]);

  expect(swap?.give.map(({ card, quantity }) => [card.id, quantity])).toEqual([['a', 1]]);
});

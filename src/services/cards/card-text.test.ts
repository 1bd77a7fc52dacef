import { buildCard } from '@/testing/cards';

import { formatCardNumber, getVariantLabel } from './card-text';

test.each([
  ['025', 165, '025/165'],
  ['004', 36, '004/036'],
  ['4', 102, '4/102'],
  ['TG05', 196, 'TG05'],
  ['085', 0, '085'],
])('number %s in a set of %i reads %s', (number, setOfficialCardCount, expected) => {
  expect(formatCardNumber(buildCard({ number, setOfficialCardCount }))).toBe(expected);
});

test('a variant that the catalogue lacks keeps its imported text', () => {
  expect(getVariantLabel(buildCard(), 'Tampon Staff', 'en')).toBe('Tampon Staff');
});

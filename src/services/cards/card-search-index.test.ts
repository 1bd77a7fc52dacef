import { buildCard } from '@/testing/cards';

import { createCardSearchIndex } from './card-search-index';

const OTHER_SET = {
  setNameFr: 'Origine Perdue',
  setNameEn: 'Lost Origin',
  setAbbreviation: 'LOR',
  setOfficialCardCount: 196,
};

const searchCards = createCardSearchIndex([
  buildCard({ id: 'charizard', nameFr: 'Dracaufeu-ex', nameEn: 'Charizard ex', number: '199' }),
  buildCard({ id: 'pikachu' }),
  buildCard({
    id: 'gallery',
    nameFr: 'Dracaufeu',
    nameEn: 'Charizard',
    number: 'TG05',
    ...OTHER_SET,
  }),
  buildCard({
    id: 'breeder',
    nameFr: 'Éleveur de Pokémon',
    nameEn: 'Pokémon Breeder',
    number: '250',
    ...OTHER_SET,
  }),
]);

test.each([
  ['dracaufeu 151', ['charizard']],
  ['199/165', ['charizard']],
  ['eleveur de pokemon', ['breeder']],
  ['tg5', ['gallery']],
  ['25', ['pikachu']],
  ['chari lor', ['gallery']],
  ['dracofeu', ['charizard', 'gallery']],
  ['pikachu 199', []],
  ['mewtwo', []],
])('"%s" finds %j', (query, expectedIds) => {
  expect([...searchCards(query)].sort()).toEqual(expectedIds);
});

test('a query without a word does not filter', () => {
  expect(searchCards(' / ')).toBeNull();
});

import {
  canUseGeolocation,
  getAgeGroup,
  getRefusalEndYear,
  isThresholdYear,
  parseBirthYear,
} from './age';

const YEAR = 2027;

test.each([
  [2015, true, 'child'],
  [2014, false, 'child'],
  [2014, true, 'minor'],
  [2013, false, 'minor'],
  [2010, true, 'minor'],
  [2009, false, 'minor'],
  [2009, true, 'adult'],
  [2008, false, 'adult'],
])(
  'birth year %i with birthdayPassed %s is in the group %s',
  (birthYear, birthdayPassed, group) => {
    expect(getAgeGroup({ birthYear, birthdayPassed }, YEAR)).toBe(group);
  },
);

test('the birthday is asked exactly when its answer changes the age group', () => {
  for (let birthYear = 1990; birthYear <= YEAR; birthYear++) {
    const [before, after] = [false, true].map((birthdayPassed) =>
      getAgeGroup({ birthYear, birthdayPassed }, YEAR),
    );
    expect(isThresholdYear(birthYear, YEAR)).toBe(before !== after);
  }
});

test('geolocation starts with the birth year that gives 15', () => {
  expect([canUseGeolocation(2013, YEAR), canUseGeolocation(2012, YEAR)]).toEqual([false, true]);
});

test('a refusal lasts until the year of the 13th birthday', () => {
  expect(getRefusalEndYear(2018, YEAR)).toBe(2031);
});

test('a refusal in the year of the 13th birthday lasts for the rest of that year', () => {
  expect(getRefusalEndYear(2014, YEAR)).toBe(2028);
});

test.each(['', '94', '1850', '2028', '2e03', '19 4'])('%j is not a birth year', (text) => {
  expect(parseBirthYear(text, YEAR)).toBeNull();
});

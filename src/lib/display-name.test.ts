import { isValidDisplayName } from './display-name';

test.each(['Zoé', '42', 'サトシ', 'a'.repeat(30)])('accepts %j', (name) => {
  expect(isValidDisplayName(name)).toBe(true);
});

test.each(['', ' a ', '---', '🔥🔥', 'a'.repeat(31)])('rejects %j', (name) => {
  expect(isValidDisplayName(name)).toBe(false);
});

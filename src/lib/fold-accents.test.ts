import fc from 'fast-check';

import { foldAccents } from './fold-accents';

test('removes accents, ligatures, capitals and typographic apostrophes', () => {
  expect(foldAccents('Nœunœuf d’Alola ÉVOLUÉ')).toBe("noeunoeuf d'alola evolue");
});

test('composed and decomposed text fold to the same string', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'aÉèêïçÔùŒ -') }),
      (text) => foldAccents(text) === foldAccents(text.normalize('NFD')),
    ),
  );
});

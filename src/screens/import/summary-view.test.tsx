import { screen } from '@testing-library/react-native';

import { renderSignedIn } from '@/testing/render-signed-in';

import { SummaryView } from './summary-view';

const COUNTS = { matchedCount: 8, unmatchedCount: 0, skippedCount: 0, copyCount: 8, wantCount: 0 };

test.each([
  [{}, '8 cartes ajoutées'],
  [{ copyCount: 12 }, '8 lignes importées'],
  [{ copyCount: 5, wantCount: 3 }, '8 lignes importées'],
  [{ copyCount: 12, unmatchedCount: 2 }, '8 ajoutées, 2 non reconnues'],
])('8 matched rows with %j are titled "%s"', async (counts, expectedTitle) => {
  const result = { counts: { ...COUNTS, ...counts }, unmatchedRows: [], unmatchedFile: '' };

  await renderSignedIn(<SummaryView result={result} cards={[]} />, { responses: {} });

  expect(screen.getByText(expectedTitle)).toBeTruthy();
});

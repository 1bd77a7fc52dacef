import { assignField, canIdentifyCards, listIgnoredColumns } from './column-rules';
import { buildListItems, groupUnreadableCells, summarizePreview } from './preview-items';

const buildRow = (status, fields = {}) => ({
  status,
  cardId: null,
  language: 'fr',
  isWanted: false,
  ...fields,
});

const buildPreview = (rows) => ({
  rows,
  needsLanguage: false,
  counts: { matchedCount: 1, unmatchedCount: 1, skippedCount: 0 },
});

const correctRow = (rowIndex) => new Map([[rowIndex, { card: { id: 'a' }, quantity: 1 }]]);

test('problems come first, and each row keeps its index in the file', () => {
  const items = buildListItems(
    ['skipped', 'matched', 'unmatched'].map((status) => buildRow(status)),
    [],
  );

  expect(items.map((item) => item.status ?? item.rowIndex)).toEqual([
    'unmatched',
    2,
    'matched',
    1,
    'skipped',
    0,
  ]);
});

test('a row that can be corrected comes before one that cannot', () => {
  const rows = ['other_game', 'unknown_set'].map((reason) => buildRow('unmatched', { reason }));

  expect(buildListItems(rows, []).map((item) => item.rowIndex)).toEqual([undefined, 1, 0]);
});

test.each([
  ['an unmatched row moves it to the matched count', 1, { matchedCount: 2, unmatchedCount: 0 }],
  ['a matched row changes no count', 0, { matchedCount: 1, unmatchedCount: 1 }],
])('correcting %s', (_, rowIndex, expectedCounts) => {
  const preview = buildPreview([buildRow('matched'), buildRow('unmatched')]);

  expect(summarizePreview(preview, correctRow(rowIndex))).toMatchObject(expectedCounts);
});

test('a corrected row without a language makes the import ask for one', () => {
  const preview = buildPreview([buildRow('matched'), buildRow('unmatched', { language: null })]);

  expect(summarizePreview(preview, correctRow(1)).needsLanguage).toBe(true);
});

test('unreadable cells of matched rows are counted per field', () => {
  const rows = ['unmatched', 'matched', 'matched'].map((status, lineNumber) =>
    buildRow(status, { lineNumber, unreadableCells: [{ field: 'max_price', text: '$10' }] }),
  );

  expect(groupUnreadableCells(rows)).toEqual([
    { field: 'max_price', text: '$10', line: 1, count: 2 },
  ]);
});

test.each([
  [null, ['Foil']],
  ['Collectr', []],
])('the ignored columns of the app %s are %j', (appName, expectedTitles) => {
  const columnSamples = ['Nom', 'Foil', ''].map((firstCell) => ({ firstCell }));
  const columns = { hasHeader: true, fields: ['name', null, null] };

  expect(listIgnoredColumns({ appName, columns, columnSamples })).toEqual(expectedTitles);
});

test('assigning a field frees the column that had it', () => {
  expect(assignField(['set', 'name', null], 2, 'set')).toEqual([null, 'name', 'set']);
});

test.each([
  [['name', 'quantity'], false],
  [['set', 'set_code'], false],
  [['set', 'number'], true],
  [['cardmarket_id'], true],
])('the fields %j identify cards: %s', (fields, expected) => {
  expect(canIdentifyCards(fields)).toBe(expected);
});

// Counts the commits of each row with React's Profiler.
import { screen } from '@testing-library/react-native';

import { CardPickerSheet } from '@/components/cards/card-picker-sheet';
import { binderFeature } from '@/services/binder/binder-feature';
import { buildCard, buildItem, buildSet } from '@/testing/cards';
import { listRenderedRows } from '@/testing/profiled-touchable';
import { pressControl, renderSignedIn, typeText } from '@/testing/render-signed-in';

import { AddCardsScreen } from './add-cards-screen';
import { BinderScreen } from './binder-screen';
import { SetScreen } from './set-screen';

jest.mock('@/components/touchable', () => jest.requireActual('@/testing/profiled-touchable'));
jest.mock('@/components/sheet', () => ({ Sheet: ({ visible, children }) => visible && children }));
jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ id: 'sv03.5' }) }));
jest.mock('@/hooks/use-leave-confirmation');

const ROW_PATTERN = /^(Pi|Rai)\w+(?=,)/;
const CARDS = ['Pichu', 'Pikachu', 'Piloswine', 'Raichu'].map((name, index) =>
  buildCard({ id: name, nameFr: name, nameEn: name, number: String(index + 1) }),
);

function buildUpdate(cards, revision, quantity) {
  const items = [buildItem({ quantity })];
  return { cards, entries: cards.map(({ id }) => ({ cardId: id, revision, items, want: null })) };
}

const PIKACHU_UPDATE = buildUpdate([CARDS[1]], 2, 2);

const buildLastPage = (update) => ({ ...update, values: null, cursor: '1', hasMore: false });

/** The binder has one copy of each card but the last. */
async function renderWithBinder(element) {
  const responses = {
    '/binder': buildLastPage(buildUpdate(CARDS.slice(0, -1), 1, 1)),
    '/binder/changes': PIKACHU_UPDATE,
    '/cards': (parameters) => CARDS.filter(({ id }) => id.startsWith(parameters.get('query'))),
    '/sets/sv03.5': { cardSet: buildSet(), cards: CARDS },
  };
  return {
    responses,
    ...(await renderSignedIn(element, { responses, features: [binderFeature] })),
  };
}

const typeQuery = (query) =>
  listRenderedRows(ROW_PATTERN, () => typeText('Nom, série ou numéro', query));
// A row's label changes with its quantity and its pending state, so it can be listed several times.
const addPikachu = async () => [
  ...new Set(await listRenderedRows(ROW_PATTERN, () => pressControl('Ajouter Pikachu'))),
];

describe.each([
  ['binder search', <BinderScreen key="binder" />, 'Chercher dans le classeur'],
  ['card search', <AddCardsScreen key="add" />, null],
  ['card picker', <CardPickerSheet key="picker" visible onSelect={jest.fn()} />, null],
])('%s', (_name, element, openingControl) => {
  beforeEach(async () => {
    await renderWithBinder(element);
    if (openingControl) await pressControl(openingControl);
    await typeQuery('Pi');
  });

  test('a keystroke that narrows the results renders no remaining row', async () => {
    expect(await typeQuery('Pik')).toEqual([]);
    expect(screen.getAllByLabelText(ROW_PATTERN)).toHaveLength(1);
  });

  test('a keystroke that widens the results renders only the new rows', async () => {
    await typeQuery('Pik');

    expect((await typeQuery('Pi')).sort()).toEqual(['Pichu', 'Piloswine']);
  });
});

describe('a quantity change renders only its row', () => {
  test('in the binder', async () => {
    const { responses, receiveEvent } = await renderWithBinder(<BinderScreen />);
    responses['/binder'] = buildLastPage(PIKACHU_UPDATE);

    const rows = await listRenderedRows(ROW_PATTERN, () =>
      receiveEvent({ type: 'binder:changed' }),
    );

    expect(rows).toEqual(['Pikachu']);
  });

  test('in the card search', async () => {
    await renderWithBinder(<AddCardsScreen />);
    await typeQuery('Pi');

    expect(await addPikachu()).toEqual(['Pikachu']);
  });

  test('in a set', async () => {
    await renderWithBinder(<SetScreen />);

    expect(await addPikachu()).toEqual(['Pikachu']);
  });
});

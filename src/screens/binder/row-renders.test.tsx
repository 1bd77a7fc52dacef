// Counts the commits of each row with React's Profiler.
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AdaptersContext } from '@/adapters/adapters-context';
import { CardPickerSheet } from '@/components/cards/card-picker-sheet';
import { AccountContext } from '@/services/account/account-context';
import { buildItemEdit } from '@/services/binder/binder-edits';
import { binderFeature } from '@/services/binder/binder-feature';
import { enqueueEdits } from '@/services/binder/binder-write';
import { currentUserQuery } from '@/services/users/current-user';
import { buildCard, buildItem, buildSet } from '@/testing/cards';
import { stubTransport } from '@/testing/stub-transport';
import { openTestAccount } from '@/testing/test-account';

import { AddCardsScreen } from './add-cards-screen';
import { BinderScreen } from './binder-screen';
import { SetScreen } from './set-screen';

const mockCommittedCardIds = new Set();

// Each row renders one `CardImage`, which is not memoized, so it commits whenever its row does.
jest.mock('@/components/cards/card-image', () => {
  const { Profiler } = jest.requireActual('react');
  const { CardImage } = jest.requireActual('@/components/cards/card-image');
  return {
    CardImage: (props) => (
      <Profiler id={props.card.id} onRender={(cardId) => mockCommittedCardIds.add(cardId)}>
        <CardImage {...props} />
      </Profiler>
    ),
  };
});
jest.mock('@/components/sheet', () => ({ Sheet: ({ visible, children }) => visible && children }));
jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ id: 'sv03.5' }) }));
jest.mock('@/hooks/use-leave-confirmation');

const CARDS = ['Pichu', 'Pikachu', 'Piloswine', 'Raichu'].map((name, index) =>
  buildCard({ id: name, nameFr: name, nameEn: name, number: String(index + 1) }),
);

function buildUpdate(cards, revision, quantity) {
  const items = [buildItem({ quantity })];
  return { cards, entries: cards.map(({ id }) => ({ cardId: id, revision, items, want: null })) };
}

function respond({ url, data }) {
  const { pathname, searchParams } = new URL(url);
  if (pathname === '/sets/sv03.5') return { data: { cardSet: buildSet(), cards: CARDS } };
  if (pathname === '/cards') {
    return { data: CARDS.filter((card) => card.nameFr.startsWith(searchParams.get('query'))) };
  }
  if (pathname === '/binder/changes') {
    const editedCards = CARDS.filter(({ id }) => id === JSON.parse(data).items[0].cardId);
    return { data: buildUpdate(editedCards, 2, 2) };
  }
  // The last card is missing from the binder.
  return {
    data: { ...buildUpdate(CARDS.slice(0, -1), 1, 1), values: null, cursor: '1', hasMore: false },
  };
}

/** Runs `action` and what follows from it, and returns the cards whose row has committed. */
async function listCommittedRows(action) {
  mockCommittedCardIds.clear();
  await act(async () => action());
  for (let step = 0; step < 4; step += 1) await act(() => jest.advanceTimersByTimeAsync(200));
  return [...mockCommittedCardIds];
}

async function renderWithAccount(element) {
  stubTransport(respond);
  const account = await openTestAccount([binderFeature]);
  account.queryClient.setQueryData(currentUserQuery.queryKey, { isMinor: false });
  render(
    <AdaptersContext value={account.adapters}>
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>{element}</QueryClientProvider>
      </AccountContext>
    </AdaptersContext>,
  );
  await listCommittedRows(() => {});
  return account;
}

const typeQuery = (query) =>
  listCommittedRows(() =>
    fireEvent.changeText(screen.getByLabelText('Nom, série ou numéro'), query),
  );
const pressControl = (name) =>
  listCommittedRows(() => fireEvent.press(screen.getByLabelText(name)));

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['binder search', <BinderScreen key="binder" />, 'Chercher dans le classeur'],
  ['card search', <AddCardsScreen key="add" />, null],
  ['card picker', <CardPickerSheet key="picker" visible onSelect={jest.fn()} />, null],
])('%s', (_name, element, openingControl) => {
  beforeEach(async () => {
    await renderWithAccount(element);
    if (openingControl) await pressControl(openingControl);
    await typeQuery('Pi');
  });

  test('a keystroke that narrows the results renders no remaining row', async () => {
    expect(await typeQuery('Pik')).toEqual([]);
    expect(screen.getAllByLabelText(/^Pi.+,/)).toHaveLength(1);
  });

  test('a keystroke that widens the results renders only the new rows', async () => {
    await typeQuery('Pik');

    expect((await typeQuery('Pi')).sort()).toEqual(['Pichu', 'Piloswine']);
  });
});

describe('a quantity change renders only its row', () => {
  test('in the binder', async () => {
    const { outbox } = await renderWithAccount(<BinderScreen />);
    const items = [buildItemEdit(CARDS[1], buildItem())];

    expect(await listCommittedRows(() => enqueueEdits(outbox, { items }))).toEqual(['Pikachu']);
  });

  test('in the card search', async () => {
    await renderWithAccount(<AddCardsScreen />);
    await typeQuery('Pi');

    expect(await pressControl('Ajouter Pikachu')).toEqual(['Pikachu']);
  });

  test('in a set', async () => {
    await renderWithAccount(<SetScreen />);

    expect(await pressControl('Ajouter Pikachu')).toEqual(['Pikachu']);
  });
});

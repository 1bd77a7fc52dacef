import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/text';
import { ResultsFooter } from '@/screens/scan/results-footer';
import { binderFeature } from '@/services/binder/binder-feature';
import { useBinder } from '@/services/binder/binder-hooks';
import { useToastStore } from '@/stores/toast-store';
import { buildCard, buildItem } from '@/testing/cards';
import { advanceTime, pressControl, renderSignedIn } from '@/testing/render-signed-in';

import { QuickAddButtons } from './quick-actions';
import { SetChecklist } from './set-checklist';
import { SetTile } from './set-tile';

jest.mock('@/components/sheet', () => ({ Sheet: () => null }));
jest.mock('@/hooks/use-leave-confirmation');
jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const CARD = buildCard();
const WANT = { language: 'fr', maxPriceEur: '12.00', addedOn: '2027-01-10' };

function HeldCardSummary() {
  const held = useBinder().data?.get(CARD.id);
  return <Text>{`items: ${held?.items.length}, price: ${held?.want?.maxPriceEur}`}</Text>;
}

/** Edits get no response, so they stay pending and visible. */
async function renderWithWant(element) {
  const entries = [{ cardId: CARD.id, revision: 1, items: [], want: WANT }];
  const page = { cards: [CARD], entries, values: null, cursor: '1', hasMore: false };
  const { respond } = await renderSignedIn(
    <>
      {element}
      <HeldCardSummary />
    </>,
    { responses: { '/binder': page }, features: [binderFeature] },
  );
  respond.mockReturnValue(new Promise(() => {}));
}

const SCAN_RESULTS = [{ card: CARD, attributes: buildItem(), isSelected: true }];

test.each([
  ['a search row', <QuickAddButtons key="row" card={CARD} />],
  ['a set tile', <SetTile key="tile" card={CARD} width={100} />],
  ['a scan', <ResultsFooter key="scan" results={SCAN_RESULTS} onAdded={jest.fn()} />],
])('an addition from %s keeps the want', async (_name, element) => {
  await renderWithWant(element);

  await pressControl(/^Ajouter (?!aux)/);

  expect(screen.getByText('items: 1, price: 12.00')).toBeTruthy();
});

test('Undo restores the want that a checklist removed', async () => {
  await renderWithWant(<SetChecklist setName="151" cards={[CARD]} onClose={jest.fn()} />);
  await pressControl(/^Toutes/);
  await pressControl('Ajouter 1 carte');
  expect(screen.getByText('items: 1, price: undefined')).toBeTruthy();

  act(() => useToastStore.getState().toast.action.onPress());
  await advanceTime();

  expect(screen.getByText('items: 0, price: 12.00')).toBeTruthy();
});

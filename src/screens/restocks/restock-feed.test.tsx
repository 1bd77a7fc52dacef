import { FlashList } from '@shopify/flash-list';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ProductArtwork } from '@/components/artwork/product-artwork';
import { AccountContext } from '@/services/account/account-context';
import { restocksFeature } from '@/services/restocks/restocks-feature';
import { currentUserQuery } from '@/services/users/current-user';
import { DEFAULT_FILTERS } from '@/stores/restock-filter-store';
import { buildRestock, buildStore, HOME } from '@/testing/restocks';
import { stubTransport } from '@/testing/stub-transport';
import { openTestAccount } from '@/testing/test-account';

import { RestockFeed } from './restock-feed';

jest.mock('expo-router', () => ({ router: {}, useScrollToTop: () => {} }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 130 }),
}));
// Each card renders its artwork once, so the calls count the renders of cards.
jest.mock('@/components/artwork/product-artwork', () => ({
  PRODUCT_TONES: {},
  ProductArtwork: jest.fn(() => null),
}));

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function renderFeed(...pages) {
  const account = await openTestAccount([restocksFeature]);
  jest.useFakeTimers();
  const respond = jest.fn(({ url }) => {
    const index = Number(/cursor=(\d+)/.exec(url)?.[1] ?? 0);
    return {
      data: { items: pages[index], nextCursor: pages[index + 1] ? String(index + 1) : null },
    };
  });
  stubTransport(respond);
  account.queryClient.setQueryDefaults(currentUserQuery.queryKey, { staleTime: Infinity });
  account.queryClient.setQueryData(currentUserQuery.queryKey, {
    home: { position: HOME },
    alertRadiusKm: 10,
  });
  render(
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <RestockFeed filters={DEFAULT_FILTERS} radiusKm={10} />
      </QueryClientProvider>
    </AccountContext>,
  );
  await advanceTime(100);
  await advanceTime(100);
  jest.mocked(ProductArtwork).mockClear();

  async function receiveEvent(event) {
    restocksFeature.handleEvent(event, account);
    await advanceTime(100);
  }
  return { receiveEvent, respond };
}

const buildPage = () => [10, 20, 30].map((minutesAgo) => buildRestock(minutesAgo));
const NEW_FIELDS = { store: buildStore({ name: 'Hyper Part-Dieu' }) };

afterEach(() => jest.useRealTimers());

test('a live restock renders its own card alone, without a request', async () => {
  const { receiveEvent, respond } = await renderFeed(buildPage());

  await receiveEvent({ type: 'feed:added', restock: buildRestock(0, NEW_FIELDS) });

  expect(screen.getAllByTestId('restock-card')).toHaveLength(4);
  expect(ProductArtwork).toHaveBeenCalledTimes(1);
  expect(respond).toHaveBeenCalledTimes(1);
});

test('a vote re-renders only its card', async () => {
  const page = buildPage();
  const { receiveEvent } = await renderFeed(page);

  await receiveEvent({ type: 'feed:updated', id: page[1].id, confirmationCount: 2 });

  expect(screen.getByText(/2\sconfirmations/)).toBeOnTheScreen();
  expect(ProductArtwork).toHaveBeenCalledTimes(1);
});

test('the minute tick updates the ages without re-rendering a card', async () => {
  await renderFeed(buildPage());

  await advanceTime(60_000);

  expect(screen.getByText(/^11\smin$/)).toBeOnTheScreen();
  expect(ProductArtwork).not.toHaveBeenCalled();
});

test('a restock that expires gives way to the empty state', async () => {
  await renderFeed([buildRestock(359)]);

  await advanceTime(120_000);

  expect(screen.getByText(/^Pas encore d’arrivage à moins de 10\skm$/)).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await renderFeed(buildPage(), [buildRestock(40, NEW_FIELDS)]);

  await advanceTime(100);

  expect(screen.getByText('Hyper Part-Dieu')).toBeOnTheScreen();
});

test('a live restock waits behind a button while the list is scrolled', async () => {
  const { receiveEvent } = await renderFeed(buildPage());
  fireEvent.scroll(screen.UNSAFE_getByType(FlashList), {
    nativeEvent: { contentOffset: { y: 200 } },
  });

  await receiveEvent({ type: 'feed:added', restock: buildRestock(0, NEW_FIELDS) });

  expect(screen.getByRole('button', { name: '1 nouvel arrivage' })).toBeOnTheScreen();
  expect(screen.queryByText('Hyper Part-Dieu')).toBeNull();
});

import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { restocksFeature } from '@/services/restocks/restocks-feature';
import { DEFAULT_FILTERS } from '@/stores/restock-filter-store';
import { listRenderedRows } from '@/testing/profiled-touchable';
import { advanceTime, renderSignedIn } from '@/testing/render-signed-in';
import { buildNamedRestock, createUuid } from '@/testing/restocks';

import { RestockFeed } from './restock-feed';

jest.mock('expo-router', () => ({ router: {}, useScrollToTop: () => {} }));
jest.mock('@/components/touchable', () => jest.requireActual('@/testing/profiled-touchable'));

const ROW_PATTERN = /^Store \d+/;

/** Each page lists the ages of its restocks, in minutes. */
function renderFeed(...pages) {
  function getPage(parameters) {
    const index = Number(parameters.get('cursor'));
    const nextCursor = pages[index + 1] ? String(index + 1) : null;
    return { items: pages[index].map(buildNamedRestock), nextCursor };
  }
  return renderSignedIn(<RestockFeed filters={DEFAULT_FILTERS} radiusKm={10} />, {
    features: [restocksFeature],
    responses: { '/restocks': getPage },
  });
}

const createAddedEvent = () => ({ type: 'feed:added', restock: buildNamedRestock(0) });

test('a live restock renders only its own row', async () => {
  const { receiveEvent } = await renderFeed([10, 20, 30]);

  const rows = await listRenderedRows(ROW_PATTERN, () => receiveEvent(createAddedEvent()));

  expect(rows).toEqual(['Store 0']);
});

test('a live restock causes no request', async () => {
  const { receiveEvent, respond } = await renderFeed([10]);

  await receiveEvent(createAddedEvent());

  expect(respond).toHaveBeenCalledTimes(1);
});

test('a vote re-renders only its row', async () => {
  const { receiveEvent } = await renderFeed([10, 20, 30]);
  const event = { type: 'feed:updated', id: createUuid(20), confirmationCount: 2 };

  const rows = await listRenderedRows(ROW_PATTERN, () => receiveEvent(event));

  expect(rows).toEqual(['Store 20']);
});

test('the minute tick re-renders only the rows whose displayed age changes', async () => {
  await renderFeed([10, 130, 200]);

  const rows = await listRenderedRows(ROW_PATTERN, () => advanceTime(60_000));

  expect(rows).toEqual(['Store 10']);
});

test('a restock that expires gives way to the empty state', async () => {
  await renderFeed([359]);

  await advanceTime(120_000);

  expect(screen.getByText(/^Pas encore d’arrivage à moins de 10\skm$/)).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await renderFeed([10, 20, 30], [40]);

  expect(screen.getByText('Store 40')).toBeOnTheScreen();
});

test('a live restock waits behind a button while the list is scrolled', async () => {
  const { receiveEvent } = await renderFeed([10, 20, 30]);
  fireEvent.scroll(screen.UNSAFE_getByType(FlashList), {
    nativeEvent: { contentOffset: { y: 200 } },
  });

  await receiveEvent(createAddedEvent());

  expect(screen.getByRole('button', { name: '1 nouvel arrivage' })).toBeOnTheScreen();
  expect(screen.queryByText('Store 0')).toBeNull();
});

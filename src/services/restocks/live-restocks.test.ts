import { QueryClient } from '@tanstack/react-query';

import { flattenPages } from '@/lib/page-items';
import { priceWrite } from '@/services/prices/price-write';
import { followWrite } from '@/services/stores/follow-write';
import { followedStoresQuery } from '@/services/stores/store-queries';
import { currentUserQuery } from '@/services/users/current-user';
import { buildProduct, buildRestock, buildStore, createUuid, HOME } from '@/testing/restocks';

import { applyFeedEvent } from './live-restocks';
import { restockKeys } from './restock-keys';

const FAR_STORE = buildStore({ lat: HOME.lat + 0.1 });
const ONLINE_FIELDS = {
  store: buildStore({ kind: 'online', lat: null, lng: null }),
  purchaseMode: 'raffle',
};

function createFeed({ query = {}, items = [], nextCursor = null } = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = restockKeys.list({ query: { radiusKm: 10, ...query }, home: HOME });
  const data = { pages: [{ items, nextCursor }], pageParams: [null] };
  queryClient.setQueryData(currentUserQuery.queryKey, { home: { position: HOME } });
  queryClient.setQueryData(queryKey, data, { updatedAt: 1000 });
  return {
    queryClient,
    queryKey,
    data,
    addRestock: (restock) => applyFeedEvent(queryClient, { type: 'feed:added', restock }),
    listIds: () => flattenPages(queryClient.getQueryData(queryKey)).map(({ id }) => id),
  };
}

test.each([
  [{}, {}, true],
  [{}, { store: FAR_STORE }, false],
  [{}, { store: FAR_STORE, isOwn: true }, true],
  [{ followedOnly: true }, { isOwn: true }, false],
  [{ radiusKm: 12 }, { store: FAR_STORE }, true],
  [{}, ONLINE_FIELDS, true],
  [{ productTypes: ['booster'] }, {}, false],
  [{ storeKinds: ['supermarket'] }, {}, false],
  [{ channel: 'in_store' }, ONLINE_FIELDS, false],
  [{ purchaseModes: ['raffle'] }, ONLINE_FIELDS, true],
  [{ purchaseModes: ['raffle'] }, {}, false],
  [{ followedOnly: true }, {}, false],
  [{ productId: createUuid(1) }, {}, false],
])('a live restock obeys the filters %j (case %#)', (query, fields, isListed) => {
  const feed = createFeed({ query });

  feed.addRestock(buildRestock(0, fields));

  expect(feed.listIds()).toHaveLength(isListed ? 1 : 0);
});

test('a restock at a followed store is listed beyond the radius', () => {
  const feed = createFeed();
  feed.queryClient.setQueryData(followedStoresQuery.queryKey, [FAR_STORE]);

  feed.addRestock(buildRestock(0, { store: FAR_STORE }));

  expect(feed.listIds()).toHaveLength(1);
});

test('a late restock is inserted once, in time order', () => {
  const feed = createFeed({ items: [buildRestock(10), buildRestock(30)] });

  feed.addRestock(buildRestock(20));
  feed.addRestock(buildRestock(20));

  expect(feed.listIds()).toEqual([10, 20, 30].map(createUuid));
});

test('a restock older than the loaded pages is left to the next page', () => {
  const feed = createFeed({ items: [buildRestock(10)], nextCursor: 'next' });

  feed.addRestock(buildRestock(20));

  expect(feed.listIds()).toEqual([createUuid(10)]);
});

test('an event does not make a stale feed look fresh', () => {
  const feed = createFeed();

  feed.addRestock(buildRestock(0));

  expect(feed.queryClient.getQueryState(feed.queryKey).dataUpdatedAt).toBe(1000);
});

test('a restock survives a response that was already in flight', async () => {
  const { queryClient, queryKey, data, ...feed } = createFeed();
  const fetching = queryClient.fetchQuery({ queryKey, queryFn: async () => data });

  feed.addRestock(buildRestock(0));
  await fetching;

  expect(feed.listIds()).toEqual([createUuid(0)]);
});

test('a hidden restock leaves the feed', () => {
  const feed = createFeed({ items: [buildRestock(10), buildRestock(30)] });

  applyFeedEvent(feed.queryClient, { type: 'feed:removed', id: createUuid(10) });

  expect(feed.listIds()).toEqual([createUuid(30)]);
});

test('a live restock marks its store on the map', () => {
  const { queryClient, addRestock } = createFeed();
  const viewportKey = restockKeys.viewport({ south: 45, west: 4, north: 46, east: 5 });
  queryClient.setQueryData(viewportKey, {
    stores: [{ ...buildStore(), restockId: null }],
    clusters: [],
  });

  addRestock(buildRestock(0));

  expect(queryClient.getQueryData(viewportKey).stores[0].restockId).toBe(createUuid(0));
});

test('following a store invalidates the feed', () => {
  const { queryClient, queryKey } = createFeed();

  followWrite.onSent(queryClient, undefined, { store: FAR_STORE, isFollowed: true });

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test('an accepted price invalidates the feed', () => {
  const { queryClient, queryKey } = createFeed();

  priceWrite.onSent(queryClient, { product: buildProduct() }, { storeId: FAR_STORE.id });

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

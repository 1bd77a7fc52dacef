import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import type { MapViewport, PageRestock, Restock } from '@/api';
import { flattenPages } from '@/lib/page-items';

import { restockKeys, type ListScope, type ViewportQuery } from './restock-keys';
import { hasProductType, isInScope } from './restock-rules';

type RestockPages = InfiniteData<PageRestock>;

/** `update` returns undefined to leave a query alone, so that its observers are not notified. */
function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data, query: Query) => Data | undefined,
): void {
  function updateQuery(query: Query) {
    const { data, dataUpdatedAt } = query.state;
    if (data === undefined) return;
    // An event does not make the rest of the data fresh.
    queryClient.setQueryData(query.queryKey, update(data as Data, query), {
      updatedAt: dataUpdatedAt,
    });
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updateQuery(query);
    // The response in flight can predate the event. Its failure is reported by the query itself.
    if (query.state.fetchStatus === 'fetching') {
      query.promise?.then(() => updateQuery(query)).catch(() => undefined);
    }
  }
}

function findRestock(data: RestockPages, id: string): Restock | undefined {
  return flattenPages(data).find((restock) => restock.id === id);
}

function updateListedItems(
  queryClient: QueryClient,
  id: string,
  update: (items: Restock[]) => Restock[],
): void {
  updateQueries<RestockPages>(queryClient, restockKeys.lists, (data) => {
    if (!findRestock(data, id)) return undefined;
    return { ...data, pages: data.pages.map((page) => ({ ...page, items: update(page.items) })) };
  });
}

/** Inserts in time order, unless `restock` belongs to a page that is not loaded yet. */
function insertInPages(data: RestockPages, restock: Restock): RestockPages | undefined {
  const isOlder = (item: Restock) => Date.parse(item.createdAt) <= Date.parse(restock.createdAt);
  const target = data.pages.find((page) => page.items.some(isOlder) || page.nextCursor === null);
  if (!target) return undefined;
  const newerItems = target.items.filter((item) => !isOlder(item));
  const items = [...newerItems, restock, ...target.items.filter(isOlder)];
  return {
    ...data,
    pages: data.pages.map((page) => (page === target ? { ...page, items } : page)),
  };
}

function invalidateViewportsOf(queryClient: QueryClient, id: string): void {
  void queryClient.invalidateQueries({
    queryKey: restockKeys.viewports,
    predicate: ({ state }) =>
      Boolean((state.data as MapViewport | undefined)?.stores.some((s) => s.restockId === id)),
  });
}

export function findListedRestock(queryClient: QueryClient, id: string) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: restockKeys.lists })
    .map(({ state }) => ({
      restock: state.data ? findRestock(state.data as RestockPages, id) : undefined,
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(({ restock }) => restock)
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

export function addRestock(queryClient: QueryClient, restock: Restock, isFollowed: boolean): void {
  updateQueries<RestockPages>(queryClient, restockKeys.lists, (data, { queryKey }) =>
    isInScope(restock, queryKey[2] as ListScope, isFollowed) && !findRestock(data, restock.id)
      ? insertInPages(data, restock)
      : undefined,
  );

  updateQueries<MapViewport>(queryClient, restockKeys.viewports, (viewport, { queryKey }) => {
    const { productTypes } = queryKey[2] as ViewportQuery;
    const target = viewport.stores.find((store) => store.id === restock.store.id);
    if (!target || restock.soldOut || !hasProductType(restock, productTypes)) return undefined;
    const stores = viewport.stores.map((store) =>
      store === target ? { ...store, restockId: restock.id } : store,
    );
    return { ...viewport, stores };
  });
}

export function updateRestock(
  queryClient: QueryClient,
  changes: Partial<Restock> & Pick<Restock, 'id'>,
): void {
  const { id } = changes;
  const applyChanges = (restock: Restock) => ({ ...restock, ...changes });
  updateListedItems(queryClient, id, (items) =>
    items.map((item) => (item.id === id ? applyChanges(item) : item)),
  );
  updateQueries(queryClient, restockKeys.detail(id), applyChanges);
  if (changes.soldOut) invalidateViewportsOf(queryClient, id);
}

export function removeRestock(queryClient: QueryClient, id: string): void {
  updateListedItems(queryClient, id, (items) => items.filter((item) => item.id !== id));
  void queryClient.resetQueries({ queryKey: restockKeys.detail(id) });
  invalidateViewportsOf(queryClient, id);
}

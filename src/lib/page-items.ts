import { replaceEqualDeep, type InfiniteData } from '@tanstack/react-query';

type Pages<Item> = InfiniteData<{ items: Item[] }>;

function hasPages<Item>(data: unknown): data is Pages<Item> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/**
 * A `structuralSharing` that keeps the object of each unchanged item. The default compares by
 * index, so one inserted row would re-render every row after it.
 */
export function sharePageItems<Item>(getId: (item: Item) => string) {
  return (previous: unknown, next: unknown): unknown => {
    // The result of a `select` also comes here, and its items are already shared.
    if (!hasPages<Item>(previous) || !hasPages<Item>(next)) return next;
    const previousById = new Map(flattenPages(previous).map((item) => [getId(item), item]));
    const shareItem = (item: Item) => replaceEqualDeep(previousById.get(getId(item)), item);
    return {
      ...next,
      pages: next.pages.map((page) => ({ ...page, items: page.items.map(shareItem) })),
    };
  };
}

export function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

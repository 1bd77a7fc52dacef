import type { InfiniteData } from '@tanstack/react-query';

import { flattenPages } from '@/lib/page-items';

export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function listPageItems<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return data ? flattenPages(data) : [];
}

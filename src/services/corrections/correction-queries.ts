import { infiniteQueryOptions } from '@tanstack/react-query';

import { listCorrections } from '@/api';

export const correctionsQuery = infiniteQueryOptions({
  queryKey: ['corrections'],
  queryFn: async ({ pageParam: cursor, signal }) =>
    (await listCorrections({ query: { cursor }, signal })).data,
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap(({ items }) => items),
  staleTime: 0,
});

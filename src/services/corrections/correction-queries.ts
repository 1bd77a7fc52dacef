import { infiniteQueryOptions } from '@tanstack/react-query';

import { listCorrections, type CorrectionSummary } from '@/api';
import { flattenPages } from '@/lib/page-items';

export const correctionsQuery = infiniteQueryOptions({
  queryKey: ['corrections'],
  queryFn: async ({ pageParam: cursor, signal }) =>
    (await listCorrections({ query: { cursor }, signal })).data,
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  select: flattenPages<CorrectionSummary>,
  staleTime: 0,
});

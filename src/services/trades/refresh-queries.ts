import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidation alone would keep a first fetch in flight, whose response can predate the change. */
export async function refreshQueries(
  queryClient: QueryClient,
  ...queryKeys: QueryKey[]
): Promise<void> {
  await Promise.all(
    queryKeys.map(async (queryKey) => {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

import { QueryObserver, queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import { getProfile, type Profile } from '@/api';
import type { Database } from '@/database/database';
import { readValue, writeValue } from '@/database/key-value-table';

const STORAGE_KEY = 'currentUser';

export const currentUserQuery = queryOptions({
  queryKey: ['current-user'],
  queryFn: async ({ signal }) => (await getProfile({ signal })).data,
  meta: { persist: false },
});

/**
 * No route renders without the profile, so it is saved as soon as it changes, apart from the
 * throttled and versioned query cache. Resolves to the stop function.
 */
export async function persistCurrentUser(
  queryClient: QueryClient,
  database: Database,
): Promise<() => void> {
  const storedUser = await readValue(database, STORAGE_KEY);
  if (storedUser !== null) {
    queryClient.setQueryData(currentUserQuery.queryKey, JSON.parse(storedUser), { updatedAt: 0 });
  }

  return new QueryObserver(queryClient, {
    ...currentUserQuery,
    enabled: false,
    notifyOnChangeProps: ['data'],
  }).subscribe(({ data }) => {
    // If this write fails, the next launch fetches the profile again.
    if (data) writeValue(database, STORAGE_KEY, JSON.stringify(data)).catch(() => {});
  });
}

/** Under (signed-in), whose layout renders its routes only once the user is in the cache. */
export function useCurrentUser(): Profile {
  const { data } = useQuery(currentUserQuery);
  if (!data) throw new Error('useCurrentUser requires a route under (signed-in).');
  return data;
}

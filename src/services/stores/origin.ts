import { useQuery, type QueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters-context';
import type { Position } from '@/lib/geo';
import { useCurrentUser } from '@/services/users/current-user';

const ORIGIN_KEY = ['origin'];
const ORIGIN_STALE_TIME_MS = 120_000;

export const NEARBY_STORES_KEY = ['stores', 'lists', 'nearby'];

/** The query parameters for distances. Without them, the server measures from the user's home. */
export function getOriginParameters(queryClient: QueryClient): Position | undefined {
  return queryClient.getQueryData<Position | null>(ORIGIN_KEY) ?? undefined;
}

/**
 * The current snapped position if the permission is already granted, or else null. It is never
 * stored. A move refetches the nearby stores.
 */
export function useOrigin(): Position | null {
  const { location } = useAdapters();
  const { canUseGeolocation } = useCurrentUser();
  const { data } = useQuery({
    queryKey: ORIGIN_KEY,
    enabled: canUseGeolocation,
    staleTime: ORIGIN_STALE_TIME_MS,
    networkMode: 'always',
    meta: { persist: false },
    queryFn: async ({ client }) => {
      const result = await location.getPosition();
      const position = result.status === 'granted' ? result.position : null;
      const previous = getOriginParameters(client);
      if (position?.lat !== previous?.lat || position?.lng !== previous?.lng) {
        client.setQueryData(ORIGIN_KEY, position);
        void client.invalidateQueries({ queryKey: NEARBY_STORES_KEY });
      }
      return position;
    },
  });
  return data ?? null;
}

import { queryOptions, useQuery } from '@tanstack/react-query';

import { getProfile, type Profile } from '@/api';

export const currentUserQuery = queryOptions({
  queryKey: ['current-user'],
  queryFn: async ({ signal }) => (await getProfile({ signal })).data,
});

/** Under (signed-in), whose layout renders its routes only once the user is in the cache. */
export function useCurrentUser(): Profile {
  const { data } = useQuery(currentUserQuery);
  if (!data) throw new Error('useCurrentUser requires a route under (signed-in).');
  return data;
}

import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters-context';
import { getNearestPlace, listPlaces, type Country } from '@/api';

// Both lookups are mutations because they answer one gesture and must not reach the persisted cache.

export function usePostcodeLookup() {
  return useMutation({
    mutationFn: async (query: { country: Country; postcode: string }) =>
      (await listPlaces({ query })).data,
  });
}

/** Asks for the snapped position and names the place that is nearest to it. */
export function usePositionLookup() {
  const { location } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const result = await location.requestPosition();
      if (result.status !== 'granted') return result;
      const { data: place } = await getNearestPlace({ query: result.position });
      return { ...result, place };
    },
  });
}

import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { listMeetingCandidates, listMeetingPlaces, requestMeetingPlace } from '@/api';

import { tradeKeys } from './trade-keys';

export function useMeetingPlaces() {
  return useQuery({
    queryKey: tradeKeys.meetingPlaces,
    queryFn: async ({ signal }) => (await listMeetingPlaces({ signal })).data,
    staleTime: 0,
  });
}

export function useMeetingCandidates(query: string) {
  return useQuery({
    queryKey: [...tradeKeys.meetingCandidates, query],
    queryFn: async ({ signal }) => (await listMeetingCandidates({ query: { query }, signal })).data,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function useRequestMeetingPlace(storeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestMeetingPlace({ path: { store_id: storeId } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: tradeKeys.meetingCandidates }),
  });
}

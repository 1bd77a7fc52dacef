import { queryOptions, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  confirmAdulthood,
  getContributions,
  getOperator,
  moveHome,
  updateProfile,
  type HomeInput,
  type Profile,
} from '@/api';
import { currentUserQuery } from '@/services/users/current-user';

export const contributionsQuery = queryOptions({
  queryKey: ['contributions'],
  queryFn: async ({ signal }) => (await getContributions({ signal })).data,
  staleTime: 0,
});

export const operatorQuery = queryOptions({
  queryKey: ['operator'],
  queryFn: async ({ signal }) => (await getOperator({ signal })).data,
});

function useProfileMutation<Input>(sendRequest: (input: Input) => Promise<{ data: Profile }>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: ({ data }) => {
      queryClient.setQueryData(currentUserQuery.queryKey, data);
      // The feed, the distances and the matches all depend on the profile.
      void queryClient.invalidateQueries();
    },
  });
}

export function useUpdateDisplayName() {
  return useProfileMutation((displayName: string) => updateProfile({ body: { displayName } }));
}

export function useMoveHome() {
  return useProfileMutation((body: HomeInput) => moveHome({ body }));
}

export function useConfirmAdulthood() {
  return useProfileMutation<void>(() => confirmAdulthood());
}

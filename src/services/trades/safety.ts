import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import {
  blockUser,
  createAbuseReport,
  listBlockedUsers,
  unblockUser,
  type NewAbuseReport,
} from '@/api';
import type { WriteDefinition } from '@/services/outbox/write-definition';

import { CURSOR_PAGING } from './paging';
import { tradeKeys } from './trade-keys';

export const abuseReportWrite: WriteDefinition<NewAbuseReport> = {
  kind: 'safety.abuse-report',
  send: (body, options) => createAbuseReport({ body, ...options }),
  describe: ({ reason }) => ({
    title: t('writes.abuseReport', { ns: 'trades' }),
    detail: t(`abuse.reasons.${reason}`, { ns: 'trades' }),
  }),
};

export const blockWrite: WriteDefinition<{ userId: string; displayName: string }> = {
  kind: 'safety.block',
  send: ({ userId }, options) => blockUser({ path: { user_id: userId }, ...options }),
  describe: ({ displayName }) => ({
    title: t('writes.block', { ns: 'trades' }),
    detail: displayName,
  }),
  onSent: (queryClient) => void queryClient.invalidateQueries({ queryKey: tradeKeys.all }),
};

export function useBlockedUsers() {
  return useInfiniteQuery({
    queryKey: tradeKeys.blockedUsers,
    queryFn: async ({ pageParam, signal }) =>
      (await listBlockedUsers({ query: { cursor: pageParam }, signal })).data,
    ...CURSOR_PAGING,
  });
}

export function useUnblockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => unblockUser({ path: { user_id: userId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: tradeKeys.all }),
  });
}

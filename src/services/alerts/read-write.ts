import type { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import {
  markAlertsRead,
  type AlertReadRequest,
  type InboxAlert,
  type UnreadAlertCount,
} from '@/api';
import type { Account } from '@/services/account/account-context';
import type { WriteDefinition } from '@/services/outbox/write-definition';

import { getCachedAlerts, inboxQuery, updateInboxPages } from './alert-queries';

function isSelected(alert: InboxAlert, { reportId, until }: AlertReadRequest): boolean {
  if (reportId && alert.restock.id !== reportId) return false;
  return !until || Date.parse(alert.createdAt) <= Date.parse(until);
}

function applyRead(queryClient: QueryClient, request: AlertReadRequest, unreadCount: number): void {
  updateInboxPages(queryClient, (page) => ({
    ...page,
    unreadCount,
    items: page.items.map((alert) =>
      isSelected(alert, request) ? { ...alert, isRead: true } : alert,
    ),
  }));
}

function predictUnreadCount(queryClient: QueryClient, request: AlertReadRequest): number {
  const unreadAlerts = getCachedAlerts(queryClient).filter(({ isRead }) => !isRead);
  const selectedCount = unreadAlerts.filter((alert) => isSelected(alert, request)).length;
  // Without `reportId`, the request also selects the older pages that are not loaded.
  if (!request.reportId) return unreadAlerts.length - selectedCount;
  return (
    (queryClient.getQueryData(inboxQuery.queryKey)?.pages[0]?.unreadCount ?? 0) - selectedCount
  );
}

export const alertReadWrite: WriteDefinition<AlertReadRequest, UnreadAlertCount> = {
  kind: 'alerts.read',
  send: async (body, options) => (await markAlertsRead({ body, ...options })).data,
  describe: ({ reportId }) => ({
    title: t('inbox.title', { ns: 'alerts' }),
    detail: t(reportId ? 'inbox.markRead' : 'inbox.markAllRead', { ns: 'alerts' }),
  }),
  onSent: (queryClient, { unreadCount }, request) => applyRead(queryClient, request, unreadCount),
  onDiscarded: (queryClient) => void queryClient.invalidateQueries(inboxQuery),
};

/** Updates the cached inbox as soon as the write is stored, offline too. */
export async function enqueueAlertRead(
  { outbox, queryClient }: Account,
  request: AlertReadRequest,
): Promise<void> {
  await outbox.enqueue(alertReadWrite, request);
  applyRead(queryClient, request, predictUnreadCount(queryClient, request));
}

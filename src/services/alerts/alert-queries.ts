import { infiniteQueryOptions, useInfiniteQuery, type QueryClient } from '@tanstack/react-query';

import { listAlerts, type AlertInbox, type InboxAlert } from '@/api';
import { flattenPages, sharePageItems } from '@/lib/page-items';

export const inboxQuery = infiniteQueryOptions({
  queryKey: ['alerts', 'inbox'],
  initialPageParam: null as string | null,
  queryFn: async ({ pageParam, signal }) =>
    (await listAlerts({ query: { cursor: pageParam }, signal })).data,
  getNextPageParam: (page) => page.nextCursor,
  structuralSharing: sharePageItems<InboxAlert>(({ restock }) => restock.id),
});

export function useInboxAlerts() {
  return useInfiniteQuery({ ...inboxQuery, select: flattenPages<InboxAlert> });
}

export function useUnreadAlertCount(): number {
  const { data } = useInfiniteQuery({
    ...inboxQuery,
    select: ({ pages }) => pages[0]?.unreadCount,
  });
  return data ?? 0;
}

export function getCachedAlerts(queryClient: QueryClient): InboxAlert[] {
  const inbox = queryClient.getQueryData(inboxQuery.queryKey);
  return inbox ? flattenPages(inbox) : [];
}

export function updateInboxPages(
  queryClient: QueryClient,
  updatePage: (page: AlertInbox, pageIndex: number) => AlertInbox,
): void {
  queryClient.setQueryData(
    inboxQuery.queryKey,
    (inbox) => inbox && { ...inbox, pages: inbox.pages.map(updatePage) },
  );
  // A response that is still in flight predates this change and would overwrite it.
  if (queryClient.isFetching(inboxQuery)) {
    void queryClient.cancelQueries(inboxQuery, { revert: false, silent: true });
    void queryClient.refetchQueries(inboxQuery);
  }
}

export function addAlertToInbox(queryClient: QueryClient, alert: InboxAlert): void {
  if (getCachedAlerts(queryClient).some(({ restock }) => restock.id === alert.restock.id)) return;
  updateInboxPages(queryClient, (page, pageIndex) =>
    pageIndex === 0
      ? { ...page, items: [alert, ...page.items], unreadCount: page.unreadCount + 1 }
      : page,
  );
}

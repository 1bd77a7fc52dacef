import { useInfiniteQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { flattenPages } from '@/lib/page-items';
import { useAccount } from '@/services/account/account-context';
import { inboxQuery } from '@/services/alerts/alert-queries';
import { enqueueAlertRead } from '@/services/alerts/read-write';

/** Marks an alert as read while its report is open, whether a banner, a list or a link opened it. */
export function useMarkOpenedAlertRead(): void {
  const pathname = usePathname();
  const account = useAccount();
  const { data: reportId } = useInfiniteQuery({
    ...inboxQuery,
    select: (inbox) =>
      flattenPages(inbox).find(
        ({ isRead, restock }) => !isRead && pathname === `/restocks/${restock.id}`,
      )?.restock.id,
  });

  useEffect(() => {
    if (reportId) void enqueueAlertRead(account, { reportId });
  }, [reportId, account]);
}

import { useInfiniteQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { inboxQuery, useMarkAlertsRead } from '@/services/alerts/alert-queries';

/** Marks an alert as read while its report is open, whether a banner, a list or a link opened it. */
export function useMarkOpenedAlertRead(): void {
  const pathname = usePathname();
  const { mutate: markAlertsRead } = useMarkAlertsRead();
  const { data: reportId } = useInfiniteQuery({
    ...inboxQuery,
    select: ({ pages }) =>
      pages
        .flatMap((page) => page.items)
        .find(({ isRead, restock }) => !isRead && pathname === `/restocks/${restock.id}`)?.restock
        .id,
  });

  useEffect(() => {
    if (reportId) markAlertsRead({ reportId });
  }, [reportId, markAlertsRead]);
}

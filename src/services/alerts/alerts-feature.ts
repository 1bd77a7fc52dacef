import type { Feature } from '@/services/account/feature';

import { addAlertToInbox, inboxQuery } from './alert-queries';
import { alertSettingsQuery, alertSettingsWrite, getPushRegistrationQuery } from './alert-settings';
import { announceAlert, announceMissedAlerts } from './announcements';
import { alertReadWrite } from './read-write';

export const alertsFeature: Feature = {
  writes: [alertSettingsWrite, alertReadWrite],

  async handleEvent(event, account) {
    if (event.type !== 'restock:new') return;
    addAlertToInbox(account.queryClient, event.alert);
    await announceAlert(account, event.alert);
  },

  async catchUp(account) {
    const { queryClient } = account;
    void queryClient.prefetchQuery(getPushRegistrationQuery(account));
    void queryClient.prefetchQuery(alertSettingsQuery);

    // A request that started before the socket was ready can lack an alert that the socket missed.
    await queryClient.cancelQueries(inboxQuery);
    const inbox = await queryClient
      .fetchInfiniteQuery({ ...inboxQuery, staleTime: 0 })
      .catch(() => null);
    const firstPage = inbox?.pages[0];
    if (firstPage) await announceMissedAlerts(account, firstPage.items);
  },
};

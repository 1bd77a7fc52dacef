import type { OfferUpdated } from '@/api';
import type { Account } from '@/services/account/account-context';
import type { Feature } from '@/services/account/feature';
import { currentUserQuery } from '@/services/users/current-user';

import { updateMeetingReminder } from './meeting-reminders';
import { buildOfferQuery, offersQuery, refreshOffer } from './offer-queries';
import { listPageItems } from './paging';
import { refreshQueries } from './refresh-queries';
import { abuseReportWrite, blockWrite } from './safety';
import { receiveMessage } from './thread-queries';
import { tradeKeys } from './trade-keys';
import { messageWrite, newOfferWrite, offerActionWrite } from './trade-writes';

async function handleOfferUpdate({ offerId, status }: OfferUpdated, account: Account) {
  const { queryClient, adapters } = account;
  if (status === 'completed') void refreshQueries(queryClient, currentUserQuery.queryKey);
  await refreshOffer(queryClient, offerId);

  // The reminder follows the meeting even while no screen shows this offer.
  const query = { ...buildOfferQuery(offerId), staleTime: Infinity };
  await queryClient.prefetchQuery(query);
  const offer = queryClient.getQueryData(query.queryKey);
  if (offer) await updateMeetingReminder(adapters.notifications, offer);
}

export const tradesFeature: Feature = {
  writes: [newOfferWrite, offerActionWrite, messageWrite, blockWrite, abuseReportWrite],

  handleEvent(event, account) {
    switch (event.type) {
      case 'message:new':
        return receiveMessage(account.queryClient, event.message);
      case 'offer:updated':
        return handleOfferUpdate(event, account);
      case 'binder:changed':
        return account.queryClient.invalidateQueries({ queryKey: tradeKeys.discovery });
    }
  },

  async catchUp({ queryClient, adapters }) {
    if (queryClient.getQueryData(currentUserQuery.queryKey)?.isMinor) return;
    await refreshQueries(queryClient, tradeKeys.all);
    await queryClient.prefetchInfiniteQuery(offersQuery);
    const offers = listPageItems(queryClient.getQueryState(offersQuery.queryKey)?.data);
    await Promise.all(offers.map((offer) => updateMeetingReminder(adapters.notifications, offer)));
  },
};

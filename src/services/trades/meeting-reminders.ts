import i18next, { t } from 'i18next';

import type { NotificationsAdapter } from '@/adapters/notifications';
import type { OfferView } from '@/api';
import { formatTime, MINUTE_MS } from '@/lib/date-format';
import { resolveLanguage } from '@/lib/language';

const REMINDER_LEAD_MS = 60 * MINUTE_MS;

/** Schedules, moves or cancels the local reminder of an offer's meeting. */
export async function updateMeetingReminder(
  notifications: NotificationsAdapter,
  { id: offerId, status, meeting, counterpart }: OfferView,
): Promise<void> {
  if (!meeting) return;
  const id = `meeting-${offerId}`;
  const reminderTime = new Date(meeting.startsAt).getTime() - REMINDER_LEAD_MS;
  if (status !== 'accepted' || !counterpart || reminderTime <= Date.now()) {
    return notifications.cancel(id);
  }

  const time = formatTime(meeting.startsAt, resolveLanguage(i18next.language));
  const notification = {
    id,
    title: t('meeting.reminderTitle', { ns: 'trades', name: counterpart.displayName, time }),
    body: `${meeting.store.name}, ${meeting.store.address}`,
    path: `/offers/${offerId}`,
  };
  await notifications.schedule(notification, new Date(reminderTime));
}

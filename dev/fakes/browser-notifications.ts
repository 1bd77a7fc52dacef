import type { NotificationPermission, NotificationsAdapter } from '@/adapters/notifications';

import { NOTIFICATION_PERMISSION_KEY, type PostedNotification } from '../browser-controls';

const notifications = new Map<string, PostedNotification>();
const openHandlers = new Set<(path: string) => void>();

function readPermission(): NotificationPermission {
  const value = localStorage.getItem(NOTIFICATION_PERMISSION_KEY);
  return value === 'granted' || value === 'denied' ? value : 'undetermined';
}

export function listNotifications(): PostedNotification[] {
  return [...notifications.values()];
}

export function tapNotification(id: string): void {
  const notification = notifications.get(id);
  if (!notification) throw new Error(`No notification was posted with id=${id}.`);
  openHandlers.forEach((handler) => handler(notification.path));
}

/** Records notifications instead of displaying them, and grants an undetermined permission. */
export const browserNotifications: NotificationsAdapter = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() !== 'denied') localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
    return readPermission();
  },
  async show(notification) {
    notifications.set(notification.id, { ...notification, scheduledAt: null });
  },
  async schedule(notification, date) {
    notifications.set(notification.id, { ...notification, scheduledAt: date.toISOString() });
  },
  cancel: async (id) => void notifications.delete(id),
  clearAll: async () => notifications.clear(),
  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};

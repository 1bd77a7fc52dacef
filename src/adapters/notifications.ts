import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface NotificationsAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  show(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, date: Date): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes every scheduled and displayed notification. */
  clearAll(): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  onOpen(handler: (path: string) => void): () => void;
}

const CHANNEL_ID = 'alerts';

/** Android 13 shows the permission prompt only once a channel exists. This is a no-op on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('channelName', { ns: 'alerts' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function postNotification(
  { id, title, body, path }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger,
  });
}

function toPermission(
  permission: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (permission.granted) return 'granted';
  return permission.canAskAgain ? 'undetermined' : 'denied';
}

// Without a handler, the platform drops a notification that fires while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const nativeNotifications: NotificationsAdapter = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  show: (notification) => postNotification(notification, { channelId: CHANNEL_ID }),

  schedule: (notification, date) =>
    postNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpen(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(path);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

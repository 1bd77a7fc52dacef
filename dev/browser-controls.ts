import type { LocalNotification } from '@/adapters/notifications';

/** localStorage keys that a test, or a developer in the console, sets before the app loads. */
export const API_URL_KEY = 'dev.apiUrl';
export const SESSION_STORAGE_KEY = 'dev.session';
export const NOTIFICATION_PERMISSION_KEY = 'dev.notificationPermission';
export const PUSH_AVAILABILITY_KEY = 'dev.pushAvailability';
export const CAMERA_PERMISSION_KEY = 'dev.cameraPermission';
export const FONT_SCALE_KEY = 'dev.fontScale';

export interface PostedNotification extends LocalNotification {
  /** ISO time of a scheduled notification; null for one shown at once. */
  scheduledAt: string | null;
}

/** Drives the browser fakes, as `window.devControls`. */
export interface BrowserControls {
  emitPushEvent(event: unknown): void;
  listNotifications(): PostedNotification[];
  tapNotification(id: string): void;
  shareFile(name: string, content: string): void;
}

declare global {
  interface Window {
    devControls: BrowserControls;
  }
}

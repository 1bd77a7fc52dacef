import type { Adapters } from '@/adapters/adapters-context';
import { nativeLocation } from '@/adapters/location';
import { nativePhotos } from '@/adapters/photos';
import { nativeSqlite } from '@/adapters/sqlite';

import {
  CAMERA_PERMISSION_KEY,
  PUSH_AVAILABILITY_KEY,
  type BrowserControls,
} from '../browser-controls';

import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserFiles, browserIncomingShare, shareFile } from './browser-files';
import { browserNotifications, listNotifications, tapNotification } from './browser-notifications';
import { browserTokenStorage } from './browser-token-storage';
import { browserMap } from './map/browser-map';
import { createScriptedPushGateway } from './scripted-push-gateway';

const pushGateway = createScriptedPushGateway(
  localStorage.getItem(PUSH_AVAILABILITY_KEY) === 'unavailable' ? 'unavailable' : 'available',
);

/** Location, photos and SQLite are the real adapters, whose libraries support browsers. */
export const browserAdapters: Adapters = {
  appleSignIn: { isAvailable: async () => false, Button: () => null, signIn: async () => null },
  DateTimePicker: BrowserDateTimePicker,
  dialogs: {
    confirm: async ({ title, message = '' }) => window.confirm(`${title}\n\n${message}`),
  },
  files: browserFiles,
  incomingShare: browserIncomingShare,
  location: nativeLocation,
  map: browserMap,
  notifications: browserNotifications,
  photos: {
    ...nativePhotos,
    capturePhoto: async (maxSidePixels) =>
      localStorage.getItem(CAMERA_PERMISSION_KEY) === 'denied'
        ? { status: 'denied' }
        : nativePhotos.capturePhoto(maxSidePixels),
  },
  pushGateway,
  sqlite: nativeSqlite,
  systemSettings: { open: async () => window.alert('A phone opens its system settings here.') },
  tokenStorage: browserTokenStorage,
};

export const browserControls: BrowserControls = {
  emitPushEvent: pushGateway.emit,
  listNotifications,
  tapNotification,
  shareFile,
};

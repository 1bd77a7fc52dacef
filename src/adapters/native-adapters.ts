import type { Adapters } from './adapters-context';
import { nativeAppleSignIn } from './apple-sign-in';
import { NativeDateTimePicker } from './date-time-picker';
import { nativeDialogs } from './dialogs';
import { nativeFiles } from './files';
import { nativeIncomingShare } from './incoming-share';
import { nativeLocation } from './location';
import { nativeMap } from './native-map';
import { nativeNotifications } from './notifications';
import { nativePhotos } from './photos';
import { stubPushGateway } from './push-gateway';
import { nativeSqlite } from './sqlite';
import { nativeSystemSettings } from './system-settings';
import { nativeTokenStorage } from './token-storage';

export const nativeAdapters: Adapters = {
  appleSignIn: nativeAppleSignIn,
  DateTimePicker: NativeDateTimePicker,
  dialogs: nativeDialogs,
  files: nativeFiles,
  incomingShare: nativeIncomingShare,
  location: nativeLocation,
  map: nativeMap,
  notifications: nativeNotifications,
  photos: nativePhotos,
  pushGateway: stubPushGateway,
  sqlite: nativeSqlite,
  systemSettings: nativeSystemSettings,
  tokenStorage: nativeTokenStorage,
};

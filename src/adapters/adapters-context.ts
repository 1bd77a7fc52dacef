import { createContext, use, type ComponentType } from 'react';

import type { AppleSignInAdapter } from './apple-sign-in';
import type { DateTimePickerProps } from './date-time-control';
import type { DialogsAdapter } from './dialogs';
import type { FilesAdapter } from './files';
import type { IncomingShareAdapter } from './incoming-share';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NotificationsAdapter } from './notifications';
import type { PhotosAdapter } from './photos';
import type { PushGateway } from './push-gateway';
import type { SqliteAdapter } from './sqlite';
import type { SystemSettingsAdapter } from './system-settings';
import type { TokenStorage } from './token-storage';

/** The platform services that an entry point hands to the app. */
export interface Adapters {
  appleSignIn: AppleSignInAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialogs: DialogsAdapter;
  files: FilesAdapter;
  incomingShare: IncomingShareAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  photos: PhotosAdapter;
  pushGateway: PushGateway;
  sqlite: SqliteAdapter;
  systemSettings: SystemSettingsAdapter;
  tokenStorage: TokenStorage;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider.');
  return adapters;
}

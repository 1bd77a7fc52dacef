import * as Linking from 'expo-linking';

export interface SystemSettingsAdapter {
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  open(): Promise<void>;
}

export const nativeSystemSettings: SystemSettingsAdapter = { open: () => Linking.openSettings() };

import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

const STORAGE_KEY = 'session';

export const nativeTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(STORAGE_KEY),
  write: (value) =>
    SecureStore.setItemAsync(STORAGE_KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};

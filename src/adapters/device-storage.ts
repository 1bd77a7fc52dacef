import 'expo-sqlite/localStorage/install';

/**
 * Synchronous key-value storage for preferences that belong to the device, not to an account.
 * It is imported directly, because zustand stores read it before React renders.
 */
export const deviceStorage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> = localStorage;

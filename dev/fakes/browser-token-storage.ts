import type { TokenStorage } from '@/adapters/token-storage';

import { SESSION_STORAGE_KEY } from '../browser-controls';

export const browserTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(SESSION_STORAGE_KEY),
  write: async (value) => localStorage.setItem(SESSION_STORAGE_KEY, value),
  clear: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
};

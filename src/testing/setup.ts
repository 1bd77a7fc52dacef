import 'react-native-gesture-handler/jestSetup';
import '@/locales/i18n';

import { timeoutManager } from '@tanstack/react-query';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110 });

// The cache's garbage collection and persistence timers must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// expo-sqlite, which backs the device storage, cannot open a database in Jest.
jest.mock('@/adapters/device-storage', () => {
  const values = new Map();
  return {
    deviceStorage: {
      getItem: (key) => values.get(key) ?? null,
      setItem: (key, value) => void values.set(key, value),
      removeItem: (key) => void values.delete(key),
    },
  };
});

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Otherwise an icon loads its font after the render, outside act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// Jest has no layout, and the library's own jestSetup.js is broken.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 130 }),
}));

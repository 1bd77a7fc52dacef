import 'react-native-gesture-handler/jestSetup';
import '@/locales/i18n';

import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110 });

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

// Mounts the real routes with the iOS implementation of every component, which the browser never runs.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AdaptersContext } from '@/adapters/adapters-context';
import { nativeAdapters } from '@/adapters/native-adapters';
import { redirectSystemPath } from '@/app/+native-intent';
import { endSession, startSession, useSessionStore } from '@/stores/session-store';
import { buildRestock, createUuid, HOME } from '@/testing/restocks';
import { stubTransport } from '@/testing/stub-transport';
import { createTestAdapters } from '@/testing/test-account';

// The router's testing library installs this mock, with which the bottom sheet cannot render.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Metro bundles this source; the worklets of the CommonJS build capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@/services/socket/live-socket', () => ({ startLiveSocket: () => () => {} }));

const RESTOCK = buildRestock(5);
const USER = {
  id: createUuid(1),
  displayName: 'Alex',
  email: null,
  language: 'fr',
  role: 'collector',
  isMinor: false,
  canConfirmAdulthood: false,
  canUseGeolocation: false,
  home: { name: 'Lyon', country: 'FR', position: HOME },
  alertRadiusKm: 10,
  completedTradeCount: 0,
  suspension: null,
  createdAt: RESTOCK.createdAt,
};
// Every other request is refused, so a screen that refetches in a loop makes its test time out.
const RESPONSES = { '/me': USER, '/restocks': { items: [RESTOCK], nextCursor: null } };

async function flushUpdates() {
  for (let step = 0; step < 4; step += 1) await act(() => jest.advanceTimersByTimeAsync(100));
}

async function launchApp({ initialUrl = '/', notificationPath = null } = {}) {
  const notifications = {
    clearAll: jest.fn(),
    getPermission: async () => 'granted',
    onOpen: (handler) => void (notificationPath && handler(notificationPath)),
  };
  const files = { ...nativeAdapters.files, deleteTemporaryFiles: jest.fn() };
  const adapters = { ...nativeAdapters, ...createTestAdapters({ files, notifications }) };
  stubTransport(({ url }) => {
    const data = RESPONSES[new URL(url).pathname];
    return data ? { data } : { status: 404, data: { code: 'not_found' } };
  });
  useSessionStore.setState({ isRestored: true });
  await startSession(adapters.tokenStorage, 'token', USER);

  const wrapper = ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  const app = renderRouter('src/app', { initialUrl, wrapper });
  await flushUpdates();
  return { app, adapters };
}

// With a cold cache, the first launch compiles every screen.
jest.setTimeout(120_000);

test('a launch shows the feed', async () => {
  await launchApp();

  expect(screen.getByText(RESTOCK.store.name)).toBeTruthy();
});

test.each(['/binder', '/trades', '/profile', '/report', '/scan', '/alert-settings', '/cards/add'])(
  'a link opens %s on a cold start',
  async (initialUrl) => {
    const { app } = await launchApp({ initialUrl });

    expect(app.getPathname()).toBe(initialUrl);
    expect(screen.queryByText('Un problème est survenu')).toBeNull();
  },
);

test('the notification that launched the app opens its screen above the tabs', async () => {
  const { app } = await launchApp({ notificationPath: '/outbox' });
  expect(app.getPathname()).toBe('/outbox');

  fireEvent.press(screen.getByRole('button', { name: 'Retour' }));
  await flushUpdates();

  expect(app.getPathname()).toBe('/');
});

test('the file that launched the app opens Import', async () => {
  const initialUrl = redirectSystemPath({ path: 'file:///Inbox/cards.csv', initial: true });

  const { app } = await launchApp({ initialUrl });

  expect(app.getPathname()).toBe('/import');
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await launchApp();

  fireEvent.press(screen.getByRole('button', { name: /^Filtres/ }));
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Fermer' })).toBeTruthy();
  expect(screen.queryByText(RESTOCK.store.name)).toBeNull();
});

test('an expired session removes its notifications and files from the device', async () => {
  const { adapters } = await launchApp();

  await act(() => endSession(adapters.tokenStorage, 'token', 'expired'));
  await flushUpdates();

  expect(adapters.notifications.clearAll).toHaveBeenCalled();
  expect(adapters.files.deleteTemporaryFiles).toHaveBeenCalled();
});

test('an unmount within a session keeps its notifications', async () => {
  const { adapters } = await launchApp();

  screen.unmount();
  await flushUpdates();

  expect(adapters.notifications.clearAll).not.toHaveBeenCalled();
});

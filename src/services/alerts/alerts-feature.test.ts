import { focusManager, onlineManager } from '@tanstack/react-query';

import { listAlerts, markAlertsRead } from '@/api';
import { hideAlertBanner, useAlertBannerStore } from '@/stores/alert-banner-store';
import { createTestAdapters, openTestAccount } from '@/testing/test-account';

import { getCachedAlerts, inboxQuery } from './alert-queries';
import { alertsFeature } from './alerts-feature';
import { enqueueAlertRead } from './read-write';

jest.mock('@/api');

function createAlert(id, { isRead = false, ...restock } = {}) {
  return {
    isRead,
    createdAt: new Date().toISOString(),
    restock: {
      id,
      store: { name: 'Cartes Express' },
      products: [{ name: 'Booster' }],
      purchaseMode: null,
      soldOut: false,
      expiresAt: '2999-01-01T00:00:00Z',
      ...restock,
    },
  };
}

function catchUp(account, items) {
  listAlerts.mockResolvedValue({ data: { items, nextCursor: null, unreadCount: items.length } });
  return alertsFeature.catchUp(account);
}

async function openConnectedAccount(items = []) {
  const adapters = createTestAdapters({ pushGateway: { register: async () => 'available' } });
  const account = await openTestAccount([alertsFeature], { adapters });
  await catchUp(account, items);
  return account;
}

function receiveAlert(account, alert) {
  return alertsFeature.handleEvent({ type: 'restock:new', alert }, account);
}

const getBannerId = () => useAlertBannerStore.getState().restock?.id;

beforeEach(() => {
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  hideAlertBanner();
});

test('an alert in the foreground shows a banner and no notification', async () => {
  const account = await openConnectedAccount();

  await receiveAlert(account, createAlert('a'));

  expect(getBannerId()).toBe('a');
  expect(account.adapters.notifications.show).not.toHaveBeenCalled();
});

test('an online alert in the background states its purchase mode in a notification', async () => {
  const account = await openConnectedAccount();
  focusManager.setFocused(false);

  await receiveAlert(account, createAlert('a', { purchaseMode: 'raffle' }));

  expect(account.adapters.notifications.show).toHaveBeenCalledWith(
    expect.objectContaining({
      body: expect.stringContaining('Tirage au sort'),
      path: '/restocks/a',
    }),
  );
});

test('a repeated event is listed and announced once', async () => {
  const account = await openConnectedAccount();
  await receiveAlert(account, createAlert('a'));
  hideAlertBanner();

  await receiveAlert(account, createAlert('a'));

  expect(getCachedAlerts(account.queryClient)).toHaveLength(1);
  expect(getBannerId()).toBeUndefined();
});

test('a reconnection announces the newest missed alert that is unread and active', async () => {
  const account = await openConnectedAccount();

  await catchUp(account, [
    createAlert('sold out', { soldOut: true }),
    createAlert('read', { isRead: true }),
    createAlert('newest'),
    createAlert('older'),
  ]);

  expect(getBannerId()).toBe('newest');
});

test('the first connection after a sign-in announces nothing', async () => {
  await openConnectedAccount([createAlert('a')]);

  expect(getBannerId()).toBeUndefined();
});

test.each([
  [{ reportId: 'a' }, [true, false], 1],
  [{ until: '2999-01-01T00:00:00Z' }, [true, true], 0],
])('marking %j as read offline updates the inbox', async (request, readFlags, unreadCount) => {
  const account = await openConnectedAccount([createAlert('a'), createAlert('b')]);
  onlineManager.setOnline(false);

  await enqueueAlertRead(account, request);

  const [page] = account.queryClient.getQueryData(inboxQuery.queryKey).pages;
  expect(page).toMatchObject({ unreadCount, items: readFlags.map((isRead) => ({ isRead })) });
});

test('an alert that was read offline is sent on reconnection', async () => {
  const account = await openConnectedAccount([createAlert('a')]);
  markAlertsRead.mockResolvedValue({ data: { unreadCount: 0 } });
  onlineManager.setOnline(false);
  await enqueueAlertRead(account, { reportId: 'a' });

  onlineManager.setOnline(true);

  expect(markAlertsRead).toHaveBeenCalledWith(expect.objectContaining({ body: { reportId: 'a' } }));
});

import { alertsFeature } from '@/services/alerts/alerts-feature';
import { listRenderedRows } from '@/testing/profiled-touchable';
import { advanceTime, pressControl, renderSignedIn } from '@/testing/render-signed-in';
import { buildNamedRestock } from '@/testing/restocks';

import { InboxScreen } from './inbox-screen';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('@/components/touchable', () => jest.requireActual('@/testing/profiled-touchable'));

const ROW_PATTERN = /Store \d+/;

function buildAlert(minutesAgo, isRead = true) {
  const restock = buildNamedRestock(minutesAgo);
  return { restock, createdAt: restock.createdAt, isRead };
}

function renderInbox() {
  const items = [buildAlert(10), buildAlert(130, false), buildAlert(200)];
  return renderSignedIn(<InboxScreen />, {
    features: [alertsFeature],
    adapters: { notifications: { getPermission: async () => 'granted', show: jest.fn() } },
    responses: {
      '/alerts': { items, nextCursor: null, unreadCount: 1 },
      '/alerts/read': { unreadCount: 0 },
    },
  });
}

test('a live alert renders only its own row', async () => {
  const { receiveEvent } = await renderInbox();
  const event = { type: 'restock:new', alert: buildAlert(0, false) };

  const rows = await listRenderedRows(ROW_PATTERN, () => receiveEvent(event));

  expect(rows).toEqual(['Store 0']);
});

test('the minute tick re-renders only the rows whose displayed age changes', async () => {
  await renderInbox();

  const rows = await listRenderedRows(ROW_PATTERN, () => advanceTime(60_000));

  expect(rows).toEqual(['Store 10']);
});

test('marking all as read re-renders only the unread rows', async () => {
  await renderInbox();

  const rows = await listRenderedRows(ROW_PATTERN, () => pressControl('Tout marquer comme lu'));

  expect(rows).toEqual(['Store 130']);
});

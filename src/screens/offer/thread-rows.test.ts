import type { ThreadMessage } from '@/api';

import { buildThreadRows, type QueuedWrite } from './thread-rows';

function buildMessage(sentAt: string, fields = {}): ThreadMessage {
  return {
    id: sentAt,
    kind: 'text',
    isMine: true,
    clientId: null,
    sentAt,
    ...fields,
  } as ThreadMessage;
}

test('each day starts with a separator', () => {
  const times = ['2027-01-09T23:58', '2027-01-09T23:59', '2027-01-10T00:01'];

  const rows = buildThreadRows(
    times.map((time) => buildMessage(time)),
    [],
  );

  expect(rows.map((row) => row.type)).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('only the last of consecutive messages from one party shows its time', () => {
  const messages = [
    buildMessage('2027-01-10T10:00'),
    buildMessage('2027-01-10T10:01'),
    buildMessage('2027-01-10T10:02', { isMine: false }),
  ];

  const rows = buildThreadRows(messages, []).filter((row) => row.type === 'message');

  expect(rows.map((row) => row.showsTime)).toEqual([false, true, true]);
});

test('a queued message that the socket has already delivered is shown once', () => {
  const createdAt = '2027-01-10T10:00';
  const writes = ['echoed', 'unsent'].map(
    (clientId) => ({ id: clientId, createdAt, payload: { clientId } }) as QueuedWrite,
  );

  const rows = buildThreadRows([buildMessage(createdAt, { clientId: 'echoed' })], writes);

  expect(rows.slice(1).map((row) => row.key)).toEqual([createdAt, 'unsent']);
});

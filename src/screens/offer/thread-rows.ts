import type { ThreadMessage } from '@/api';
import type { StoredWrite } from '@/database/outbox-table';
import { isSameDay, MINUTE_MS } from '@/lib/date-format';
import type { MessagePayload, OfferActionPayload } from '@/services/trades/trade-writes';

export type QueuedWrite = StoredWrite<MessagePayload | OfferActionPayload>;

export type ThreadRow = { key: string } & (
  | { type: 'day'; date: string }
  | { type: 'message'; message: ThreadMessage; showsTime: boolean }
  | { type: 'queued'; write: QueuedWrite }
);

const MAX_GROUP_GAP_MS = 10 * MINUTE_MS;

function isSameGroup(message: ThreadMessage, next: ThreadMessage | undefined): boolean {
  if (next?.kind !== 'text' || next.isMine !== message.isMine) return false;
  return Date.parse(next.sentAt) - Date.parse(message.sentAt) <= MAX_GROUP_GAP_MS;
}

/** Messages with day separators, then the writes that the server has not echoed yet, oldest first. */
export function buildThreadRows(messages: ThreadMessage[], writes: QueuedWrite[]): ThreadRow[] {
  const rows: ThreadRow[] = [];
  let previousDate: string | undefined;

  function addRow(row: ThreadRow, date: string) {
    if (!previousDate || !isSameDay(previousDate, date)) {
      rows.push({ type: 'day', key: `day-${row.key}`, date });
    }
    previousDate = date;
    rows.push(row);
  }

  messages.forEach((message, index) => {
    const showsTime = !isSameGroup(message, messages[index + 1]);
    addRow({ type: 'message', key: message.id, message, showsTime }, message.sentAt);
  });
  const echoedIds = new Set(messages.map((message) => message.clientId));
  for (const write of writes) {
    if ('clientId' in write.payload && echoedIds.has(write.payload.clientId)) continue;
    addRow({ type: 'queued', key: write.id, write }, write.createdAt);
  }
  return rows;
}

import { focusManager } from '@tanstack/react-query';

import type { InboxAlert, Restock } from '@/api';
import { readValue, writeValue } from '@/database/key-value-table';
import type { Account } from '@/services/account/account-context';
import { getRestockStatus } from '@/services/restocks/restock-rules';
import { showAlertBanner } from '@/stores/alert-banner-store';

import { describeAvailability, describeProducts } from './alert-text';

const ANNOUNCED_IDS_KEY = 'alerts.announcedReportIds';
const MAX_ANNOUNCED_ID_COUNT = 200;

/** Records `alerts` as announced, since the socket, push and a catch-up can each bring the same one. */
function recordAlerts({ database }: Account, alerts: InboxAlert[]) {
  return database.runInTransaction(async (transaction) => {
    const storedIds = await readValue(transaction, ANNOUNCED_IDS_KEY);
    const knownIds: string[] = JSON.parse(storedIds ?? '[]');
    const newAlerts = alerts.filter(({ restock }) => !knownIds.includes(restock.id));
    const ids = [...newAlerts.map(({ restock }) => restock.id), ...knownIds];
    const value = JSON.stringify(ids.slice(0, MAX_ANNOUNCED_ID_COUNT));
    await writeValue(transaction, ANNOUNCED_IDS_KEY, value);
    return { newAlerts, isFirstUse: storedIds === null };
  });
}

async function presentRestock({ adapters }: Account, restock: Restock): Promise<void> {
  if (focusManager.isFocused()) return showAlertBanner(restock);
  await adapters.notifications.show({
    id: `restock-${restock.id}`,
    title: restock.store.name,
    body: `${describeAvailability(restock)}\n${describeProducts(restock)}`,
    path: `/restocks/${restock.id}`,
  });
}

/** Shows a banner in the foreground, and a local notification in the background. */
export async function announceAlert(account: Account, alert: InboxAlert): Promise<void> {
  const { newAlerts } = await recordAlerts(account, [alert]);
  if (newAlerts.length > 0) await presentRestock(account, alert.restock);
}

/** Announces the newest missed alert that is still useful. After a sign-in, none counts as missed. */
export async function announceMissedAlerts(account: Account, alerts: InboxAlert[]): Promise<void> {
  const { newAlerts, isFirstUse } = await recordAlerts(account, alerts);
  const alert = newAlerts.find(
    ({ isRead, restock }) => !isRead && getRestockStatus(restock, Date.now()) === 'active',
  );
  if (alert && !isFirstUse) await presentRestock(account, alert.restock);
}

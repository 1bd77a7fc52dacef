import { findStore, findUnreportedProduct, submitReport } from './support/alerts';
import { answerConfirmation, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { verifyEmail } from './support/onboarding';
import { queueSettingsChange, refuseNextSettingsChange } from './support/outbox';

/** Leaves one write in the outbox, then restarts the app offline on the outbox screen. */
async function openOutboxWithPendingWrite(openApp, user) {
  const page = await openApp(user, '/alert-settings');
  await expect(page.getByRole('switch', { name: /Prix maximum/ })).toBeVisible();
  await setOffline(page, true);
  await queueSettingsChange(page, /Prix maximum/);
  await page.goto('/outbox');
  await expect(page.getByTestId('outbox-item')).toContainText('En attente');
  return page;
}

test('a write survives a cold start offline and is sent on reconnection', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openOutboxWithPendingWrite(openApp, user);

  await setOffline(page, false);

  await expect(page.getByText('Tout est envoyé')).toBeVisible();
  expect((await user.api.getAlertSettings()).maxGapPercent).toBe(10);
});

test('a write refused with a 401 is sent after the same user signs in', async ({
  createUser,
  openApp,
  stack,
}) => {
  const user = await createUser();
  const page = await openOutboxWithPendingWrite(openApp, user);
  await user.api.signOut();
  await setOffline(page, false);
  await expect(page.getByText('Votre session a expiré')).toBeVisible();
  const replay = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok(),
  );

  await verifyEmail(page, stack, user.email);

  expect(await (await replay).json()).toMatchObject({ maxGapPercent: 10 });
});

test('a refused write shows its reason and can be retried', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openOutboxWithPendingWrite(openApp, user);
  await refuseNextSettingsChange(page);
  await setOffline(page, false);
  await expect(page.getByTestId('outbox-item')).toContainText(/10\smin/);

  await page.getByRole('button', { name: 'Réessayer' }).click();

  await expect(page.getByText('Tout est envoyé')).toBeVisible();
  expect((await user.api.getAlertSettings()).maxGapPercent).toBe(10);
});

test('a write is discarded after a confirmation', async ({ createUser, openApp }) => {
  const page = await openOutboxWithPendingWrite(openApp, await createUser());

  await Promise.all([
    answerConfirmation(page, true),
    page.getByRole('button', { name: 'Abandonner' }).click(),
  ]);

  await expect(page.getByText('Tout est envoyé')).toBeVisible();
});

test('a report whose response is lost after the commit is applied once', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const store = await findStore(user, 'Jouets de la Gare');
  const product = await findUnreportedProduct(user, store.id, 'etb');
  const page = await openApp(user, `/report?storeId=${store.id}`);
  // A feed request has a query string, so this matches the report only.
  await page.route('**/restocks', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const replay = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/restocks'),
    { timeout: 90_000 },
  );

  await submitReport(page, product.name);

  // Without the idempotency key, the replay would count as a confirmation.
  const { created } = await (await replay).json();
  const restock = await user.api.getRestock({ path: { report_id: created.id } });
  expect(restock.confirmationCount).toBe(0);
});

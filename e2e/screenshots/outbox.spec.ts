import { findStore, findUnreportedProduct, submitReport } from '../support/alerts';
import { captureScreen, setOffline, waitForCacheSave } from '../support/device';
import { expect, test } from '../support/fixtures';
import { queueSettingsChange, refuseNextSettingsChange } from '../support/outbox';

test('outbox', async ({ createUser, openApp }) => {
  const user = await createUser();
  const store = await findStore(user, 'Jouets des Canuts');
  const product = await findUnreportedProduct(user, store.id, 'etb');
  const page = await openApp(user, '/outbox');
  await expect(page.getByText('Tout est envoyé')).toBeVisible();
  await captureScreen(page, 'outbox-empty');

  await page.goto('/alert-settings');
  await expect(page.getByText(/magasins autour de/)).toBeVisible();
  await waitForCacheSave(page);
  await setOffline(page, true);
  await queueSettingsChange(page, /Prix maximum/);
  await page.goto(`/report?storeId=${store.id}`);
  await submitReport(page, product.name);
  await expect(page.getByText(/Signalement enregistré/)).toBeVisible();
  await page.goto('/outbox');
  await expect(page.getByTestId('outbox-item')).toHaveCount(2);
  await captureScreen(page, 'outbox-offline');

  await refuseNextSettingsChange(page);
  await page.route('**/restocks', (route) => route.abort());
  await setOffline(page, false);
  await expect(page.getByText('Serveur injoignable')).toBeVisible();
  await captureScreen(page, 'outbox-failed');
});

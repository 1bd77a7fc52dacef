import { changeAlertSettings, findStore, getAlertBanner, pushOnlineAlert } from '../support/alerts';
import { captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError } from '../support/query-states';

test('alert settings', async ({ createUser, openApp }) => {
  const user = await createUser();
  const store = await findStore(user, 'Jouets Bellecour');
  await user.api.followStore({ path: { store_id: store.id } });
  await changeAlertSettings(user, {
    productTypes: ['display', 'etb', 'booster'],
    purchaseModes: ['in_stock', 'preorder'],
    maxGapPercent: 10,
    quietHours: { start: '22:00', end: '07:30' },
  });
  const page = await openApp(user, '/alert-settings', { notificationPermission: 'denied' });
  await expect(page.getByText(/magasins autour de/)).toBeVisible();
  await captureScreen(page, 'alert-settings');

  await page.getByLabel('Début des heures calmes').fill('07:30');
  await page.getByText('Suivre un magasin').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alert-settings-invalid-hours');
});

test('alert settings without push, offline', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/alert-settings', {
    pushAvailability: 'unavailable',
  });
  await expect(page.getByText(/magasins autour de/)).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'ETB' }).click();
  await expect(page.getByText('En attente')).toBeVisible();
  await captureScreen(page, 'alert-settings-offline');
});

test('inbox', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/alerts');
  await expect(page.getByText('2 non lues')).toBeVisible();
  await captureScreen(page, 'alert-inbox');
});

test('inbox as a tab, offline', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('minor'), '/inbox');
  await expect(page.getByText('2 non lues')).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'alert-inbox-tab-offline');
});

test('empty inbox and banner', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/alerts');
  await expect(page.getByText('Aucune alerte pour l’instant')).toBeVisible();
  await captureScreen(page, 'alert-inbox-empty');

  await page.getByRole('button', { name: 'Retour' }).click();
  await pushOnlineAlert(page, user);
  await expect(getAlertBanner(page)).toBeVisible();
  await captureScreen(page, 'alert-banner');
});

for (const [name, route, path] of [
  ['alert-inbox', '/alerts', '/alerts'],
  ['alert-settings', '/alert-settings', '/me/alert-settings'],
] as const) {
  test(`${name} loading and error states`, async ({ createUser, openApp, stack }) => {
    const page = await openApp(await createUser(), 'about:blank');
    await captureLoadingAndError(page, { route, pattern: `${stack.apiUrl}${path}*`, name });
  });
}

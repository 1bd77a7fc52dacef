import {
  changeAlertSettings,
  findStore,
  findUnreportedProduct,
  getAlertBanner,
  pushOnlineAlert,
  reportBooster,
  submitReport,
  waitForSocket,
} from './support/alerts';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';

const KM_PER_LATITUDE_DEGREE = 111.2;

/** Creates a reporter, and a subscriber who lives 3 km north of the store and follows boosters. */
async function createNeighbours(createUser, storeName) {
  const reporter = await createUser();
  const store = await findStore(reporter, storeName);
  const position = { lat: store.lat + 3 / KM_PER_LATITUDE_DEGREE, lng: store.lng };
  const subscriber = await createUser({ home: { position } });
  await changeAlertSettings(subscriber, {
    radiusKm: 5,
    productTypes: ['booster'],
    purchaseModes: [],
  });
  return { reporter, subscriber, store };
}

test('acceptance check 2: a booster report 3 km away alerts a user with a 5 km radius', async ({
  createUser,
  openApp,
}) => {
  const { reporter, subscriber, store } = await createNeighbours(createUser, 'Jouets des Flandres');
  const booster = await findUnreportedProduct(reporter, store.id, 'booster');
  const subscriberPage = await openApp(subscriber);
  const reporterPage = await openApp(reporter, `/report?storeId=${store.id}`);
  await waitForSocket(subscriberPage);

  await submitReport(reporterPage, booster.name);

  await expect(getAlertBanner(subscriberPage)).toContainText(store.name, { timeout: 60_000 });
  await getAlertBanner(subscriberPage).click();
  await expect(subscriberPage).toHaveURL(/\/restocks\//);
  await expect.poll(async () => (await subscriber.api.listAlerts()).unreadCount).toBe(0);
});

test('an alert missed while offline arrives on reconnection', async ({ createUser, openApp }) => {
  const { reporter, subscriber, store } = await createNeighbours(createUser, 'Jouets du Sablon');
  const page = await openApp(subscriber, '/alerts');
  await waitForSocket(page);
  await expect(page.getByText('Aucune alerte pour l’instant')).toBeVisible();
  await setOffline(page, true);
  await reportBooster(reporter, store.id);
  await expect.poll(async () => (await subscriber.api.listAlerts()).unreadCount).toBe(1);

  await setOffline(page, false);

  await expect(getAlertBanner(page)).toContainText(store.name);
  await expect(page.getByRole('button', { name: /^Non lue/ })).toContainText(store.name);
});

test('marking the inbox as read is saved', async ({ createUser, openApp }) => {
  const { reporter, subscriber, store } = await createNeighbours(createUser, 'Jouets de la Rive');
  await reportBooster(reporter, store.id);
  await expect.poll(async () => (await subscriber.api.listAlerts()).unreadCount).toBe(1);
  const page = await openApp(subscriber, '/alerts');

  await page.getByRole('button', { name: 'Tout marquer comme lu' }).click();

  await expect(page.getByRole('button', { name: /^Non lue/ })).toHaveCount(0);
  await expect.poll(async () => (await subscriber.api.listAlerts()).unreadCount).toBe(0);
});

test('a pushed online alert states the way to buy', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user);

  await pushOnlineAlert(page, user);

  await expect(getAlertBanner(page)).toContainText('Précommande');
});

test('settings are saved on change', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/alert-settings');

  await page.getByRole('checkbox', { name: 'Tirage au sort' }).click();
  await page.getByRole('switch', { name: /Prix maximum/ }).click();
  await page.getByRole('switch', { name: /Heures calmes/ }).click();
  await page.getByLabel('Début des heures calmes').fill('23:15');
  const slider = page.getByRole('slider', { name: 'Rayon' });
  await slider.click({ position: { x: (await slider.boundingBox()).width - 2, y: 20 } });

  await expect
    .poll(() => user.api.getAlertSettings())
    .toMatchObject({
      radiusKm: 50,
      purchaseModes: expect.not.arrayContaining(['raffle']),
      maxGapPercent: 10,
      quietHours: { start: '23:15', end: '07:30' },
    });
});

test('settings explain a denied permission and an unavailable push service', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/alert-settings', {
    notificationPermission: 'denied',
    pushAvailability: 'unavailable',
  });

  await expect(page.getByText('Notifications désactivées')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Réglages', exact: true })).toBeVisible();
  await expect(page.getByText('Notifications push indisponibles')).toBeVisible();
});

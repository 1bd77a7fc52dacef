import { findStore, waitForSocket } from '../support/alerts';
import { captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getRow } from '../support/prices';
import {
  getRestockCards,
  openReportForm,
  PARIS_HOME,
  postReport,
  searchProduct,
  selectStore,
  sendReport,
} from '../support/restocks';

test('feed, filters and restock', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'));
  await expect(getRestockCards(page, 'Jouets Bellecour')).toBeVisible();
  await captureScreen(page, 'restocks-list');

  await page.getByRole('button', { name: 'Filtres' }).click();
  await page.getByRole('checkbox', { name: 'Tirage au sort' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Autres' }).click();
  await captureScreen(page, 'restocks-filters');
  await page.getByRole('button', { name: 'Voir les arrivages' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'restocks-no-match');
  await page.getByRole('button', { name: 'Effacer les filtres' }).click();

  for (const [storeName, name] of [
    ['Hyper Part-Dieu', 'restock'],
    ['Cartes Express', 'restock-online'],
    ['Hyper Confluence', 'restock-sold-out'],
  ] as const) {
    if (name === 'restock-sold-out') {
      await page.getByRole('checkbox', { name: 'Boosters' }).click();
      await captureScreen(page, 'restocks-filtered');
    }
    await getRestockCards(page, storeName).first().click();
    await expect(page.getByTestId('restock-panel')).toBeVisible();
    await captureScreen(page, name);
    await page.getByRole('button', { name: 'Retour' }).click();
  }
});

test('live and own restocks', async ({ createUser, openApp }) => {
  const user = await createUser(PARIS_HOME);
  const page = await openApp(user);
  await waitForSocket(page);
  await postReport(user, 'Hyper Kirchberg');
  await page.reload();
  await getRestockCards(page, 'Votre signalement').hover();
  await captureScreen(page, 'restocks-own');

  await page.mouse.wheel(0, 200);
  await postReport(await createUser(), 'Hyper Bercy');
  await page.getByRole('button', { name: '1 nouvel arrivage' }).waitFor();
  await captureScreen(page, 'restocks-new-rows');

  await getRestockCards(page, 'Jouets de la Bastille').click();
  await page.getByRole('button', { name: 'Toujours là' }).click();
  await page.getByText('Vous avez confirmé cet arrivage.').waitFor();
  await captureScreen(page, 'restock-confirmed');
  await page.getByRole('button', { name: 'Plus d’actions' }).click();
  await captureScreen(page, 'restock-actions');
  await page.getByRole('button', { name: 'Suggérer une correction' }).click();
  await page.getByRole('radio', { name: 'Signalement erroné' }).click();
  await captureScreen(page, 'correction-restock');
});

test('expired restock', async ({ getTestLogin, openApp }) => {
  const user = getTestLogin('adult');
  const store = await findStore(user, 'Jouets Bellecour');
  const { items } = await user.api.listStoreRestocks({ path: { store_id: store.id } });
  const expired = items.find(
    ({ expiresAt, soldOut }) => !soldOut && Date.parse(expiresAt) < Date.now(),
  );
  const page = await openApp(user, `/restocks/${expired?.id}`);
  await page.getByText('Arrivage terminé').waitFor();
  await captureScreen(page, 'restock-expired');
});

test('map of online restocks', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'));
  await page.getByRole('button', { name: 'Filtres' }).click();
  await page.getByRole('radio', { name: 'En ligne' }).click();
  await page.getByRole('button', { name: 'Voir les arrivages' }).click();
  await page.getByRole('tab', { name: 'Carte' }).click();
  await page.getByText('ne sont pas sur la carte').waitFor();
  await captureScreen(page, 'restocks-map-online-only');
});

test('map without a provider', async ({ getTestLogin, openApp }) => {
  const storage = { 'dev.mapAvailability': 'unavailable' };
  const page = await openApp(getTestLogin('minor'), '/', { storage });
  await page.getByRole('tab', { name: 'Carte' }).click();
  await getRestockCards(page).first().waitFor();
  await captureScreen(page, 'restocks-map-unavailable');
});

test('map', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'));
  await expect(getRestockCards(page, 'Jouets Bellecour')).toBeVisible();
  await page.getByRole('tab', { name: 'Carte' }).click();
  const storePin = page.getByRole('button', { name: /^Super Monplaisir/ });
  await expect(storePin).toBeVisible();
  await captureScreen(page, 'restocks-map');

  await storePin.click();
  await captureScreen(page, 'restocks-map-store');

  const map = page.getByRole('application');
  for (let count = 0; count < 2; count++) await map.press('-');
  await captureScreen(page, 'restocks-map-radius');
  for (let count = 0; count < 5; count++) await map.press('-');
  await expect(page.getByRole('button', { name: /^\d{2} magasins/ }).first()).toBeVisible();
  await captureScreen(page, 'restocks-map-country');

  await page.getByRole('button', { name: 'Centrer sur ma position' }).click();
  await page.getByText('Position indisponible').waitFor();
  await captureScreen(page, 'restocks-map-location-denied');
  await map.click({ position: { x: 4, y: 4 } });

  await setOffline(page, true);
  await captureScreen(page, 'restocks-map-offline');
});

test('report form', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await expect(getRestockCards(page, 'Jouets Bellecour')).toBeVisible();
  await openReportForm(page);
  await expect(page.getByRole('checkbox', { name: /^ETB Règne Delta/ })).toBeVisible();
  await captureScreen(page, 'report-empty');

  await page.getByRole('button', { name: 'Chercher un autre magasin' }).click();
  await captureScreen(page, 'report-store-picker');
  await page.getByRole('searchbox').fill('zzzz');
  await page.getByText('Aucun magasin trouvé').waitFor();
  await captureScreen(page, 'report-store-picker-empty');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();

  await page.getByRole('tab', { name: 'En ligne' }).click();
  await page
    .getByRole('button', { name: /^Boosterie/ })
    .last()
    .click();
  await searchProduct(page, 'etb prismatique', 'ETB Évolutions Prismatiques');
  await page.getByLabel(/^Prix vu/).fill('59,99');
  await captureScreen(page, 'report-filled');
  await sendReport(page);
  await expect(page.getByText('Indiquez le mode d’achat.')).toBeVisible();
  await captureScreen(page, 'report-errors');

  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Beaucoup' }).click();
  await page.getByRole('tab', { name: 'En magasin' }).click();
  await selectStore(page, 'Le Dé Pipé');
  await captureScreen(page, 'report-offline');
  await sendReport(page);
  await expect(getRestockCards(page, 'En attente')).toBeVisible();
  await captureScreen(page, 'restocks-offline-pending');

  await page.getByRole('button', { name: 'Rechercher un magasin ou un produit' }).click();
  await getRow(page, 'Le Dé Pipé').last().click();
  await captureScreen(page, 'store-pending-restock');
});

test('loading, error, empty and not found', async ({ createUser, openApp }) => {
  // The app starts after the feed is intercepted, so that it has no cached rows.
  const page = await openApp(await createUser(), 'about:blank');
  const feedPattern = /\/restocks\?/;
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const heldRoutes = [];
  await page.route(feedPattern, (route) => void heldRoutes.push(route));
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Arrivages' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'restocks-loading');

  const failRequest = (route) => route.fulfill({ status: 500, headers });
  await page.route(feedPattern, failRequest);
  await Promise.allSettled(heldRoutes.map(failRequest));
  await expect(page.getByText('Chargement impossible')).toBeVisible();
  await captureScreen(page, 'restocks-error');

  // Online restocks reach every feed, so the empty state needs a stubbed response.
  await page.route(feedPattern, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null }, headers }),
  );
  await page.getByRole('button', { name: 'Réessayer' }).click();
  await expect(page.getByText(/^Pas encore d’arrivage/)).toBeVisible();
  await captureScreen(page, 'restocks-empty');

  await page.goto('/restocks/unknown');
  await expect(page.getByText('Cet arrivage n’est plus disponible')).toBeVisible();
  await captureScreen(page, 'restock-not-found');
});

test('map of an area without stores', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await page.route('**/map?*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { stores: [], clusters: [] } }),
  );
  await page.getByRole('tab', { name: 'Carte' }).click();
  await expect(page.getByText('Aucun magasin dans cette zone')).toBeVisible();
  await captureScreen(page, 'restocks-map-no-stores');
});

import { findStore, findUnreportedProduct, submitReport } from '../support/alerts';
import { captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createStore } from '../support/moderation';
import { getRow, PRODUCT_AT_50, submitPrice, typePrice } from '../support/prices';
import { captureLoadingAndError } from '../support/query-states';
import { getRestockCards, sendReport } from '../support/restocks';

test('store and price sheet', async ({ getTestLogin, openApp }) => {
  const user = getTestLogin('adult');
  const page = await openApp(user, `/stores/${(await findStore(user, 'Jouets Bellecour')).id}`);
  const row = getRow(page, 'ETB Évolutions Prismatiques');
  await expect(row).toBeVisible();
  await captureScreen(page, 'store');
  await getRow(page, 'Booster Règne Delta').scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-prices');

  await row.click();
  await captureScreen(page, 'price-sheet-empty');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Dernier/ })
    .click();
  await captureScreen(page, 'price-sheet');

  await setOffline(page, true);
  await typePrice(page, '64,99');
  await submitPrice(page);
  await captureScreen(page, 'store-offline-pending');

  await page.getByRole('link', { name: 'GeoNames' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-past-restocks');
  await page.getByRole('button', { name: 'Relever un autre produit' }).click();
  await captureScreen(page, 'product-picker');
});

test('other stores', async ({ getTestLogin, openApp, stack }) => {
  const user = getTestLogin('adult');
  const getPath = async (name: string) => `/stores/${(await findStore(user, name)).id}`;
  const page = await openApp(user, await getPath('Super Brotteaux'));
  await page.getByText('Aucun prix relevé ici').waitFor();
  await captureScreen(page, 'store-without-prices');

  await page.route(`${stack.apiUrl}/prices`, (route) =>
    route.fulfill({
      status: 429,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'too_many_prices', details: { retryAfterSeconds: 720 } },
    }),
  );
  await getRow(page, 'ETB Règne Delta').click();
  await typePrice(page, '55');
  await submitPrice(page);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'store-failed-price');

  await page.goto(await getPath('Cartes Express'));
  await page.getByText('Médiane sur 14 jours').waitFor();
  await captureScreen(page, 'store-online');

  await page.goto(await getPath('Cartes du Léman'));
  await getRow(page, 'Display Nuit Noire').click();
  await typePrice(page, '2390');
  await captureScreen(page, 'price-sheet-swiss-out-of-range');

  await page.goto('/stores/00000000-0000-4000-8000-000000000000');
  await page.getByText('Page introuvable').waitFor();
  await captureScreen(page, 'store-not-found');
});

test('closed store and refused report', async ({ createUser, getTestLogin, openApp }) => {
  const user = await createUser();
  const moderator = getTestLogin('moderator');
  const store = await createStore(user, moderator);
  const product = await findUnreportedProduct(user, store.id, 'etb');
  const page = await openApp(user, `/report?storeId=${store.id}`);
  await page.getByText(store.name).waitFor();

  await moderator.api.editStore({ path: { store_id: store.id }, body: { status: 'closed' } });
  await submitReport(page, product.name);
  await page.getByText('Signalement non envoyé').waitFor();
  await captureScreen(page, 'report-refused');

  await setOffline(page, true);
  await sendReport(page);
  await getRestockCards(page, 'En attente').waitFor();
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'Voir', exact: true })).toBeVisible();
  await expect(getRestockCards(page, store.name)).toBeVisible();
  await captureScreen(page, 'restocks-refused-report');
  await getRestockCards(page, store.name).click();
  await page.getByTestId('outbox-item').waitFor();
  await captureScreen(page, 'outbox-refused-report');

  const otherPage = await openApp(await createUser(), `/stores/${store.id}`);
  await otherPage.getByText('Magasin fermé').waitFor();
  await captureScreen(otherPage, 'store-closed');
});

test('loading and error states', async ({ createUser, openApp, stack }) => {
  const page = await openApp(await createUser(), 'about:blank');
  const id = crypto.randomUUID();
  for (const [name, route] of [
    ['store', `/stores/${id}`],
    ['product', `/products/${id}`],
    ['restock', `/restocks/${id}`],
    ['corrections', '/corrections'],
  ] as const) {
    await captureLoadingAndError(page, { route, pattern: `${stack.apiUrl}${route}**`, name });
  }
});

test('product without prices', async ({ createUser, openApp }) => {
  const user = await createUser();
  const product = (await user.api.listProducts()).find(({ name }) => name === PRODUCT_AT_50);
  const page = await openApp(user, `/products/${product?.id}`);
  await page.getByText('Aucun prix relevé').waitFor();
  await captureScreen(page, 'product-without-prices');

  await page.goto('/search');
  await page.getByRole('searchbox').fill('zzzz');
  await page.getByRole('tab', { name: 'Produits' }).click();
  await captureScreen(page, 'search-products-empty');
});

test('search and product', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/search');
  const searchBox = page.getByRole('searchbox');
  await page.getByText('Magasins suivis').waitFor();
  await captureScreen(page, 'search');
  await searchBox.fill('zzzz');
  await page.getByText('Aucun magasin trouvé').waitFor();
  await captureScreen(page, 'search-empty');
  await searchBox.fill('regne delta');
  await getRow(page, 'ETB Règne Delta').waitFor();
  await captureScreen(page, 'search-products');

  await getRow(page, 'ETB Règne Delta').click();
  await page.getByText('Prix sur 30 jours').waitFor();
  await captureScreen(page, 'product');
  await page
    .getByRole('button', { name: /médiane/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-prices');

  await page.goBack();
  await setOffline(page, true);
  await searchBox.fill('hyper');
  await page.getByText('Recherche limitée').waitFor();
  await captureScreen(page, 'search-offline');
  await searchBox.fill('nymphali');
  await getRow(page, 'Coffret Nymphali-ex 30e Anniversaire').click();
  await captureScreen(page, 'product-offline');
});

test('corrections', async ({ getTestLogin, createUser, openApp }) => {
  const user = getTestLogin('adult');
  const page = await openApp(user, '/corrections');
  const submitButton = page.getByRole('button', { name: 'Envoyer la suggestion' });
  await page.getByText('Refusée').waitFor();
  await captureScreen(page, 'corrections');

  const store = await findStore(user, 'Jouets Bellecour');
  await page.goto(`/corrections/new?targetType=store&targetId=${store.id}`);
  await page.getByRole('radio', { name: 'Adresse' }).click();
  await captureScreen(page, 'correction-store');
  await page.goto('/corrections/new?targetType=store&name=La Guilde');
  await submitButton.click();
  await captureScreen(page, 'correction-new-store');
  await page.getByLabel('Numéro et rue').fill('8 rue Paul Bert');
  await page.getByLabel('Code postal').fill('69003');
  await page.getByRole('button', { name: /^Placer sur la carte/ }).click();
  const map = page.getByRole('application');
  await map.waitFor();
  await captureScreen(page, 'correction-position');
  for (let count = 0; count < 2; count++) await map.press('+');
  await page.getByRole('button', { name: 'Le magasin est ici' }).click();
  await captureScreen(page, 'correction-new-store-placed');
  await page.goto('/corrections/new?targetType=product');
  await submitButton.waitFor();
  await captureScreen(page, 'correction-new-product');

  const emptyPage = await openApp(await createUser(), '/corrections');
  await emptyPage.getByText('Aucune correction').waitFor();
  await captureScreen(emptyPage, 'corrections-empty');
  await emptyPage.getByRole('button', { name: 'Faire une suggestion' }).first().click();
  await captureScreen(emptyPage, 'corrections-menu');
  await emptyPage.getByRole('button', { name: 'Proposer un produit' }).click();
  await emptyPage.getByRole('textbox', { name: 'Nom' }).fill('Coffret Collection Premium Zénith');
  await setOffline(emptyPage, true);
  await emptyPage.getByRole('button', { name: 'Envoyer la suggestion' }).click();
  await emptyPage.getByTestId('correction-card').waitFor();
  await captureScreen(emptyPage, 'corrections-pending');
});

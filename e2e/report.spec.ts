import { findStore, findUnreportedProduct, submitReport } from './support/alerts';
import { answerConfirmation, setOffline, waitForCacheSave } from './support/device';
import { expect, test } from './support/fixtures';
import {
  getRestockCards,
  openReportForm,
  PARIS_HOME,
  postReport,
  searchProduct,
  selectStore,
  sendReport,
} from './support/restocks';

test('acceptance check 3: a second report of a store and product becomes one confirmation', async ({
  createUser,
  openApp,
}) => {
  const { restock, product } = await postReport(await createUser(), 'Super Belleville');
  const page = await openApp(await createUser(PARIS_HOME), `/report?storeId=${restock.store.id}`);

  await submitReport(page, product.name);

  await expect(page.getByText(/compte comme une confirmation/)).toBeVisible();
  await expect(getRestockCards(page, 'Super Belleville', product.setName ?? '')).toHaveText([
    /· 1\sconfirmation/,
  ]);
});

test('acceptance check 6: an online report is blocked until it has a purchase mode', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser(PARIS_HOME);
  const store = await findStore(user, 'Boosterie');
  const product = await findUnreportedProduct(user, store.id, 'box');
  const page = await openApp(user, '/binder');
  await openReportForm(page);
  await page.getByRole('radio', { name: 'Peu' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Mode d’achat' })).toBeHidden();
  await page.getByRole('tab', { name: 'En ligne' }).click();
  await selectStore(page, 'Boosterie');
  await searchProduct(page, product.name, product.name);

  await sendReport(page);

  await expect(page.getByRole('alert')).toHaveText('Indiquez le mode d’achat.');
  const { items } = await user.api.listStoreRestocks({ path: { store_id: store.id } });
  expect(items.filter((restock) => restock.isOwn)).toEqual([]);

  await page.getByRole('radio', { name: 'Tirage au sort' }).click();
  await page.getByLabel(/^Prix vu/).fill('31,50 €');
  await sendReport(page);

  await expect(getRestockCards(page, 'Boosterie', product.name)).toHaveText(
    /Tirage au sort.*31,50/,
  );
});

test('leaving the form asks before it discards the input', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await openReportForm(page);
  await searchProduct(page, 'evolution prismatiqe', 'ETB Évolutions Prismatiques');
  await page.getByLabel(/^Prix vu/).fill('59,99');
  const backButton = page.getByRole('button', { name: 'Retour' });

  await Promise.all([answerConfirmation(page, false), backButton.click()]);
  await expect(page.getByLabel(/^Prix vu/)).toHaveValue('59,99');

  await Promise.all([answerConfirmation(page, true), backButton.click()]);
  await expect(page.getByRole('heading', { name: 'Arrivages' })).toBeVisible();
});

test('a cold start in airplane mode can file a report', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(PARIS_HOME), '/report');
  await expect(
    page.getByRole('button', { name: /^Cartes Voltaire,/ }).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Règne Delta/ }).first()).toBeVisible();
  await waitForCacheSave(page);
  await setOffline(page, true);

  await page.reload();
  await selectStore(page, 'Jouets de la Bastille');
  await submitReport(page, 'ETB Nuit Noire');

  await expect(getRestockCards(page, 'Jouets de la Bastille', 'En attente')).toBeVisible();
});

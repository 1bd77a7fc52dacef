import { findStore } from './support/alerts';
import { answerConfirmation, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import {
  getPriceSheet,
  getRow,
  pickProduct,
  PRODUCT_AT_50,
  submitPrice,
  typePrice,
} from './support/prices';

test('acceptance check 4: €60 against an RRP of €50.00 shows +20 %', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, `/stores/${(await findStore(user, 'Super Caluire')).id}`);

  await pickProduct(page, 'equilibre parfet', PRODUCT_AT_50);
  await typePrice(page, '60');
  await expect(getPriceSheet(page)).toContainText('+20 % par rapport au prix conseillé');
  await submitPrice(page);

  await expect(getRow(page, PRODUCT_AT_50)).toHaveAccessibleName(
    /médiane 60\s€, \+20\s%.*Dernier relevé.*60\s€, \+20\s%/,
  );
});

test('acceptance check 11: a price entered in airplane mode is pending, then syncs', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const store = await findStore(user, 'Super Monplaisir');
  const countSightings = async () =>
    (await user.api.listShelfPrices({ path: { store_id: store.id } })).find(
      ({ product }) => product.name === PRODUCT_AT_50,
    )?.sightingCount ?? 0;
  const initialCount = await countSightings();
  const page = await openApp(user, '/search');
  await expect(getRow(page, 'Jouets Bellecour')).toBeVisible();
  await page.getByRole('tab', { name: 'Produits' }).click();
  await expect(getRow(page, PRODUCT_AT_50)).toBeVisible();

  await setOffline(page, true);
  await page.getByRole('tab', { name: 'Magasins' }).click();
  await page.getByRole('searchbox').fill('monplaisr');
  await getRow(page, store.name).click();
  await pickProduct(page, 'parfait', PRODUCT_AT_50);
  await typePrice(page, '54,5');
  await submitPrice(page);
  await expect(getRow(page, PRODUCT_AT_50)).toContainText(/En attente.*54,50/);
  expect(await countSightings()).toBe(initialCount);

  await setOffline(page, false);

  await expect(getRow(page, PRODUCT_AT_50)).toHaveAccessibleName(/Dernier relevé.*54,50/);
  await expect(getRow(page, PRODUCT_AT_50)).not.toContainText('En attente');
  expect(await countSightings()).toBe(initialCount + 1);
});

test('a price under €0.50 is refused and kept on the pad, until a shortcut replaces it', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, `/stores/${(await findStore(user, 'Super Brotteaux')).id}`);
  const sheet = getPriceSheet(page);

  await getRow(page, 'ETB Règne Delta').click();
  await typePrice(page, ',49');
  await sheet.getByRole('button', { name: 'Envoyer le prix' }).click();
  await expect(sheet.getByRole('alert')).toContainText('entre 0,50 € et 2 000 €');

  await Promise.all([
    answerConfirmation(page, false),
    sheet.getByRole('button', { name: 'Fermer' }).click(),
  ]);
  await sheet.getByRole('button', { name: 'Prix conseillé', exact: true }).click();
  await expect(sheet).toContainText('0 % par rapport au prix conseillé');
});

test('a followed store is listed in the alert settings', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/stores/${(await findStore(user, 'Manneken Cartes')).id}`);

  await page.getByRole('button', { name: 'Suivre ce magasin' }).click();
  await expect.poll(() => user.api.listFollowedStores()).toHaveLength(1);
  await page.goto('/alert-settings');

  await expect(getRow(page, 'Manneken Cartes')).toBeVisible();
});

test('a product opens from search with its prices and chart', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/search');

  await page.getByRole('searchbox').fill('dresseur elite prismatiqes');
  await getRow(page, 'ETB Évolutions Prismatiques').click();

  await expect(page.getByRole('img', { name: /^Prix sur 30 jours/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /km, \d+ relevés?, médiane/ }).first(),
  ).toBeVisible();
});

test('a refused correction is fixed in place, then tracked', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/stores/${(await findStore(user, 'Au Petit Nuage')).id}`);
  const submitButton = page.getByRole('button', { name: 'Envoyer la suggestion' });

  await page.getByRole('button', { name: 'Suggérer une correction' }).click();
  await page.getByRole('radio', { name: 'Lien' }).click();
  await page.getByLabel('Votre correction').fill('petit nuage');
  await submitButton.click();
  await expect(page.getByRole('alert')).toContainText('Saisissez une adresse en https');
  await page.getByLabel('Votre correction').fill('petit-nuage.example');
  await submitButton.click();
  await page.getByRole('status').getByRole('button', { name: 'Suivre' }).click();

  await expect(page.getByTestId('correction-card')).toContainText(
    /petit-nuage\.example.*En cours d’examen/,
  );
});

test('leaving a suggestion asks first, and an online store needs no address', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/corrections');
  const submitButton = page.getByRole('button', { name: 'Envoyer la suggestion' });
  await page.getByRole('button', { name: 'Faire une suggestion' }).first().click();
  await page.getByRole('button', { name: 'Proposer un magasin' }).click();
  await page.getByRole('textbox', { name: 'Nom' }).fill('Cartes du Phare');

  const confirmation = answerConfirmation(page, false);
  await page.getByRole('button', { name: 'Retour' }).filter({ visible: true }).click();
  expect(await confirmation).toContain('Abandonner');
  await submitButton.click();
  await expect(page.getByText('Ce champ est obligatoire.')).toHaveCount(2);
  await page.getByRole('radio', { name: 'En ligne' }).click();
  await page.getByRole('textbox', { name: 'Site internet' }).fill('phare.example');
  await submitButton.click();

  await expect(page.getByTestId('correction-card')).toContainText(
    /Nouveau magasin.*Cartes du Phare/,
  );
});

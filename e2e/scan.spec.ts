import type { Page } from '@playwright/test';

import { answerConfirmation } from './support/device';
import { expect, test as baseTest, type TestUser } from './support/fixtures';
import { clickButton } from './support/onboarding';
import {
  CARD_TO_CHECK,
  choosePhoto,
  openResult,
  PAGE_PHOTO,
  scanPhoto,
  SINGLE_PHOTO,
  waitForResults,
} from './support/scan';

/** `scannedPage` is a new user on the results of the sample page. */
const test = baseTest.extend<{ scannedPage: { user: TestUser; page: Page } }>({
  async scannedPage({ createUser, openApp }, provide) {
    const user = await createUser();
    const page = await openApp(user, '/scan');
    await scanPhoto(page, PAGE_PHOTO);
    await provide({ user, page });
  },
});

async function listEntries(user: TestUser) {
  return (await user.api.getBinderPage()).entries;
}

const selectSingleMode = (page: Page) => page.getByRole('tab', { name: 'Une carte' }).click();

test('acceptance check 1: an empty binder offers Scan and Import, and a scan fills it', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/binder');
  await expect(page.getByText('Scannez ou importez vos premières cartes')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Importer' })).toBeVisible();

  await clickButton(page, 'Scanner');
  await selectSingleMode(page);
  await scanPhoto(page, SINGLE_PHOTO);
  await clickButton(page, 'Ajouter 1 carte');
  await clickButton(page, 'Voir');

  await expect(page.getByRole('button', { name: 'Carpe d’émeraude' })).toBeVisible();
});

test('acceptance check 7: a page gives 9 results, and the one to check is not added', async ({
  scannedPage,
}) => {
  const { user, page } = scannedPage;

  const results = page.getByRole('listitem');
  await expect(results).toHaveCount(9);
  await expect(results.filter({ hasText: 'À vérifier' })).toHaveCount(1);
  await expect(results.first()).toContainText('À vérifier');
  await expect(results.first().getByRole('checkbox')).not.toBeChecked();

  await clickButton(page, 'Ajouter 8 cartes');

  await expect(page.getByText('1 carte non ajoutée')).toBeVisible();
  await expect.poll(() => listEntries(user)).toHaveLength(8);
  expect((await listEntries(user)).map(({ cardId }) => cardId)).not.toContain('demo1-001');
});

test('a corrected page is added with its chosen print and condition', async ({ scannedPage }) => {
  const { user, page } = scannedPage;

  const editor = await openResult(page, CARD_TO_CHECK);
  await editor.getByRole('radio', { name: 'Jardins Célestes' }).click();
  await editor.getByRole('radio', { name: 'EX', exact: true }).click();
  await editor.getByRole('button', { name: 'Confirmer' }).click();
  await expect(editor).toBeHidden();
  await openResult(page, 'Arbre des dunes');
  await editor.getByRole('button', { name: 'Retirer' }).click();
  await clickButton(page, 'Ajouter 8 cartes');

  await expect
    .poll(async () => (await listEntries(user)).find(({ cardId }) => cardId === 'demo3-040')?.items)
    .toMatchObject([{ condition: 'EX', quantity: 1 }]);
});

test('with the camera denied, a photo from the library goes to the wants', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/scan', { cameraPermission: 'denied' });
  await selectSingleMode(page);

  await clickButton(page, 'Prendre une photo');
  await expect(page.getByText('Appareil photo non autorisé')).toBeVisible();
  await scanPhoto(page, SINGLE_PHOTO, 'Choisir dans mes photos');
  await clickButton(page, 'Ajouter aux cartes recherchées');

  await expect
    .poll(() => listEntries(user))
    .toMatchObject([{ cardId: 'demo2-038', items: [], want: { language: null } }]);
});

test('a failed upload is retried with the same photo', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/scan');
  await page.route('**/scans', (route) => route.abort());
  await selectSingleMode(page);
  await choosePhoto(page, SINGLE_PHOTO);
  await expect(page.getByRole('alert')).toContainText('Le scan a échoué');
  await expect(page.getByRole('button', { name: 'Chercher par nom' })).toBeVisible();

  await page.unroute('**/scans');
  await clickButton(page, 'Réessayer');

  await waitForResults(page);
  await expect(page.getByRole('listitem')).toContainText('Carpe d’émeraude');
});

test('cancelling aborts the upload', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/scan');
  await page.route('**/scans', () => undefined);
  const upload = page.waitForRequest('**/scans');
  await choosePhoto(page, SINGLE_PHOTO);
  const request = await upload;

  await clickButton(page, 'Annuler');

  await expect(page.getByRole('button', { name: 'Prendre une photo' })).toBeVisible();
  await expect.poll(() => request.failure()?.errorText).toContain('ABORTED');
});

test('leaving with unsaved results asks first', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/scan');
  await selectSingleMode(page);
  await scanPhoto(page, SINGLE_PHOTO);

  const question = answerConfirmation(page, false);
  await clickButton(page, 'Retour');

  expect(await question).toContain('Quitter le scan');
  await expect(page.getByRole('listitem')).toHaveCount(1);
});

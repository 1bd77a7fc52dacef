import { captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getQueueCard, openSection } from '../support/moderation';
import { clickButton } from '../support/onboarding';
import { getRow } from '../support/prices';
import { captureLoadingAndError } from '../support/query-states';

test('moderation queue', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('moderator'), '/moderation');
  for (const section of ['Magasins', 'Liens', 'Corrections', 'Abus']) {
    await openSection(page, section);
    await expect(getQueueCard(page).first()).toBeVisible();
    await captureScreen(page, `moderation-${section.toLowerCase()}`);
  }
  await openSection(page, 'Corrections');
  await getQueueCard(page, 'Magasin · Lien').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-link-correction');
  await openSection(page, 'Abus');
  await getQueueCard(page).first().getByRole('button', { name: 'Classer' }).click();
  await captureScreen(page, 'moderation-rejection');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();
  await getQueueCard(page).first().getByRole('button', { name: 'Sanctionner' }).click();
  await clickButton(page, 'Appliquer la sanction');
  await captureScreen(page, 'moderation-sanction');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();
  await setOffline(page, true);
  await captureScreen(page, 'moderation-offline');
  await setOffline(page, false);

  await page.route('**/moderation/queue?*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openSection(page, 'Liens');
  await expect(page.getByText('Tout est à jour')).toBeVisible();
  await captureScreen(page, 'moderation-empty');
});

test('moderation log and catalogue', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('moderator'), '/moderation/log');
  await expect(page.getByTestId('log-entry').first()).toBeVisible();
  await captureScreen(page, 'moderation-log');

  await page.goto('/moderation/catalogue');
  await expect(getRow(page, 'Jouets Bellecour')).toBeVisible();
  await captureScreen(page, 'moderation-catalogue');
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('Aucun magasin trouvé')).toBeVisible();
  await captureScreen(page, 'moderation-catalogue-empty');
  await page.getByRole('searchbox').clear();
  await openSection(page, 'Produits');
  await captureScreen(page, 'moderation-products');
  await getRow(page, 'ETB Règne Delta').click();
  await captureScreen(page, 'moderation-product');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();
  await openSection(page, 'Magasins');
  await getRow(page, 'Jouets Bellecour').click();
  await expect(page.getByText('Derniers prix')).toBeVisible();
  await captureScreen(page, 'moderation-store');
  await page
    .getByRole('button', { name: /^Masquer/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-store-content');
  await page
    .getByRole('button', { name: /^Masquer/ })
    .last()
    .click();
  await captureScreen(page, 'moderation-hide');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();
  await clickButton(page, 'Modifier la fiche');
  await captureScreen(page, 'moderation-store-form');
});

test('moderation loading and error states', async ({ getTestLogin, openApp, stack }) => {
  const page = await openApp(getTestLogin('moderator'));
  const pattern = `${stack.apiUrl}/moderation/**`;
  for (const [name, route] of [
    ['queue', '/moderation'],
    ['log', '/moderation/log'],
    ['catalogue', '/moderation/catalogue'],
    ['store', `/moderation/stores/${crypto.randomUUID()}`],
  ] as const) {
    await captureLoadingAndError(page, { route, pattern, name: `moderation-${name}` });
  }
});

import { captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getQueueCard, openSection, suspendUser } from '../support/moderation';
import { clickButton, enterCode, requestCode } from '../support/onboarding';
import { getRow } from '../support/prices';

test('profile', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/profile');
  await expect(page.getByText('acceptée')).toBeVisible();
  await captureScreen(page, 'profile');
  await page.getByRole('button', { name: 'modifier la zone' }).click();
  await captureScreen(page, 'profile-home');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();
  await page.getByText('sans lien avec Nintendo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');
  await clickButton(page, 'Supprimer mon compte');
  await captureScreen(page, 'profile-deletion');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();
  await getRow(page, 'À propos').click();
  await expect(page.getByRole('button', { name: /^Nous contacter, .*@/ })).toBeVisible();
  await captureScreen(page, 'about');
});

test('profile at 17, then suspended', async ({ createUser, getTestLogin, openApp, stack }) => {
  const user = await createUser({
    displayName: 'Marie-Charlotte de la Guilde',
    birthYear: new Date().getFullYear() - 18,
  });
  const page = await openApp(user, '/profile');
  await expect(page.getByText('correction', { exact: true })).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'profile-minor-offline');
  await setOffline(page, false);

  await suspendUser(getTestLogin('moderator'), user, 'Faux arrivages répétés.');
  await requestCode(page, user.email);
  await enterCode(page, stack, user.email);
  await expect(page.getByText('Faux arrivages')).toBeVisible();
  await captureScreen(page, 'suspended');
});

test('moderation queue', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('moderator'), '/profile');
  await expect(page.getByText(/à examiner/)).toBeVisible();
  await captureScreen(page, 'profile-moderator');
  await getRow(page, 'Modération').click();
  for (const section of ['Magasins', 'Liens', 'Corrections', 'Abus']) {
    await openSection(page, section);
    await expect(getQueueCard(page).first()).toBeVisible();
    await captureScreen(page, `moderation-${section.toLowerCase()}`);
  }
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
  await openSection(page, 'Produits');
  await getRow(page, 'ETB Règne Delta').click();
  await captureScreen(page, 'moderation-product');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();
  await openSection(page, 'Magasins');
  await getRow(page, 'Jouets Bellecour').click();
  await expect(page.getByText('Derniers prix')).toBeVisible();
  await captureScreen(page, 'moderation-store');
  await clickButton(page, 'Modifier la fiche');
  await captureScreen(page, 'moderation-store-form');
});

import type { Page } from '@playwright/test';

import { captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { suspendUser } from '../support/moderation';
import { clickButton, enterCode, enterPostcode, requestCode } from '../support/onboarding';
import { closeSheet } from '../support/sheets';

async function openRow(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
}

test('profile', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/profile');
  await expect(page.getByText('acceptée')).toBeVisible();
  await captureScreen(page, 'profile');

  await openRow(page, 'modifier la zone');
  await enterPostcode(page, '69003');
  await captureScreen(page, 'profile-home');
  await closeSheet(page);
  await openRow(page, 'Langue');
  await captureScreen(page, 'profile-language');
  await closeSheet(page);

  await page.getByText('sans lien avec Nintendo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');
  await clickButton(page, 'Supprimer mon compte');
  await captureScreen(page, 'profile-deletion');
  await closeSheet(page);

  await openRow(page, 'À propos');
  await expect(page.getByRole('button', { name: /^Nous contacter, .*@/ })).toBeVisible();
  await captureScreen(page, 'about');
  await clickButton(page, 'Conditions d’utilisation');
  await captureScreen(page, 'about-terms');
});

test('profile of a moderator, in English', async ({ getTestLogin, openApp }) => {
  const language = JSON.stringify({ state: { language: 'en' }, version: 0 });
  const page = await openApp(getTestLogin('moderator'), '/profile', { storage: { language } });
  await expect(page.getByRole('button', { name: /^Moderation, \d/ })).toBeVisible();
  await captureScreen(page, 'profile-moderator-english');
});

test('profile at 17, offline', async ({ createUser, openApp }) => {
  const user = await createUser({
    displayName: 'Marie-Charlotte de la Guilde',
    birthYear: new Date().getFullYear() - 18,
  });
  const page = await openApp(user, '/profile');
  await expect(page.getByText('correction', { exact: true })).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'profile-minor-offline');

  await openRow(page, 'Télécharger mes données');
  await expect(page.getByText('injoignable')).toBeVisible();
  await captureScreen(page, 'profile-export-failed');

  await openRow(page, 'modifier le pseudo');
  await page.getByRole('textbox', { name: 'Pseudo' }).fill('Marie');
  await clickButton(page, 'Enregistrer');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile-name-failed');
});

test('suspension', async ({ createUser, getTestLogin, openApp, stack }) => {
  const user = await createUser();
  const page = await openApp(user, '/profile');
  await expect(page.getByText('Tout est envoyé')).toBeVisible();

  await suspendUser(getTestLogin('moderator'), user, 'Faux arrivages répétés.');
  await expect(page.getByText('Votre session a expiré')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');

  await requestCode(page, user.email);
  await enterCode(page, stack, user.email);
  await expect(page.getByText('Faux arrivages')).toBeVisible();
  await captureScreen(page, 'suspended');
});

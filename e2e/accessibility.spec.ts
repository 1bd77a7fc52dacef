import type { Page } from '@playwright/test';

import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { GENERIC_HEADER, KNOWN_LINES, pickFile, UNKNOWN_SET_LINE } from './support/import-files';
import { getRestockCards } from './support/restocks';
import { scanPhoto, SINGLE_PHOTO } from './support/scan';

test.use({ viewport: { width: 320, height: 640 }, fontScale: 1.3 });

/** `loadedText` appears only with the screen's data, so that a skeleton cannot pass. */
async function expectAccessibleScreen(page: Page, loadedText: string | RegExp) {
  await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
  await expect
    .poll(() => findAccessibilityViolations(page), {
      message: `screen with loadedText=${loadedText}`,
    })
    .toEqual([]);
}

async function clickControl(page: Page, name: string | RegExp) {
  const buttons = page.getByRole('button', { name, exact: true });
  const tabs = page.getByRole('tab', { name, exact: true });
  await buttons.or(tabs).filter({ visible: true }).first().click();
}

async function visitScreen(page: Page, controlName: string | RegExp, loadedText: string | RegExp) {
  await clickControl(page, controlName);
  await expectAccessibleScreen(page, loadedText);
}

async function visitScreenAndReturn(...parameters: Parameters<typeof visitScreen>) {
  await visitScreen(...parameters);
  await clickControl(parameters[0], 'Retour');
}

test('restock screens are accessible at 320 points', async ({ createUser, openApp }) => {
  // Opening a restock marks its alert as read, so this test does not use a shared login.
  const page = await openApp(await createUser());
  await getRestockCards(page).first().waitFor();
  await expectAccessibleScreen(page, 'Filtres');

  await getRestockCards(page).first().click();
  await expectAccessibleScreen(page, /^Magasin$/);
  await clickControl(page, 'Retour');
  await visitScreenAndReturn(page, 'Signaler', /^Conseillé/);
  await visitScreen(page, 'Carte', 'OpenStreetMap');
  await visitScreen(page, 'Filtres', 'Voir les arrivages');
});

test('alert and store screens are accessible at 320 points', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/alerts');
  await expectAccessibleScreen(page, /^En rayon/);

  await clickControl(page, 'Retour');
  await visitScreen(page, /un magasin ou un produit$/, 'Magasins suivis');
  await visitScreen(page, /^Jouets Bellecour/, /\d\srelevé/);
  await visitScreen(page, /^ETB Évolutions Prismatiques, Conseillé/, 'Envoyer le prix');
});

test('binder screens are accessible at 320 points', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/binder');
  await expectAccessibleScreen(page, 'Valeur indicative');

  await visitScreenAndReturn(page, 'Scanner', 'Cadrez la page entière');
  await visitScreenAndReturn(page, 'Ajouter', 'Quelle carte');
  await visitScreenAndReturn(page, 'Importer', 'Choisir un fichier CSV');
  await visitScreenAndReturn(page, /^Carpe d’émeraude/, 'Mes exemplaires');
  await visitScreen(page, 'Séries', 'Mes séries');
  await visitScreen(page, /^Marées d’Étoiles/, 'Pour compléter');
});

test('trade and profile screens are accessible at 320 points', async ({
  getTestLogin,
  openApp,
}) => {
  const page = await openApp(getTestLogin('adult'), '/trades');
  await expectAccessibleScreen(page, 'Réciproque');

  await visitScreenAndReturn(page, /^Proposer un échange à Camille/, 'Envoyer l’offre');
  await visitScreen(page, /^Offres/, 'Rendez-vous fixé');
  await visitScreenAndReturn(page, /^Offre avec Camille/, 'Échange terminé');
  await visitScreen(page, 'Profil', 'Se déconnecter');
  await visitScreen(page, /^Mes alertes/, 'Heures calmes');
});

test('scan results and the import preview are accessible at 320 points', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/scan');
  await scanPhoto(page, SINGLE_PHOTO);
  await expectAccessibleScreen(page, /cartes? trouvées?/);

  await page.goto('/import');
  await pickFile(page, [GENERIC_HEADER, UNKNOWN_SET_LINE, ...KNOWN_LINES]);
  await expectAccessibleScreen(page, /^Importer \d/);
});

test('moderation screens are accessible at 320 points', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('moderator'), '/moderation');
  await visitScreen(page, /^Corrections/, 'Refuser');
  await visitScreen(page, /^Abus/, 'Sanctionner');
  await visitScreen(page, 'Sanctionner', 'Appliquer la sanction');
});

test('onboarding and sign-in are accessible at 320 points', async ({ openApp }) => {
  const page = await openApp(null);
  await expectAccessibleScreen(page, 'Commencer');

  await visitScreenAndReturn(page, 'Commencer', 'Année de naissance');
  await visitScreen(page, 'J’ai déjà un compte', 'Recevoir un code');
});

test('the audit reports each kind of violation', async ({ page }) => {
  await page.setContent(`
    <div tabindex="0" style="height: 44px">Roleless</div>
    <button style="width: 44px; height: 44px"></button>
    <button style="width: 44px; height: 30px">Small</button>
    <div dir="auto" style="width: 400px">Wide</div>`);

  expect(await findAccessibilityViolations(page)).toEqual([
    'no role: Roleless',
    'no name: ',
    'target of 44×30: Small',
    'horizontal overflow: Wide',
  ]);
});

import { captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/onboarding';
import { captureLoadingAndError } from '../support/query-states';
import { closeSheet } from '../support/sheets';

test('binder tab', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/binder');
  await expect(page.getByText('Valeur indicative')).toBeVisible();
  await captureScreen(page, 'binder-owned');

  await page.getByRole('tab', { name: /Recherchées/ }).click();
  await captureScreen(page, 'binder-wants');
  await page.getByRole('tab', { name: 'Séries' }).click();
  await expect(page.getByText('Mes séries')).toBeVisible();
  await captureScreen(page, 'binder-sets');

  await page.getByRole('tab', { name: /Possédées/ }).click();
  await page.getByRole('button', { name: 'Plus d’actions' }).click();
  await captureScreen(page, 'binder-menu');
  await page.getByRole('button', { name: 'Trier et filtrer' }).click();
  await expect(page.getByRole('dialog', { name: 'Classeur' })).toBeHidden();
  await captureScreen(page, 'binder-filters');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Chercher dans le classeur' }).click();
  await page.getByRole('searchbox').fill('phenix');
  await captureScreen(page, 'binder-search');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen(page, 'binder-no-results');
});

test('card and set', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/sets/demo2');
  await expect(page.getByText('Pour compléter')).toBeVisible();
  await captureScreen(page, 'set');
  await page.getByRole('tab', { name: 'Toutes' }).hover();
  await page.mouse.wheel(0, 500);
  await captureScreen(page, 'set-grid');

  await page.goto('/cards/demo1-001');
  await expect(page.getByRole('img', { name: /Évolution de la cote/ })).toBeVisible();
  await captureScreen(page, 'card');
  await page.getByText('Voir la série').scrollIntoViewIfNeeded();
  await captureScreen(page, 'card-copies');

  await page.goto('/cards/demo3-040');
  await expect(page.getByText('Pas de cote')).toBeVisible();
  await captureScreen(page, 'card-without-image');
  await page.getByRole('button', { name: /^Modifier/ }).click();
  await captureScreen(page, 'card-edit-copy');
});

test('new binder', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/binder?view=wants');
  await expect(page.getByText('Aucune carte recherchée')).toBeVisible();
  await captureScreen(page, 'binder-wants-empty');
  await page.getByRole('tab', { name: 'Possédées' }).click();
  await captureScreen(page, 'binder-empty');

  await page.getByRole('button', { name: 'Chercher une carte par son nom' }).click();
  await captureScreen(page, 'add-prompt');
  await page.getByRole('searchbox').fill('phenix');
  await page
    .getByRole('button', { name: /^Ajouter Phénix/ })
    .first()
    .click();
  await captureScreen(page, 'add-results');
  await page.getByRole('button', { name: /^Phénix de l’aube, Horizons/ }).click();
  await captureScreen(page, 'add-copy');

  await page.getByRole('button', { name: 'Voir la fiche' }).click();
  await page.getByRole('switch', { name: 'Je recherche cette carte' }).click();
  await page.getByRole('button', { name: /Prix maximum et langue/ }).click();
  await captureScreen(page, 'card-want');
  await closeSheet(page);

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Ajouter un exemplaire' }).click();
  await page.getByRole('button', { name: 'Ajouter au classeur' }).click();
  await expect(page.getByText('1 modification en attente').last()).toBeAttached();
  await page.goto('/binder');
  await expect(page.getByText('Valeur indicative')).toBeVisible();
  await captureScreen(page, 'binder-offline');
});

test('set completion', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/sets/demo1');
  await expect(page.getByText('0 carte sur 40')).toBeVisible();
  await captureScreen(page, 'set-not-started');

  await clickButton(page, 'Cocher mes cartes');
  await page.getByRole('checkbox', { name: /^Commune/ }).click();
  await captureScreen(page, 'set-checklist');
  await page.getByRole('button', { name: /^Ajouter en/ }).click();
  await captureScreen(page, 'add-defaults');
  await closeSheet(page);

  await page.getByRole('checkbox', { name: 'Toutes' }).click();
  await clickButton(page, 'Ajouter 40 cartes');
  await expect(page.getByText('Série complète')).toBeVisible();
  await captureScreen(page, 'set-complete');
});

test('binder failures', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/cards/unknown');
  await expect(page.getByText('Page introuvable')).toBeVisible();
  await captureScreen(page, 'card-not-found');

  await page.route(
    '**/sets/*',
    (route) => route.request().isNavigationRequest() && route.fallback(),
  );
  await page.goto('/sets/demo2');
  await expect(page.getByRole('heading', { name: 'Série' })).toBeVisible();
  await captureScreen(page, 'set-loading');

  const refusal = { code: 'binder_card_unknown', message: '', details: {} };
  await page.route('**/binder/changes', (route) => route.fulfill({ status: 422, json: refusal }));
  await page.goto('/cards/add');
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('Aucune carte trouvée')).toBeVisible();
  await captureScreen(page, 'add-no-results');
  await page.getByRole('searchbox').fill('phenix aube horizons');
  await clickButton(page, 'Ajouter Phénix de l’aube');
  await expect(page.getByText('1 modification refusée')).toBeVisible();
  await captureScreen(page, 'add-refused');

  await setOffline(page, true);
  await page.getByRole('searchbox').fill('carpe');
  await expect(page.getByText('Recherche limitée')).toBeVisible();
  await captureScreen(page, 'add-offline');
  await page.goto('/binder?view=sets');
  await expect(page.getByText('Vous êtes hors ligne')).toBeVisible();
  await captureScreen(page, 'binder-sets-offline');
});

test('loading and error states', async ({ createUser, openApp, stack }) => {
  const page = await openApp(await createUser(), 'about:blank');
  for (const [name, route, path] of [
    ['binder-sets', '/binder?view=sets', '/sets'],
    ['card', '/cards/demo2-001', '/cards/demo2-001'],
  ] as const) {
    await captureLoadingAndError(page, { route, pattern: `${stack.apiUrl}${path}*`, name });
  }
});

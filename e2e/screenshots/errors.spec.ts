import { captureScreen } from '../support/device';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/onboarding';

test('unknown link', async ({ openApp }) => {
  const page = await openApp(null, '/unknown/link');
  await expect(page.getByText('Page introuvable')).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('first launch with an unreachable server', async ({ createUser, openApp, stack }) => {
  const page = await openApp(await createUser(), '/unknown/link');
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await clickButton(page, 'Retour à l’accueil');
  await expect(page.getByText('Chargement impossible')).toBeVisible();
  await captureScreen(page, 'launch-unreachable');
});

test('crash', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/profile');
  await expect(page.getByText('Tout est envoyé')).toBeVisible();

  // A second tab cannot open the account's database.
  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Un problème est survenu')).toBeVisible();
  await captureScreen(secondPage, 'crash');
});

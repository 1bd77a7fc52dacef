import { expect, test } from './support/fixtures';
import {
  clickButton,
  createEmail,
  enterCode,
  enterIncorrectCode,
  enterPostcode,
  finishOnboarding,
  getReportButton,
  requestCode,
  submitAge,
  submitDisplayName,
  verifyEmail,
} from './support/onboarding';

test('a returning user signs in after an incorrect code', async ({
  openApp,
  createUser,
  stack,
}) => {
  const { email } = await createUser();
  const page = await openApp(null);
  await clickButton(page, 'J’ai déjà un compte');
  await requestCode(page, email);

  await enterIncorrectCode(page, stack, email);
  await expect(page.getByRole('alert')).toHaveText('Code incorrect. Essais restants : 4.');
  await enterCode(page, stack, email);

  await expect(getReportButton(page)).toBeVisible();
});

test('a new user who skipped onboarding completes it without a second code', async ({
  openApp,
  stack,
}) => {
  const page = await openApp(null);
  await clickButton(page, 'J’ai déjà un compte');
  await verifyEmail(page, stack);

  await clickButton(page, 'M’inscrire');
  await submitAge(page, 15);
  await enterPostcode(page, '69003');
  await finishOnboarding(page);
  const profile = await submitDisplayName(page, 'Zoé');

  expect(profile).toMatchObject({ displayName: 'Zoé', isMinor: true });
});

test('an area that the server no longer knows can be chosen again', async ({ openApp, stack }) => {
  const page = await openApp(null);
  await submitAge(page, 30);
  await enterPostcode(page, '69003');
  await finishOnboarding(page);
  await verifyEmail(page, stack);
  await page.route(`${stack.apiUrl}/auth/registration`, (route) =>
    route.continue({ postData: route.request().postData()?.replace('"69003"', '"00000"') }),
  );

  await page.getByLabel('Pseudo', { exact: true }).fill('Camille');
  await clickButton(page, 'Créer mon compte');

  await expect(page.getByText('Ce code postal est inconnu')).toBeVisible();
  await expect(page.getByRole('button', { name: 'M’inscrire' })).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({ openApp, createUser }) => {
  const user = await createUser();
  await user.api.signOut();

  const page = await openApp(user);

  await expect(page.getByText('Votre session a expiré')).toBeVisible();
  await expect(page.getByLabel('Adresse e-mail')).toBeVisible();
});

test('an unreachable server shows a banner whose Retry sends the code', async ({
  openApp,
  stack,
}) => {
  const page = await openApp(null);
  await clickButton(page, 'J’ai déjà un compte');
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());

  await page.getByLabel('Adresse e-mail').fill(createEmail());
  await clickButton(page, 'Recevoir un code');
  await expect(page.getByRole('alert')).toContainText('Le serveur est injoignable');
  await page.unrouteAll();
  await clickButton(page, 'Réessayer');

  await expect(page.getByLabel('Code à six chiffres')).toBeVisible();
});

test('the code can be sent again after 30 seconds', async ({ openApp }) => {
  const page = await openApp(null);
  await clickButton(page, 'J’ai déjà un compte');
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await requestCode(page, createEmail());
  await expect(page.getByText('Renvoyer le code dans 30 s')).toBeVisible();

  await page.clock.setFixedTime(startTime + 30_000);
  await clickButton(page, 'Renvoyer le code');

  await expect(page.getByText('Un nouveau code est en route.')).toBeVisible();
});

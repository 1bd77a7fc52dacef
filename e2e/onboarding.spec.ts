import { answerConfirmation } from './support/device';
import { expect, test } from './support/fixtures';
import {
  clickButton,
  enterAge,
  enterPostcode,
  finishOnboarding,
  getReportButton,
  submitAge,
  submitDisplayName,
  verifyEmail,
} from './support/onboarding';

test('a child under 13 is refused, and still is after a restart', async ({ openApp }) => {
  const page = await openApp(null);

  await Promise.all([answerConfirmation(page, true), submitAge(page, 12)]);
  await expect(page.getByText('Encore un peu de patience')).toBeVisible();
  await page.goto('/sign-in');

  await expect(page.getByText('Encore un peu de patience')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('in the year of the 13th birthday, "not yet" is a refusal', async ({ openApp }) => {
  const page = await openApp(null);

  await enterAge(page, 13);
  await page.getByRole('radio', { name: 'Pas encore' }).click();
  await Promise.all([answerConfirmation(page, true), clickButton(page, 'Continuer')]);

  await expect(page.getByText('Encore un peu de patience')).toBeVisible();
});

test('a mistyped year can be corrected before it is refused', async ({ openApp }) => {
  const page = await openApp(null);
  await Promise.all([answerConfirmation(page, false), submitAge(page, 10)]);

  await page.getByLabel('Année de naissance').fill('1990');
  await clickButton(page, 'Continuer');

  await expect(page.getByLabel('Code postal', { exact: true })).toBeVisible();
});

test('an unanswered birthday question does not block a corrected year', async ({ openApp }) => {
  const page = await openApp(null);
  await submitAge(page, 18);
  await expect(page.getByRole('alert')).toContainText('Choisissez une réponse');

  await page.getByLabel('Année de naissance').fill('1990');
  await clickButton(page, 'Continuer');

  await expect(page.getByLabel('Code postal', { exact: true })).toBeVisible();
});

test('a 14-year-old is offered the postcode only', async ({ openApp }) => {
  const page = await openApp(null);

  await submitAge(page, 14);

  await expect(page.getByLabel('Code postal', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Utiliser ma position' })).toHaveCount(0);
});

test('a denied location permission points to the postcode', async ({ openApp }) => {
  const page = await openApp(null);
  await page.context().grantPermissions([]);
  await submitAge(page, 30);

  await clickButton(page, 'Utiliser ma position');

  await expect(page.getByRole('status')).toContainText('Localisation refusée');
});

test('an unknown postcode is refused beside its field', async ({ openApp }) => {
  const page = await openApp(null);
  await submitAge(page, 30);

  await page.getByLabel('Code postal', { exact: true }).fill('00000');

  await expect(page.getByRole('alert')).toContainText('Ce code postal est inconnu');
});

test('a position outside the four countries falls back to the postcode', async ({
  openApp,
  stack,
}) => {
  const page = await openApp(null, '/', { position: { lat: 40.4168, lng: -3.7038 } });
  await submitAge(page, 30);

  await clickButton(page, 'Utiliser ma position');
  await expect(page.getByText('Saisissez plutôt votre code postal.')).toBeVisible();
  await page.getByRole('tab', { name: 'Belgique' }).click();
  await enterPostcode(page, '1000');
  await finishOnboarding(page);
  await verifyEmail(page, stack);
  const profile = await submitDisplayName(page);

  expect(profile.home.country).toBe('BE');
  await expect(getReportButton(page)).toBeVisible();
});

test('only the centre of the grid cell is stored or sent', async ({ openApp, stack }) => {
  const page = await openApp(null, '/', { position: { lat: 45.760123, lng: 4.851987 } });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));

  await submitAge(page, 30);
  await clickButton(page, 'Utiliser ma position');
  await expect(page.getByText('Zone floutée')).toBeVisible();
  await finishOnboarding(page);
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  await verifyEmail(page, stack);
  await submitDisplayName(page);

  expect(requests.join()).toContain('"position":{"lat":45.7585,"lng":4.85085}');
  expect([...requests, storage].join()).not.toMatch(/45\.7601|4\.8519/);
});

test('the privacy rules can be read before starting', async ({ openApp }) => {
  const page = await openApp(null);

  await clickButton(page, 'Confidentialité');

  await expect(page.getByRole('dialog')).toContainText('Ce que voient les autres');
});

test('the language choice survives a restart', async ({ openApp }) => {
  const page = await openApp(null);

  await clickButton(page, 'English');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

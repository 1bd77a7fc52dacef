import { answerConfirmation, captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  clickButton,
  createEmail,
  enterAge,
  enterCode,
  enterIncorrectCode,
  enterPostcode,
  requestCode,
  submitAge,
  verifyEmail,
} from '../support/onboarding';

test('onboarding and sign-in', async ({ openApp, stack }) => {
  const page = await openApp(null, '/', { position: { lat: 40.4168, lng: -3.7038 } });
  await expect(page.getByRole('button', { name: 'Commencer' })).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');

  await clickButton(page, 'Confidentialité');
  await captureScreen(page, 'onboarding-privacy');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();

  await enterAge(page, 18);
  await page.getByRole('radio', { name: 'Pas encore' }).click();
  await captureScreen(page, 'onboarding-age');

  await clickButton(page, 'Continuer');
  await clickButton(page, 'Utiliser ma position');
  await expect(page.getByText('Saisissez plutôt votre code postal.')).toBeVisible();
  await captureScreen(page, 'onboarding-location-fallback');
  await enterPostcode(page, '69003');
  await captureScreen(page, 'onboarding-location');

  await clickButton(page, 'Continuer');
  await captureScreen(page, 'onboarding-notifications');

  await clickButton(page, 'Plus tard');
  await captureScreen(page, 'sign-in-email');

  const email = createEmail();
  await setOffline(page, true);
  await page.getByLabel('Adresse e-mail').fill(email);
  await clickButton(page, 'Recevoir un code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
  await setOffline(page, false);

  await requestCode(page, email);
  await page.getByLabel('Code à six chiffres').fill('482');
  await captureScreen(page, 'sign-in-code');
  await enterIncorrectCode(page, stack, email);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-incorrect');

  await enterCode(page, stack, email);
  await page.getByLabel('Pseudo', { exact: true }).fill('Camille');
  await captureScreen(page, 'sign-in-name');
});

test('refusal under 13', async ({ openApp }) => {
  const page = await openApp(null);
  await Promise.all([answerConfirmation(page, true), submitAge(page, 10)]);
  await captureScreen(page, 'onboarding-refused');
});

test('position granted', async ({ openApp }) => {
  const page = await openApp(null, '/', { position: { lat: 45.7578, lng: 4.832 } });
  await submitAge(page, 30);
  await clickButton(page, 'Continuer');
  await captureScreen(page, 'onboarding-location-required');
  await clickButton(page, 'Utiliser ma position');
  await expect(page.getByText('Zone floutée')).toBeVisible();
  await captureScreen(page, 'onboarding-location-position');
});

test('postcode only under 15', async ({ openApp }) => {
  const page = await openApp(null);
  await submitAge(page, 14);
  await page.getByLabel('Code postal', { exact: true }).fill('00000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'onboarding-postcode-unknown');
});

test('sign-in without an account', async ({ openApp, stack }) => {
  const page = await openApp(null);
  await clickButton(page, 'J’ai déjà un compte');
  await verifyEmail(page, stack);
  await expect(page.getByText('Pas encore de compte')).toBeVisible();
  await captureScreen(page, 'sign-in-no-account');
});

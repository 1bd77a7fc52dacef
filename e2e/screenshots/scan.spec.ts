import { captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/onboarding';
import {
  CARD_TO_CHECK,
  choosePhoto,
  openResult,
  PAGE_PHOTO,
  PHOTO_WITHOUT_CARD,
  scanPhoto,
  SINGLE_PHOTO,
} from '../support/scan';

test('scan results', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/scan');
  await expect(page.getByText('Cadrez la page entière')).toBeVisible();
  await captureScreen(page, 'scan-capture-page');

  await scanPhoto(page, PAGE_PHOTO);
  await captureScreen(page, 'scan-results-page');

  const editor = await openResult(page, CARD_TO_CHECK);
  await captureScreen(page, 'scan-result-editor');
  await editor.getByRole('button', { name: 'Chercher une autre carte' }).click();
  await page.getByRole('searchbox').fill('phénix');
  await expect(page.getByRole('button', { name: 'Phénix du pôle' })).toBeVisible();
  await captureScreen(page, 'scan-result-search');
  await page.getByRole('dialog').last().getByRole('button', { name: 'Phénix du pôle' }).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await captureScreen(page, 'scan-result-replaced');
  await editor.getByRole('button', { name: 'Confirmer' }).click();

  await page.getByRole('checkbox', { name: 'Arbre des dunes' }).click();
  await clickButton(page, 'Ajouter 8 cartes');
  await page.getByRole('tab', { name: 'Une carte' }).click();
  await captureScreen(page, 'scan-added');

  await scanPhoto(page, SINGLE_PHOTO, 'Scanner la carte suivante');
  await captureScreen(page, 'scan-results-single');
});

test('scan problems', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/scan', { cameraPermission: 'denied' });
  await clickButton(page, 'Prendre une photo');
  await captureScreen(page, 'scan-camera-denied');

  await choosePhoto(page, PHOTO_WITHOUT_CARD, 'Choisir dans mes photos');
  await page.getByText('Aucune carte reconnue').waitFor();
  await captureScreen(page, 'scan-no-card');
  await clickButton(page, 'Changer de photo');

  await page.route('**/scans', () => undefined);
  await choosePhoto(page, PAGE_PHOTO, 'Choisir dans mes photos');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'scan-uploading');
  await page.getByText('C’est plus long que prévu').waitFor();
  await captureScreen(page, 'scan-slow');

  await page.route('**/scans', (route) => route.abort());
  await clickButton(page, 'Réessayer');
  await page.getByText('Le scan a échoué').waitFor();
  await captureScreen(page, 'scan-failed');

  await setOffline(page, true);
  await clickButton(page, 'Changer de photo');
  await captureScreen(page, 'scan-offline');
});

test('photo that cannot be opened', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/scan');
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choisir dans mes photos');
  const corruptPhoto = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await (await chooser).setFiles(corruptPhoto);
  await expect(page.getByText('Photo impossible à ouvrir')).toBeVisible();
  await captureScreen(page, 'scan-photo-unreadable');
});

import { readFile } from 'node:fs/promises';

import { answerConfirmation } from './support/device';
import { expect, test } from './support/fixtures';
import { clickButton, enterPostcode } from './support/onboarding';

test('the name, area and language are saved on the server', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/profile');

  await page.getByRole('button', { name: 'modifier le pseudo' }).click();
  await page.getByRole('textbox', { name: 'Pseudo' }).fill('Sacha');
  await clickButton(page, 'Enregistrer');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'modifier la zone' }).click();
  await enterPostcode(page, '59000');
  await clickButton(page, 'Enregistrer');
  await expect(page.getByRole('dialog')).toBeHidden();
  await clickButton(page, 'Langue, Français');
  await page.getByRole('radio', { name: 'English' }).click();

  await expect(page.getByText('Around Lille')).toBeVisible();
  await expect
    .poll(() => user.api.getProfile())
    .toMatchObject({ displayName: 'Sacha', home: { name: 'Lille' }, language: 'en' });
});

test('confirming the 18th birthday unlocks trading', async ({ createUser, openApp }) => {
  const user = await createUser({ birthYear: new Date().getFullYear() - 18 });
  const page = await openApp(user, '/profile');
  const button = page.getByRole('button', { name: 'Mon anniversaire est passé' });
  await expect(button).toBeVisible();

  await Promise.all([answerConfirmation(page, true), button.click()]);

  await expect(page.getByRole('tab', { name: 'Échanges' })).toBeVisible();
});

test('a user downloads their data, then deletes the account', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/profile');
  const exportButton = page.getByRole('button', { name: 'Télécharger mes données' });
  await expect(exportButton).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), exportButton.click()]);
  const { tables } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(tables.users).toMatchObject([{ email: user.email, birthYear: 1990 }]);

  await clickButton(page, 'Supprimer mon compte');
  await Promise.all([
    answerConfirmation(page, true),
    clickButton(page, 'Supprimer définitivement'),
  ]);
  await expect(page.getByText('Votre compte a été supprimé.')).toBeVisible();
  await expect(page.getByLabel('Adresse e-mail')).toBeVisible();
  await expect(page.getByText(/session a expiré/)).toBeHidden();
  await expect(user.api.getProfile()).rejects.toThrow('401');
});

import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { answerConfirmation } from './support/device';
import { expect, test, type TestUser } from './support/fixtures';
import {
  assignColumn,
  GENERIC_HEADER,
  KNOWN_LINES,
  pickFile,
  UNKNOWN_SET_LINE,
} from './support/import-files';
import { clickButton, verifyEmail } from './support/onboarding';

const TWO_CARD_LINES = [GENERIC_HEADER, ...KNOWN_LINES.slice(0, 2)];

async function listItems(user: TestUser) {
  const { entries } = await user.api.getBinderPage();
  return entries.flatMap(({ cardId, items }) =>
    items.map(({ quantity, language }) => `${cardId} ${quantity} ${language}`),
  );
}

async function downloadText(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

const shareFile = (page: Page) =>
  page.evaluate(
    (content) => window.devControls.shareFile('partage.csv', content),
    TWO_CARD_LINES.join('\n'),
  );

test('acceptance check 8: 10 rows with 2 unknown give 8 added and 2 unmatched', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/binder');
  await clickButton(page, 'Importer');
  const unknownCardLine = 'Horizons Lointains;999;Dragon inconnu;1;FR';

  await pickFile(page, [GENERIC_HEADER, ...KNOWN_LINES, UNKNOWN_SET_LINE, unknownCardLine]);
  await clickButton(page, 'Importer 8 cartes');

  await expect(page.getByRole('heading', { name: '8 ajoutées, 2 non reconnues' })).toBeVisible();
  await expect(page.getByText('Dragon inconnu')).toBeVisible();
  expect(await downloadText(page, 'Exporter les non reconnues')).toContain('"Dragon inconnu"');
  await clickButton(page, 'Voir mon classeur');
  await expect(page.getByRole('tab', { name: /Possédées.*8/ })).toBeVisible();
});

test('an unmatched row is fixed from its suggestions', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/import');
  await pickFile(page, [GENERIC_HEADER, UNKNOWN_SET_LINE]);

  await page.getByRole('button', { name: 'Corriger Phénix du pôle' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Phénix du pôle' }).click();
  await clickButton(page, 'Importer 1 carte');

  await expect(page.getByRole('heading', { name: '1 ligne importée' })).toBeVisible();
  expect(await listItems(user)).toEqual(['demo1-009 2 fr']);
});

test('an unknown header asks for the columns, then for the language', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/import');
  await pickFile(page, ['Boîte;Repère', 'Horizons Lointains;2']);

  await assignColumn(page, 'Boîte', 'Série');
  await assignColumn(page, 'Repère', 'Numéro');
  await clickButton(page, 'Voir l’aperçu');
  await clickButton(page, 'Importer 1 carte');
  await page.getByRole('radio', { name: 'Anglais' }).click();
  await clickButton(page, 'Importer');

  await expect(page.getByRole('heading', { name: '1 carte ajoutée' })).toBeVisible();
  expect(await listItems(user)).toEqual(['demo1-002 1 en']);
});

test('a retry after a lost response adds nothing', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/import');
  await pickFile(page, TWO_CARD_LINES);
  await page.route(
    '**/imports',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await clickButton(page, 'Importer 2 cartes');
  await expect(page.getByText('L’import n’a pas abouti')).toBeVisible();
  expect(await listItems(user)).toHaveLength(2);
  await clickButton(page, 'Importer 2 cartes');

  await expect(page.getByRole('heading', { name: '2 cartes ajoutées' })).toBeVisible();
  expect(await listItems(user)).toEqual(['demo1-001 1 fr', 'demo1-002 1 fr']);
});

test('a file shared twice is imported again after a warning', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/binder');
  await expect(page.getByRole('button', { name: 'Importer' })).toBeVisible();
  await shareFile(page);
  await clickButton(page, 'Importer 2 cartes');
  await expect(page.getByRole('heading', { name: '2 cartes ajoutées' })).toBeVisible();

  await shareFile(page);
  await expect(page.getByText('Fichier déjà importé')).toBeVisible();
  const confirmation = answerConfirmation(page, true);
  await clickButton(page, 'Importer 2 cartes');

  expect(await confirmation).toContain('s’ajouteront');
  await expect.poll(() => listItems(user)).toEqual(['demo1-001 2 fr', 'demo1-002 2 fr']);
});

test('a file shared at launch opens its preview', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await page.addInitScript((content) => {
    Object.defineProperty(window, 'devControls', {
      set: (controls) => controls.shareFile('partage.csv', content),
    });
  }, TWO_CARD_LINES.join('\n'));

  await page.reload();

  await expect(page.getByRole('button', { name: 'Importer 2 cartes' })).toBeVisible();
});

test('a file shared while signed out waits for sign-in', async ({ createUser, openApp, stack }) => {
  const { email } = await createUser();
  const page = await openApp(null);
  await page.getByRole('button', { name: /déjà un compte/ }).click();
  await shareFile(page);

  await verifyEmail(page, stack, email);

  await expect(page.getByRole('button', { name: 'Importer 2 cartes' })).toBeVisible();
});

test('a file that is not CSV is refused with its cause', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/import');

  await pickFile(page, ['%PDF-1.7']);

  await expect(page.getByText('Ce fichier n’est pas un CSV.')).toBeVisible();
});

test('the binder is exported through the share sheet', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/import');

  const content = await downloadText(page, 'Exporter mon classeur');

  expect(content).toMatch(/^\uFEFF"Identifiant Arrivage";.*\r\n"demo/);
});

import { captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { assignColumn, GENERIC_HEADER, KNOWN_LINES, pickFile } from '../support/import-files';
import { clickButton } from '../support/onboarding';

const POKECARDEX_LINES = [
  'Serie;Numero;Nom;Version;Langue;Etat;Quantite',
  'Horizons Lointains;001/036;Phénix de l’aube;Reverse;FR;Neuve;2',
  'Horizons Lointains;002/036;Papillon du lagon;Standard;FR;Excellent;1',
  'Horizons Lointains;005/036;Arbre de braise;Standard;US;Très bon;12',
  'Horizons Lointains;007/036;Fleur des dunes;Standard;;Neuve;1',
  'Horizons Perdus;009/036;Phénix du pôle;Standard;FR;Neuve;1',
  'Horizons Lointains;012/036;Méduse d’automne;Standard;FR;Neuve;deux',
  'Horizons Lointains;016/036;Ballon de l’aube;Standard;JP;Neuve;1',
  'Horizons Lointains;;Coffret Dresseur d’élite;;FR;;1',
  'Horizons Lointains;003/036;Cristal d’émeraude;Standard;FR;Neuve;0',
];

test('import of an export', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/import');
  await expect(page.getByText('Formats reconnus')).toBeVisible();
  await captureScreen(page, 'import-start');

  await pickFile(page, POKECARDEX_LINES, 'pokecardex-collection.csv');
  await expect(page.getByText('Export Pokécardex')).toBeVisible();
  await captureScreen(page, 'import-preview');

  const dialog = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Corriger Phénix du pôle' }).click();
  await expect(dialog.getByRole('button', { name: 'Phénix du pôle' })).toBeVisible();
  await captureScreen(page, 'import-correction');
  await dialog.getByRole('button', { name: 'Fermer' }).click();
  await dialog.waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Corriger Méduse d’automne' }).click();
  await expect(page.getByRole('button', { name: 'Confirmer' })).toBeVisible();
  await captureScreen(page, 'import-quantity');
  await clickButton(page, 'Confirmer');
  await dialog.waitFor({ state: 'hidden' });
  await page
    .getByText('Ligne 7 corrigée')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'import-preview-rows');

  await clickButton(page, 'Importer 5 cartes');
  await captureScreen(page, 'import-language');
  await clickButton(page, 'Importer');
  await expect(page.getByText('Import terminé')).toBeVisible();
  await captureScreen(page, 'import-summary');
});

test('import of a repeated file', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/import');
  await pickFile(page, [GENERIC_HEADER, ...KNOWN_LINES]);
  await clickButton(page, 'Importer 8 cartes');
  await expect(page.getByText('Import terminé')).toBeVisible();
  await captureScreen(page, 'import-summary-complete');

  await page.reload();
  await pickFile(page, [GENERIC_HEADER, ...KNOWN_LINES]);
  await expect(page.getByText('Fichier déjà importé')).toBeVisible();
  await captureScreen(page, 'import-repeated');
});

test('import of unknown columns', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/import');
  await pickFile(page, ['Boîte;Repère;Bestiole;Combien;Langue', ...KNOWN_LINES]);
  await clickButton(page, 'Voir l’aperçu');
  await assignColumn(page, 'Boîte', 'Série');
  await captureScreen(page, 'import-columns');

  await page.getByRole('button', { name: 'Repère,' }).click();
  await captureScreen(page, 'import-column-choice');
});

test('import failures', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/import');
  await pickFile(page, Buffer.from('PK\x03\x04'), 'collection.xlsx');
  await expect(page.getByText('document Excel')).toBeVisible();
  await captureScreen(page, 'import-refused');

  await page.reload();
  await expect(page.getByText('Formats reconnus')).toBeVisible();
  await setOffline(page, true);
  await pickFile(page, [GENERIC_HEADER, ...KNOWN_LINES]);
  await expect(page.getByText('Vous êtes hors ligne')).toBeVisible();
  await captureScreen(page, 'import-offline');
});

test('import that fails after its preview', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/import');
  await pickFile(page, [GENERIC_HEADER, ...KNOWN_LINES]);
  await page.route('**/imports', (route) => route.abort());
  await clickButton(page, 'Importer 8 cartes');
  await expect(page.getByText('L’import n’a pas abouti')).toBeVisible();
  await captureScreen(page, 'import-failed');
});

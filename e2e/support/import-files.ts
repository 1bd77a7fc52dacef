import type { Page } from '@playwright/test';

import { clickButton } from './onboarding';

export const GENERIC_HEADER = 'Série;Numéro;Nom;Quantité;Langue';

export const KNOWN_LINES = [
  'Phénix de l’aube',
  'Papillon du lagon',
  'Cristal d’émeraude',
  'Méduse de minuit',
  'Arbre de braise',
  'Carpe du givre',
  'Fleur des dunes',
  'Ballon du crépuscule',
].map((name, index) => `Horizons Lointains;${index + 1};${name};1;FR`);

export const UNKNOWN_SET_LINE = 'Série oubliée;9;Phénix du pôle;2;FR';

export async function pickFile(page: Page, lines: string[] | Buffer, name = 'collection.csv') {
  const buffer = Array.isArray(lines) ? Buffer.from(lines.join('\r\n')) : lines;
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choisir un fichier CSV');
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

export async function assignColumn(page: Page, title: string, fieldLabel: string) {
  await page.getByRole('button', { name: `${title},` }).click();
  await page.getByRole('radio', { name: fieldLabel, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/runner/process-group';

export const PAGE_PHOTO = path.join(ROOT_DIRECTORY, 'dev/sample_photos/page.jpg');
export const SINGLE_PHOTO = path.join(ROOT_DIRECTORY, 'dev/sample_photos/single.jpg');
export const PHOTO_WITHOUT_CARD = path.join(ROOT_DIRECTORY, 'assets/icon.png');
/** The card of the sample page that has a reprint without an image. */
export const CARD_TO_CHECK = 'Phénix de l’aube';

const RECOGNITION_TIMEOUT_MS = 40_000;

export async function choosePhoto(page: Page, filePath: string, buttonName = 'Prendre une photo') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(filePath);
}

export async function waitForResults(page: Page): Promise<void> {
  await page
    .getByRole('heading', { name: /cartes? trouvées?/ })
    .waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
}

export async function scanPhoto(page: Page, filePath: string, buttonName?: string): Promise<void> {
  await choosePhoto(page, filePath, buttonName);
  await waitForResults(page);
}

export async function openResult(page: Page, cardName: string) {
  await page.getByRole('listitem').getByRole('button', { name: cardName }).click();
  return page.getByRole('dialog');
}

import type { Page } from '@playwright/test';

import { findStore, findUnreportedProduct } from './alerts';
import { expect, type TestUser } from './fixtures';

export const PARIS_HOME = { home: { position: { lat: 48.859, lng: 2.38 } } };

/** Reports an ETB that the store has no report of, so that it merges with no other test's. */
export async function postReport(reporter: TestUser, storeName: string) {
  const { id: storeId } = await findStore(reporter, storeName);
  const product = await findUnreportedProduct(reporter, storeId, 'etb');
  const { created } = await reporter.api.createReport({
    body: { storeId, products: [{ productId: product.id }], level: 'many' },
  });
  if (!created) throw new Error(`The report of product=${product.name} was merged.`);
  return { restock: created, product };
}

export function getRestockCards(page: Page, ...texts: string[]) {
  const cards = page.getByTestId('restock-card').filter({ visible: true });
  return texts.reduce((locator, hasText) => locator.filter({ hasText }), cards);
}

export async function openReportForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Signaler', exact: true }).click();
}

export async function selectStore(page: Page, name: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${name},`) })
    .filter({ visible: true })
    .click();
}

export async function searchProduct(page: Page, query: string, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Chercher un autre produit' }).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function sendReport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Envoyer le signalement' }).click();
}

import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** The sample product whose recommended price is €50.00. */
export const PRODUCT_AT_50 = 'ETB Équilibre Parfait';

/** The row of a product, a store or a correction, whose label starts with `name`. */
export function getRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) }).filter({ visible: true });
}

export function getPriceSheet(page: Page) {
  return page.getByRole('dialog', { name: /^Prix de/ });
}

export async function pickProduct(page: Page, query: string, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Relever un autre produit' }).click();
  const picker = page.getByRole('dialog', { name: 'Choisir un produit' });
  await picker.getByRole('searchbox').fill(query);
  await picker.getByRole('button', { name }).click();
  await expect(picker).toBeHidden();
}

export async function typePrice(page: Page, price: string): Promise<void> {
  for (const key of price) {
    const name = key === ',' ? 'Virgule' : key;
    await getPriceSheet(page).getByRole('button', { name, exact: true }).click();
  }
}

export async function submitPrice(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Envoyer le prix' }).click();
  await expect(getPriceSheet(page)).toBeHidden();
}

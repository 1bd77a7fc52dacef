import type { Page } from '@playwright/test';

import type { NewReport } from '@/api/types.gen';

import { expect, type TestUser } from './fixtures';

/** Sample cities, so that each spec reports where no other test reads the feed. */
export const CITY_CENTRES = {
  lille: { lat: 50.632, lng: 3.06 },
  brussels: { lat: 50.847, lng: 4.352 },
  luxembourg: { lat: 49.61, lng: 6.13 },
};

export async function findStore(user: TestUser, name: string) {
  const stores = await user.api.searchStores({ query: { query: name } });
  const store = stores.find((candidate) => candidate.name === name);
  if (!store) throw new Error(`The sample data has no store with name=${name}.`);
  return store;
}

export async function postReport(
  user: TestUser,
  storeName: string,
  productName: string,
  fields: Partial<NewReport> = {},
) {
  const store = await findStore(user, storeName);
  const product = (await user.api.listProducts()).find(({ name }) => name === productName);
  if (!product) throw new Error(`The sample data has no product with name=${productName}.`);
  const { created, confirmed } = await user.api.createReport({
    body: { storeId: store.id, products: [{ productId: product.id }], level: 'many', ...fields },
  });
  const restock = created ?? confirmed[0];
  if (!restock) throw new Error('createReport returned no restock.');
  return restock;
}

export function getRestockCards(page: Page, ...texts: string[]) {
  const cards = page.getByTestId('restock-card').filter({ visible: true });
  return texts.reduce((locator, hasText) => locator.filter({ hasText }), cards);
}

export async function openReportForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Signaler', exact: true }).click();
}

export async function selectStore(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).filter({ visible: true }).click();
}

export async function searchProduct(page: Page, query: string, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Chercher un autre produit' }).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function submitReport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Envoyer le signalement' }).click();
}

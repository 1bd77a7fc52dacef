import type { Page } from '@playwright/test';

import type { AlertSettings, NearbyStore, ProductType } from '@/api/types.gen';

import type { TestUser } from './fixtures';

export async function findStore({ api }: TestUser, name: string): Promise<NearbyStore> {
  const store = (await api.searchStores({ query: { query: name } })).find(
    (candidate) => candidate.name === name,
  );
  if (!store) throw new Error(`The sample data has no store with name=${name}.`);
  return store;
}

/** A report of this product is new: it does not merge into an earlier report of the store. */
export async function findUnreportedProduct({ api }: TestUser, storeId: string, type: ProductType) {
  const { items } = await api.listStoreRestocks({
    path: { store_id: storeId },
    query: { limit: 100 },
  });
  const reportedIds = items.flatMap(({ products }) => products.map(({ id }) => id));
  const product = (await api.listProducts()).find(
    (candidate) => candidate.type === type && !reportedIds.includes(candidate.id),
  );
  if (!product) throw new Error(`Every product of type=${type} is reported at store=${storeId}.`);
  return product;
}

export async function reportBooster(reporter: TestUser, storeId: string): Promise<void> {
  const { id: productId } = await findUnreportedProduct(reporter, storeId, 'booster');
  await reporter.api.createReport({ body: { storeId, products: [{ productId }], level: 'many' } });
}

export async function changeAlertSettings({ api }: TestUser, changes: Partial<AlertSettings>) {
  await api.saveAlertSettings({ body: { ...(await api.getAlertSettings()), ...changes } });
}

/** The app requests its alert settings as soon as its socket is authenticated. */
export async function waitForSocket(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.endsWith('/alert-settings')),
  );
}

export function getAlertBanner(page: Page) {
  return page.getByRole('button', { name: /^Nouvel arrivage\s:/ });
}

/** Sends the sample data's online pre-order through the scripted push gateway. */
export async function pushOnlineAlert(page: Page, { api }: TestUser): Promise<void> {
  const { items } = await api.listRestocks({ query: { purchaseModes: ['preorder'], limit: 100 } });
  const alert = { restock: items.at(-1), createdAt: new Date().toISOString(), isRead: false };
  await waitForSocket(page);
  await page.evaluate((event) => window.devControls.emitPushEvent(event), {
    type: 'restock:new',
    alert,
  });
}

/** Fills and submits the open report form, whose store is already chosen. */
export async function submitReport(page: Page, productName: string): Promise<void> {
  await page.getByRole('button', { name: 'Chercher un autre produit' }).click();
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(productName);
  await picker.getByText(productName, { exact: true }).click();
  await page.getByRole('radio', { name: 'Beaucoup' }).click();
  await page.getByRole('button', { name: 'Envoyer le signalement' }).click();
}

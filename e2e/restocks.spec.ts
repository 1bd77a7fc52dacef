import { waitForSocket } from './support/alerts';
import { setOffline, waitForCacheSave } from './support/device';
import { expect, test } from './support/fixtures';
import { getRestockCards, PARIS_HOME, postReport } from './support/restocks';

const CLUSTER_NAME = /^\d+ magasins/;

test('the chips and the filter sheet narrow the feed', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(PARIS_HOME));
  await expect(getRestockCards(page, 'Cartes Voltaire')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Boosters' }).click();
  await expect(getRestockCards(page, 'Hyper Bercy', 'Boosters')).toBeVisible();
  await expect(getRestockCards(page).filter({ hasNotText: 'Boosters' })).toHaveCount(0);

  await page.getByRole('radio', { name: 'Tout', exact: true }).click();
  await page.getByRole('button', { name: 'Filtres' }).click();
  await page.getByRole('checkbox', { name: 'Sur invitation' }).click();
  await page.getByRole('button', { name: 'Voir les arrivages' }).click();
  await expect(getRestockCards(page, 'Grand Bazar', 'Sur invitation')).toBeVisible();
  await expect(getRestockCards(page).filter({ hasNotText: 'Sur invitation' })).toHaveCount(0);
});

test('a cold start offline shows the cached feed under a stale banner', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(PARIS_HOME));
  await expect(getRestockCards(page, 'Cartes Voltaire')).toBeVisible();
  await waitForCacheSave(page);
  await setOffline(page, true);

  await page.reload();

  await expect(page.getByRole('status').filter({ hasText: 'Hors ligne' })).toBeVisible();
  await expect(getRestockCards(page, 'Cartes Voltaire')).toBeVisible();
});

test('a new report and its votes reach an open feed', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(PARIS_HOME));
  await waitForSocket(page);
  const reporter = await createUser();

  const { restock, product } = await postReport(reporter, 'Hyper Bercy');
  const card = getRestockCards(page, 'Hyper Bercy', 'ETB', product.setName ?? '');
  await card.click();
  await page.getByRole('button', { name: 'Toujours là' }).click();
  await expect(page.getByTestId('restock-panel')).toContainText('1 confirmation');
  await page.getByRole('button', { name: 'Retour' }).click();
  await reporter.api.createVote({ path: { report_id: restock.id }, body: { kind: 'sold_out' } });

  await expect(card).toHaveText(/1\sconfirmation.*Plus en rayon/);
});

test('the map selects a pin, clusters when zoomed out, and loads stores as it pans', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(PARIS_HOME));
  await expect(getRestockCards(page, 'Cartes Voltaire')).toBeVisible();
  await page.getByRole('tab', { name: 'Carte' }).click();
  const map = page.getByRole('application', { name: 'Carte des magasins' });
  const pin = map.getByRole('button', { name: /^Jouets de la Bastille.*arrivage en cours/ });

  await pin.click();
  await expect(getRestockCards(page)).toHaveText([/Jouets de la Bastille/]);

  for (let count = 0; count < 5; count++) await map.press('-');
  const cluster = map.getByRole('button', { name: CLUSTER_NAME });
  await expect(map.getByRole('button')).toHaveCount(1);
  const clusterLabel = await cluster.getAttribute('aria-label');

  await cluster.click();
  await expect(map.getByRole('button', { name: clusterLabel, exact: true })).toBeHidden();

  for (let count = 0; count < 8; count++) await map.press('ArrowLeft');
  await expect(page.getByText('Aucun magasin dans cette zone')).toBeVisible();
});

test('without a map key, the map view shows the list under a notice', async ({
  createUser,
  openApp,
}) => {
  const storage = { 'dev.mapAvailability': 'unavailable' };
  const page = await openApp(await createUser(PARIS_HOME), '/', { storage });

  await page.getByRole('tab', { name: 'Carte' }).click();

  await expect(page.getByText('Carte indisponible sur cet appareil')).toBeVisible();
  await expect(getRestockCards(page, 'Cartes Voltaire')).toBeVisible();
});

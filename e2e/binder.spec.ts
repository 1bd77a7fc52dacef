import type { Page } from '@playwright/test';

import type { ItemChange } from '@/api/types.gen';

import { answerConfirmation, setOffline } from './support/device';
import { expect, test, type TestUser } from './support/fixtures';

const PHOENIX = { id: 'demo1-001', name: 'Phénix de l’aube' };
const CRYSTAL = { id: 'demo1-003', name: 'Cristal d’émeraude' };
const BUTTERFLY = { name: 'Papillon du lagon' };
// Far from Lyon, where other tests look for matches.
const IN_GENEVA = { home: { position: { lat: 46.203, lng: 6.147 } } };

async function addCopies(user: TestUser, cardId: string, quantityDelta: number) {
  const item: ItemChange = {
    cardId,
    variant: 'normal',
    condition: 'NM',
    language: 'fr',
    quantityDelta,
  };
  await user.api.applyBinderChanges({ body: { items: [item] } });
}

function getTile(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('offline edits survive a reload, then merge with those of a second device', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await addCopies(user, PHOENIX.id, 1);
  await addCopies(user, CRYSTAL.id, 1);
  const phone = await openApp(user, '/binder');
  await expect(getTile(phone, CRYSTAL.name)).toBeVisible();

  await setOffline(phone, true);
  await getTile(phone, PHOENIX.name).click();
  await pressButton(phone, /^Augmenter.+Quantité/);
  await pressButton(phone, 'Retour');
  await getTile(phone, CRYSTAL.name).click();
  await pressButton(phone, /^Diminuer.+Quantité/);
  await expect(phone.getByText('Vous ne possédez pas encore cette carte.')).toBeVisible();
  await phone.goto('/binder');
  await expect(phone.getByText('2 modifications en attente')).toBeVisible();
  await expect(getTile(phone, `${PHOENIX.name}.*2 exemplaires`)).toBeVisible();

  const tablet = await openApp(user, `/cards/${PHOENIX.id}`);
  await pressButton(tablet, /^Augmenter.+Quantité/);
  await expect(tablet.getByRole('group', { name: 'Quantité' })).toContainText('2');
  await tablet.goto('/binder');
  await setOffline(phone, false);

  for (const page of [phone, tablet]) {
    await expect(getTile(page, `${PHOENIX.name}.*3 exemplaires`)).toBeVisible();
    await expect(getTile(page, CRYSTAL.name)).toBeHidden();
  }
});

test('several cards are added from one search, and a removal is undone', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/cards/add');

  await page.getByRole('searchbox').fill('horizons lointains');
  await pressButton(page, `Ajouter ${PHOENIX.name}`);
  await pressButton(page, `Ajouter ${CRYSTAL.name}`);
  await expect(page.getByText('×1 au classeur')).toHaveCount(2);
  await pressButton(page, `Retirer ${CRYSTAL.name}`);
  await expect(page.getByText('×1 au classeur')).toHaveCount(1);
  await pressButton(page, 'Annuler');

  await expect(page.getByText('×1 au classeur')).toHaveCount(2);
});

test('a set offers its duplicates and wants its missing cards', async ({ createUser, openApp }) => {
  const user = await createUser(IN_GENEVA);
  await addCopies(user, PHOENIX.id, 3);
  const page = await openApp(user, '/sets/demo1');

  await pressButton(page, 'Proposer mes 2 doubles');
  await pressButton(page, 'Ajouter 39 manquantes aux recherchées');

  await expect(async () => {
    const { entries } = await user.api.getBinderPage();
    expect(entries.filter((entry) => entry.want)).toHaveLength(39);
    expect(entries.flatMap((entry) => entry.items)).toMatchObject([
      { quantity: 3, tradeQuantity: 2 },
    ]);
  }).toPass();
});

test('a set is completed from its checklist, which clears its wants', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser(IN_GENEVA);
  await user.api.applyBinderChanges({ body: { wants: [{ cardId: CRYSTAL.id, terms: {} }] } });
  const page = await openApp(user, '/sets/demo1');

  await pressButton(page, 'Cocher mes cartes');
  await page.getByRole('checkbox', { name: 'Toutes' }).click();
  await page.getByRole('checkbox', { name: `${PHOENIX.name}, 001` }).click();
  await pressButton(page, 'Ajouter 39 cartes');
  await page.getByRole('tab', { name: 'Manquantes' }).click();
  await pressButton(page, `Ajouter ${PHOENIX.name}`);

  await expect(page.getByRole('heading', { name: 'Série complète' })).toBeVisible();
  await expect
    .poll(async () => (await user.api.getBinderPage()).entries)
    .toMatchObject(Array(40).fill({ items: [{ quantity: 1 }], want: null }));
});

test('a set that was opened can be added from and searched offline', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/sets/demo1');
  await expect(page.getByText('0 carte sur 40')).toBeVisible();
  await setOffline(page, true);
  await page.reload();

  await pressButton(page, `Ajouter ${PHOENIX.name}`);
  await expect(page.getByText('1 carte sur 40')).toBeVisible();
  await page.goto('/cards/add');
  await page.getByRole('searchbox').fill('papilon lagon');

  await expect(page.getByRole('button', { name: `Ajouter ${BUTTERFLY.name}` })).toBeVisible();
});

test('a typed grade is not dropped without a question', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/cards/${PHOENIX.id}`);
  await pressButton(page, 'Ajouter un exemplaire');
  await page.getByRole('textbox', { name: /^Gradation/ }).fill('PSA 10');

  const question = answerConfirmation(page, false);
  await pressButton(page, 'Fermer');
  await question;
  await pressButton(page, 'Ajouter au classeur');

  await expect
    .poll(async () => (await user.api.getBinderPage()).entries)
    .toMatchObject([{ items: [{ grade: 'PSA 10' }] }]);
});

test('a want keeps its maximum price, after an invalid one is refused', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(IN_GENEVA), `/cards/${PHOENIX.id}`);
  await page.getByRole('switch', { name: 'Je recherche cette carte' }).click();
  await pressButton(page, /^Prix maximum et langue/);
  const priceField = page.getByRole('textbox', { name: /^Prix maximum/ });

  await priceField.fill('0');
  await pressButton(page, 'Enregistrer');
  await expect(page.getByRole('alert')).toContainText('Le prix doit être compris');
  await priceField.fill('12,5');
  await pressButton(page, 'Enregistrer');
  await expect(page.getByText(/Max 12,50/)).toBeVisible();
  await page.goto('/binder?view=wants');

  await expect(getTile(page, `${PHOENIX.name}.*Max 12,50`)).toBeVisible();
});

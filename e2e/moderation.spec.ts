import { answerConfirmation } from './support/device';
import { expect, test } from './support/fixtures';
import {
  approveCard,
  createStore,
  createUniqueName,
  getQueueCard,
  openSection,
} from './support/moderation';
import { clickButton, enterCode, requestCode } from './support/onboarding';
import { getRow } from './support/prices';
import { createTraders } from './support/trades';

test('a new store, a correction and a link go from submission to the store page', async ({
  createUser,
  getTestLogin,
  openApp,
}) => {
  const name = createUniqueName('Comptoir');
  const page = await openApp(await createUser(), '/corrections/new?targetType=store');
  await page.getByRole('textbox', { name: 'Nom' }).fill(name);
  await page.getByRole('textbox', { name: 'Numéro et rue' }).fill('3 rue Neuve');
  await page.getByRole('textbox', { name: 'Code postal' }).fill('59000');
  await page.getByRole('textbox', { name: 'Site internet' }).fill('comptoir.example');
  await clickButton(page, 'Envoyer la suggestion');
  await expect(page.getByText('Un modérateur va l’examiner')).toBeVisible();

  const queue = await openApp(getTestLogin('moderator'), '/profile');
  await queue.getByRole('button', { name: /^Modération, \d+ éléments à examiner/ }).click();
  await openSection(queue, 'Magasins');
  await approveCard(queue, 'Accepter', 'Nouveau magasin', name);

  await page.goto('/corrections');
  await page.getByTestId('correction-card').filter({ hasText: 'Acceptée' }).click();
  await page.getByRole('button', { name: 'Suggérer une correction' }).click();
  await page.getByRole('radio', { name: 'Adresse' }).click();
  await page.getByLabel('Votre correction').fill('5 rue Neuve, 59000 Lille');
  await clickButton(page, 'Envoyer la suggestion');
  await expect(page.getByText('Un modérateur va l’examiner')).toBeVisible();
  await expect(page.getByText('Lien vérifié', { exact: true })).toBeHidden();

  await approveCard(queue, 'Valider', 'Lieu de rencontre', name);
  await openSection(queue, 'Corrections');
  await approveCard(queue, 'Accepter', name, '3 rue Neuve', '5 rue Neuve');
  await openSection(queue, 'Liens');
  await approveCard(queue, 'Valider', name, 'comptoir.example');

  await page.reload();
  await expect(page.getByText('5 rue Neuve, 59000 Lille')).toBeVisible();
  await expect(page.getByText('Lien vérifié', { exact: true })).toBeVisible();
  await expect(page.getByText('Lieu de rencontre', { exact: true })).toBeVisible();
});

test('a reported message leaves the open thread, and returns when restored', async ({
  createUser,
  getTestLogin,
  openApp,
}) => {
  const { alex, camille, createOffer } = await createTraders(createUser);
  const { path, route } = await createOffer();
  const body = 'Payez d’abord sur https://paiement.example';
  await camille.api.sendMessage({ path, body: { body } });
  const page = await openApp(alex, route);
  await page.getByText(body).click();
  await clickButton(page, 'Signaler ce message');
  await page.getByRole('radio', { name: 'Arnaque ou contrefaçon' }).click();
  await clickButton(page, 'Envoyer le signalement');
  await expect(page.getByText(/la modération va examiner/)).toBeVisible();

  const queue = await openApp(getTestLogin('moderator'), '/moderation');
  const { displayName } = camille.profile;
  await getQueueCard(queue, displayName, body).getByRole('button', { name: 'Sanctionner' }).click();
  await queue.getByRole('radio', { name: 'Tentative d’arnaque' }).click();
  await clickButton(queue, 'Appliquer la sanction');
  await expect(page.getByText(body)).toBeHidden();

  await clickButton(queue, 'Journal');
  await clickButton(queue, `Rétablir, ${displayName}`);
  await expect(page.getByText(body)).toBeVisible();
});

test('a suspended user is signed out, sees why and deletes the account', async ({
  createUser,
  getTestLogin,
  openApp,
  stack,
}) => {
  const displayName = createUniqueName('Sacha');
  const [user, reporter] = await Promise.all([createUser({ displayName }), createUser()]);
  await reporter.api.createAbuseReport({
    body: { targetType: 'user', targetId: user.profile.id, reason: 'spam' },
  });
  const page = await openApp(user, '/profile');
  await expect(page.getByText(displayName)).toBeVisible();

  const queue = await openApp(getTestLogin('moderator'), '/moderation');
  await getQueueCard(queue, displayName).getByRole('button', { name: 'Sanctionner' }).click();
  await queue.getByRole('switch', { name: 'Suspendre' }).click();
  await queue.getByRole('textbox', { name: 'Motif' }).fill('Publicité répétée');
  await Promise.all([answerConfirmation(queue, true), clickButton(queue, 'Appliquer la sanction')]);

  await requestCode(page, user.email);
  await enterCode(page, stack, user.email);
  await expect(page.getByText('Publicité répétée')).toBeVisible();
  await clickButton(page, 'Supprimer mon compte');
  await Promise.all([
    answerConfirmation(page, true),
    clickButton(page, 'Supprimer définitivement'),
  ]);
  await expect(page.getByText('Votre compte a été supprimé.')).toBeVisible();
});

test('a moderator finds a store and verifies it as a meeting place', async ({
  createUser,
  getTestLogin,
  openApp,
}) => {
  const [user, moderator] = [await createUser(), getTestLogin('moderator')];
  const store = await createStore(user, moderator);
  const page = await openApp(moderator, '/moderation/catalogue');

  await page.getByRole('searchbox').fill(store.name);
  await getRow(page, store.name).click();
  await page.getByRole('switch', { name: 'Lieu de rencontre' }).click();

  await expect(page.getByRole('switch', { name: 'Lieu de rencontre' })).toBeChecked();
  expect((await user.api.getStore({ path: { store_id: store.id } })).verifiedPublic).toBe(true);
});

test('a moderator adds a product, then edits its recommended price', async ({
  getTestLogin,
  openApp,
}) => {
  const name = createUniqueName('Portfolio');
  const page = await openApp(getTestLogin('moderator'), '/moderation/catalogue');
  await openSection(page, 'Produits');
  await page.getByRole('searchbox').fill(name);

  await clickButton(page, 'Ajouter un produit');
  await page.getByRole('textbox', { name: 'Nom' }).fill(name);
  await page.getByRole('radio', { name: 'Autres' }).click();
  await clickButton(page, 'Enregistrer');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getRow(page, name).click();
  await page.getByRole('textbox', { name: 'Prix conseillé' }).fill('14,99');
  await clickButton(page, 'Enregistrer');

  await expect(getRow(page, name)).toContainText('14,99');
});

import type { Page } from '@playwright/test';

import { answerConfirmation, setOffline } from './support/device';
import { expect, test, type TestUser } from './support/fixtures';
import { createTraders, getButton } from './support/trades';

const getMatch = (page: Page, { profile }: TestUser) =>
  page.getByRole('button', { name: `Proposer un échange à ${profile.displayName}` });

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Votre message' }).fill(text);
  await getButton(page, 'Envoyer le message').click();
}

async function clickAndConfirm(page: Page, name: string) {
  await Promise.all([answerConfirmation(page, true), getButton(page, name).click()]);
}

const listReminders = (page: Page) =>
  page.evaluate(() => window.devControls.listNotifications().filter((item) => item.scheduledAt));

test('acceptance check 5: two users 200 m apart see ~1 km and no coordinates', async ({
  createUser,
  openApp,
}) => {
  const { alex, camille } = await createTraders(createUser);

  for (const [viewer, other] of [
    [alex, camille],
    [camille, alex],
  ] as const) {
    const page = await openApp(viewer, '/trades');
    await expect(getMatch(page, other)).toContainText(/~1\skm/);

    const matches = await viewer.api.listMatches();
    expect(matches.items.map((match) => match.collector)).toContainEqual({
      id: other.profile.id,
      displayName: other.profile.displayName,
      completedTradeCount: 0,
      distanceKm: 1,
    });
  }
});

test('acceptance check 9: the meeting picker lists only verified public stores', async ({
  createUser,
  openApp,
}) => {
  const { alex, createOffer } = await createTraders(createUser);
  const page = await openApp(alex, (await createOffer({ isAccepted: true })).route);

  await getButton(page, 'Fixer le rendez-vous').click();

  const places = page.getByRole('group', { name: 'Lieux publics vérifiés' }).getByRole('button');
  await expect(places).toHaveText([/Cartes Voltaire/, /Jouets de la Bastille/]);
  const unverified = await alex.api.searchStores({ query: { query: 'Super Belleville' } });
  expect(JSON.stringify(unverified)).toContain('"verifiedPublic":false');
});

test('acceptance check 10: a user aged 15 has no Trade tab and no messaging', async ({
  createUser,
  openApp,
}) => {
  const { alex, createOffer } = await createTraders(createUser);
  const offer = await createOffer();
  const minor = await createUser({ birthYear: new Date().getFullYear() - 15 });
  const page = await openApp(minor);

  for (const route of ['/trades', offer.route, `/propose/${alex.profile.id}`]) {
    await page.goto(route);
    await expect(page.getByRole('tab', { name: 'Alertes' })).toBeVisible();
    await expect(page).toHaveURL('/');
  }
  await expect(page.getByRole('tab', { name: 'Échanges' })).toHaveCount(0);
  const message = minor.api.sendMessage({ path: offer.path, body: { body: 'Bonjour' } });
  await expect(message).rejects.toThrow(/403.*adults_only/);
});

test('two collectors go from a match to a completed trade', async ({ createUser, openApp }) => {
  const { alex, camille, alexCard, camilleCard } = await createTraders(createUser);
  const [alexPage, camillePage] = await Promise.all([
    openApp(alex, '/trades'),
    openApp(camille, '/trades?view=offers'),
  ]);

  await test.step('Alex proposes a swap', async () => {
    await getMatch(alexPage, camille).click();
    await alexPage.getByRole('checkbox', { name: alexCard.nameFr }).click();
    await alexPage.getByRole('checkbox', { name: camilleCard.nameFr }).click();
    await getButton(alexPage, 'Envoyer l’offre').click();
    await expect(alexPage.getByText('En attente de sa réponse')).toBeVisible();
  });

  await test.step('Camille asks for 5 € more', async () => {
    await expect(camillePage.getByRole('tab', { name: 'Échanges, 1 nouveauté' })).toBeVisible();
    await getButton(camillePage, /^Offre avec Alex/).click();
    await getButton(camillePage, 'Contre-offre').click();
    await camillePage.getByRole('radio', { name: 'Je reçois' }).click();
    await camillePage.getByRole('textbox', { name: 'Montant' }).fill('5');
    await expect(camillePage.getByText(/Alex \d+ vous paie 5\s€/)).toBeVisible();
    await getButton(camillePage, 'Envoyer la contre-offre').click();
    await expect(
      getButton(alexPage, /^Contre-offre reçue, Vous donnez 1 carte \+ 5\s€/),
    ).toBeVisible();
  });

  await test.step('they chat, and Alex accepts', async () => {
    await sendMessage(alexPage, 'Elle est sous sleeve ?');
    await expect(camillePage.getByText('Elle est sous sleeve ?')).toBeVisible();
    await sendMessage(camillePage, 'Oui, depuis l’ouverture.');
    await expect(alexPage.getByText('Oui, depuis l’ouverture.')).toBeVisible();
    await getButton(alexPage, 'Accepter').click();
  });

  await test.step('Camille sets the meeting, and both get a reminder', async () => {
    await getButton(camillePage, 'Fixer le rendez-vous').click();
    await getButton(camillePage, /^Cartes Voltaire/).click();
    await getButton(camillePage, 'Confirmer le rendez-vous').click();
    await expect(getButton(alexPage, 'Itinéraire vers Cartes Voltaire')).toBeVisible();
    await expect.poll(() => listReminders(alexPage)).toHaveLength(1);
    await expect.poll(() => listReminders(camillePage)).toHaveLength(1);
  });

  await test.step('Alex completes the trade and updates the binder', async () => {
    await clickAndConfirm(alexPage, 'Échange terminé');
    await getButton(alexPage, 'Mettre à jour').click();
    await expect(alexPage.getByText('Classeur mis à jour.')).toBeVisible();
    await expect(camillePage.getByText(/Mettre à jour votre classeur/)).toBeVisible();
    await expect.poll(() => listReminders(camillePage)).toHaveLength(0);
  });

  const { entries } = await alex.api.getBinderPage();
  const ownedIds = entries.filter(({ items }) => items.length > 0).map(({ cardId }) => cardId);
  expect(ownedIds).toEqual([camilleCard.id]);
  expect((await alex.api.getProfile()).completedTradeCount).toBe(1);
  expect((await camille.api.getProfile()).completedTradeCount).toBe(1);
});

test('a message written offline is pending, then sent once', async ({ createUser, openApp }) => {
  const { alex, camille, createOffer } = await createTraders(createUser);
  const { path, route } = await createOffer();
  const page = await openApp(alex, route);
  await expect(getButton(page, /^Votre offre/)).toBeVisible();
  const pendingBadge = page.getByText('En attente', { exact: true });

  await setOffline(page, true);
  await sendMessage(page, 'À samedi');
  await expect(pendingBadge).toBeVisible();
  await camille.api.sendMessage({ path, body: { body: 'Toujours partant ?' } });
  await setOffline(page, false);

  await expect(pendingBadge).toBeHidden();
  await expect(page.getByText('À samedi')).toHaveCount(1);
  await expect(page.getByText('Toujours partant ?')).toHaveCount(1);
  const { items } = await camille.api.listMessages({ path });
  expect(items.map(({ body }) => body)).toEqual([null, 'Toujours partant ?', 'À samedi']);
});

test('an offer written offline is pending, then sent', async ({ createUser, openApp }) => {
  const { alex, camille, camilleCard } = await createTraders(createUser);
  const page = await openApp(alex, '/trades');
  await expect(getMatch(page, camille)).toBeVisible();

  await setOffline(page, true);
  await getMatch(page, camille).click();
  await page.getByRole('checkbox', { name: camilleCard.nameFr }).click();
  await getButton(page, /^Équilibrer avec/).click();
  await getButton(page, 'Envoyer l’offre').click();
  await expect(page.getByText('En attente', { exact: true })).toBeVisible();
  await setOffline(page, false);

  await expect(getButton(page, /^Offre avec Camille.*Envoyée/)).toBeVisible();
});

test('a price above the user’s maximum is flagged', async ({ createUser, openApp }) => {
  const { alex, camille, camilleCard } = await createTraders(createUser);
  const page = await openApp(alex, `/propose/${camille.profile.id}?cardId=${camilleCard.id}`);

  await page.getByRole('radio', { name: 'Je paie' }).click();
  await page.getByRole('textbox', { name: 'Montant' }).fill('500,01');

  await expect(page.getByText(/au-dessus de votre maximum de 500\s€/)).toBeVisible();
});

test('a received link is plain text that can be reported', async ({ createUser, openApp }) => {
  const { alex, camille, createOffer } = await createTraders(createUser);
  const { path, route } = await createOffer();
  await camille.api.sendMessage({ path, body: { body: 'https://paiement.example/ici' } });
  const page = await openApp(alex, route);

  await page.getByText('https://paiement.example/ici').click();
  await getButton(page, 'Signaler ce message').click();
  await page.getByRole('radio', { name: 'Arnaque ou contrefaçon' }).click();
  await getButton(page, 'Envoyer le signalement').click();

  await expect(page.getByText(/la modération va examiner/)).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('a block from a match cancels the offer and can be lifted', async ({
  createUser,
  openApp,
}) => {
  const { alex, camille, createOffer } = await createTraders(createUser);
  const [alexPage, camillePage] = await Promise.all([
    openApp(alex, '/trades'),
    openApp(camille, (await createOffer()).route),
  ]);
  const name = camille.profile.displayName;

  await getButton(alexPage, `Plus d’actions pour ${name}`).click();
  await clickAndConfirm(alexPage, `Bloquer ${name}`);

  await expect(camillePage.getByText(/cet échange n’est plus possible/)).toBeVisible();
  await expect(getMatch(alexPage, camille)).toBeHidden();
  await alexPage.goto('/blocked-users');
  await getButton(alexPage, `Débloquer ${name}`).click();
  await expect(alexPage.getByText('Vous n’avez bloqué personne')).toBeVisible();
});

test('the empty Trade tab leads to Wants', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/trades');

  await getButton(page, 'Mes cartes recherchées').click();

  await expect(page).toHaveURL('/binder?view=wants');
});

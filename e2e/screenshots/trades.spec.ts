import type { Page } from '@playwright/test';

import { answerConfirmation, captureScreen, setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError } from '../support/query-states';
import { closeSheet } from '../support/sheets';
import { createTraders, getButton } from '../support/trades';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `trades-${name}`);
}

test('matches and propose', async ({ getTestLogin, openApp }) => {
  const page = await openApp(getTestLogin('adult'), '/trades');
  await captureWithText(page, 'Camille', 'matches');
  await getButton(page, 'Plus d’actions pour Camille').click();
  await captureWithText(page, 'Bloquer Camille', 'match-menu');
  await getButton(page, 'Signaler ce collectionneur').click();
  await captureWithText(page, 'Harcèlement', 'abuse-report');
  await closeSheet(page);

  await getButton(page, /^Proposer un échange à Camille/).click();
  await captureWithText(page, 'Choisir ces cartes', 'propose');
  await getButton(page, 'Choisir ces cartes').click();
  await page.getByRole('radio', { name: 'Je paie' }).click();
  await page.getByRole('textbox', { name: 'Montant' }).fill('80');
  await page.getByText(/Valeurs indicatives/).scrollIntoViewIfNeeded();
  await captureWithText(page, /Vous payez/, 'propose-cash');
  await page
    .getByRole('heading', { name: 'Vous recevez' })
    .evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'trades-propose-selection');
  await getButton(page, 'Toutes ses cartes à échanger').click();
  await captureWithText(page, 'Recherchée', 'propose-picker');
  await page.getByRole('searchbox').fill('zzzz');
  await captureWithText(page, 'Aucune carte trouvée', 'propose-picker-empty');
});

test('offers in every state', async ({ getTestLogin, openApp }) => {
  const user = getTestLogin('adult');
  const page = await openApp(user, '/trades?view=offers');
  await captureWithText(page, 'Rendez-vous fixé', 'offers');

  for (const offer of (await user.api.listOffers()).items) {
    await page.goto(`/offers/${offer.id}`);
    const name = `offer-${offer.status}-${offer.counterpart?.displayName.toLowerCase()}`;
    await captureWithText(page, /Votre offre|Offre reçue/, name);
    if (offer.status !== 'accepted') continue;
    if (offer.meeting) {
      await getButton(page, /^Voir le détail/).click();
      await captureWithText(page, /Valeurs indicatives/, 'offer-details');
      continue;
    }
    await getButton(page, 'Fixer le rendez-vous').click();
    await captureWithText(page, 'Jouets Bellecour', 'meeting-place');
    await getButton(page, /^Le Repaire des Cartes/).click();
    await captureWithText(page, 'Confirmer le rendez-vous', 'meeting-time');
  }
  await page.goto('/blocked-users');
  await captureWithText(page, 'Débloquer', 'blocked-users');
});

test('offline and refused writes', async ({ createUser, openApp }) => {
  const { alex, camille, camilleCard, createOffer } = await createTraders(createUser);
  const page = await openApp(alex, (await createOffer({ isAccepted: true })).route);
  await expect(page.getByText('Votre offre')).toBeVisible();

  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Votre message' }).fill('À samedi, connard');
  await getButton(page, 'Envoyer le message').click();
  await captureWithText(page, 'En attente', 'message-pending');
  await setOffline(page, false);
  await captureWithText(page, 'Échec', 'message-failed');

  await page.goto('/trades');
  const match = getButton(
    page,
    new RegExp(`^Proposer un échange à ${camille.profile.displayName}`),
  );
  await expect(match).toBeVisible();
  await setOffline(page, true);
  await captureWithText(page, 'Hors ligne', 'matches-offline');
  await match.click();
  await getButton(page, 'Envoyer l’offre').click();
  await captureWithText(page, /Choisissez au moins/, 'propose-invalid');
  await page.getByRole('checkbox', { name: camilleCard.nameFr }).click();
  await getButton(page, /^Équilibrer avec/).click();
  await getButton(page, 'Envoyer l’offre').click();
  await captureWithText(page, /^En attente$/, 'offer-pending');
});

test('empty states', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/trades');
  await captureWithText(page, 'Mes cartes recherchées', 'matches-empty');
  await page.getByRole('tab', { name: 'Offres' }).click();
  await captureWithText(page, 'Aucune offre pour l’instant', 'offers-empty');
  await page.goto('/blocked-users');
  await captureWithText(page, 'Vous n’avez bloqué personne', 'blocked-users-empty');
  await page.goto(`/propose/${crypto.randomUUID()}`);
  await captureWithText(page, 'Collectionneur indisponible', 'propose-unavailable');
  await page.goto(`/offers/${crypto.randomUUID()}`);
  await captureWithText(page, 'Page introuvable', 'offer-not-found');
});

test('wants that nobody nearby has', async ({ createUser, openApp }) => {
  const user = await createUser({ home: { place: { country: 'FR', postcode: '59000' } } });
  const { cards } = await user.api.getSet({ path: { set_id: 'demo2' } });
  const cardId = cards.at(-1)?.id ?? '';
  await user.api.applyBinderChanges({ body: { wants: [{ cardId, terms: {} }] } });
  const page = await openApp(user, '/trades');
  await captureWithText(page, /Personne ne correspond/, 'matches-none');
  await page.goto(`/cards/${cardId}`);
  await page.getByText(/Personne ne propose/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trades-nearby-collectors-none');
});

test('loading and error states', async ({ createUser, openApp, stack }) => {
  // Offers come first, because any other page of the app would cache them.
  const page = await openApp(await createUser(), 'about:blank');
  const id = crypto.randomUUID();
  for (const [name, route, path] of [
    ['offers', '/trades?view=offers', '/{offers,matches}'],
    ['matches', '/trades', '/matches'],
    ['propose', `/propose/${id}`, `/collectors/${id}`],
    ['offer', `/offers/${id}`, `/offers/${id}`],
    ['blocked-users', '/blocked-users', '/blocks'],
  ] as const) {
    const pattern = `${stack.apiUrl}${path}*`;
    await captureLoadingAndError(page, { route, pattern, name: `trades-${name}` });
  }
});

test('a trade with a long name, up to its completion', async ({ createUser, openApp }) => {
  const { alex, camille, createOffer } = await createTraders(createUser, 'Marie-Charlotte Dupuis');
  const { path, route } = await createOffer();
  const otherOffer = await createOffer({ isAccepted: true });
  const camillePage = await openApp(camille, route);
  await getButton(camillePage, 'Accepter').click();
  await captureWithText(camillePage, /déjà promise/, 'offer-copy-reserved');
  await getButton(camillePage, 'Contre-offre').click();
  await captureWithText(camillePage, 'Envoyer la contre-offre', 'counter-offer');
  await camille.api.declineOffer({ path, body: { revisionNumber: 1 } });

  const page = await openApp(alex, '/trades');
  await captureWithText(page, camille.profile.displayName, 'matches-long-name');
  await page.goto(otherOffer.route);
  const body =
    'Je serai devant https://une-adresse-sans-espace.example/chemin/interminable à 15 h.';
  await camille.api.sendMessage({ path: otherOffer.path, body: { body } });
  await page.getByText(body).click();
  await captureWithText(page, 'Signaler ce message', 'message-menu');
  await closeSheet(page);
  await getButton(page, /^Plus d’actions/).click();
  await captureWithText(page, 'Échange terminé', 'offer-menu');
  await Promise.all([answerConfirmation(page, true), getButton(page, 'Échange terminé').click()]);
  await captureWithText(page, /Mettre à jour votre classeur/, 'offer-just-completed');
  await page.goto('/trades?view=offers');
  await captureWithText(page, 'Classeur à mettre à jour', 'offers-long-name');
});

test('nearby collectors of a card', async ({ createUser, openApp }) => {
  const { alex, camilleCard } = await createTraders(createUser);
  const page = await openApp(alex, `/cards/${camilleCard.id}`);
  await page.getByText(/propose(nt)? cette carte/).scrollIntoViewIfNeeded();
  await captureWithText(page, 'Près de chez vous', 'nearby-collectors');
});

test('no meeting place nearby', async ({ createUser, openApp }) => {
  const { alex, createOffer } = await createTraders(createUser);
  const page = await openApp(alex, (await createOffer({ isAccepted: true })).route);
  // Every city of the sample data has a verified store.
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/meeting-places', (route) => route.fulfill({ json: [], headers }));
  await getButton(page, 'Fixer le rendez-vous').click();
  await captureWithText(page, /Aucun lieu vérifié/, 'meeting-empty');
  await getButton(page, 'Faire vérifier un magasin').click();
  await getButton(page, /^Demander la vérification/)
    .first()
    .click();
  await captureWithText(page, /^Demandé$/, 'meeting-request');
});

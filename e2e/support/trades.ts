import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { CardSummary } from '@/api/types.gen';

import type { TestUser } from './fixtures';
import type { NewUser } from './users';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

type CreateUser = (overrides?: NewUser) => Promise<TestUser>;

/** Paris has two verified stores and two others in the sample data. */
const PARIS = { lat: 48.859, lng: 2.38 };
const LATITUDE_DEGREES_PER_200_M = 0.0018;

function buildLine(card: CardSummary) {
  const variant = card.variants[0]?.key ?? '';
  return { cardId: card.id, variant, condition: 'NM', language: 'fr' } as const;
}

async function stockBinder(user: TestUser, offered: CardSummary, wanted: CardSummary) {
  await user.api.applyBinderChanges({
    body: {
      items: [{ ...buildLine(offered), quantityDelta: 1, tradeQuantityDelta: 1 }],
      wants: [{ cardId: wanted.id, terms: { maxPriceEur: '500' } }],
    },
  });
}

/**
 * Two collectors 200 m apart, each with one card for trade that the other wants. Other tests'
 * users live nearby too, so the names are unique.
 */
export async function createTraders(createUser: CreateUser, secondName = 'Camille') {
  const suffix = randomInt(100_000, 1_000_000);
  const nearbyPosition = { ...PARIS, lat: PARIS.lat + LATITUDE_DEGREES_PER_200_M };
  const [alex, camille] = await Promise.all([
    createUser({ displayName: `Alex ${suffix}`, home: { position: PARIS } }),
    createUser({ displayName: `${secondName} ${suffix}`, home: { position: nearbyPosition } }),
  ]);
  const { cards } = await alex.api.getSet({ path: { set_id: 'demo2' } });
  const index = randomInt(cards.length / 2) * 2;
  const [alexCard, camilleCard] = cards.slice(index, index + 2) as [CardSummary, CardSummary];
  await stockBinder(alex, alexCard, camilleCard);
  await stockBinder(camille, camilleCard, alexCard);

  /** Alex proposes the swap. Resolves to the offer's `path` parameter and its route. */
  async function createOffer({ isAccepted = false } = {}) {
    const { id } = await alex.api.createOffer({
      body: {
        recipientId: camille.profile.id,
        give: [{ ...buildLine(alexCard), quantity: 1 }],
        receive: [{ ...buildLine(camilleCard), quantity: 1 }],
      },
    });
    const path = { offer_id: id };
    if (isAccepted) await camille.api.acceptOffer({ path, body: { revisionNumber: 1 } });
    return { path, route: `/offers/${id}` };
  }

  return { alex, camille, alexCard, camilleCard, createOffer };
}

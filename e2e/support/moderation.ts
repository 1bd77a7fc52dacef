import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, type TestUser } from './fixtures';

/** Every test shares the queue, so a name must single out one card. */
export function createUniqueName(prefix: string): string {
  return `${prefix} ${randomInt(100_000, 1_000_000)}`;
}

/** A new active store in Lille, where no other test counts the stores. */
export async function createStore(user: TestUser, moderator: TestUser) {
  const name = createUniqueName('Comptoir');
  const { id, targetId } = await user.api.suggestStore({
    body: { name, kind: 'toy', country: 'FR', street: '3 rue Neuve', postcode: '59000' },
  });
  await moderator.api.decideQueueItem({
    path: { kind: 'correction', item_id: id },
    body: { approved: true },
  });
  return { id: targetId, name };
}

export function getQueueCard(page: Page, ...texts: string[]) {
  const cards = page.getByTestId('queue-card');
  return texts.reduce((locator, hasText) => locator.filter({ hasText }), cards);
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** Presses `buttonName` on the card that contains `texts`, and waits until it leaves the queue. */
export async function approveCard(page: Page, buttonName: string, ...texts: string[]) {
  const card = getQueueCard(page, ...texts);
  await card.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(card).toHaveCount(0);
}

export function suspendUser(moderator: TestUser, user: TestUser, reason: string) {
  return moderator.api.addRestriction({
    path: { restriction_type: 'account', target_id: user.profile.id },
    body: { reason },
  });
}

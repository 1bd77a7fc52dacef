import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { readSignInCode } from './mailbox';
import type { Stack } from './stack';

export const createEmail = () => `camille.${randomUUID().slice(0, 8)}@example.com`;

export const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

/** From the welcome step, types the birth year that gives `age` and does not submit it. */
export async function enterAge(page: Page, age: number): Promise<void> {
  await clickButton(page, 'Commencer');
  await page.getByLabel('Année de naissance').fill(String(new Date().getFullYear() - age));
}

export async function submitAge(page: Page, age: number): Promise<void> {
  await enterAge(page, age);
  await clickButton(page, 'Continuer');
}

export async function enterPostcode(page: Page, postcode: string): Promise<void> {
  await page.getByLabel('Code postal', { exact: true }).fill(postcode);
  await expect(page.getByText('Zone floutée')).toBeVisible();
}

/** From the location step, with a home chosen. */
export async function finishOnboarding(page: Page): Promise<void> {
  await clickButton(page, 'Continuer');
  await clickButton(page, 'Activer les notifications');
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Adresse e-mail').fill(email);
  await clickButton(page, 'Recevoir un code');
  await expect(page.getByLabel('Code à six chiffres')).toBeVisible();
}

export async function enterCode(page: Page, stack: Stack, email: string): Promise<void> {
  await page.getByLabel('Code à six chiffres').fill(readSignInCode(stack.mailDirectory, email));
}

export async function enterIncorrectCode(page: Page, stack: Stack, email: string): Promise<void> {
  const code = readSignInCode(stack.mailDirectory, email) === '000000' ? '111111' : '000000';
  await page.getByLabel('Code à six chiffres').fill(code);
}

export async function verifyEmail(page: Page, stack: Stack, email = createEmail()): Promise<void> {
  await requestCode(page, email);
  await enterCode(page, stack, email);
}

/** Submits the last step, and resolves to the profile that the server created. */
export async function submitDisplayName(page: Page, displayName = 'Camille') {
  await page.getByLabel('Pseudo', { exact: true }).fill(displayName);
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/auth/registration') && candidate.status() === 201,
  );
  await clickButton(page, 'Créer mon compte');
  return (await (await response).json()).user;
}

export const getReportButton = (page: Page) =>
  page.getByRole('tablist').getByRole('button', { name: 'Signaler' });

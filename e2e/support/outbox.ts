import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Queues a write from the alert settings screen, and waits until it is stored. */
export async function queueSettingsChange(page: Page, switchName: RegExp): Promise<void> {
  await page.getByRole('switch', { name: switchName }).click();
  await expect(page.getByText('En attente', { exact: true })).toBeVisible();
}

/** Answers the next change of alert settings with a 429. */
export async function refuseNextSettingsChange(page: Page): Promise<void> {
  let hasRefused = false;
  await page.route('**/me/alert-settings', (route) => {
    if (hasRefused || route.request().method() !== 'PUT') return route.fallback();
    hasRefused = true;
    return route.fulfill({
      status: 429,
      json: { code: 'rate_limited', message: '', details: { retryAfterSeconds: 600 } },
    });
  });
}

import type { Page } from '@playwright/test';

import { captureScreen } from './device';
import { expect } from './fixtures';

const headers = { 'Access-Control-Allow-Origin': '*' };

/** Opens `route` while the requests that match `pattern` hang, then fails them. */
export async function captureLoadingAndError(
  page: Page,
  { route, pattern, name }: { route: string; pattern: string; name: string },
): Promise<void> {
  let startFailing = () => {};
  const failure = new Promise<void>((resolve) => (startFailing = resolve));
  await page.route(pattern, (request) =>
    failure.then(() => request.fulfill({ status: 500, headers })),
  );

  await page.goto(route);
  await expect(page.getByRole('progressbar', { name: 'Chargement' })).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  startFailing();
  await expect(page.getByRole('button', { name: 'Réessayer' })).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unroute(pattern);
}

import path from 'node:path';

import { expect, type BrowserContext, type Page } from '@playwright/test';

import {
  API_URL_KEY,
  CAMERA_PERMISSION_KEY,
  FONT_SCALE_KEY,
  NOTIFICATION_PERMISSION_KEY,
  PUSH_AVAILABILITY_KEY,
} from '../../dev/browser-controls';
import { ROOT_DIRECTORY } from '../../dev/runner/process-group';

import { findAccessibilityViolations } from './accessibility';

const OFFLINE_KEY = 'dev.offline';
export const DEFAULT_FONT_SCALE = Number(process.env.FONT_SCALE || 1);

export interface DeviceOptions {
  notificationPermission?: 'granted' | 'denied' | 'undetermined';
  pushAvailability?: 'available' | 'unavailable';
  cameraPermission?: 'granted' | 'denied';
  /** The system's text size. */
  fontScale?: number;
  /** Grants the location permission, at this position. */
  position?: { lat: number; lng: number };
  /** Further initial localStorage entries. */
  storage?: Record<string, string>;
}

export async function prepareDevice(
  context: BrowserContext,
  apiUrl: string,
  options: DeviceOptions,
): Promise<void> {
  const entries = Object.entries({
    [API_URL_KEY]: apiUrl,
    [NOTIFICATION_PERMISSION_KEY]: options.notificationPermission ?? 'granted',
    [PUSH_AVAILABILITY_KEY]: options.pushAvailability ?? 'available',
    [CAMERA_PERMISSION_KEY]: options.cameraPermission ?? 'granted',
    [FONT_SCALE_KEY]: String(options.fontScale ?? 1),
    ...options.storage,
  });
  await context.addInitScript(
    ({ entries, offlineKey }) => {
      if (location.protocol !== 'http:') return;
      // Only on the first load, so that a reload keeps what the app has changed since.
      if (localStorage.length === 0) entries.forEach((entry) => localStorage.setItem(...entry));
      Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem(offlineKey) });
    },
    { entries, offlineKey: OFFLINE_KEY },
  );

  if (options.position) {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({
      latitude: options.position.lat,
      longitude: options.position.lng,
    });
  }
}

/** Airplane mode. The app's own files still load, so `page.reload()` is a cold start offline. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const apiPattern = `${await page.evaluate((key) => localStorage.getItem(key), API_URL_KEY)}/**`;
  if (isOffline) await page.context().route(apiPattern, (route) => route.abort());
  else await page.context().unroute(apiPattern);

  await page.evaluate(
    ({ isOffline, offlineKey }) => {
      localStorage.setItem(offlineKey, isOffline ? 'true' : '');
      window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
    },
    { isOffline, offlineKey: OFFLINE_KEY },
  );
}

/** Answers the next confirmation dialog, and resolves to its text. Call it before the tap. */
export async function answerConfirmation(page: Page, isConfirmed: boolean): Promise<string> {
  const dialog = await page.waitForEvent('dialog');
  await (isConfirmed ? dialog.accept() : dialog.dismiss());
  return dialog.message();
}

/**
 * Saves `screenshots/<width>[-font-<scale>]/<name>.png` once two consecutive frames are identical.
 * An accessibility violation fails the test at its end, so the later screens are still saved.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const scaleSuffix = DEFAULT_FONT_SCALE === 1 ? '' : `-font-${DEFAULT_FONT_SCALE}`;
  const directoryName = `${page.viewportSize()?.width}${scaleSuffix}`;
  const filePath = path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${name}.png`);
  await expect(page.locator('#root')).not.toBeEmpty();

  // A skeleton never stops pulsing, so the number of attempts is bounded.
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < 6; attempt++) {
    await page.waitForTimeout(200);
    const image = await page.screenshot({ path: filePath });
    if (previousImage?.equals(image)) break;
    previousImage = image;
  }
  expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
}

/** Call before an offline reload. The app saves its query cache at most once a second. */
export async function waitForCacheSave(page: Page): Promise<void> {
  // The page's own timer, so that a busy machine delays this wait as much as the save.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 2_000)));
}

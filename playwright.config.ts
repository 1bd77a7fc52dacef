import { existsSync } from 'node:fs';

import { defineConfig } from '@playwright/test';
import which from 'which';

if (existsSync('.env')) process.loadEnvFile('.env');

const executablePath =
  process.env.CHROMIUM_PATH ||
  which.sync('chromium', { nothrow: true }) ||
  which.sync('chromium-browser', { nothrow: true }) ||
  undefined;

const DISABLED_CHROMIUM_FEATURES = [
  // Desktop Chromium preloads its address bar's popups for every context, which costs seconds of CPU.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's own, so these are repeated from its list.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

const screenWidth = Number(process.env.SCREEN_WIDTH || 390);
// A narrow phone is also a short one.
const screenHeight = screenWidth < 360 ? 640 : 844;

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: screenWidth, height: screenHeight },
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});

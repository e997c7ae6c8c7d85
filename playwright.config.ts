import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

const DISABLED_FEATURES = [
  // Each of these starts a renderer for every test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // The flag replaces Playwright's own, which disables these.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

// The tests run on the production build: run `npm run build` first.
export default defineConfig({
  testDir: 'apps',
  projects: [
    { name: 'browser', testMatch: '**/e2e/*.spec.ts' },
    { name: 'nginx', testMatch: '**/e2e/hosting/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/e2e/docs/*.spec.ts' },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_FEATURES.join()}`],
    },
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    permissions: [],
    serviceWorkers: 'block',
  },
});

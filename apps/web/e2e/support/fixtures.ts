import { test as base, expect } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startService } from '../../../../dev/productionService';

export { expect };

/** The browser itself logs each request that fails for lack of a network. */
export const OFFLINE_ERRORS =
  /net::ERR_(INTERNET_DISCONNECTED|CONNECTION_REFUSED|FAILED)/;

export const test = base.extend({
  /** A RegExp for the console errors that a test provokes. Any other error fails it. */
  expectedErrors: [undefined, { option: true }],

  workerDirectory: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, use) => {
      const directory = mkdtempSync(path.join(tmpdir(), 'boothwalk-'));
      await use(directory);
      rmSync(directory, { recursive: true, force: true });
    },
    { scope: 'worker' },
  ],

  /** For tests that publish nothing. */
  sharedService: [
    async ({ workerDirectory }, use) => {
      const service = await startService(
        path.join(workerDirectory, 'shared.db'),
      );
      await use(service);
      await service.stopService();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ sharedService }, use) => use(sharedService.guideUrl),

  watchConsole: async ({ expectedErrors }, use) => {
    const errors = [];
    await use(context => {
      context.on('weberror', webError => errors.push(String(webError.error())));
      context.on(
        'console',
        message => message.type() === 'error' && errors.push(message.text()),
      );
    });
    expect(errors.filter(error => !expectedErrors?.test(error))).toEqual([]);
  },

  context: async ({ context, watchConsole }, use) => {
    watchConsole(context);
    await use(context);
  },

  /** Opens a page in another browser profile. */
  openOtherBrowser: async ({ browser, watchConsole }, use) => {
    const contexts = [];
    await use(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchConsole(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

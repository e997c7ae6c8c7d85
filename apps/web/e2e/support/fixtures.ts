import { test as base, expect } from '@playwright/test';
import { preview } from 'vite';

export { expect };

export const test = base.extend({
  /** A RegExp for the console errors that a test provokes. Any other error fails it. */
  expectedErrors: [undefined, { option: true }],

  guideUrl: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await preview({
        root: 'apps/web',
        configFile: false,
        preview: { host: '127.0.0.1', port: 0 },
      });
      await use(server.resolvedUrls.local[0]);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ guideUrl }, use) => use(guideUrl),

  context: async ({ context, expectedErrors }, use) => {
    const errors = collectConsoleErrors(context);
    await use(context);
    expect(errors.filter(error => !expectedErrors?.test(error))).toEqual([]);
  },
});

export function collectConsoleErrors(context) {
  const errors = [];
  context.on('weberror', webError => errors.push(String(webError.error())));
  context.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Answers the content requests of `page` with `bundle`, whose version must exceed 1. */
export async function serveBundle(page, { timeZone, ...bundle }) {
  const manifest = {
    version: bundle.version,
    bundleUrl: `bundles/${bundle.version}.json`,
    timeZone,
  };
  await page.route('**/content/manifest.json', route =>
    route.fulfill({ json: manifest }),
  );
  await page.route('**/content/bundles/*', route =>
    route.fulfill({ json: bundle }),
  );
}

import { cpSync } from 'node:fs';
import path from 'node:path';
import {
  addTestAccount,
  startService,
} from '../../../../dev/productionService';
import { TEST_LOGIN } from '../../../../dev/testLogin';
import { test as base, expect } from '../../../web/e2e/support/fixtures';

export { expect };

export const LAPTOP = {
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
};

/** Each test gets its own service and database. `page` is the desk. */
export const test = base.extend({
  templateDirectory: [
    async ({ workerDirectory }, use) => {
      const directory = path.join(workerDirectory, 'template');
      addTestAccount(path.join(directory, 'content.db'));
      await use(directory);
    },
    { scope: 'worker' },
  ],

  service: async ({ templateDirectory, workerDirectory }, use) => {
    const directory = path.join(workerDirectory, crypto.randomUUID());
    cpSync(templateDirectory, directory, { recursive: true });
    const service = await startService(path.join(directory, 'content.db'));
    await use(service);
    await service.stopService();
  },

  baseURL: ({ service }, use) => use(service.deskUrl),

  guide: async ({ service, openOtherBrowser }, use) => {
    await use(
      await openOtherBrowser({
        baseURL: service.guideUrl,
        viewport: { width: 390, height: 844 },
      }),
    );
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function submitForm(page, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await getButton(page, buttonName).click();
}

export function submitSignIn(page) {
  return submitForm(
    page,
    { Username: TEST_LOGIN.username, Password: TEST_LOGIN.password },
    'Sign in',
  );
}

export async function signIn(page, pagePath = '/') {
  await page.goto(pagePath);
  await submitSignIn(page);
  await expect(getButton(page, 'Sign out')).toBeVisible();
}

export function expectToast(page, text) {
  return expect(page.getByRole('status')).toContainText(text);
}

/** Brings an open guide to the foreground, which makes it check for an update. */
export function foregroundGuide(guide) {
  return guide.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

export function uploadSheets(page, textsByName) {
  const files = Object.entries(textsByName).map(([name, text]) => ({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  }));
  return page.locator('input[type=file]').setInputFiles(files);
}

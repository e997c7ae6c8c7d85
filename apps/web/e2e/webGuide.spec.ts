import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runContentCommand } from '../../../dev/productionService';
import { expect, OFFLINE_ERRORS, test } from './support/fixtures';
import {
  findFoodRow,
  getVisibleText,
  installOffline,
  SAMPLE_BUNDLE,
} from './support/guide';
import { startStaticHost } from './support/scriptedHost';

const {
  menuItems: [item],
  booths: [booth],
  events: [event],
} = SAMPLE_BUNDLE;

test.use({ serviceWorkers: 'allow', expectedErrors: OFFLINE_ERRORS });

test('after one visit, every screen opens offline from its own URL', async ({
  page,
}) => {
  await installOffline(page);
  const textsByPath = {
    [`/food/${item.id}`]: item.name,
    [`/booths/${booth.id}`]: booth.orgName,
    [`/schedule/${event.id}`]: event.description,
    '/favorites': 'Star food to build your plan.',
    '/map': 'Foundry Street',
    '/schedule': 'All stages',
    '/rides': 'Add rider height.',
    '/more': 'Half pot',
  };
  for (const [screenPath, text] of Object.entries(textsByPath)) {
    await page.goto(screenPath);
    await expect(getVisibleText(page, text).first()).toBeVisible();
  }
});

test('the service worker never answers for the manifest', async ({ page }) => {
  await installOffline(page, '/more');
  await page.reload();
  await page.getByText('Check for updates').click();
  await expect(page.getByTestId('data-status')).toContainText(
    'Offline copy from',
  );
  await expect(page.goto('/content/manifest.json')).rejects.toThrow(
    OFFLINE_ERRORS,
  );
});

test('a first visit works from the shipped copy while the content service is down', async ({
  page,
  context,
}) => {
  await context.route('**/content/**', route => route.abort());
  await page.goto('/');
  await expect(await findFoodRow(page, 'Corn Dog')).toContainText('8 booths');
});

test('the web manifest is installable', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send(
    'Page.getInstallabilityErrors',
  );
  // A test's browser profile is always incognito.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ).toEqual([]);
  expect(
    JSON.parse((await session.send('Page.getAppManifest')).data),
  ).toMatchObject({ name: 'Boothwalk', display: 'standalone' });
});

test('on a static export, a new build arrives without losing stars', async ({
  page,
  workerDirectory,
}) => {
  const siteDirectory = path.join(workerDirectory, 'site');
  runContentCommand(path.join(workerDirectory, 'static.db'), [
    'export-static',
    siteDirectory,
  ]);
  const host = await startStaticHost(siteDirectory);
  await page.goto(host.url);
  await (
    await findFoodRow(page, 'Burnt Ends')
  )
    .getByTestId('food-row-star')
    .click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  for (const [fileName, pattern, replacement] of [
    ['index.html', '<body>', '<body data-build="next">'],
    ['sw.js', /(url:"index.html",revision:")/, '$1next'],
  ]) {
    const filePath = path.join(siteDirectory, fileName);
    writeFileSync(
      filePath,
      readFileSync(filePath, 'utf8').replace(pattern, replacement),
    );
  }
  await page.evaluate(async () =>
    (await navigator.serviceWorker.ready).update(),
  );
  await expect(async () => {
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-build', 'next', {
      timeout: 1000,
    });
  }).toPass({ timeout: 20_000 });

  await expect(page.getByTestId('open-favorites')).toHaveAccessibleName(
    'Favorites, 1',
  );
  await page.getByTestId('tab-more').click();
  await expect(page.getByTestId('data-status')).toContainText('Updated');
  await host.stopHost();
});

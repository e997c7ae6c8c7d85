import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { ROOT_DIRECTORY } from '../../../../dev/productionService';

export const SAMPLE_BUNDLE = JSON.parse(
  readFileSync(path.join(ROOT_DIRECTORY, 'festival/bundle.json'), 'utf8'),
);

/** Thursday at 6:40 PM in Chicago. */
export const FESTIVAL_EVENING = '2027-10-07T23:40:00Z';

/** Answers the page's content requests with `bundle`. Its time zone goes only in the manifest. */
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

/** Moves the page's clock, which keeps running. */
export function setDeviceTime(page, timestamp) {
  return page.addInitScript(
    offsetMs => {
      const getRealTime = Date.now;
      Date.now = () => getRealTime() + offsetMs;
    },
    Date.parse(timestamp) - Date.now(),
  );
}

export function seedFavorites(page, offeringIds) {
  const favorites = offeringIds.map(id => ({
    id,
    offeringId: id,
    createdAt: FESTIVAL_EVENING,
  }));
  return page.addInitScript(
    json => (localStorage['boothwalk.favorites'] ??= json),
    JSON.stringify(favorites),
  );
}

/** Screens of other tabs stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function findFoodRow(page, name) {
  await page.getByTestId('food-search').fill(name);
  const row = page
    .getByTestId('food-row')
    .filter({ has: page.getByText(name, { exact: true }) });
  await expect(row).toBeVisible();
  return row;
}

export async function saveHeight(page, text) {
  await page.getByTestId('height-banner').click();
  await page.getByTestId('height-input').fill(text);
  await page.getByTestId('height-save').click();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function expectCenteredOnMap(page, locator) {
  await expect(async () => {
    const [target, view] = [
      await getCenter(locator),
      await getCenter(page.getByTestId('map-view')),
    ];
    expect(Math.hypot(target.x - view.x, target.y - view.y)).toBeLessThan(2);
  }).toPass({ timeout: 10_000 });
}

/** Recycled rows are not always in order in the page, so they are read from top to bottom. */
export function readRowTexts(locator) {
  return locator.evaluateAll(rows =>
    rows
      .sort(
        (left, right) =>
          left.getBoundingClientRect().top - right.getBoundingClientRect().top,
      )
      .map(row => row.innerText),
  );
}

export async function readQrCode(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export async function installOffline(page, url = '/') {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

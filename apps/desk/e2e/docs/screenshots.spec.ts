import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../../dev/productionService';
import {
  FESTIVAL_EVENING,
  getVisibleText,
  SAMPLE_BUNDLE,
  saveHeight,
  seedFavorites,
  setDeviceTime,
} from '../../../web/e2e/support/guide';
import { expect, LAPTOP, signIn, test } from '../support/fixtures';

const PLAN_ITEM_NAMES = ['Elote', 'Corn Dog', 'Burnt Ends', 'Pistachio Gelato'];

async function saveScreenshot(page, name, readyLocator) {
  await expect(readyLocator.first()).toBeVisible();
  await page.mouse.move(0, 0);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'docs/screenshots', `${name}.png`),
  });
}

test.use(LAPTOP);

test('retakes the manual’s screenshots', async ({
  page,
  service,
  openOtherBrowser,
}) => {
  const guide = await openOtherBrowser({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    permissions: ['geolocation'],
    geolocation: { latitude: 38.412, longitude: -87.7604 },
  });
  const itemIds = SAMPLE_BUNDLE.menuItems
    .filter(item => PLAN_ITEM_NAMES.includes(item.name))
    .map(({ id }) => id);
  await seedFavorites(
    guide,
    itemIds.map(
      id => SAMPLE_BUNDLE.offerings.findLast(({ itemId }) => itemId === id).id,
    ),
  );
  await setDeviceTime(guide, FESTIVAL_EVENING);

  await guide.goto(service.guideUrl);
  await guide.getByTestId('food-search').fill('corn');
  await saveScreenshot(guide, 'food', getVisibleText(guide, 'Corn Dog'));
  await guide.getByTestId('open-favorites').click();
  await saveScreenshot(guide, 'plan', guide.getByTestId('plan-stop'));
  await guide.getByTestId('tab-map').click();
  await saveScreenshot(guide, 'map', guide.getByTestId('map-position'));
  await guide.emulateMedia({ colorScheme: 'dark' });
  await guide.getByTestId('tab-rides').click();
  await saveHeight(guide, '44');
  await saveScreenshot(guide, 'rides', getVisibleText(guide, 'Can ride'));

  await signIn(page, '/plan');
  await saveScreenshot(
    page,
    'desk-plan',
    getVisibleText(page, 'Foundry Street'),
  );
  await page.setViewportSize({ width: 390, height: 800 });
  await page.goto('/');
  await saveScreenshot(page, 'desk-today', page.getByLabel('New total'));
});

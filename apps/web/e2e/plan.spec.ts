import { dragFingers } from '../../../dev/touchInput';
import { expect, OFFLINE_ERRORS, test } from './support/fixtures';
import {
  getCenter,
  getVisibleText,
  installOffline,
  readQrCode,
  SAMPLE_BUNDLE,
  seedFavorites,
} from './support/guide';

const OFFERING_IDS = SAMPLE_BUNDLE.offerings
  .filter((_offering, index) => index % 20 === 0)
  .map(({ id }) => id);

test('a swipe deletes a favorite, and Undo brings it back', async ({
  page,
}) => {
  await seedFavorites(page, OFFERING_IDS.slice(0, 2));
  await page.goto('/favorites');
  const rows = page.getByTestId('favorite-row');
  await expect(rows).toHaveCount(2);
  const { y } = await getCenter(rows.first());
  await dragFingers(page, [
    [
      { x: 300, y },
      { x: 120, y },
    ],
  ]);
  await expect(rows).toHaveCount(1);
  await getVisibleText(page, 'Undo').click();
  await expect(rows).toHaveCount(2);
});

test('the plan’s stops are numbered on the map', async ({ page }) => {
  await seedFavorites(page, [
    OFFERING_IDS[30],
    OFFERING_IDS[2],
    OFFERING_IDS[15],
  ]);
  await page.goto('/favorites');
  await getVisibleText(page, 'Show on map').click();
  await expect(page.getByTestId('map-stop')).toHaveText(['1', '2', '3']);
});

test('without a share sheet, the link is copied', async ({
  page,
  context,
  baseURL,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await seedFavorites(page, [OFFERING_IDS[0]]);
  await page.goto('/favorites');
  await getVisibleText(page, 'Share').click();
  await page.getByText('Send a link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${baseURL}/plan#1.${OFFERING_IDS[0]}.`,
  );
});

test.describe('between two offline browsers', () => {
  test.use({ serviceWorkers: 'allow', expectedErrors: OFFLINE_ERRORS });

  test('40 favorites travel by QR code, and add to the receiver’s own once', async ({
    page,
    openOtherBrowser,
  }) => {
    const receiver = await openOtherBrowser();
    await seedFavorites(page, OFFERING_IDS.slice(0, 40));
    await seedFavorites(receiver, OFFERING_IDS.slice(39, 41));
    await installOffline(page);
    await installOffline(receiver);

    await page.getByTestId('open-favorites').click();
    await getVisibleText(page, 'Share').click();
    const link = await readQrCode(page.getByTestId('plan-qr-code'));
    await receiver.goto(link);
    await receiver.getByText('Add 39 items to my plan').click();
    await expect(receiver).toHaveURL('/favorites');

    await receiver.goto(link);
    await expect(
      receiver.getByText('All of this is already in your plan.'),
    ).toBeVisible();
    await receiver.getByTestId('go-back').click();
    await expect(receiver.getByTestId('open-favorites')).toHaveAccessibleName(
      'Favorites, 41',
    );
  });
});

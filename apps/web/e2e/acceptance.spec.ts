import { createTestBundle } from '../../shared/test/createTestBundle';
import { expect, OFFLINE_ERRORS, test } from './support/fixtures';
import {
  expectCenteredOnMap,
  findFoodRow,
  getCenter,
  getVisibleText,
  readRowTexts,
  SAMPLE_BUNDLE,
  saveHeight,
  seedFavorites,
  setDeviceTime,
} from './support/guide';
import { startScriptedHost } from './support/scriptedHost';

const BUNDLES = {
  'the sample festival': SAMPLE_BUNDLE,
  'a bundle with only the required keys': createTestBundle({ version: 2 }),
};

for (const [bundleName, bundle] of Object.entries(BUNDLES)) {
  test.describe(bundleName, () => {
    const [firstEvent] = bundle.events;
    const wheel = bundle.rides.find(
      ride => ride.minAloneIn === 48 && ride.minWithAdultIn === 36,
    );
    let host;

    test.use({ timezoneId: 'Asia/Tokyo' });

    test.beforeEach(async ({ page }) => {
      host = await startScriptedHost(bundle);
      await setDeviceTime(page, '2027-10-04T14:30:00Z');
    });
    test.afterEach(() => host.stopHost());

    /** Waits until the first check has stored the bundle, so that a reload starts from it. */
    async function openTab(page, tab) {
      await page.goto(`${host.url}/more`);
      await expect(page.getByTestId('data-status')).toContainText('Updated');
      await page.getByTestId(`tab-${tab}`).click();
    }

    test.describe('in airplane mode', () => {
      test.use({ serviceWorkers: 'allow', expectedErrors: OFFLINE_ERRORS });

      test('1: "corn" lists booth number, side and distance from the center', async ({
        page,
        context,
      }) => {
        await openTab(page, 'food');
        await page.waitForFunction(() => navigator.serviceWorker.controller);
        await context.setOffline(true);
        await page.goto(host.url);
        await page.getByTestId('food-search').fill('corn');
        await expect
          .poll(
            async () => (await readRowTexts(page.getByTestId('food-row')))[0],
          )
          .toMatch(/corn.*Booth \d+ · (North|South) side · \d+ ft/is);
        await expect(
          getVisibleText(page, 'Distances from festival center'),
        ).toBeVisible();
      });
    });

    test('2: Favorites starts with its empty state', async ({ page }) => {
      await openTab(page, 'food');
      await page.getByTestId('open-favorites').click();
      await expect(
        page.getByText('Star food to build your plan.'),
      ).toBeVisible();
    });

    test('3: starring the second of three booths lists the item under that booth only', async ({
      page,
    }) => {
      const item = bundle.menuItems.find(
        ({ id }) =>
          bundle.offerings.filter(({ itemId }) => itemId === id).length === 3,
      );
      await openTab(page, 'food');
      await (
        await findFoodRow(page, item.name)
      )
        .getByTestId('food-row-star')
        .click();
      await expect(page.getByTestId('offering-card')).toHaveCount(3);
      const secondCard = page.getByTestId('offering-card').nth(1);
      const [boothLine] = (await secondCard.innerText()).match(
        /Booth \d+ · \w+ side/,
      );
      await secondCard.getByTestId('offering-star').click();
      await page.getByTestId('go-back').click();
      await page.getByTestId('open-favorites').click();
      await expect(page.getByTestId('plan-stop')).toHaveText([
        new RegExp(`${boothLine}.*${item.name}`),
      ]);
    });

    test('4: favorites at walk order 7, 2 and 5 appear as 2, 5, 7', async ({
      page,
    }) => {
      const findBooth = walkOrder =>
        bundle.booths.find(booth => booth.walkOrder === walkOrder);
      await seedFavorites(
        page,
        [7, 2, 5].map(
          order =>
            bundle.offerings.find(
              ({ boothId }) => boothId === findBooth(order).id,
            ).id,
        ),
      );
      await openTab(page, 'food');
      await page.getByTestId('open-favorites').click();
      await expect(page.getByTestId('plan-stop')).toContainText(
        [2, 5, 7].map(order => findBooth(order).orgName),
      );
    });

    test('5: near the east end, Restrooms highlights them all and centers on the nearest', async ({
      page,
      context,
    }) => {
      const restrooms = bundle.mapFeatures
        .filter(({ kind }) => kind === 'restroom')
        .sort((left, right) => left.lng - right.lng);
      await context.grantPermissions(['geolocation']);
      await context.setGeolocation({
        latitude: bundle.festivalCenter.lat,
        longitude: bundle.bounds.east - 0.0005,
      });
      await openTab(page, 'map');
      await expect(page.getByTestId('map-position')).toBeVisible();
      await page.getByTestId('map-chip-restroom').click();
      await expectCenteredOnMap(
        page,
        page.getByTestId(`map-marker-${restrooms.at(-1).id}`),
      );
      await page.getByLabel('Whole street').click();
      await expect(page.getByTestId('map-highlight-restroom')).toHaveCount(
        restrooms.length,
      );
    });

    test('6: 44 in reads "With adult", and 50 in reads "Can ride" on every screen', async ({
      page,
    }) => {
      await openTab(page, 'rides');
      await page.goto(`${host.url}/rides?rideId=${wheel.id}`);
      const row = page.getByTestId('ride-row').filter({ hasText: wheel.name });
      await saveHeight(page, '44');
      await expect(row).toContainText('With adult');
      await saveHeight(page, '50');
      await expect(row).toContainText('Can ride');

      await row.click();
      const marker = page.getByTestId(`map-marker-${wheel.featureId}`);
      await expectCenteredOnMap(page, marker);
      const { x, y } = await getCenter(marker);
      await page.touchscreen.tap(x, y);
      await expect(page.getByTestId('marker-sheet')).toContainText('Can ride');
    });

    test('7: 110 in shows the message and keeps the previous height', async ({
      page,
    }) => {
      await openTab(page, 'rides');
      await saveHeight(page, '44');
      await saveHeight(page, '110');
      await expect(
        page.getByText('Enter a height between 20 and 96 inches.'),
      ).toBeVisible();
      await page.reload();
      await expect(page.getByTestId('height-banner')).toHaveText(
        'Rider 44 in · edit',
      );
    });

    test('8: reopening after a publish shows the new time and status', async ({
      page,
    }) => {
      await openTab(page, 'schedule');
      const events = [{ ...firstEvent, startAt: '2027-10-04T15:45:00Z' }];
      host.publishBundle({
        ...bundle,
        version: bundle.version + 1,
        publishedAt: '2027-10-04T14:14:00Z',
        events,
      });
      await page.reload();
      await expect(page.getByTestId('event-row')).toContainText([
        `10:45 AM${firstEvent.title}`,
      ]);
      await page.getByTestId('tab-more').click();
      await expect(page.getByTestId('data-status')).toHaveText(
        'Updated 9:14 AM · offline copy',
      );
    });

    test('9: malformed JSON leaves the old data in place', async ({ page }) => {
      await openTab(page, 'more');
      host.publishBundle(
        { ...bundle, version: bundle.version + 1 },
        '{"version": ',
      );
      await page.getByText('Check for updates').click();
      await expect(page.getByTestId('data-status')).toHaveText(
        'Offline copy from 9:30 AM',
      );
      await page.goto(`${host.url}/schedule`);
      await expect(
        page.getByTestId('event-row').filter({ hasText: firstEvent.title }),
      ).toBeVisible();
    });

    test('10: before sales open, the half pot says when, with its rules', async ({
      page,
    }) => {
      await openTab(page, 'more');
      await expect(
        page.getByText('Sales open at 10:00 AM', { exact: true }),
      ).toBeVisible();
      await expect(page.getByText(bundle.halfPot.rulesText)).toBeInViewport();
    });

    test('11: an event shows its time, stage and description, and "Stage" opens the map there', async ({
      page,
    }) => {
      await openTab(page, 'schedule');
      await page
        .getByTestId('event-row')
        .filter({ hasText: firstEvent.title })
        .click();
      await expect(page.getByTestId('event-detail')).toContainText(
        /(11:00 AM – 11:30 AM|7:00 PM – 8:00 PM)StageMain Stage/,
      );
      await expect(page.getByText(firstEvent.description)).toBeVisible();
      await getVisibleText(page, 'Stage').click();
      await expectCenteredOnMap(
        page,
        page.getByTestId(`map-marker-${firstEvent.stageId}`),
      );
    });

    test('12: the price sort puts items without a price last', async ({
      page,
    }) => {
      await openTab(page, 'food');
      await getVisibleText(page, 'Price').click();
      await expect(async () => {
        await page
          .getByTestId('food-list')
          .evaluate(list =>
            list.scrollTo({ y: list.scrollHeight, animated: false }),
          );
        const areUnpriced = (
          await readRowTexts(page.getByTestId('food-row'))
        ).map(text => text.includes('Price at booth'));
        expect(areUnpriced.join()).toMatch(/^(false,)+(true,?)+$/);
      }).toPass({ timeout: 10_000 });
    });
  });
}

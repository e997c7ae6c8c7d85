import { expect } from '@playwright/test';
import { encodePlan } from '../../../shared/domain/walk/planLink';
import {
  expectCenteredOnMap,
  FESTIVAL_EVENING,
  findFoodRow,
  getCenter,
  getVisibleText,
  SAMPLE_BUNDLE,
  saveHeight,
  seedFavorites,
  serveBundle,
  setDeviceTime,
} from './guide';

/** The sample on a day when everything happens. */
function createEventfulBundle() {
  const bundle = structuredClone({
    ...SAMPLE_BUNDLE,
    version: 2,
    publishedAt: FESTIVAL_EVENING,
  });
  const cornDog = bundle.menuItems.find(item => item.name === 'Corn Dog');
  const cornDogs = bundle.offerings.filter(
    offering => offering.itemId === cornDog.id,
  );
  cornDogs[0].soldOut = true;
  bundle.events.find(
    event => event.title === 'Clean Comedy Showcase',
  ).cancelled = true;
  bundle.events.find(
    event => event.title === 'Reptile Roadshow',
  ).originalStartAt = '2027-10-07T22:00:00Z';
  bundle.halfPot.totalCents = 184_231_000;
  bundle.retiredOfferings = [
    {
      id: 'gone',
      itemName: 'Fried Butter',
      boothNumber: '112C',
      orgName: 'Rowing Club',
    },
  ];
  bundle.notices = [
    {
      id: 'storm',
      text: 'Rides closed for lightning',
      expiresAt: '2027-10-08T01:00:00Z',
    },
  ];
  return {
    bundle,
    offeringIds: [
      cornDogs[0].id,
      cornDogs[3].id,
      bundle.offerings.at(-1).id,
      'gone',
    ],
  };
}

/** Opens every screen and sheet of the guide in turn, and calls `inspect` with each one's name. */
export async function tourGuide(page, inspect) {
  const { bundle, offeringIds } = createEventfulBundle();
  await serveBundle(page, bundle);
  await setDeviceTime(page, FESTIVAL_EVENING);
  await seedFavorites(page, offeringIds);

  async function inspectWhenShown(stateName, locator) {
    await expect(locator.first()).toBeVisible();
    await inspect(stateName);
  }
  async function inspectSheet(stateName) {
    await page.getByLabel('Close', { exact: true }).click({ trial: true });
    await inspect(stateName);
    await page.getByLabel('Close', { exact: true }).click();
  }

  await page.goto('/');
  await inspectWhenShown(
    'Food with a notice',
    page.getByTestId('notice-banner'),
  );
  await page.getByLabel('Dismiss notice').click();
  await getVisibleText(page, 'Filters').click();
  await inspectSheet('Filters');
  await page.getByTestId('food-search').fill('sushi');
  await inspectWhenShown('No match', getVisibleText(page, 'Clear'));
  await (await findFoodRow(page, 'Corn Dog')).click();
  await inspectWhenShown('Item detail', page.getByTestId('offering-card'));
  await page
    .getByTestId('offering-card')
    .first()
    .getByRole('button')
    .first()
    .click();
  await inspectWhenShown('Booth', page.getByTestId('menu-row'));
  await getVisibleText(page, 'Show on map').click();
  await expectCenteredOnMap(page, page.getByTestId('map-highlight-booth'));
  await inspect('Map');
  const { x, y } = await getCenter(page.getByTestId('map-view'));
  await page.touchscreen.tap(x, y);
  await inspectSheet('Marker sheet');
  await page.getByTestId('open-places').click();
  await inspectSheet('Places');

  await page.getByTestId('tab-schedule').click();
  await inspectWhenShown('Schedule', getVisibleText(page, 'Now'));
  await getVisibleText(page, 'Reptile Roadshow').click();
  await inspectWhenShown('Event detail', page.getByTestId('event-stage'));
  await page.getByTestId('tab-rides').click();
  await saveHeight(page, '110');
  await inspectSheet('Height error');
  await saveHeight(page, '44');
  await inspectWhenShown('Rides', getVisibleText(page, 'Rider 44 in · edit'));
  await page.getByTestId('tab-more').click();
  await inspectWhenShown('More', page.getByTestId('half-pot-card'));

  await page.goto('/favorites');
  await inspectWhenShown('Favorites', page.getByTestId('plan-stop'));
  await getVisibleText(page, 'Share').click();
  await inspectSheet('Share');
  await page.goto(
    `/plan#${encodePlan([bundle.offerings[0].id, ...offeringIds])}`,
  );
  await inspectWhenShown('Shared plan', page.getByTestId('plan-stop'));
  await page.goto('/plan#1.broken');
  await inspectWhenShown(
    'Broken link',
    getVisibleText(page, 'This link is broken'),
  );
  await page.goto('/food/gone');
  await inspectWhenShown(
    'No longer listed',
    getVisibleText(page, 'No longer listed'),
  );
}

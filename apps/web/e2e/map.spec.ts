import { dragFingers, pinchAt } from '../../../dev/touchInput';
import { expect, test } from './support/fixtures';
import {
  expectCenteredOnMap,
  getCenter,
  getVisibleText,
  SAMPLE_BUNDLE,
} from './support/guide';

const OFFICE = SAMPLE_BUNDLE.mapFeatures.find(
  feature => feature.label === 'Festival Office',
);

function readCamera(page) {
  return page.getByTestId('map-scene').evaluate(scene => {
    const {
      a: scale,
      e: x,
      f: y,
    } = new DOMMatrix(getComputedStyle(scene).transform);
    return { scale, x, y };
  });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/map');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  await expect(getVisibleText(page, 'Main Stage').first()).toBeVisible();
});

const ZOOM_GESTURES = {
  'a two-finger pinch': (page, point) => pinchAt(page, point, 40, 140),
  'the wheel': async (page, { x, y }) => {
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, -500);
  },
  'a double tap': async (page, { x, y }) => {
    // While the other screens load, the page can take the second tap too late.
    await page.waitForLoadState('networkidle');
    await page.evaluate(
      () => new Promise(resolve => requestIdleCallback(resolve)),
    );
    await page.mouse.dblclick(x, y);
  },
};

for (const [gestureName, performGesture] of Object.entries(ZOOM_GESTURES)) {
  test(`${gestureName} zooms about its point, and the icons keep their size`, async ({
    page,
  }) => {
    const marker = page.getByTestId(`map-marker-${OFFICE.id}`);
    const [before, point] = [await readCamera(page), await getCenter(marker)];
    await performGesture(page, point);
    await expect(async () => {
      expect((await readCamera(page)).scale / before.scale).toBeGreaterThan(
        1.9,
      );
      expect((await marker.boundingBox()).width).toBeLessThan(32);
      const center = await getCenter(marker);
      expect(Math.hypot(center.x - point.x, center.y - point.y)).toBeLessThan(
        15,
      );
    }).toPass({ timeout: 10_000 });
  });
}

test('a pinch inward stops at the whole street', async ({ page }) => {
  const before = await readCamera(page);
  await pinchAt(page, { x: 195, y: 400 }, 160, 30);
  expect((await readCamera(page)).scale).toBeCloseTo(before.scale);
});

test('a pan stops with the end of the street in view', async ({ page }) => {
  await dragFingers(page, [
    [
      { x: 195, y: 150 },
      { x: 195, y: 690 },
    ],
  ]);
  const [end, view] = [
    await getCenter(getVisibleText(page, 'WEST END')),
    await getCenter(page.getByTestId('map-view')),
  ];
  expect(Math.abs(end.y - view.y)).toBeLessThan(30);
});

test('finds a booth by its number, and shows its organization on the plan', async ({
  page,
}) => {
  await page.getByTestId('open-places').click();
  await page.getByTestId('place-search').fill('#75');
  await page.getByTestId('place-row').click();
  await expectCenteredOnMap(page, page.getByTestId('map-highlight-booth'));
  await expect(getVisibleText(page, 'Rail Depot Museum')).toBeInViewport();
});

test('a stage’s sheet links back to its schedule', async ({ page }) => {
  const stage = SAMPLE_BUNDLE.mapFeatures.find(
    feature => feature.label === 'Family Stage',
  );
  const { x, y } = await getCenter(page.getByTestId(`map-marker-${stage.id}`));
  await page.touchscreen.tap(x, y);
  await page.getByText('See this stage’s schedule').click();
  await expect(page.getByTestId('event-row').first()).toContainText(
    'Family Stage',
  );
  await expect(
    page.getByTestId('event-row').filter({ hasNotText: 'Family Stage' }),
  ).toHaveCount(0);
});

test('"Show on map" moves back to the same booth a second time', async ({
  page,
}) => {
  await page.goto(`/booths/${SAMPLE_BUNDLE.booths[20].id}`);
  for (let visit = 0; visit < 2; visit += 1) {
    await getVisibleText(page, 'Show on map').click();
    await expectCenteredOnMap(page, page.getByTestId('map-highlight-booth'));
    await page.getByTestId('map-chip-firstAid').click();
    await page.getByTestId('tab-food').click();
  }
});

import { expectNoAxeViolations } from '../../web/e2e/support/accessibility';
import { tourDesk } from './support/deskTour';
import { LAPTOP, test } from './support/fixtures';

for (const [colorScheme, device] of [
  ['light', LAPTOP],
  ['dark', {}],
]) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, ...device });

    test('axe finds no violation on any page or dialog', async ({ page }) => {
      test.slow();
      await tourDesk(page, stateName => expectNoAxeViolations(page, stateName));
    });
  });
}

import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { findFoodRow, getVisibleText } from './support/guide';
import { tourGuide } from './support/guideTour';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation on any screen or sheet, ${colorScheme}`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tourGuide(page, stateName => expectNoAxeViolations(page, stateName));
  });
}

/** Texts with a digit that are cut off by the screen's edge or by their own box. Chip rows and the plan scroll sideways. */
function listClippedNumbers() {
  function scrollsSideways(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement))
    );
  }
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      element =>
        /\d/.test(element.textContent) &&
        element.checkVisibility() &&
        !scrollsSideways(element),
    )
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (
        left < 0 ||
        right > innerWidth ||
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 4
      );
    })
    .map(element => element.textContent);
}

test('at 320 px with text at 200%, no time, price or booth number is clipped', async ({
  page,
  context,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 640 });
  const session = await context.newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await tourGuide(page, async stateName =>
    expect.soft(await page.evaluate(listClippedNumbers), stateName).toEqual([]),
  );
  await expect(getVisibleText(page, 'Go back')).toHaveCSS('font-size', '32px');
});

test('a star is reached and pressed by keyboard, apart from its row', async ({
  page,
}) => {
  await page.goto('/');
  const row = await findFoodRow(page, 'Burnt Ends');
  await row.getByRole('button').first().focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(row.getByTestId('food-row-star')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
});

test('Tab goes through recycled rows in the order shown', async ({ page }) => {
  await page.goto('/');
  await page
    .getByTestId('food-row')
    .first()
    .getByRole('button')
    .first()
    .focus();
  const names = [];
  for (let rowIndex = 0; rowIndex < 40; rowIndex += 1) {
    names.push(
      await page.locator(':focus').getByTestId('food-row-name').innerText(),
    );
    await page.keyboard.press('Tab', { delay: 30 });
    await page.keyboard.press('Tab', { delay: 30 });
  }
  const sortKeys = names.map(name =>
    name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase(),
  );
  expect(sortKeys).toEqual([...new Set(sortKeys)].sort());
});

test('the tab bar is reached by keyboard without going through the list', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByTestId('food-row').first()).toBeVisible();
  for (const key of ['Tab', 'Enter', 'Tab', 'Enter']) {
    await page.keyboard.press(key);
  }
  await expect(page).toHaveURL('/map');
});

test('the result count is announced', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('food-search').fill('baklava');
  await expect(page.getByRole('status')).toHaveText('1 item');
});

test('a sheet holds the focus and returns it', async ({ page }) => {
  await page.goto('/rides');
  await page.getByTestId('height-banner').press('Enter');
  await expect(page.getByTestId('height-input')).toBeFocused();
  for (let pressCount = 0; pressCount < 8; pressCount += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('height-banner')).toBeFocused();
});

test('with reduced motion, the map jumps instead of gliding', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/map');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  const scene = page.getByTestId('map-scene');
  await scene.evaluate(element => {
    element.transforms = new Set([element.style.transform]);
    new MutationObserver(() =>
      element.transforms.add(element.style.transform),
    ).observe(element, { attributes: true });
  });
  await page.getByLabel('Zoom in').click();
  await expect(getVisibleText(page, 'WEST END')).not.toBeInViewport();
  expect(await scene.evaluate(element => element.transforms.size)).toBe(2);
});

test('the keyboard never enters another tab’s screen', async ({ page }) => {
  await page.goto('/rides');
  await expect(page.getByTestId('ride-row').first()).toBeVisible();
  await page.getByTestId('tab-food').click();
  await expect(page.getByTestId('food-row').first()).toBeVisible();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator(':focus')).toHaveAttribute(
    'data-testid',
    'food-row-star',
  );
});

import { encodePlan } from '../../shared/domain/walk/planLink';
import { expect, test } from './support/fixtures';
import { findFoodRow, getVisibleText, SAMPLE_BUNDLE } from './support/guide';

test('Back retraces the visit and keeps the search', async ({ page }) => {
  await page.goto('/');
  await (await findFoodRow(page, 'Corn Dog')).click();
  await getVisibleText(page, 'Show on map').first().click();
  await expect(page).toHaveURL(/\/map\?boothId=/);
  await page.goBack();
  await expect(page).toHaveTitle('Corn Dog · Boothwalk');
  await page.goBack();
  await expect(page.getByTestId('food-search')).toBeVisible();
  await expect(page.getByTestId('food-search')).toHaveValue('Corn Dog');
});

test('Back returns to the same place in the list', async ({ page }) => {
  await page.goto('/');
  const row = page.getByTestId('food-row').filter({ hasText: 'Bratwurst' });
  await page.getByTestId('food-row').first().hover();
  while ((await row.count()) === 0) {
    await page.mouse.wheel(0, 300);
  }
  await row.click();
  await page.getByTestId('go-back').click();
  await expect(row).toBeInViewport();
});

test('a sheet does not outlive its screen', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('tab-rides').click();
  await page.getByTestId('height-banner').click();
  await expect(page.getByTestId('height-input')).toBeFocused();
  await page.goBack();
  await expect(page.getByTestId('height-input')).toHaveCount(0);
});

test('a shared plan’s address is whole again after another tab', async ({
  page,
}) => {
  const address = `/plan#${encodePlan([SAMPLE_BUNDLE.offerings[0].id])}`;
  await page.goto(address);
  await expect(getVisibleText(page, 'Add 1 item to my plan')).toBeVisible();
  await page.getByTestId('tab-more').click();
  await page.getByTestId('tab-food').click();
  await expect(page).toHaveURL(address);
});

test('the map’s search bar takes typing at once', async ({ page }) => {
  await page.goto('/map');
  await page.getByText('Find a booth or place').click();
  await expect(page.getByTestId('place-search')).toBeFocused();
});

test('the keyboard’s focus stays clear of the tab bar', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('food-row-star').first().focus();
  const tabBarTop = (await page.getByTestId('tab-food').boundingBox()).y;
  for (let count = 0; count < 16; count += 1) {
    await page.keyboard.press('Tab');
    const { y, height } = await page.locator(':focus').boundingBox();
    expect(y + height / 2).toBeLessThan(tabBarTop);
  }
});

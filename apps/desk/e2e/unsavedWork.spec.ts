import {
  expect,
  getButton,
  signIn,
  test,
  uploadSheets,
} from './support/fixtures';
import { VOLUNTEER_SHEETS } from './support/volunteerSheets';

test('Back asks before it discards typed text', async ({ page }) => {
  await signIn(page, '/review');
  await page.getByRole('link', { name: 'Today' }).click();
  await getButton(page, 'Post a notice').click();
  await page.getByLabel('Notice', { exact: true }).fill('Lightning');
  await page.evaluate(() => history.back());
  await getButton(page, 'Go back').click();
  await expect(page.getByLabel('Notice', { exact: true })).toHaveValue(
    'Lightning',
  );
});

test('an unfinished import is still there after another page', async ({
  page,
}) => {
  await signIn(page, '/import');
  await uploadSheets(page, VOLUNTEER_SHEETS);
  await expect(getButton(page, 'Use these limits')).toBeVisible();
  await page.getByRole('link', { name: 'Today' }).click();
  await expect(getButton(page, 'Post a notice')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, 'Use these limits')).toBeVisible();
});

test('an empty answer about a height needs confirming', async ({ page }) => {
  await signIn(page, '/import');
  await uploadSheets(page, VOLUNTEER_SHEETS);
  await getButton(page, 'Use these limits').click();
  await expect(page.getByRole('dialog')).toContainText('No height limit?');
});

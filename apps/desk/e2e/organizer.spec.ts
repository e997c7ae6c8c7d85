import {
  findFoodRow,
  getCenter,
  getVisibleText,
  readQrCode,
} from '../../web/e2e/support/guide';
import {
  expect,
  expectToast,
  foregroundGuide,
  getButton,
  LAPTOP,
  signIn,
  submitForm,
  submitSignIn,
  test,
  uploadSheets,
} from './support/fixtures';
import { VOLUNTEER_SHEETS } from './support/volunteerSheets';

test.use({ ...LAPTOP, timezoneId: 'America/New_York' });

function openPage(page, name) {
  return page
    .getByRole('navigation')
    .getByRole('link', { name, exact: true })
    .click();
}

async function openRow(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('listitem').filter({ hasText: text }).first().click();
}

test('a new organizer goes from an empty festival to an open guide, then undoes it', async ({
  page,
  guide,
  context,
}) => {
  await guide.goto('/');
  await signIn(page);
  await page.getByRole('link', { name: 'Set up your own festival' }).click();
  await getButton(page, 'Start a new festival').click();
  await getButton(page, 'Empty the draft').click();
  await expect(page.getByText('Import your spreadsheets.')).toBeVisible();

  await test.step('names the festival and sets the street', async () => {
    await getButton(page, 'Edit festival').click();
    await submitForm(page, { 'Festival name': 'Apple Days' }, 'Save');
    await getButton(page, 'Edit street').click();
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 40.0003, longitude: -80.998 });
    await getButton(page, 'I am standing here: East end').click();
    await expect(page.getByText('Found you')).toBeVisible();
    await submitForm(
      page,
      { 'Street name': 'Main Street', 'West end': '40.0, -81.0' },
      'Save',
    );
  });

  await test.step('imports the sheets', async () => {
    await page.getByText('Import your spreadsheets.').click();
    await uploadSheets(page, VOLUNTEER_SHEETS);
    await submitForm(
      page,
      { 'Min alone, in inches': '48', 'Min with adult, in inches': '42' },
      'Use these limits',
    );
    await page.getByLabel('Aple Fritter → Apple Fritter').check();
    await page
      .getByRole('region', { name: 'Suggested categories' })
      .getByText('Accept all')
      .click();
    await getButton(page, 'Import into the draft').click();
  });

  await test.step('places the booths and the stage', async () => {
    await page.getByRole('link', { name: 'Look over the plan' }).click();
    await getButton(page, 'Odd numbers on the north side').click();
    await expect(page.getByText('need a side')).toBeHidden();
    await page
      .getByLabel('What to move')
      .selectOption({ label: 'Gazebo (not on the map)' });
    await getButton(page, 'Edit').click();
    await submitForm(page, { Location: 'beside booth 3' }, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();

    await page
      .getByLabel('What to move')
      .selectOption({ label: 'Booth 4 · Library Friends' });
    await page.getByLabel('Move Booth 4').hover();
    const { x, y } = await getCenter(page.getByLabel('Move Booth 4'));
    await page.mouse.down();
    await page.mouse.move(x + 100, y - 95, { steps: 5 });
    await page.mouse.up();
    await expectToast(page, 'moved in the draft');
  });

  await test.step('publishes to the open guide', async () => {
    await openPage(page, 'Review and publish');
    await expect(page.getByText('6 offerings added')).toBeVisible();
    await getButton(page, 'Publish to visitors').click();
    await getButton(page, 'Publish anyway').click();
    await expectToast(page, 'Published');
    await foregroundGuide(guide);
    await expect(
      guide.getByRole('heading', { name: 'Apple Days' }),
    ).toBeVisible();
    await expect(await findFoodRow(guide, 'Corn Dog')).toContainText(
      'from $4Grill · 2 booths',
    );
    await expect(await findFoodRow(guide, 'Hot Cider')).toContainText(
      'Booth 4 · North side',
    );
  });

  await test.step('restores the earlier release', async () => {
    await openPage(page, 'History');
    await page
      .getByRole('button', { name: /^Restore: The festival that ships/ })
      .click();
    await getButton(page, 'Restore and publish').click();
    await expectToast(page, 'Restored');
    await foregroundGuide(guide);
    await expect(
      guide.getByRole('heading', { name: 'Lantern Days' }),
    ).toBeVisible();
  });
});

test('a merged item keeps a visitor’s star', async ({ page, guide }) => {
  await guide.goto('/');
  await (
    await findFoodRow(guide, 'Burnt Ends')
  )
    .getByTestId('food-row-star')
    .click();
  await guide.getByTestId('open-favorites').click();
  await signIn(page, '/items');
  await openRow(page, 'Burnt Ends');
  await getButton(page, 'Merge…').click();
  await submitForm(page, { 'Merge into': 'rib tips' }, 'Merge');
  await openPage(page, 'Review and publish');
  await getButton(page, 'Publish to visitors').click();
  await expectToast(page, 'Published');
  await foregroundGuide(guide);
  await expect(guide.getByTestId('plan-stop')).toContainText('Rib Tips');
});

test('markup and formulas stay text in the desk, the guide and print', async ({
  page,
  guide,
}) => {
  const name = '=SUM(1) <img src=x onerror=alert(1)>';
  await signIn(page, '/items');
  await openRow(page, 'Burnt Ends');
  await submitForm(page, { Name: name }, 'Save');
  await openPage(page, 'Review and publish');
  await expect(page.getByRole('main')).toContainText(name);
  await getButton(page, 'Publish to visitors').click();
  await expectToast(page, 'Published');
  await openPage(page, 'Print');
  await expect(page.getByText(name)).toHaveCount(2);
  await guide.goto('/');
  await expect(getVisibleText(guide, name)).toBeVisible();
});

test('the poster’s QR code holds the guide’s address', async ({ page }) => {
  await signIn(page, '/print');
  await getButton(page, 'Poster').click();
  expect(await readQrCode(page.getByRole('img', { name: /QR code/ }))).toBe(
    'https://guide.example',
  );
});

test('the export imports back with no changes', async ({ page }) => {
  await signIn(page, '/import');
  const buffer = await (await page.request.get('/api/export.xlsx')).body();
  await page.locator('input[type=file]').setInputFiles({
    name: 'boothwalk.xlsx',
    mimeType: 'application/octet-stream',
    buffer,
  });
  await expect(
    page.getByText('Nothing. The draft already says the same.'),
  ).toBeVisible();
});

test.describe('refused saves', () => {
  test.use({ expectedErrors: /status of 40[19]/ });

  test('the second of two editors is told, and keeps their text', async ({
    page,
    openOtherBrowser,
  }) => {
    const colleague = await openOtherBrowser();
    for (const desk of [page, colleague]) {
      await signIn(desk, '/booths');
      await openRow(desk, 'Rail Depot Museum');
    }
    await submitForm(colleague, { Organization: 'Railway Museum' }, 'Save');
    await expectToast(colleague, 'Saved');
    await submitForm(page, { Organization: 'Depot Museum' }, 'Save');
    await expect(page.getByRole('alert')).toContainText(
      'Someone else changed this',
    );
    await expect(page.getByLabel('Organization')).toHaveValue('Depot Museum');
  });

  test('an expired session asks to sign in again, and keeps the text', async ({
    page,
    context,
  }) => {
    await signIn(page, '/booths');
    await openRow(page, 'Rail Depot Museum');
    await context.clearCookies();
    await submitForm(page, { Organization: 'Depot Museum' }, 'Save');
    await submitSignIn(page);
    await getButton(page, 'Save').click();
    await expectToast(page, 'Saved');
  });
});

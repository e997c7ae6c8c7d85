import {
  FESTIVAL_EVENING,
  findFoodRow,
  setDeviceTime,
} from '../../web/e2e/support/guide';
import {
  expect,
  expectToast,
  foregroundGuide,
  getButton,
  signIn,
  submitForm,
  test,
} from './support/fixtures';

test.use({ timezoneId: 'Europe/Berlin' });
test.beforeEach(({ page }) => signIn(page));

async function openEvent(page, title) {
  await page.getByText('Move or cancel an event').tap();
  await page.getByRole('searchbox').fill(title);
  await page.getByText(title).tap();
}

async function openGuideEvent(guide, title) {
  await setDeviceTime(guide, FESTIVAL_EVENING);
  await guide.goto('/schedule');
  return guide.getByTestId('event-row').filter({ hasText: title });
}

test('on a phone, two taps and the number put a new total in an open guide', async ({
  page,
  guide,
}) => {
  await guide.goto('/more');
  await expect(guide.getByTestId('data-status')).toContainText('Updated');
  await page.getByLabel('New total').tap();
  await page.keyboard.type('48,250');
  await getButton(page, 'Publish total').tap();
  await expectToast(page, 'Half pot set to $48,250');
  await foregroundGuide(guide);
  await expect(guide.getByTestId('half-pot-card')).toContainText(
    '$48,250Winner takes $24,125 (50%)',
  );
});

for (const [total, question] of [
  ['2,500', 'The total would go down'],
  ['250,000', 'ten times as much'],
]) {
  test(`a total of $${total} is asked about again`, async ({ page }) => {
    await submitForm(page, { 'New total': total }, 'Publish total');
    await expect(page.getByRole('dialog')).toContainText(question);
    await getButton(page, `Publish $${total}`).tap();
    await expectToast(page, `Half pot set to $${total}`);
  });
}

test('a change is undone from the first page', async ({ page, guide }) => {
  await submitForm(page, { 'New total': '48250' }, 'Publish total');
  await getButton(page, 'Undo: Half pot set to $48,250').tap();
  await expectToast(page, 'Undone');
  await guide.goto('/more');
  await expect(guide.getByTestId('data-status')).toContainText('Updated');
  await expect(guide.getByText('$25,000', { exact: true })).toBeVisible();
});

test('a notice shows on every tab until it is dismissed, and stays on More', async ({
  page,
  guide,
}) => {
  await getButton(page, 'Post a notice').tap();
  await submitForm(
    page,
    { Notice: 'Rides closed for lightning' },
    'Publish notice',
  );
  await expectToast(page, 'Notice posted');
  await guide.goto('/');
  for (const tab of ['food', 'map', 'schedule', 'rides', 'more']) {
    await guide.getByTestId(`tab-${tab}`).click();
    await expect(guide.getByTestId('notice-banner')).toHaveText(
      'Rides closed for lightning',
    );
  }
  await guide.getByLabel('Dismiss notice').click();
  await expect(guide.getByTestId('notice-banner')).toBeHidden();
  await expect(guide.getByTestId('notices-card')).toContainText(
    'Rides closed for lightning',
  );
});

test('a moved event shows its earlier time', async ({ page, guide }) => {
  await openEvent(page, 'The Velvet Hour');
  await submitForm(page, { Starts: '2027-10-07T20:45' }, 'Publish move');
  await expectToast(page, 'moved to Thu 8:45 PM');
  await expect(await openGuideEvent(guide, 'The Velvet Hour')).toHaveText(
    '8:45 PMThe Velvet HourMain StageMoved from 8:00 PM',
  );
});

test('a cancelled event is struck through and never "Now"', async ({
  page,
  guide,
}) => {
  await openEvent(page, 'Reptile Roadshow');
  await getButton(page, 'Cancel event').tap();
  await expectToast(page, 'cancelled');
  const row = await openGuideEvent(guide, 'Reptile Roadshow');
  await expect(row).toHaveText('6:00 PMReptile RoadshowFamily StageCancelled');
  await expect(row.getByText('Reptile Roadshow')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
});

test('an offering is sold out, and then back', async ({ page, guide }) => {
  await page.getByText('Mark food sold out').tap();
  await page.getByRole('searchbox').fill('burnt ends');
  await page.getByRole('button', { name: /^Mark sold out: Burnt Ends/ }).tap();
  await expectToast(page, 'sold out');
  await guide.goto('/');
  const row = await findFoodRow(guide, 'Burnt Ends');
  await expect(row).toContainText('Sold out');

  await page.getByRole('button', { name: /^Mark available/ }).tap();
  await expectToast(page, 'is back');
  await foregroundGuide(guide);
  await expect(row).not.toContainText('Sold out');
});

test('the winning number reaches the guide with its deadline', async ({
  page,
  guide,
}) => {
  await getButton(page, 'Post the winning number').tap();
  await submitForm(page, { 'Winning number': '0042117' }, 'Publish number');
  await expectToast(page, 'Winning number');
  await setDeviceTime(guide, '2027-10-10T02:00:00Z');
  await guide.goto('/more');
  await expect(guide.getByTestId('half-pot-card')).toContainText(
    '0042117Claim by 5:00 PM on Mon, Nov 8',
  );
});

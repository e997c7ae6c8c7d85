import {
  expect,
  getButton,
  submitForm,
  submitSignIn,
  uploadSheets,
} from './fixtures';
import { VOLUNTEER_SHEETS } from './volunteerSheets';

const TABLE_PATHS = [
  'booths',
  'menus',
  'items',
  'categories',
  'places',
  'cross-streets',
  'areas',
  'schedule',
  'rides',
  'today/events',
];

/** Opens every page and dialog of the desk in turn, and calls `inspect` with each one's name. */
export async function tourDesk(page, inspect) {
  async function inspectPage(pagePath) {
    await page.goto(`/${pagePath}`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByText('Comparing…')).toBeHidden();
    await inspect(pagePath);
  }
  async function inspectDialog(stateName, opener) {
    await opener.click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect(stateName);
    await getButton(page, 'Close').click();
  }

  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await inspect('Sign-in with errors');
  await submitSignIn(page);
  await submitForm(page, { 'New total': '31,500' }, 'Publish total');
  await expect(page.getByText('Recent changes')).toBeVisible();
  await inspect('Today');
  await inspectDialog('Notice', getButton(page, 'Post a notice'));
  await inspectDialog(
    'Winning number',
    getButton(page, 'Post the winning number'),
  );

  for (const pagePath of TABLE_PATHS) {
    await inspectPage(pagePath);
    await inspectDialog(
      `${pagePath} dialog`,
      page.getByRole('listitem').first(),
    );
  }
  await inspectPage('festival');
  await inspectDialog('Festival dialog', getButton(page, 'Edit festival'));
  await inspectDialog('Street dialog', getButton(page, 'Edit street'));
  await inspectDialog('Confirmation', getButton(page, 'Start next year'));
  await inspectPage('half-pot');
  await inspectDialog('Raffle dialog', getButton(page, 'Edit the raffle'));
  for (const pagePath of ['today/sold-out', 'history', 'plan', 'print']) {
    await inspectPage(pagePath);
  }
  await getButton(page, 'Poster').click();
  await inspect('Poster');

  await inspectPage('import');
  await uploadSheets(page, VOLUNTEER_SHEETS);
  await expect(page.getByText('1 thing to fix')).toBeVisible();
  await inspect('Import findings');
  await submitForm(page, { 'Min alone, in inches': '48' }, 'Use these limits');
  await getButton(page, 'Import into the draft').click();
  await expect(page.getByText('Imported into the draft.')).toBeVisible();
  await inspectPage('review');
}

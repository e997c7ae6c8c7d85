import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { encodePlan } from '../domain';
import { createTestBundle } from '../test/createTestBundle';
import { renderGuide } from '../test/renderGuide';

async function openFavorites(options) {
  const guide = await renderGuide(options);
  await guide.user.press(screen.getByTestId('open-favorites'));
  return guide;
}

function listStopHeadings() {
  return screen
    .queryAllByText(/^Booth \d+ · \w+ side$/)
    .map(heading => heading.props.children);
}

test('a fresh install shows the empty state', async () => {
  await openFavorites();
  expect(screen.getByText('Star food to build your plan.')).toBeVisible();
});

test('booths with walk order 7, 2 and 5 appear as 2, 5, 7', async () => {
  await openFavorites({
    favoriteIds: ['corn-dog-7', 'corn-dog-2', 'corn-dog-5'],
  });
  expect(listStopHeadings()).toEqual([
    'Booth 2 · South side',
    'Booth 5 · North side',
    'Booth 7 · North side',
  ]);
});

test('the summary says how many items have no price', async () => {
  await openFavorites({ favoriteIds: ['corn-dog-7', 'cider-5'] });
  expect(screen.getByTestId('plan-summary')).toHaveTextContent(
    /2 stops · 290 ft walk\$4 total1 item has no price/,
  );
});

test('a deleted entry can be restored', async () => {
  const { user } = await openFavorites({ favoriteIds: ['cider-5'] });
  await user.press(screen.getByLabelText('Delete Apple Cider'));
  expect(listStopHeadings()).toEqual([]);
  await user.press(screen.getByText('Undo'));
  expect(listStopHeadings()).toEqual(['Booth 5 · North side']);
});

test('"No longer listed" names what was lost', async () => {
  const bundle = createTestBundle({
    retiredOfferings: [
      { id: 'gone', itemName: 'Gyro', boothNumber: '9', orgName: 'Choir' },
    ],
  });
  await openFavorites({ bundle, favoriteIds: ['gone'] });
  expect(screen.getByTestId('unlisted-favorites')).toHaveTextContent(
    /No longer listed.*GyroBooth 9 · Choir/,
  );
});

test('a sold-out entry can move to the nearest booth that has it', async () => {
  const bundle = createTestBundle();
  bundle.offerings[0].soldOut = true;
  const { user } = await openFavorites({ bundle, favoriteIds: ['corn-dog-7'] });
  await user.press(screen.getByText('Switch to booth 5 · 150 ft'));
  expect(listStopHeadings()).toEqual(['Booth 5 · North side']);
});

test.each(['boothwalk://plan', 'https://guide.example/plan'])(
  'a link to %s adds its plan to the visitor’s own',
  async url => {
    Linking.getInitialURL.mockResolvedValueOnce(
      `${url}#${encodePlan(['cider-5'])}`,
    );
    const { user } = await renderGuide({ favoriteIds: ['popcorn-2'] });
    await user.press(screen.getByText('Add 1 item to my plan'));
    expect(listStopHeadings()).toEqual([
      'Booth 2 · South side',
      'Booth 5 · North side',
    ]);
  },
);

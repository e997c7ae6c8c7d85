import { screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns';
import { advanceTime, measureMap, renderGuide } from '../test/renderGuide';

const LOCATION_OFF = 'Location off — distances from festival center.';

function createVisitorAt(lng, accuracyMeters = 5) {
  return createFakeLocation({
    promptAnswer: 'granted',
    fix: { lat: 38, lng, accuracyMeters },
  });
}

test('near the east end, the Restrooms chip highlights them all and names the nearest', async () => {
  const { user } = await renderGuide({
    tab: 'map',
    location: createVisitorAt(-87.598),
  });
  await measureMap();
  await user.press(screen.getByTestId('map-chip-restroom'));
  expect(screen.getAllByTestId('map-highlight-restroom')).toHaveLength(2);
  expect(screen.getByTestId('map-chip-restroom')).toHaveTextContent(
    'Restrooms · 180 ftEast Restrooms',
  );
});

test('a refusal falls back to the center', async () => {
  await renderGuide({ tab: 'map' });
  expect(screen.getByText(LOCATION_OFF)).toBeVisible();
  expect(screen.getByTestId('map-chip-restroom')).toHaveTextContent(
    /West Restrooms/,
  );
});

test('a permanent refusal offers the settings', async () => {
  const location = {
    ...createFakeLocation({ promptAnswer: 'blocked' }),
    openSettings: jest.fn(),
  };
  const { user } = await renderGuide({ tab: 'map', location });
  await user.press(screen.getByText('Open settings'));
  expect(location.openSettings).toHaveBeenCalledTimes(1);
});

test('coarse fixes say that precise location may be off', async () => {
  await renderGuide({ tab: 'map', location: createVisitorAt(-87.6, 3000) });
  await advanceTime(15_000);
  expect(screen.getByText('Precise location may be off.')).toBeVisible();
});

test('more than 5 miles away, the banner says why', async () => {
  await renderGuide({ tab: 'map', location: createVisitorAt(-87.5) });
  expect(screen.getByText(/more than 5 miles away/)).toBeVisible();
});

test('the list leads to a booth’s menu', async () => {
  const { user } = await renderGuide({ tab: 'map' });
  await user.press(screen.getByTestId('open-places'));
  await user.press(screen.getByLabelText('Details of Rotary Club'));
  await user.press(screen.getByText('See the menu · 2 items'));
  await advanceTime(100);
  expect(screen.getAllByTestId('menu-row')).toHaveLength(2);
});

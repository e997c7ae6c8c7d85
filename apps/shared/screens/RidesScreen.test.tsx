import { fireEvent, screen } from '@testing-library/react-native';
import { renderGuide } from '../test/renderGuide';

const METRIC_LOCALE = { usesMetricSystem: () => true };

async function saveHeight(user, text) {
  await user.press(screen.getByTestId('height-banner'));
  fireEvent.changeText(screen.getByTestId('height-input'), text);
  await user.press(screen.getByTestId('height-save'));
}

test('a ride with only a maximum says so', async () => {
  await renderGuide({ tab: 'rides' });
  expect(screen.getByText('No minimum · up to 52 in')).toBeVisible();
});

test('101 cm is shown as typed, and limits follow its unit', async () => {
  const { user } = await renderGuide({ tab: 'rides', locale: METRIC_LOCALE });
  await saveHeight(user, '101');
  expect(screen.getByText('Rider 101 cm · edit')).toBeVisible();
  expect(screen.getByText('122 cm alone · 91 cm with an adult')).toBeVisible();
});

test('warns where rounding decides the badge', async () => {
  const { user } = await renderGuide({ tab: 'rides', locale: METRIC_LOCALE });
  await saveHeight(user, '91');
  expect(screen.getByText('Close: measure at the ride')).toBeVisible();
});

test('in centimeters, the error adds the range in cm', async () => {
  const { user } = await renderGuide({ tab: 'rides', locale: METRIC_LOCALE });
  await saveHeight(user, '44');
  expect(
    screen.getByText('Enter a height between 20 and 96 inches.'),
  ).toBeVisible();
  expect(screen.getByText('That is 51 to 244 cm.')).toBeVisible();
});

test('Clear removes the height', async () => {
  const { user } = await renderGuide({ tab: 'rides' });
  await saveHeight(user, '44');
  await user.press(screen.getByTestId('height-banner'));
  await user.press(screen.getByText('Clear'));
  expect(screen.getByText('Add rider height.')).toBeVisible();
});

test('a failed save is shown, and keeps the typed text', async () => {
  const { user, ports } = await renderGuide({ tab: 'rides' });
  jest.spyOn(ports.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await saveHeight(user, '44');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByTestId('height-input')).toHaveDisplayValue('44');
});

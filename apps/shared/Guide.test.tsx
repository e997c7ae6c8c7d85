import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeLocation } from '../../dev/standIns';
import { createTestBundle } from './test/createTestBundle';
import { advanceTime, renderGuide } from './test/renderGuide';

const NOTICE = {
  id: 'storm',
  text: 'Rides closed for lightning',
  expiresAt: '2027-10-04T23:00:00Z',
};
const bundleWithNotice = createTestBundle({ version: 2, notices: [NOTICE] });

function changeAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  return act(async () => listener(appState));
}

test('does not ask for location at launch', async () => {
  const location = createFakeLocation();
  jest.spyOn(location, 'requestPermission');
  await renderGuide({ location });
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('stops watching the position in the background', async () => {
  const location = createFakeLocation({ permission: 'granted' });
  await renderGuide({ location });
  expect(location.getWatcherCount()).toBe(1);
  await changeAppState('background');
  expect(location.getWatcherCount()).toBe(0);
});

test('checks for an update on foreground', async () => {
  const { ports } = await renderGuide();
  ports.contentSource.publishBundle(bundleWithNotice);
  await changeAppState('active');
  expect(await screen.findByText(NOTICE.text)).toBeVisible();
});

test('checks for an update every 5 minutes', async () => {
  const { ports } = await renderGuide();
  ports.contentSource.publishBundle(bundleWithNotice);
  await advanceTime(299_000);
  expect(screen.queryByText(NOTICE.text)).toBeNull();
  await advanceTime(1000);
  expect(screen.getByText(NOTICE.text)).toBeVisible();
});

test('hides a notice when it expires', async () => {
  const { ports } = await renderGuide({ bundle: bundleWithNotice });
  expect(screen.getByText(NOTICE.text)).toBeVisible();
  ports.clock.setTime(NOTICE.expiresAt);
  await advanceTime(1000);
  expect(screen.queryByText(NOTICE.text)).toBeNull();
});

test('remembers a dismissed notice after a restart', async () => {
  const { ports, user } = await renderGuide({ bundle: bundleWithNotice });
  await user.press(screen.getByLabelText('Dismiss notice'));
  await screen.unmountAsync();
  await renderGuide({ bundle: bundleWithNotice, files: ports.files });
  expect(screen.queryByText(NOTICE.text)).toBeNull();
});

test('a screen that throws shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const locale = {
    usesMetricSystem() {
      throw new Error('Locale failure');
    },
  };
  const { user } = await renderGuide({ tab: 'rides', locale });
  await user.press(screen.getByText('Back to Food'));
  expect(screen.getByText('Corn Dog')).toBeVisible();
});

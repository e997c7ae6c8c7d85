import { screen } from '@testing-library/react-native';
import { createTestBundle } from '../test/createTestBundle';
import { advanceTime, renderGuide } from '../test/renderGuide';

test('"Now" appears and goes on time while the screen is open', async () => {
  const { ports } = await renderGuide({ tab: 'schedule' });
  ports.clock.setTime('2027-10-04T23:59:58Z');
  await advanceTime(1000);
  expect(screen.queryByText('Now')).toBeNull();
  await advanceTime(2000);
  expect(screen.getByText('Now')).toBeVisible();
  ports.clock.setTime('2027-10-05T01:00:00Z');
  await advanceTime(1000);
  expect(screen.getByTestId('event-row')).toHaveTextContent(
    '7:00 PMLantern ParadeMain Stage · Ended',
  );
});

test('an open event says so when an update removes it', async () => {
  const { ports, user } = await renderGuide({ tab: 'schedule' });
  await user.press(screen.getByTestId('event-row'));
  expect(screen.getByText('7:00 PM – 8:00 PM')).toBeVisible();
  ports.contentSource.publishBundle(
    createTestBundle({ version: 2, events: [] }),
  );
  await advanceTime(300_000);
  expect(screen.getByText('No longer listed')).toBeVisible();
});

import { act, screen } from '@testing-library/react-native';
import { createTestBundle } from '../test/createTestBundle';
import { advanceTime, renderGuide } from '../test/renderGuide';

test('before any check, the offline copy dates from its publication', async () => {
  await renderGuide({ tab: 'more' });
  expect(screen.getByTestId('data-status')).toHaveTextContent(
    'Offline copy from 9:00 AM',
  );
  expect(screen.queryByText(/may be out of date/)).toBeNull();
});

test('pulling down checks for an update', async () => {
  const { ports } = await renderGuide({ tab: 'more' });
  ports.contentSource.publishBundle(
    createTestBundle({ version: 2, publishedAt: '2027-10-04T19:14:00Z' }),
  );
  await act(() =>
    screen.getByTestId('more-list').props.refreshControl.props.onRefresh(),
  );
  expect(screen.getByTestId('data-status')).toHaveTextContent(
    'Updated 2:14 PM · offline copy',
  );
  expect(screen.getByText(/may be out of date/)).toBeVisible();
});

test('the winning number shows only after the drawing', async () => {
  const bundle = createTestBundle();
  Object.assign(bundle.halfPot, {
    winningNumber: '0042117',
    claimDeadlineAt: '2027-11-08T23:00:00Z',
  });
  const { ports } = await renderGuide({ tab: 'more', bundle });
  expect(screen.queryByText('0042117')).toBeNull();
  ports.clock.setTime(bundle.halfPot.drawingAt);
  await advanceTime(1000);
  expect(screen.getByTestId('half-pot-card')).toHaveTextContent(
    /Drawing held.*0042117Claim by 5:00 PM on Mon, Nov 8/,
  );
});

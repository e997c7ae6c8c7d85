import {
  act,
  fireEvent,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Guide } from '../Guide';
import { createFavoritesService } from '../services';
import { createTestPorts } from './createTestPorts';

/** Renders the whole guide on `tab`. The other options go to `createTestPorts`. */
export async function renderGuide({
  tab = 'food',
  favoriteIds = [],
  ...portOptions
} = {}) {
  const ports = createTestPorts(portOptions);
  await (await createFavoritesService(ports)).addFavorites(favoriteIds);
  const user = userEvent.setup();
  await renderAsync(<Guide ports={ports} />);
  const tabButton = await screen.findByTestId(`tab-${tab}`);
  if (tab !== 'food') {
    await user.press(tabButton);
  }
  return { ports, user };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Jest runs no layout, and the map waits for its size. */
export async function measureMap() {
  const event = {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  };
  fireEvent(await screen.findByTestId('map-screen'), 'layout', event);
  fireEvent(screen.getByTestId('map-view'), 'layout', event);
}

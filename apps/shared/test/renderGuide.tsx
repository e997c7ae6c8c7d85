import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Guide } from '../Guide';
import { createTestPorts } from './createTestPorts';

/** Renders the whole guide on `tab`. The other options go to `createTestPorts`. */
export async function renderGuide({ tab = 'food', ...portOptions } = {}) {
  const ports = createTestPorts(portOptions);
  const user = userEvent.setup();
  await renderAsync(<Guide ports={ports} />);
  const tabButton = await screen.findByTestId(`tab-${tab}`);
  if (tab !== 'food') {
    await user.press(tabButton);
  }
  return { ports, user };
}

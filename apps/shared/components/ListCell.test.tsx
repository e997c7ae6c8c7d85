import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

test('drops a layout that arrives after the cell is unmounted', async () => {
  const onLayout = jest.fn();
  await render(<ListCell onLayout={onLayout} />);
  const reportLayout = screen.getByTestId('list-cell').props.onLayout;
  reportLayout('mounted');
  await screen.unmount();
  reportLayout('unmounted');
  expect(onLayout.mock.calls).toEqual([['mounted']]);
});

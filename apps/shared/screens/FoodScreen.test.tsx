import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/standIns';
import * as boothLine from '../components/formatBoothLine';
import * as starButton from '../components/StarButton';
import { advanceTime, renderGuide } from '../test/renderGuide';

afterEach(() => jest.clearAllMocks());

/** The list recycles its rows, so their order on the screen is given by `index`, not by the tree. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

function listRowNames() {
  const names = screen.queryAllByTestId('food-row-name');
  return names
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map(name => name.props.children);
}

async function searchFor(text) {
  fireEvent.changeText(screen.getByTestId('food-search'), text);
  await advanceTime(150);
}

test('"corn" lists booth, side and distance from the center, with no signal', async () => {
  await renderGuide();
  await searchFor('corn');
  expect(listRowNames()).toEqual(['Caramel Popcorn', 'Corn Dog']);
  expect(screen.getByText('Booth 5 · North side · 150 ft')).toBeVisible();
  expect(screen.getByText('Distances from festival center')).toBeVisible();
});

test('waits for a 150 ms pause before filtering', async () => {
  await renderGuide();
  fireEvent.changeText(screen.getByTestId('food-search'), 'corn');
  await advanceTime(149);
  expect(screen.getByTestId('food-count')).toHaveTextContent('4 items');
  await advanceTime(1);
  expect(screen.getByTestId('food-count')).toHaveTextContent('2 items');
});

test('Clear brings the list back after no match', async () => {
  const { user } = await renderGuide();
  await searchFor('sushi');
  expect(
    screen.getByText('Nothing matches — try a broader word'),
  ).toBeVisible();
  await user.press(screen.getByText('Clear'));
  expect(listRowNames()).toHaveLength(4);
});

test('says when the filters emptied the list', async () => {
  const { user } = await renderGuide();
  await user.press(screen.getByRole('button', { name: 'Drinks' }));
  await searchFor('corn');
  expect(screen.getByText('Your filters are hiding 2 matches.')).toBeVisible();
});

test('the price sort puts unpriced items last', async () => {
  const { user } = await renderGuide();
  await user.press(screen.getByText('Price'));
  expect(listRowNames()).toEqual([
    'Caramel Popcorn',
    'Corn Dog',
    'Funnel Cake',
    'Apple Cider',
  ]);
});

test('the star of an item with three booths asks whose, and saves only that one', async () => {
  const { user } = await renderGuide();
  await user.press(screen.getByLabelText('Star Corn Dog: choose a booth'));
  await user.press(screen.getAllByTestId('offering-star')[1]);
  await user.press(screen.getByTestId('go-back'));
  await user.press(screen.getByTestId('open-favorites'));
  expect(screen.getByTestId('plan-stop')).toHaveTextContent(
    /Booth 2 · South side.*Corn Dog/,
  );
});

test('a star gives a haptic tap', async () => {
  const haptics = { playTap: jest.fn() };
  const { user } = await renderGuide({ haptics });
  await user.press(screen.getByLabelText('Star Funnel Cake'));
  expect(haptics.playTap).toHaveBeenCalledTimes(1);
});

test('a star renders only itself and the count', async () => {
  const renderStar = jest.spyOn(starButton, 'StarButton');
  const renderRow = jest.spyOn(boothLine, 'formatBoothLine');
  const { user } = await renderGuide();
  expect(renderRow).toHaveBeenCalled();
  jest.clearAllMocks();
  await user.press(screen.getByLabelText('Star Funnel Cake'));
  expect(screen.getByLabelText('Favorites, 1')).toBeVisible();
  expect(renderStar).toHaveBeenCalledTimes(1);
  expect(renderRow).not.toHaveBeenCalled();
});

test('a moving fix offers a new order instead of imposing it', async () => {
  const location = createFakeLocation({
    permission: 'granted',
    fix: { lat: 38, lng: -87.601, accuracyMeters: 5 },
  });
  const { user } = await renderGuide({ location });
  await user.press(screen.getByText('Nearest'));
  const before = listRowNames();
  act(() =>
    location.setState({ fix: { lat: 38, lng: -87.598, accuracyMeters: 5 } }),
  );
  expect(listRowNames()).toEqual(before);
  await user.press(screen.getByText('Sort again from here'));
  expect(listRowNames()).toEqual([
    'Corn Dog',
    'Funnel Cake',
    'Apple Cider',
    'Caramel Popcorn',
  ]);
});

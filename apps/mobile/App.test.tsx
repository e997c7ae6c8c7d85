import shippedBundle from '@boothwalk/festival/bundle.json';
import { encodePlan } from '@boothwalk/shared/domain';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from './App';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-fs', () =>
  require('./test/fakeFileSystem').createFakeFileSystem(),
);
jest.mock('react-native-geolocation-service', () =>
  require('./test/fakeGeolocation').createFakeGeolocation(),
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-permissions',
  () =>
    require('./test/fakeIosAuthorization').createFakeIosAuthorization()
      .permissions,
);

beforeEach(() => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
});

test('opens the shipped copy without a network', async () => {
  await renderAsync(<App />);
  expect((await screen.findAllByTestId('food-row'))[0]).toBeVisible();
});

test('requests the manifest from content.url', async () => {
  await renderAsync(<App />);
  await screen.findByTestId('tab-food');
  expect(fetch).toHaveBeenCalledWith(
    `${__CONTENT_URL__}/content/manifest.json`,
    expect.anything(),
  );
});

describe.each(['boothwalk://plan', `${__CONTENT_URL__}/plan`])(
  'a shared plan at %s',
  baseUrl => {
    const url = `${baseUrl}#${encodePlan([shippedBundle.offerings[0].id])}`;

    test('opens when the link launches the app', async () => {
      Linking.getInitialURL.mockResolvedValueOnce(url);
      await renderAsync(<App />);
      expect(await screen.findByText('Add 1 item to my plan')).toBeVisible();
    });

    test('opens while the app is running', async () => {
      await renderAsync(<App />);
      await screen.findByTestId('tab-food');
      const [, listener] = Linking.addEventListener.mock.lastCall;
      await act(async () => listener({ url }));
      expect(await screen.findByText('Add 1 item to my plan')).toBeVisible();
    });
  },
);

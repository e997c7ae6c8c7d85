import { renderAsync, screen } from '@testing-library/react-native';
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
  expect(await screen.findByTestId('tab-food')).toBeVisible();
});

test('requests the manifest from content.url', async () => {
  await renderAsync(<App />);
  await screen.findByTestId('tab-food');
  expect(fetch).toHaveBeenCalledWith(
    `${__CONTENT_URL__}/content/manifest.json`,
    expect.anything(),
  );
});

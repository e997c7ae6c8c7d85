import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { preloadScreens } from '../navigation/lazyScreens';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeAll(preloadScreens, 120_000);

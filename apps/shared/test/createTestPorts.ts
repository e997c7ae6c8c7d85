import {
  createAdjustableClock,
  createFakeContentSource,
  createFakeLocation,
  createMemoryFileStore,
  createMemoryStorage,
} from '../../../dev/standIns';
import { createTestBundle } from './createTestBundle';

/** Monday, October 4, 2027 at 5:00 PM in Chicago. */
export const TEST_TIME = '2027-10-04T22:00:00Z';

/** The ports of a fresh install with no signal. `bundle` is the shipped copy. */
export function createTestPorts({
  bundle = createTestBundle(),
  ...overrides
} = {}) {
  return {
    loadShippedBundle: async () => bundle,
    contentSource: createFakeContentSource(),
    files: createMemoryFileStore(),
    storage: createMemoryStorage(),
    location: createFakeLocation(),
    locale: { usesMetricSystem: () => false },
    haptics: { playTap: () => undefined },
    clock: createAdjustableClock(TEST_TIME),
    sharing: {
      guideUrl: 'https://guide.example',
      shareLink: async () => 'shared',
    },
    BlurView: () => null,
    ...overrides,
  };
}

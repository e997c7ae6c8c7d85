import shippedBundle from '@boothwalk/festival/bundle.json';
import type { GuidePorts, LocationProvider } from '@boothwalk/shared/types';
import { createBrowserPorts } from '../../apps/web/src/browserPorts';
import { CLOCK_PATH } from '../scenario.constants';
import {
  createAdjustableClock,
  createFakeContentSource,
  createFakeLocation,
} from '../standIns';

const { festivalCenter, bounds } = shippedBundle;
const browserPorts = createBrowserPorts();

/** `fraction` runs from 0 at the plan's west edge to 1 at its east edge. */
function createVisitorAt(fraction: number): LocationProvider {
  const lng = bounds.west + (bounds.east - bounds.west) * fraction;
  return createFakeLocation({
    permission: 'granted',
    fix: { lat: festivalCenter.lat, lng, accuracyMeters: 8 },
  });
}

export const POSITIONS = {
  'This browser': browserPorts.location,
  Off: createFakeLocation({ permission: 'denied' }),
  Denied: {
    ...createFakeLocation({ permission: 'blocked' }),
    openSettings: async () => alert('A phone opens its settings here.'),
  },
  'West end': createVisitorAt(0.1),
  'East end': createVisitorAt(0.9),
  'Far away': createVisitorAt(100),
};

export const SIGNALS = {
  Online: browserPorts.contentSource,
  'No signal': createFakeContentSource(),
};

export const clock = createAdjustableClock(
  await (await fetch(CLOCK_PATH)).text(),
);

const selected = {
  location: browserPorts.location,
  contentSource: browserPorts.contentSource,
};

/** Swaps a port, then brings the guide to the foreground so that it looks again. */
export function selectPorts(changes: Partial<typeof selected>): void {
  Object.assign(selected, changes);
  document.dispatchEvent(new Event('visibilitychange'));
}

export async function setSharedClock(timestamp: string): Promise<void> {
  clock.setTime(timestamp);
  await fetch(CLOCK_PATH, { method: 'PUT', body: timestamp });
}

export const devPorts: GuidePorts = {
  ...browserPorts,
  clock,
  contentSource: {
    getManifest: signal => selected.contentSource.getManifest(signal),
    getBundle: (manifest, signal) =>
      selected.contentSource.getBundle(manifest, signal),
  },
  location: {
    checkPermission: () => selected.location.checkPermission(),
    requestPermission: () => selected.location.requestPermission(),
    watchPosition: (onFix, onError) =>
      selected.location.watchPosition(onFix, onError),
    get openSettings() {
      return selected.location.openSettings;
    },
  },
};

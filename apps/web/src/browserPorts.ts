import shippedBundleUrl from '@boothwalk/festival/bundle.json?url&no-inline';
import { createHttpContentSource } from '@boothwalk/shared/services';
import type { GuidePorts } from '@boothwalk/shared/types';
import { BackdropBlur } from './adapters/BackdropBlur';
import { createIndexedDbFileStore } from './adapters/files.adapter';
import { createBrowserLocation } from './adapters/location.adapter';
import { createBrowserSharing } from './adapters/sharing.adapter';
import { createBrowserStorage } from './adapters/storage.adapter';

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];
const TAP_VIBRATION_MS = 10;

export function createBrowserPorts(): GuidePorts {
  const { region = '' } = new Intl.Locale(
    new Intl.NumberFormat().resolvedOptions().locale,
  ).maximize();
  const isMetric = !IMPERIAL_REGIONS.includes(region);
  return {
    loadShippedBundle: async () => (await fetch(shippedBundleUrl)).json(),
    contentSource: createHttpContentSource(location.origin),
    files: createIndexedDbFileStore(),
    storage: createBrowserStorage(),
    location: createBrowserLocation(navigator),
    locale: { usesMetricSystem: () => isMetric },
    haptics: { playTap: () => navigator.vibrate?.(TAP_VIBRATION_MS) },
    clock: { getTime: () => Date.now() },
    sharing: createBrowserSharing(navigator, location.origin),
    reloadPage: () => location.reload(),
    BlurView: BackdropBlur,
  };
}

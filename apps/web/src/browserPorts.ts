import shippedBundleUrl from '@boothwalk/festival/bundle.json?url&no-inline';
import { createHttpContentSource } from '@boothwalk/shared/services';
import type { GuidePorts } from '@boothwalk/shared/types';
import { BackdropBlur } from './adapters/BackdropBlur';
import { createIndexedDbFileStore } from './adapters/files.adapter';
import { createBrowserLocation } from './adapters/location.adapter';
import { createBrowserSharing } from './adapters/sharing.adapter';

const TAP_VIBRATION_MS = 10;

export function createBrowserPorts(): GuidePorts {
  return {
    loadShippedBundle: async () => (await fetch(shippedBundleUrl)).json(),
    contentSource: createHttpContentSource(location.origin),
    files: createIndexedDbFileStore(),
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    location: createBrowserLocation(navigator),
    locale: {
      usesMetricSystem: () =>
        !['US', 'LR', 'MM'].includes(
          new Intl.Locale(navigator.language).maximize().region ?? '',
        ),
    },
    haptics: { playTap: () => navigator.vibrate?.(TAP_VIBRATION_MS) },
    clock: { getTime: () => Date.now() },
    sharing: createBrowserSharing(navigator, location.origin),
    BlurView: BackdropBlur,
  };
}

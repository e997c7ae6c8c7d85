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

function usesMetricSystem(): boolean {
  // Some systems append a variant that is not valid in a language tag, as in "en-US@posix".
  const { region = '' } = new Intl.Locale(
    navigator.language.replace(/@.*/, ''),
  ).maximize();
  return !IMPERIAL_REGIONS.includes(region);
}

export function createBrowserPorts(): GuidePorts {
  return {
    loadShippedBundle: async () => (await fetch(shippedBundleUrl)).json(),
    contentSource: createHttpContentSource(location.origin),
    files: createIndexedDbFileStore(),
    storage: createBrowserStorage(),
    location: createBrowserLocation(navigator),
    locale: { usesMetricSystem },
    haptics: { playTap: () => navigator.vibrate?.(TAP_VIBRATION_MS) },
    clock: { getTime: () => Date.now() },
    sharing: createBrowserSharing(navigator, location.origin),
    reloadPage: () => location.reload(),
    BlurView: BackdropBlur,
  };
}

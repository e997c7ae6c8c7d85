import type {
  LocationPermission,
  LocationProvider,
} from '@boothwalk/shared/types';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};

export function createBrowserLocation(
  browser: Pick<Navigator, 'geolocation' | 'permissions'>,
): LocationProvider {
  // Safari reports "prompt" even after a grant, which lasts until the page closes.
  let wasGranted = false;

  async function checkPermission(): Promise<LocationPermission> {
    const { state } = await browser.permissions.query({ name: 'geolocation' });
    return state === 'prompt' && wasGranted ? 'granted' : PERMISSIONS[state];
  }

  async function requestPermission(): Promise<LocationPermission> {
    // A browser prompts only on a position request. Its timeout starts after the answer.
    wasGranted = await new Promise<boolean>(resolve =>
      browser.geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(error.code !== error.PERMISSION_DENIED),
        { timeout: 1, maximumAge: Infinity },
      ),
    );
    if (wasGranted) {
      return 'granted';
    }
    return (await checkPermission()) === 'blocked' ? 'blocked' : 'denied';
  }

  return {
    checkPermission,
    requestPermission,
    watchPosition(onFix, onError) {
      const watchId = browser.geolocation.watchPosition(
        ({ coords }) =>
          onFix({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyMeters: coords.accuracy,
          }),
        onError,
        { enableHighAccuracy: true },
      );
      return () => browser.geolocation.clearWatch(watchId);
    },
  };
}

import type { LocationProvider } from '@boothwalk/shared/types';
import type { Linking } from 'react-native';
import type Geolocation from 'react-native-geolocation-service';

export type PermissionAdapter = Pick<
  LocationProvider,
  'checkPermission' | 'requestPermission'
>;

const WATCH_OPTIONS: Geolocation.GeoWatchOptions = {
  enableHighAccuracy: true,
  // The defaults, 100 m and 10 s, would skip a dozen booths.
  distanceFilter: 5,
  interval: 2000,
  // Android's own provider needs neither Play services nor their consent dialog.
  forceLocationManager: true,
  showLocationDialog: false,
};

export function createNativeLocation(
  geolocation: Pick<typeof Geolocation, 'watchPosition' | 'clearWatch'>,
  permission: PermissionAdapter,
  linking: Pick<typeof Linking, 'openSettings'>,
): LocationProvider {
  return {
    ...permission,
    watchPosition(onFix, onError) {
      const watchId = geolocation.watchPosition(
        ({ coords }) => {
          // Core Location marks an invalid coordinate with a negative accuracy.
          if (coords.accuracy >= 0) {
            onFix({
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyMeters: coords.accuracy,
            });
          }
        },
        onError,
        WATCH_OPTIONS,
      );
      return () => geolocation.clearWatch(watchId);
    },
    openSettings: () => linking.openSettings(),
  };
}

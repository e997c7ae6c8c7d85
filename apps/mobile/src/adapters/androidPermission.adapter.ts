import type { Permission, PermissionsAndroid } from 'react-native';
import type { PermissionAdapter } from './location.adapter';

/** Android 12 ignores a request for FINE alone. COARSE alone is an approximate grant. */
const LOCATION_PERMISSIONS: Permission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];

export function createAndroidPermission(
  permissions: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>,
): PermissionAdapter {
  return {
    async checkPermission() {
      const grants = await Promise.all(
        LOCATION_PERMISSIONS.map(name => permissions.check(name)),
      );
      return grants.includes(true) ? 'granted' : 'undetermined';
    },
    async requestPermission() {
      const results = Object.values(
        await permissions.requestMultiple(LOCATION_PERMISSIONS),
      );
      if (results.includes('granted')) {
        return 'granted';
      }
      // Never stored: a dismissed dialog gives the same result, and Settings can reset it.
      return results.includes('never_ask_again') ? 'blocked' : 'denied';
    },
  };
}

import type { LocationPermission } from '@boothwalk/shared/types';
import type Geolocation from 'react-native-geolocation-service';
import type Permissions from 'react-native-permissions';
import type { PermissionAdapter } from './location.adapter';

/**
 * `geolocation` reports the status only from `requestAuthorization`, which prompts again
 * once "Allow Once" has expired. `permissions.check` reads the status without prompting.
 */
export function createIosPermission(
  geolocation: Pick<typeof Geolocation, 'requestAuthorization'>,
  permissions: Pick<typeof Permissions, 'check'>,
): PermissionAdapter {
  let pendingRequest: Promise<LocationPermission> | undefined;

  async function requestAuthorization(): Promise<LocationPermission> {
    const result = await geolocation.requestAuthorization('whenInUse');
    // Only Settings can change "denied", "restricted" and "disabled".
    return result === 'granted' ? 'granted' : 'blocked';
  }

  return {
    async checkPermission() {
      const status = await permissions.check(
        'ios.permission.LOCATION_WHEN_IN_USE',
      );
      if (status === 'granted') {
        return 'granted';
      }
      // react-native-permissions reports "not determined" as "denied".
      return status === 'denied' ? 'undetermined' : 'blocked';
    },
    requestPermission() {
      // The native module keeps one resolver, so a second call would leave the first pending.
      pendingRequest ??= requestAuthorization().finally(() => {
        pendingRequest = undefined;
      });
      return pendingRequest;
    },
  };
}

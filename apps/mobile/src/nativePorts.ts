import shippedBundle from '@boothwalk/festival/bundle.json';
import { createHttpContentSource } from '@boothwalk/shared/services';
import type { GuidePorts } from '@boothwalk/shared/types';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, PermissionsAndroid, Platform, Share } from 'react-native';
import FileSystem from 'react-native-fs';
import Geolocation from 'react-native-geolocation-service';
import HapticFeedback from 'react-native-haptic-feedback';
import { usesMetricSystem } from 'react-native-localize';
import Permissions from 'react-native-permissions';
import { createAndroidPermission } from './adapters/androidPermission.adapter';
import { createNativeFileStore } from './adapters/files.adapter';
import { createIosPermission } from './adapters/iosPermission.adapter';
import { createNativeLocation } from './adapters/location.adapter';
import { NativeBlur } from './adapters/NativeBlur';
import { createNativeSharing } from './adapters/sharing.adapter';
import { createNativeStorage } from './adapters/storage.adapter';

export function createNativePorts(contentUrl: string): GuidePorts {
  const permission =
    Platform.OS === 'ios'
      ? createIosPermission(Geolocation, Permissions)
      : createAndroidPermission(PermissionsAndroid);

  return {
    loadShippedBundle: async () => shippedBundle,
    contentSource: createHttpContentSource(contentUrl),
    files: createNativeFileStore(FileSystem),
    storage: createNativeStorage(createAsyncStorage, FileSystem, Platform.OS),
    location: createNativeLocation(Geolocation, permission, Linking),
    locale: { usesMetricSystem },
    haptics: { playTap: () => HapticFeedback.trigger('impactLight') },
    clock: { getTime: () => Date.now() },
    sharing: createNativeSharing(Share, Platform.OS, contentUrl),
    BlurView: NativeBlur,
  };
}

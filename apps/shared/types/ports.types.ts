import type { ComponentType } from 'react';
import type { ContentManifest, LatLng } from '../domain';

export type Unsubscribe = () => void;

/** Both calls resolve to parsed, unvalidated JSON, and reject on any failure. */
export interface ContentSource {
  getManifest(signal: AbortSignal): Promise<unknown>;
  getBundle(manifest: ContentManifest, signal: AbortSignal): Promise<unknown>;
}

/** UTF-8 files in one private directory. Every call rejects on failure. */
export interface FileStore {
  listFiles(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  writeFile(fileName: string, text: string): Promise<void>;
  /** `destinationName` must not exist: iOS refuses to overwrite. */
  moveFile(sourceName: string, destinationName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** After `denied` the app may ask again; after `blocked` only the system settings can grant. */
export type LocationPermission =
  'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationFix extends LatLng {
  accuracyMeters: number;
}

export interface LocationProvider {
  /** Never prompts. Resolves to `undetermined` where the platform cannot tell. */
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** The caller keeps the timeout. Fixes may still arrive after `onError`. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: () => void,
  ): Unsubscribe;
  /** Absent where the app cannot open the settings, as in a browser. */
  openSettings?: () => Promise<void>;
}

export interface DeviceLocale {
  usesMetricSystem(): boolean;
}

export interface Haptics {
  playTap(): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface Sharing {
  /** The web guide's address, without a trailing slash. Shared links start with it. */
  guideUrl: string;
  /** `copied` means that there is no share sheet and the link is on the clipboard. */
  shareLink(link: {
    title: string;
    url: string;
  }): Promise<'shared' | 'copied' | 'dismissed'>;
  /** Only a browser has a URL fragment, and there the navigator does not pass it on. */
  pageFragment?: {
    /** Reports the fragment now and whenever it changes. */
    watchValue(onChange: (fragment: string) => void): Unsubscribe;
    setValue(fragment: string): void;
  };
}

export interface BlurViewProps {
  colorScheme: 'light' | 'dark';
}

/** Everything that the guide needs from its platform. */
export interface GuidePorts {
  /** Resolves to the unvalidated JSON of the bundle that ships in the app. */
  loadShippedBundle(): Promise<unknown>;
  contentSource: ContentSource;
  files: FileStore;
  storage: KeyValueStorage;
  location: LocationProvider;
  locale: DeviceLocale;
  haptics: Haptics;
  clock: Clock;
  sharing: Sharing;
  /** Only a browser needs this: it remembers a failed download of a screen until the page reloads. */
  reloadPage?: () => void;
  /** Fills its parent and blurs what is behind it. */
  BlurView: ComponentType<BlurViewProps>;
}

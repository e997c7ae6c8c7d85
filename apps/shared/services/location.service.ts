import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDistanceMeters, SECOND_MS } from '../domain';
import type {
  GuidePorts,
  LocationFix,
  LocationPermission,
  Unsubscribe,
} from '../types';
import { readJsonFile, tryWriteJsonFile } from './jsonFile';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_ACCURACY_METERS = 100;
const MIN_MOVEMENT_METERS = 3;
const PROMPT_FILE_NAME = 'location-prompted.json';

/**
 * - `locating`: permission is granted and the first fix is pending.
 * - `unavailable`: the fix timed out, failed or is coarser than 100 m.
 * - `approximate`: fixes have stayed that coarse for the whole timeout.
 */
export type LocationStatus =
  | Exclude<LocationPermission, 'granted'>
  | 'locating'
  | 'unavailable'
  | 'approximate'
  | 'located';

export interface LocationState {
  status: LocationStatus;
  /** Null unless `status` is `located`. */
  fix: LocationFix | null;
}

export interface LocationService {
  store: StoreApi<LocationState>;
  /** Watches the position if permission is already granted. Never prompts. */
  resumeTracking(): Promise<void>;
  pauseTracking(): void;
  /** Prompts once for each installation. Call it where the position is first of use. */
  promptOnFirstUse(): Promise<void>;
  /** Prompts if the platform allows, and restarts the watch. Call it from a button. */
  retryTracking(): Promise<void>;
}

export function createLocationService({
  location,
  files,
}: Pick<GuidePorts, 'location' | 'files'>): LocationService {
  const store = createStore<LocationState>(() => ({
    status: 'undetermined',
    fix: null,
  }));
  let isPaused = false;
  let hasHandledFirstUse = false;
  let hasCoarseFix = false;
  let unsubscribe: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function clearFix(status: LocationStatus): void {
    store.setState({ status, fix: null });
  }

  function startTimeout(status: LocationStatus): void {
    clearTimeout(timer);
    timer = setTimeout(() => clearFix(status), FIX_TIMEOUT_MS);
  }

  function handleFix(fix: LocationFix): void {
    if (fix.accuracyMeters > MAX_ACCURACY_METERS) {
      if (!hasCoarseFix) {
        hasCoarseFix = true;
        clearFix('unavailable');
        startTimeout('approximate');
      }
      return;
    }
    hasCoarseFix = false;
    clearTimeout(timer);
    const previousFix = store.getState().fix;
    if (
      !previousFix ||
      getDistanceMeters(previousFix, fix) >= MIN_MOVEMENT_METERS
    ) {
      store.setState({ status: 'located', fix });
    }
  }

  function stopWatch(): void {
    clearTimeout(timer);
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function applyPermission(permission: LocationPermission): void {
    stopWatch();
    if (permission !== 'granted') {
      clearFix(permission);
    } else if (!isPaused) {
      // The last fix stays until a new one or the timeout, so distances do not flicker on resume.
      if (store.getState().status !== 'located') {
        clearFix('locating');
      }
      hasCoarseFix = false;
      startTimeout('unavailable');
      unsubscribe = location.watchPosition(handleFix, () =>
        clearFix('unavailable'),
      );
    }
  }

  async function resumeTracking(): Promise<void> {
    isPaused = false;
    const permission = await location
      .checkPermission()
      .catch(() => 'undetermined' as const);
    const { status } = store.getState();
    // Android's check cannot tell a refusal from "not asked", so a known refusal stays.
    const isKnownRefusal = status === 'denied' || status === 'blocked';
    if (permission !== 'undetermined' || !isKnownRefusal) {
      applyPermission(permission);
    }
  }

  function pauseTracking(): void {
    isPaused = true;
    stopWatch();
  }

  async function retryTracking(): Promise<void> {
    hasHandledFirstUse = true;
    await tryWriteJsonFile(files, PROMPT_FILE_NAME, true);
    applyPermission(
      await location.requestPermission().catch(() => 'denied' as const),
    );
  }

  async function promptOnFirstUse(): Promise<void> {
    if (hasHandledFirstUse) {
      return;
    }
    hasHandledFirstUse = true;
    const wasPrompted = await readJsonFile(
      files,
      PROMPT_FILE_NAME,
      z.boolean(),
    );
    if (!wasPrompted && store.getState().status === 'undetermined') {
      await retryTracking();
    }
  }

  return {
    store,
    resumeTracking,
    pauseTracking,
    promptOnFirstUse,
    retryTracking,
  };
}

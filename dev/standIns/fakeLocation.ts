import type {
  LocationFix,
  LocationPermission,
  LocationProvider,
} from '@boothwalk/shared/types';

export interface FakeLocationState {
  permission: LocationPermission;
  /** What the visitor answers when prompted. */
  promptAnswer: LocationPermission;
  /** Null while the device has no fix. */
  fix: LocationFix | null;
}

export interface FakeLocation extends LocationProvider {
  /** Also sends the resulting fix, or an error if there is none, to every watcher. */
  setState(changes: Partial<FakeLocationState>): void;
  getWatcherCount(): number;
}

export function createFakeLocation(
  initialState: Partial<FakeLocationState> = {},
): FakeLocation {
  const state: FakeLocationState = {
    permission: 'undetermined',
    promptAnswer: 'denied',
    fix: null,
    ...initialState,
  };
  const watchers = new Set<{
    onFix: (fix: LocationFix) => void;
    onError: () => void;
  }>();

  return {
    checkPermission: async () => state.permission,
    async requestPermission() {
      if (
        state.permission === 'undetermined' ||
        state.permission === 'denied'
      ) {
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
    watchPosition(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      if (state.fix) {
        onFix(state.fix);
      }
      return () => watchers.delete(watcher);
    },
    setState(changes) {
      Object.assign(state, changes);
      watchers.forEach(({ onFix, onError }) =>
        state.fix ? onFix(state.fix) : onError(),
      );
    },
    getWatcherCount: () => watchers.size,
  };
}

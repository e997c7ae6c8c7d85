const DEFAULT_DISTANCE_FILTER_METERS = 100;
const METERS_PER_DEGREE_LATITUDE = 111_195;

/** The watch calls of react-native-geolocation-service, for a device that moves north or south. */
export function createFakeGeolocation() {
  const watches = new Map();
  let nextWatchId = 0;

  return {
    watchPosition(onPosition, onError, options = {}) {
      watches.set(nextWatchId, { onPosition, onError, options });
      return nextWatchId++;
    },
    clearWatch(watchId) {
      watches.delete(watchId);
    },
    emitPosition(coords) {
      for (const watch of watches.values()) {
        const { distanceFilter = DEFAULT_DISTANCE_FILTER_METERS } =
          watch.options;
        const movedMeters =
          Math.abs(coords.latitude - (watch.lastLatitude ?? Infinity)) *
          METERS_PER_DEGREE_LATITUDE;
        if (movedMeters >= distanceFilter) {
          watch.lastLatitude = coords.latitude;
          watch.onPosition({ coords, timestamp: Date.now() });
        }
      }
    },
    emitError() {
      for (const watch of watches.values()) {
        watch.onError?.({
          code: 2,
          message: 'No location provider available.',
        });
      }
    },
  };
}

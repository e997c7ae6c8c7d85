import { useState } from 'react';
import { getDistanceMeters, type LatLng } from '../domain';
import { useVisitorPosition } from './useVisitorPosition';

const STALE_DISTANCE_METERS = 30;

export interface SortOrigin {
  sortOrigin: LatLng;
  /** True once the visitor has moved far enough for the order to be wrong. */
  isStale: boolean;
  refreshOrigin(): void;
}

/**
 * A snapshot of the position, so that a drifting fix does not reorder a list under a finger.
 * It is retaken at the first fix, when `resetKey` changes, and on request.
 */
export function useSortOrigin(resetKey: unknown): SortOrigin {
  const { origin, fix } = useVisitorPosition();
  const current = { origin, resetKey, hasFix: fix !== null };
  const [snapshot, setSnapshot] = useState(current);

  const isOutdated =
    snapshot.resetKey !== resetKey || (current.hasFix && !snapshot.hasFix);
  if (isOutdated) {
    setSnapshot(current);
  }
  const sortOrigin = isOutdated ? origin : snapshot.origin;
  return {
    sortOrigin,
    isStale: getDistanceMeters(sortOrigin, origin) > STALE_DISTANCE_METERS,
    refreshOrigin: () => setSnapshot(current),
  };
}

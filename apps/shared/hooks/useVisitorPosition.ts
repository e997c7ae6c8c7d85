import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getDistanceMeters, METERS_PER_MILE, type LatLng } from '../domain';
import type { LocationStatus } from '../services';
import type { LocationFix } from '../types';
import { useContentIndex } from './useContentIndex';
import { useServices } from './useServices';

const MAX_DISTANCE_METERS = 5 * METERS_PER_MILE;

export interface VisitorPosition {
  status: LocationStatus | 'farAway';
  /** Null unless `status` is `located`. */
  fix: LocationFix | null;
  /** Where distances are measured from: the fix, or else the festival's center. */
  origin: LatLng;
}

export function useVisitorPosition(): VisitorPosition {
  const { status, fix } = useStore(useServices().location.store);
  const { festivalCenter } = useContentIndex().bundle;

  return useMemo(() => {
    if (fix && getDistanceMeters(fix, festivalCenter) > MAX_DISTANCE_METERS) {
      return { status: 'farAway', fix: null, origin: festivalCenter };
    }
    return { status, fix, origin: fix ?? festivalCenter };
  }, [status, fix, festivalCenter]);
}

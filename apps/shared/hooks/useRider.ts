import { useStore } from 'zustand';
import type { HeightUnit, RiderProfile } from '../domain';
import { useServices } from './useServices';

export function useRider(): RiderProfile | null {
  return useStore(useServices().rider.store, state => state.rider);
}

/** The unit that the rider's height was entered in, or else the device's. */
export function useHeightUnit(): HeightUnit {
  const { locale } = useServices().ports;
  return useRider()?.unit ?? (locale.usesMetricSystem() ? 'cm' : 'in');
}

import { useStore } from 'zustand';
import type { RiderProfile } from '../domain';
import { useServices } from './useServices';

export function useRider(): RiderProfile | null {
  return useStore(useServices().rider.store, state => state.rider);
}

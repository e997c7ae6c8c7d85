import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  formatTimestamp,
  riderProfileSchema,
  type RiderHeight,
  type RiderProfile,
} from '../domain';
import type { GuidePorts, KeyValueStorage } from '../types';

const RIDER_STORAGE_KEY = 'boothwalk.rider';

export interface RiderState {
  rider: RiderProfile | null;
}

/** When storage fails, both calls reject and the previous height stays. */
export interface RiderService {
  store: StoreApi<RiderState>;
  saveHeight(height: RiderHeight): Promise<void>;
  clearHeight(): Promise<void>;
}

async function readRider(
  storage: KeyValueStorage,
): Promise<RiderProfile | null> {
  try {
    const text = await storage.getItem(RIDER_STORAGE_KEY);
    return text === null ? null : riderProfileSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function createRiderService({
  storage,
  clock,
}: Pick<GuidePorts, 'storage' | 'clock'>): Promise<RiderService> {
  const storedRider = await readRider(storage);
  const store = createStore<RiderState>(() => ({ rider: storedRider }));

  async function saveHeight(height: RiderHeight): Promise<void> {
    const rider = { ...height, updatedAt: formatTimestamp(clock.getTime()) };
    await storage.setItem(RIDER_STORAGE_KEY, JSON.stringify(rider));
    store.setState({ rider });
  }

  async function clearHeight(): Promise<void> {
    await storage.removeItem(RIDER_STORAGE_KEY);
    store.setState({ rider: null });
  }

  return { store, saveHeight, clearHeight };
}

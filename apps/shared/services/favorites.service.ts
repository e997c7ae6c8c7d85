import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { favoriteSchema, formatTimestamp, type Favorite } from '../domain';
import type { GuidePorts } from '../types';

export const FAVORITES_STORAGE_KEY = 'boothwalk.favorites';

const favoritesSchema = z.array(favoriteSchema);

export interface FavoritesState {
  favorites: readonly Favorite[];
  /** True while changes exist only in memory. The next change or `syncWithStorage` retries. */
  hasSaveFailed: boolean;
}

/** The store changes at once. Each promise resolves after the attempt to save, and never rejects. */
export interface FavoritesService {
  store: StoreApi<FavoritesState>;
  addFavorites(offeringIds: readonly string[]): Promise<void>;
  removeFavorites(offeringIds: readonly string[]): Promise<void>;
  /** Saves pending changes and reloads the stored list. */
  syncWithStorage(): Promise<void>;
}

type FavoritesChange = (favorites: readonly Favorite[]) => readonly Favorite[];

/** Returns null for corrupt text. */
function parseFavorites(text: string): Favorite[] | null {
  try {
    return favoritesSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function applyChanges(
  favorites: readonly Favorite[],
  changes: readonly FavoritesChange[],
): readonly Favorite[] {
  return changes.reduce((result, change) => change(result), favorites);
}

export async function createFavoritesService({
  storage,
  files,
  clock,
}: Pick<GuidePorts, 'storage' | 'files' | 'clock'>): Promise<FavoritesService> {
  const store = createStore<FavoritesState>(() => ({
    favorites: [],
    hasSaveFailed: false,
  }));
  const pendingChanges: FavoritesChange[] = [];
  let saveQueue = Promise.resolve();

  /** Replays the changes on a fresh read, so neither a failed read nor another tab loses a star. */
  async function mergeWithStorage(): Promise<void> {
    const storedText = (await storage.getItem(FAVORITES_STORAGE_KEY)) ?? '[]';
    const storedFavorites = parseFavorites(storedText);
    const changeCount = pendingChanges.length;
    const merged = applyChanges(storedFavorites ?? [], pendingChanges);
    if (changeCount > 0) {
      if (storedFavorites === null) {
        await files.writeFile(
          `corrupt-favorites-${clock.getTime()}.txt`,
          storedText,
        );
      }
      await storage.setItem(FAVORITES_STORAGE_KEY, JSON.stringify(merged));
      pendingChanges.splice(0, changeCount);
    }

    const favorites = applyChanges(merged, pendingChanges);
    if (
      JSON.stringify(favorites) !== JSON.stringify(store.getState().favorites)
    ) {
      store.setState({ favorites });
    }
  }

  function syncWithStorage(): Promise<void> {
    saveQueue = saveQueue.then(mergeWithStorage).then(
      () => store.setState({ hasSaveFailed: false }),
      () => store.setState({ hasSaveFailed: pendingChanges.length > 0 }),
    );
    return saveQueue;
  }

  function commitChange(change: FavoritesChange): Promise<void> {
    pendingChanges.push(change);
    store.setState(state => ({ favorites: change(state.favorites) }));
    return syncWithStorage();
  }

  function addFavorites(offeringIds: readonly string[]): Promise<void> {
    const createdAt = formatTimestamp(clock.getTime());
    return commitChange(favorites => {
      const newIds = new Set(offeringIds);
      favorites.forEach(favorite => newIds.delete(favorite.offeringId));
      const added = [...newIds].map(id => ({ id, offeringId: id, createdAt }));
      return [...favorites, ...added];
    });
  }

  function removeFavorites(offeringIds: readonly string[]): Promise<void> {
    return commitChange(favorites =>
      favorites.filter(favorite => !offeringIds.includes(favorite.offeringId)),
    );
  }

  await syncWithStorage();
  return { store, addFavorites, removeFavorites, syncWithStorage };
}

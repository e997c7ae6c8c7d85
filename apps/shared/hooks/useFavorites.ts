import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  buildWalkPlan,
  resolveOffering,
  type Offering,
  type WalkPlan,
} from '../domain';
import { useContentIndex } from './useContentIndex';
import { useServices } from './useServices';

/** The component renders again only when the answer changes, not on every star. */
export function useHasFavorite(
  isMatch: (offering: Offering) => boolean,
): boolean {
  const index = useContentIndex();
  return useStore(useServices().favorites.store, ({ favorites }) =>
    favorites.some(({ offeringId }) => {
      const offering = resolveOffering(index, offeringId);
      return offering !== undefined && isMatch(offering);
    }),
  );
}

export function useSetFavorite(): (
  offeringId: string,
  isFavorite: boolean,
) => void {
  const { favorites, content, ports } = useServices();

  return (offeringId, isFavorite) => {
    if (isFavorite) {
      ports.haptics.playTap();
      void favorites.addFavorites([offeringId]);
      return;
    }
    // A favorite may be stored under the id of an offering that was merged into this one.
    const { index } = content.store.getState();
    const storedIds = favorites.store
      .getState()
      .favorites.map(favorite => favorite.offeringId);
    void favorites.removeFavorites(
      storedIds.filter(
        id => (resolveOffering(index, id)?.id ?? id) === offeringId,
      ),
    );
  };
}

export function useWalkPlan(): WalkPlan {
  const index = useContentIndex();
  const favorites = useStore(
    useServices().favorites.store,
    state => state.favorites,
  );
  return useMemo(
    () =>
      buildWalkPlan(
        index,
        favorites.map(favorite => favorite.offeringId),
      ),
    [index, favorites],
  );
}

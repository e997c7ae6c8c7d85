import { useEffect, useMemo, useState } from 'react';
import {
  buildFoodIndex,
  findFood,
  NO_FILTERS,
  type FoodQuery,
  type FoodResults,
} from '../../domain';
import {
  useContentIndex,
  useServices,
  useSortOrigin,
  useVisitorPosition,
} from '../../hooks';

export type FoodCriteria = Omit<FoodQuery, 'origin'>;

export interface FoodSearch {
  criteria: FoodCriteria;
  results: FoodResults;
  changeCriteria(changes: Partial<FoodCriteria>): void;
  /** Set while the list is sorted by distance from where the visitor no longer is. */
  sortAgain: (() => void) | undefined;
}

export function useFoodSearch(): FoodSearch {
  const index = useContentIndex();
  const { location } = useServices();
  const [criteria, setCriteria] = useState<FoodCriteria>({
    text: '',
    filters: NO_FILTERS,
    sort: 'name',
  });
  const isSortedByDistance = criteria.sort === 'nearest';

  const position = useVisitorPosition();
  const { sortOrigin, isStale, refreshOrigin } = useSortOrigin(criteria);
  const origin = isSortedByDistance ? sortOrigin : position.origin;
  const foodIndex = useMemo(() => buildFoodIndex(index), [index]);
  const results = useMemo(
    () => findFood(foodIndex, { ...criteria, origin }),
    [foodIndex, criteria, origin],
  );

  useEffect(() => {
    if (isSortedByDistance) {
      void location.promptOnFirstUse();
    }
  }, [isSortedByDistance, location]);

  return {
    criteria,
    results,
    changeCriteria: changes =>
      setCriteria(current => ({ ...current, ...changes })),
    sortAgain: isSortedByDistance && isStale ? refreshOrigin : undefined,
  };
}

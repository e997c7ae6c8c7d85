import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {
  buildFoodIndex,
  findFood,
  NO_FILTERS,
  type FoodFilters,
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
  changeFilters(changes: Partial<FoodFilters>): void;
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
  // A chip or sort shows its new state first, and the list follows.
  const appliedCriteria = useDeferredValue(criteria);
  const isSortedByDistance = appliedCriteria.sort === 'nearest';

  const position = useVisitorPosition();
  const { sortOrigin, isStale, refreshOrigin } = useSortOrigin(appliedCriteria);
  const origin = isSortedByDistance ? sortOrigin : position.origin;
  const foodIndex = useMemo(() => buildFoodIndex(index), [index]);
  const results = useMemo(
    () => findFood(foodIndex, { ...appliedCriteria, origin }),
    [foodIndex, appliedCriteria, origin],
  );

  useEffect(() => {
    if (isSortedByDistance) {
      void location.promptOnFirstUse();
    }
  }, [isSortedByDistance, location]);

  const changeFilters = useCallback(
    (changes: Partial<FoodFilters>) =>
      setCriteria(current => ({
        ...current,
        filters: { ...current.filters, ...changes },
      })),
    [],
  );

  // An update can remove the chosen category.
  const { categoryId } = criteria.filters;
  if (categoryId !== null && !index.categoriesById.has(categoryId)) {
    changeFilters({ categoryId: null });
  }

  return {
    criteria,
    changeFilters,
    results,
    changeCriteria: changes =>
      setCriteria(current => ({ ...current, ...changes })),
    sortAgain: isSortedByDistance && isStale ? refreshOrigin : undefined,
  };
}

import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import type { ReactElement } from 'react';
import { ActionButton, EmptyState } from '../../components';
import { FOOD_STRINGS } from '../../constants';
import { NO_FILTERS } from '../../domain';
import type { FoodSearch } from './useFoodSearch';

export function NoFoodResults({
  criteria,
  results: { matchCount },
  changeCriteria,
}: FoodSearch): ReactElement {
  const isFilteredOut = matchCount > 0;
  if (!isFilteredOut && criteria.text.trim() === '') {
    return (
      <EmptyState
        icon={faUtensils}
        title={FOOD_STRINGS.noMenu}
        message={FOOD_STRINGS.noMenuHint}
      />
    );
  }
  return (
    <EmptyState
      icon={faMagnifyingGlass}
      title={FOOD_STRINGS.noMatch}
      message={
        isFilteredOut
          ? FOOD_STRINGS.formatHiddenByFilters(matchCount)
          : undefined
      }
    >
      {isFilteredOut && (
        <ActionButton
          variant="filled"
          label={FOOD_STRINGS.clearFilters}
          onPress={() => changeCriteria({ filters: NO_FILTERS })}
        />
      )}
      <ActionButton
        label={FOOD_STRINGS.clear}
        onPress={() => changeCriteria({ text: '', filters: NO_FILTERS })}
      />
    </EmptyState>
  );
}

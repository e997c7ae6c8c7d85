import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components';
import { FOOD_STRINGS } from '../../constants';
import type { FoodFilters } from '../../domain';
import { FilterSheet } from './FilterSheet';

interface FilterButtonProps {
  filters: FoodFilters;
  resultCount: number;
  onChange: (changes: Partial<FoodFilters>) => void;
}

export function FilterButton(props: FilterButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const filterCount = Object.values(props.filters).filter(
    value => value !== null,
  ).length;
  return (
    <>
      <ActionButton
        variant="plain"
        icon={faSliders}
        label={FOOD_STRINGS.filters.formatButton(filterCount)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

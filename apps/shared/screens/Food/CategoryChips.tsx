import { memo, type ReactElement } from 'react';
import { Chip } from '../../components';
import { getCategoryStyle } from '../../constants';
import type { Category, FoodFilters } from '../../domain';
import { useContentIndex } from '../../hooks';

interface CategoryChipsProps {
  selectedId: string | null;
  onChange: (changes: Partial<FoodFilters>) => void;
}

interface CategoryChipProps extends Pick<CategoryChipsProps, 'onChange'> {
  category: Category;
  isSelected: boolean;
}

const CategoryChip = memo(function CategoryChip({
  category,
  isSelected,
  onChange,
}: CategoryChipProps): ReactElement {
  const { icon, tint } = getCategoryStyle(category.name);
  return (
    <Chip
      label={category.name}
      icon={icon}
      iconTint={tint}
      isSelected={isSelected}
      onPress={() => onChange({ categoryId: isSelected ? null : category.id })}
    />
  );
});

export function CategoryChips({
  selectedId,
  onChange,
}: CategoryChipsProps): ReactElement[] {
  const { categories } = useContentIndex().bundle;
  return [...categories]
    .sort((left, right) => left.sortIndex - right.sortIndex)
    .map(category => (
      <CategoryChip
        key={category.id}
        category={category}
        isSelected={category.id === selectedId}
        onChange={onChange}
      />
    ));
}

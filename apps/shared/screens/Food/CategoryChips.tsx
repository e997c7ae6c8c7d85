import type { ReactElement } from 'react';
import { Chip } from '../../components';
import { getCategoryStyle } from '../../constants';
import { useContentIndex } from '../../hooks';

interface CategoryChipsProps {
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
}

export function CategoryChips({
  selectedId,
  onSelect,
}: CategoryChipsProps): ReactElement[] {
  const { categories } = useContentIndex().bundle;
  return [...categories]
    .sort((left, right) => left.sortIndex - right.sortIndex)
    .map(({ id, name }) => {
      const { icon, tint } = getCategoryStyle(name);
      const isSelected = id === selectedId;
      return (
        <Chip
          key={id}
          label={name}
          icon={icon}
          iconTint={tint}
          isSelected={isSelected}
          onPress={() => onSelect(isSelected ? null : id)}
        />
      );
    });
}

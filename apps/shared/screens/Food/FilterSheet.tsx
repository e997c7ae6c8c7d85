import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Chip,
  Heading,
  layoutStyles,
  Sheet,
} from '../../components';
import { COMMON_STRINGS, FOOD_STRINGS, SPACING } from '../../constants';
import {
  formatDollars,
  NO_FILTERS,
  STREET_SIDES,
  type FoodFilters,
} from '../../domain';
import { CategoryChips } from './CategoryChips';

const PRICE_CEILINGS_CENTS = [200, 300, 400, 500, 600, 800, 1000, 1500];
const STRINGS = FOOD_STRINGS.filters;

interface FilterSheetProps {
  filters: FoodFilters;
  resultCount: number;
  onChange: (changes: Partial<FoodFilters>) => void;
  onClose: () => void;
}

interface FilterGroupProps {
  title: string;
  children: ReactNode;
}

function FilterGroup({ title, children }: FilterGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <Heading level={3} variant="detailStrong" color="textSecondary">
        {title}
      </Heading>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

export function FilterSheet({
  filters,
  resultCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const footer = (
    <View style={layoutStyles.wrap}>
      <ActionButton
        label={STRINGS.reset}
        onPress={() => onChange(NO_FILTERS)}
      />
      <ActionButton
        variant="filled"
        label={STRINGS.formatShow(resultCount)}
        onPress={onClose}
        style={layoutStyles.grow}
      />
    </View>
  );
  return (
    <Sheet title={STRINGS.title} footer={footer} onClose={onClose}>
      <FilterGroup title={STRINGS.category}>
        <Chip
          label={STRINGS.allCategories}
          isSelected={filters.categoryId === null}
          onPress={() => onChange({ categoryId: null })}
        />
        <CategoryChips selectedId={filters.categoryId} onChange={onChange} />
      </FilterGroup>
      <FilterGroup title={STRINGS.side}>
        {[null, ...STREET_SIDES].map(side => (
          <Chip
            key={String(side)}
            label={side ? COMMON_STRINGS.sides[side] : STRINGS.bothSides}
            isSelected={filters.side === side}
            onPress={() => onChange({ side })}
          />
        ))}
      </FilterGroup>
      <FilterGroup title={STRINGS.maxPrice}>
        {[null, ...PRICE_CEILINGS_CENTS].map(maxPriceCents => (
          <Chip
            key={String(maxPriceCents)}
            label={
              maxPriceCents ? formatDollars(maxPriceCents) : STRINGS.anyPrice
            }
            isSelected={filters.maxPriceCents === maxPriceCents}
            onPress={() => onChange({ maxPriceCents })}
          />
        ))}
      </FilterGroup>
      <AppText variant="caption" color="textSecondary">
        {STRINGS.maxPriceHint}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

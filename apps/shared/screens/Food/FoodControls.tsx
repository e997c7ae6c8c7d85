import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ChipRow,
  layoutStyles,
  LiveText,
  OriginNote,
  Segments,
  Separator,
} from '../../components';
import { FOOD_STRINGS, SPACING } from '../../constants';
import { formatCount } from '../../domain';
import { CategoryChips } from './CategoryChips';
import { FilterButton } from './FilterButton';
import type { FoodSearch } from './useFoodSearch';

const SORT_OPTIONS = (['name', 'nearest', 'price'] as const).map(value => ({
  value,
  label: FOOD_STRINGS.sorts[value],
}));

export function FoodControls({
  criteria,
  results,
  changeCriteria,
  changeFilters,
}: FoodSearch): ReactElement {
  const { filters, sort } = criteria;
  const { rows, fallback } = results;
  return (
    <View style={styles.controls}>
      <ChipRow>
        <CategoryChips
          selectedId={filters.categoryId}
          onChange={changeFilters}
        />
      </ChipRow>
      <View style={[layoutStyles.spread, styles.sortRow]}>
        <Segments
          label={FOOD_STRINGS.sortLabel}
          options={SORT_OPTIONS}
          value={sort}
          onChange={value => changeCriteria({ sort: value })}
        />
        <FilterButton
          filters={filters}
          resultCount={rows.length}
          onChange={changeFilters}
        />
      </View>
      <Separator />
      <View style={[layoutStyles.spread, styles.status]}>
        <LiveText testID="food-count" variant="label" color="textSecondary">
          {formatCount(rows.length, 'item')}
        </LiveText>
        <OriginNote />
      </View>
      {fallback && (
        <LiveText role="alert" variant="detailStrong" style={styles.status}>
          {FOOD_STRINGS.fallbacks[fallback.kind](fallback.query)}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACING.xs },
  sortRow: { paddingLeft: SPACING.gutter },
  status: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});

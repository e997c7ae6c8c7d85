import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { FOOD_STRINGS, RADIUS, SPACING } from '../../constants';
import { listPlanOfferingIds } from '../../domain';
import { useAppTheme, useGuideNavigation, useWalkPlan } from '../../hooks';

export function FavoritesButton(): ReactElement {
  const { blue } = useAppTheme().tints;
  const { openFavorites } = useGuideNavigation();
  const plan = useWalkPlan();
  const count = listPlanOfferingIds(plan).length + plan.unlisted.length;
  return (
    <Touchable
      testID="open-favorites"
      aria-label={`${FOOD_STRINGS.favorites}, ${count}`}
      onPress={openFavorites}
      style={[styles.button, { backgroundColor: blue.soft }]}
    >
      <AppText variant="tabLabel" color="blue">
        {FOOD_STRINGS.favorites}
      </AppText>
      <View style={styles.count}>
        <Icon icon={faStar} color={blue.text} />
        <AppText tabular variant="rowTitle" color="blue">
          {count}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

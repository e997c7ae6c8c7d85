import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, layoutStyles } from '../../components';
import { PLAN_STRINGS, SPACING } from '../../constants';
import {
  formatCount,
  formatDistance,
  formatDollars,
  type WalkPlan,
} from '../../domain';

interface PlanSummaryProps {
  plan: WalkPlan;
  /** What can be done with the plan. */
  children: ReactNode;
}

export function PlanSummary({
  plan,
  children,
}: PlanSummaryProps): ReactElement {
  const { stops, totalMeters, totalCents, unpricedCount, soldOutCount } = plan;
  const walkParts = [
    formatCount(stops.length, 'stop'),
    stops.length > 1 && PLAN_STRINGS.formatWalk(formatDistance(totalMeters)),
  ];
  const priceNotes = [
    unpricedCount > 0 && PLAN_STRINGS.formatUnpriced(unpricedCount),
    soldOutCount > 0 && PLAN_STRINGS.formatSoldOut(soldOutCount),
  ].filter(Boolean);

  return (
    <Card testID="plan-summary" style={styles.card}>
      <View style={layoutStyles.spread}>
        <AppText tabular variant="rowTitle">
          {walkParts.filter(Boolean).join(' · ')}
        </AppText>
        <AppText tabular variant="rowTitle">
          {PLAN_STRINGS.formatTotal(formatDollars(totalCents))}
        </AppText>
      </View>
      {priceNotes.length > 0 && (
        <AppText variant="detail" color="textSecondary">
          {priceNotes.join(' · ')}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.gutter,
    marginTop: SPACING.xs,
    marginBottom: SPACING.gutter,
  },
});

import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  formatBoothLine,
  Icon,
  layoutStyles,
  Touchable,
} from '../../components';
import { FOOD_STRINGS, PLAN_STRINGS, SPACING } from '../../constants';
import { formatDistance, type WalkStop } from '../../domain';
import { useAppTheme, useGuideNavigation } from '../../hooks';
import { TimelineStop } from './Timeline';

interface PlanStopProps {
  stop: WalkStop;
  stopNumber: number;
  /** The stop's entries. */
  children: ReactNode;
}

export function PlanStop({
  stop: { booth, metersToNext },
  stopNumber,
  children,
}: PlanStopProps): ReactElement {
  const theme = useAppTheme();
  const { openBooth } = useGuideNavigation();
  return (
    <TimelineStop stopNumber={stopNumber}>
      <Touchable onPress={() => openBooth(booth.id)} style={styles.heading}>
        <AppText tabular variant="section">
          {formatBoothLine(booth)}
        </AppText>
        <View style={layoutStyles.spread}>
          <AppText variant="detail" color="textSecondary">
            {booth.orgName}
          </AppText>
          {booth.cashOnly && (
            <Badge label={FOOD_STRINGS.cashOnly} tint="orange" />
          )}
        </View>
      </Touchable>
      {children}
      {metersToNext !== null && (
        <View style={styles.leg}>
          <Icon icon={faPersonWalking} color={theme.textSecondary} size={14} />
          <AppText
            tabular
            variant="caption"
            color="textSecondary"
            style={layoutStyles.shrink}
          >
            {PLAN_STRINGS.formatToNextStop(formatDistance(metersToNext))}
          </AppText>
        </View>
      )}
    </TimelineStop>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingRight: SPACING.gutter },
  leg: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingBottom: SPACING.md,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, layoutStyles } from '../../components';
import { PLAN_STRINGS, RADIUS, SPACING } from '../../constants';
import { useAppTheme } from '../../hooks';

const RAIL_WIDTH = 30;

interface TimelineStopProps {
  stopNumber: number;
  children: ReactNode;
}

interface TimelineEndProps {
  end: 'westEnd' | 'eastEnd';
}

/** A numbered stop on the line that runs down the plan. */
export function TimelineStop({
  stopNumber,
  children,
}: TimelineStopProps): ReactElement {
  const theme = useAppTheme();
  const lineColor = { backgroundColor: theme.tints.blue.icon };
  return (
    <View testID="plan-stop" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.lineAboveStop, lineColor]} />
        <View
          accessible
          role="img"
          aria-label={PLAN_STRINGS.formatStop(stopNumber)}
          style={[
            styles.stopCircle,
            { backgroundColor: theme.tints.blue.fill },
          ]}
        >
          <AppText tabular variant="markerLabel" color="onFill">
            {stopNumber}
          </AppText>
        </View>
        <View style={[styles.line, lineColor]} />
      </View>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  );
}

export function TimelineEnd({ end }: TimelineEndProps): ReactElement {
  const { icon } = useAppTheme().tints.blue;
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View
          style={[styles.line, end === 'eastEnd' && { backgroundColor: icon }]}
        />
        <View style={[styles.endCircle, { borderColor: icon }]} />
        <View
          style={[styles.line, end === 'westEnd' && { backgroundColor: icon }]}
        />
      </View>
      <AppText variant="label" color="textSecondary" style={styles.endLabel}>
        {PLAN_STRINGS[end]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md, paddingLeft: SPACING.gutter },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  line: { flex: 1, width: 2 },
  lineAboveStop: { height: 14, width: 2 },
  stopCircle: {
    width: RAIL_WIDTH,
    height: RAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  endCircle: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  endLabel: { paddingVertical: SPACING.xs },
});

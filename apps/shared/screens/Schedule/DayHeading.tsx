import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading, layoutStyles } from '../../components';
import { SCHEDULE_STRINGS, SPACING } from '../../constants';
import { formatDayNumber, getDayNumber } from '../../domain';
import { useAppTheme, useClockValue, useContentIndex } from '../../hooks';

interface DayHeadingProps {
  dayNumber: number;
}

/** At the default text size. */
export const DAY_HEADING_HEIGHT = 36;

export function DayHeading({ dayNumber }: DayHeadingProps): ReactElement {
  const theme = useAppTheme();
  const { timeZone, festival } = useContentIndex().bundle;
  const isToday = useClockValue(
    nowMs =>
      getDayNumber(nowMs, timeZone, festival?.dayStartsAtHour) === dayNumber,
  );
  return (
    <View
      style={[
        layoutStyles.spread,
        styles.heading,
        { backgroundColor: theme.surface },
      ]}
    >
      <Heading variant="detailStrong">
        {formatDayNumber(dayNumber, 'EEEE, MMMM d')}
      </Heading>
      {isToday && (
        <AppText variant="label" color="blue">
          {SCHEDULE_STRINGS.today}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: DAY_HEADING_HEIGHT,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
});

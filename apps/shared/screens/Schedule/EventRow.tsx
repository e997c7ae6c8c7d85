import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, layoutStyles, Touchable } from '../../components';
import { SCHEDULE_STRINGS, SPACING } from '../../constants';
import { formatTime, getEventStatus, type FestivalEvent } from '../../domain';
import { useClockValue, useContentIndex } from '../../hooks';
import { EventBadges } from './EventBadges';

interface EventRowProps {
  event: FestivalEvent;
  onOpen: (eventId: string) => void;
}

export const EventRow = memo(function EventRow({
  event,
  onOpen,
}: EventRowProps): ReactElement {
  const { bundle, featuresById } = useContentIndex();
  const status = useClockValue(nowMs => getEventStatus(event, nowMs));
  const color =
    status === 'past' || status === 'cancelled' ? 'textSecondary' : 'text';
  const strike = status === 'cancelled' && layoutStyles.struckThrough;
  const stageName = featuresById.get(event.stageId)?.label;
  return (
    <Touchable
      testID="event-row"
      feedback="highlight"
      onPress={() => onOpen(event.id)}
      style={styles.row}
    >
      <AppText
        tabular
        variant={status === 'past' ? 'detail' : 'detailStrong'}
        color={color}
        style={[styles.time, strike]}
      >
        {formatTime(event.startAt, bundle.timeZone)}
      </AppText>
      <View style={styles.body}>
        <AppText
          variant={status === 'past' ? 'body' : 'rowTitle'}
          color={color}
          style={strike}
        >
          {event.title}
        </AppText>
        <View style={layoutStyles.wrap}>
          <AppText variant="detail" color="textSecondary">
            {status === 'past'
              ? `${stageName} · ${SCHEDULE_STRINGS.ended}`
              : stageName}
          </AppText>
          <EventBadges event={event} status={status} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  time: { minWidth: 70, paddingTop: 2 },
  body: { flexGrow: 1, flexBasis: 200, gap: 2 },
});

import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  Card,
  Icon,
  IconTile,
  layoutStyles,
  Screen,
  ScreenScrollView,
  Touchable,
  UnlistedScreen,
} from '../components';
import { COMMON_STRINGS, FEATURE_STYLES, SCHEDULE_STRINGS } from '../constants';
import { formatTimeRange, formatZoned, getEventStatus } from '../domain';
import {
  useAppTheme,
  useClockValue,
  useContentIndex,
  useGuideNavigation,
} from '../hooks';
import type { ScreenProps } from '../navigation';
import { EventBadges } from './Schedule/EventBadges';

export default function EventDetailScreen({
  route,
}: ScreenProps<'EventDetail'>): ReactElement {
  const theme = useAppTheme();
  const { bundle, eventsById, featuresById } = useContentIndex();
  const { showOnMap } = useGuideNavigation();
  const event = eventsById.get(route.params.eventId);
  const status = useClockValue(nowMs => event && getEventStatus(event, nowMs));
  if (!event || !status) {
    return <UnlistedScreen message={SCHEDULE_STRINGS.eventRemoved} />;
  }

  const stageName = featuresById.get(event.stageId)?.label;
  return (
    <Screen title={event.title} hasBackButton>
      <ScreenScrollView testID="event-detail">
        {(status !== 'upcoming' || event.originalStartAt !== undefined) && (
          <View style={layoutStyles.wrap}>
            {status === 'past' && (
              <Badge label={SCHEDULE_STRINGS.ended} tint="gray" />
            )}
            <EventBadges event={event} status={status} />
          </View>
        )}
        <Card>
          <View style={layoutStyles.row}>
            <IconTile icon={faClock} tint="blue" />
            <View style={layoutStyles.fill}>
              <AppText variant="detail" color="textSecondary">
                {formatZoned(event.startAt, bundle.timeZone, 'EEEE, MMMM d')}
              </AppText>
              <AppText
                tabular
                variant="rowTitle"
                style={status === 'cancelled' && layoutStyles.struckThrough}
              >
                {formatTimeRange(event, bundle.timeZone)}
              </AppText>
            </View>
          </View>
          <Touchable
            testID="event-stage"
            aria-label={`${SCHEDULE_STRINGS.stage} ${stageName}. ${COMMON_STRINGS.showOnMap}`}
            onPress={() => showOnMap({ featureId: event.stageId })}
            style={layoutStyles.row}
          >
            <IconTile {...FEATURE_STYLES.stage} />
            <View style={layoutStyles.fill}>
              <AppText variant="detail" color="textSecondary">
                {SCHEDULE_STRINGS.stage}
              </AppText>
              <AppText variant="rowTitle" color="blue">
                {stageName}
              </AppText>
            </View>
            <Icon
              icon={faLocationDot}
              color={theme.tints.blue.text}
              size={20}
            />
          </Touchable>
        </Card>
        <AppText>{event.description}</AppText>
      </ScreenScrollView>
    </Screen>
  );
}

import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, Badge, Touchable } from '../../components';
import { FOOD_STRINGS, MAP_STRINGS, SCHEDULE_STRINGS } from '../../constants';
import {
  findCurrentEvent,
  getBoothMenu,
  getEventStatus,
  sortEvents,
  type Booth,
  type MapMarker,
  type Ride,
} from '../../domain';
import {
  useClockValue,
  useContentIndex,
  useGuideNavigation,
  useTimeFormatter,
  type GuideNavigation,
} from '../../hooks';
import { HeightBadge, RideDetails } from '../Rides/RideDetails';

const SHEET_CLOSE_DELAY_MS = 32;

interface MarkerLinksProps {
  marker: MapMarker;
  onCloseSheet: () => void;
}

interface LinksProps {
  followLink: (navigate: (navigation: GuideNavigation) => void) => void;
}

function BoothLinks({
  booth,
  followLink,
}: LinksProps & { booth: Booth }): ReactElement {
  const menu = getBoothMenu(useContentIndex(), booth.id);
  const itemNames = menu.map(({ item, offering }) =>
    offering.soldOut ? `${item.name} (${FOOD_STRINGS.soldOut})` : item.name,
  );
  return (
    <>
      {booth.cashOnly && <Badge label={FOOD_STRINGS.cashOnly} tint="orange" />}
      <AppText variant="detail" numberOfLines={3}>
        {itemNames.join(', ') || FOOD_STRINGS.noFood}
      </AppText>
      <ActionButton
        variant="filled"
        label={
          menu.length > 0
            ? MAP_STRINGS.formatOpenMenu(menu.length)
            : MAP_STRINGS.aboutBooth
        }
        onPress={() => followLink(({ openBooth }) => openBooth(booth.id))}
      />
    </>
  );
}

function RideLinks({
  ride,
  followLink,
}: LinksProps & { ride: Ride }): ReactElement {
  return (
    <>
      <HeightBadge ride={ride} />
      <View>
        <RideDetails ride={ride} />
      </View>
      <ActionButton
        variant="filled"
        label={MAP_STRINGS.openRide}
        onPress={() => followLink(({ openRide }) => openRide(ride.id))}
      />
    </>
  );
}

function StageLinks({
  stageId,
  followLink,
}: LinksProps & { stageId: string }): ReactElement {
  const { bundle, eventsById } = useContentIndex();
  const formatTime = useTimeFormatter();
  const events = useMemo(
    () => sortEvents(bundle.events.filter(event => event.stageId === stageId)),
    [bundle, stageId],
  );
  const currentEvent = eventsById.get(
    useClockValue(nowMs => findCurrentEvent(events, nowMs)?.id ?? ''),
  );
  const isOnNow = useClockValue(
    nowMs => currentEvent && getEventStatus(currentEvent, nowMs) === 'now',
  );
  return (
    <>
      {currentEvent && (
        <Touchable
          onPress={() =>
            followLink(({ openEvent }) => openEvent(currentEvent.id))
          }
        >
          <AppText
            tabular
            variant="label"
            color={isOnNow ? 'green' : 'textSecondary'}
          >
            {isOnNow ? SCHEDULE_STRINGS.now : formatTime(currentEvent.startAt)}
          </AppText>
          <AppText variant="rowTitle" color="blue">
            {currentEvent.title}
          </AppText>
        </Touchable>
      )}
      {events.length > 0 && (
        <ActionButton
          variant="filled"
          label={MAP_STRINGS.openSchedule}
          onPress={() =>
            followLink(({ openSchedule }) => openSchedule(stageId))
          }
        />
      )}
    </>
  );
}

/** What a marker leads to, for use inside a sheet. */
export function MarkerLinks({
  marker,
  onCloseSheet,
}: MarkerLinksProps): ReactElement | null {
  const { ridesById } = useContentIndex();
  const navigation = useGuideNavigation();
  const ride =
    marker.kind === 'ride' ? ridesById.get(marker.refId ?? '') : undefined;

  function followLink(navigate: (navigation: GuideNavigation) => void): void {
    onCloseSheet();
    // The sheet must be unmounted before the screen transition starts.
    setTimeout(() => navigate(navigation), SHEET_CLOSE_DELAY_MS);
  }

  if (marker.booth) {
    return <BoothLinks booth={marker.booth} followLink={followLink} />;
  }
  if (ride) {
    return <RideLinks ride={ride} followLink={followLink} />;
  }
  return marker.kind === 'stage' ? (
    <StageLinks stageId={marker.id} followLink={followLink} />
  ) : null;
}

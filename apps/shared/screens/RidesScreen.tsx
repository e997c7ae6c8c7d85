import { faHorse } from '@fortawesome/free-solid-svg-icons/faHorse';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  EmptyState,
  layoutStyles,
  Screen,
  ScreenList,
  Segments,
  Separator,
  ActionButton,
} from '../components';
import { COMMON_STRINGS, RIDES_STRINGS } from '../constants';
import { formatDollars, sortByName } from '../domain';
import { useContentIndex, useGuideNavigation } from '../hooks';
import type { ScreenProps } from '../navigation';
import { HeightBanner } from './Rides/HeightBanner';
import { RideRow } from './Rides/RideRow';

const KIND_OPTIONS = (['ride', 'game'] as const).map(value => ({
  value,
  label: RIDES_STRINGS.kinds[value],
}));

function CreditsNote(): ReactElement {
  const { bundle, featuresByKind } = useContentIndex();
  const { showOnMap } = useGuideNavigation();
  const creditPriceCents = bundle.festival?.creditPriceCents;
  return (
    <View style={layoutStyles.spread}>
      {!!creditPriceCents && (
        <AppText
          tabular
          variant="detail"
          color="textSecondary"
          style={layoutStyles.listRow}
        >
          {RIDES_STRINGS.formatCreditPrice(formatDollars(creditPriceCents))}
        </AppText>
      )}
      {featuresByKind.has('tickets') && (
        <ActionButton
          variant="plain"
          icon={faTicket}
          label={RIDES_STRINGS.ticketBooths}
          onPress={() => showOnMap({ highlight: 'tickets' })}
        />
      )}
    </View>
  );
}

export default function RidesScreen({
  route,
  navigation,
}: ScreenProps<'Rides'>): ReactElement {
  const { bundle, ridesById } = useContentIndex();
  const linkedRide = ridesById.get(route.params?.rideId ?? '');
  const kind =
    linkedRide?.kind ?? (route.params?.kind === 'game' ? 'game' : 'ride');
  const rides = sortByName(
    bundle.rides.filter(ride => ride.kind === kind),
    ride => ride,
  );

  return (
    <Screen title={COMMON_STRINGS.tabs.rides}>
      <HeightBanner />
      <View style={layoutStyles.gutters}>
        <Segments
          label={RIDES_STRINGS.kindLabel}
          options={KIND_OPTIONS}
          value={kind}
          onChange={value =>
            navigation.setParams({ kind: value, rideId: undefined })
          }
        />
      </View>
      <Separator />
      <ScreenList
        key={linkedRide?.id ?? kind}
        testID="ride-list"
        data={rides}
        keyExtractor={ride => ride.id}
        renderItem={({ item: ride }) => (
          <RideRow ride={ride} isHighlighted={ride === linkedRide} />
        )}
        initialScrollIndex={linkedRide && rides.indexOf(linkedRide)}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={CreditsNote}
        ListEmptyComponent={
          <EmptyState
            icon={faHorse}
            title={RIDES_STRINGS.empty[kind]}
            message={RIDES_STRINGS.emptyHint}
          />
        }
      />
    </Screen>
  );
}

import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, layoutStyles, Touchable } from '../../components';
import { COMMON_STRINGS } from '../../constants';
import type { Ride } from '../../domain';
import { useAppTheme, useGuideNavigation } from '../../hooks';
import { HeightBadge, RideDetails } from './RideDetails';

interface RideRowProps {
  ride: Ride;
  isHighlighted: boolean;
}

/** A ride that has a place on the map links to it. */
export const RideRow = memo(function RideRow({
  ride,
  isHighlighted,
}: RideRowProps): ReactElement {
  const { blue } = useAppTheme().tints;
  const { showOnMap } = useGuideNavigation();
  const { featureId } = ride;
  const style = [
    layoutStyles.listRow,
    isHighlighted && { borderLeftWidth: 4, borderLeftColor: blue.icon },
  ];
  const summary = (
    <View style={layoutStyles.fill}>
      <View style={layoutStyles.spread}>
        <AppText variant="rowTitle">{ride.name}</AppText>
        <HeightBadge ride={ride} />
      </View>
      <RideDetails ride={ride} />
    </View>
  );

  if (featureId === null) {
    return (
      <View testID="ride-row" accessible tabIndex={0} style={style}>
        {summary}
      </View>
    );
  }
  return (
    <Touchable
      testID="ride-row"
      feedback="highlight"
      accessibilityHint={COMMON_STRINGS.showOnMap}
      onPress={() => showOnMap({ featureId })}
      style={style}
    >
      {summary}
      <Icon icon={faLocationDot} color={blue.text} />
    </Touchable>
  );
});

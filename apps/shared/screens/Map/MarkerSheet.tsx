import { faWheelchair } from '@fortawesome/free-solid-svg-icons/faWheelchair';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  IconTile,
  layoutStyles,
  OriginNote,
  Sheet,
} from '../../components';
import { FEATURE_STYLES, MAP_STRINGS } from '../../constants';
import type { MapMarker } from '../../domain';
import { useVisitorPosition } from '../../hooks';
import { describeMarker } from './describeMarker';
import { MarkerLinks } from './MarkerLinks';

interface MarkerSheetProps {
  marker: MapMarker;
  onClose: () => void;
}

export function MarkerSheet({
  marker,
  onClose,
}: MarkerSheetProps): ReactElement {
  const { origin } = useVisitorPosition();
  return (
    <Sheet testID="marker-sheet" title={marker.label} onClose={onClose}>
      <View style={layoutStyles.row}>
        <IconTile {...FEATURE_STYLES[marker.symbol]} />
        <View style={layoutStyles.fill}>
          <AppText tabular variant="rowTitle">
            {describeMarker(marker, origin)}
          </AppText>
          <OriginNote />
        </View>
      </View>
      {marker.accessible && (
        <Badge label={MAP_STRINGS.accessible} tint="blue" icon={faWheelchair} />
      )}
      <MarkerLinks marker={marker} onCloseSheet={onClose} />
    </Sheet>
  );
}

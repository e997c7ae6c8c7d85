import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  IconButton,
  IconTile,
  layoutStyles,
  Touchable,
} from '../../components';
import { COMMON_STRINGS, FEATURE_STYLES, MAP_STRINGS } from '../../constants';
import type { LatLng, MapMarker } from '../../domain';
import { describeMarker } from './describeMarker';
import { MarkerLinks } from './MarkerLinks';

interface PlaceRowProps {
  marker: MapMarker;
  origin: LatLng;
  onShowOnMap: (markerId: string) => void;
  onCloseSheet: () => void;
}

/** Expands to the links of the marker's sheet, so that nothing needs a tap on the drawing. */
export function PlaceRow({
  marker,
  origin,
  onShowOnMap,
  onCloseSheet,
}: PlaceRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLinks = ['booth', 'ride', 'stage'].includes(marker.kind);
  return (
    <>
      <View style={layoutStyles.row}>
        <Touchable
          testID="place-row"
          accessibilityHint={COMMON_STRINGS.showOnMap}
          onPress={() => onShowOnMap(marker.id)}
          style={[layoutStyles.row, layoutStyles.fill]}
        >
          <IconTile {...FEATURE_STYLES[marker.symbol]} />
          <View style={layoutStyles.fill}>
            <AppText variant="rowTitle">{marker.label}</AppText>
            <AppText tabular variant="caption" color="textSecondary">
              {describeMarker(marker, origin)}
              {marker.accessible && ` · ${MAP_STRINGS.accessible}`}
            </AppText>
          </View>
        </Touchable>
        {hasLinks && (
          <IconButton
            icon={isExpanded ? faChevronUp : faChevronDown}
            label={MAP_STRINGS.formatDetails(marker.label)}
            aria-expanded={isExpanded}
            size={14}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {isExpanded && (
        <MarkerLinks marker={marker} onCloseSheet={onCloseSheet} />
      )}
    </>
  );
}

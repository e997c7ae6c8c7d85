import { formatBoothLine } from '../../components';
import { MAP_STRINGS } from '../../constants';
import {
  FEATURE_KIND_LABELS,
  formatDistance,
  getDistanceMeters,
  type LatLng,
  type MapMarker,
} from '../../domain';

/** "Restroom · 120 ft" or "Booth 42 · North side · 120 ft" */
export function describeMarker(marker: MapMarker, origin: LatLng): string {
  if (marker.booth) {
    return formatBoothLine(marker.booth, origin);
  }
  const kindName =
    marker.symbol === 'game'
      ? MAP_STRINGS.game
      : FEATURE_KIND_LABELS[marker.kind];
  return `${kindName} · ${formatDistance(getDistanceMeters(origin, marker))}`;
}

import { COMMON_STRINGS } from '../constants';
import {
  formatDistance,
  getDistanceMeters,
  type Booth,
  type LatLng,
} from '../domain';

/** "Booth 42 · North side · 120 ft", without the distance if there is no `origin`. */
export function formatBoothLine(booth: Booth, origin?: LatLng): string {
  const line = `${COMMON_STRINGS.formatBooth(booth.number)} · ${COMMON_STRINGS.sides[booth.side]}`;
  return origin
    ? `${line} · ${formatDistance(getDistanceMeters(origin, booth))}`
    : line;
}

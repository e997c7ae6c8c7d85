import type { FeatureKind, LatLng } from '../content';
import { sortByDistance } from '../geo';
import { getBoundingBox } from './box';
import {
  centerCamera,
  getFitScale,
  type Camera,
  type CameraLimits,
} from './camera';
import type { MapMarker, MapScene, SceneMarker } from './mapScene';
import { DETAIL_PITCHES } from './symbolLayout';

const HIGHLIGHT_ZOOM = 1.4;

/** Every feature of a kind, or the stops of the visitor's plan. */
export type MapHighlight = FeatureKind | 'plan';

/** What the map is asked to show. Set one key. */
export interface MapFocus {
  boothId?: string;
  featureId?: string;
  highlight?: MapHighlight;
}

/** The marker that `focus` names, or the nearest one of its highlighted kind. */
export function findFocusedMarker(
  markers: readonly MapMarker[],
  focus: MapFocus,
  origin: LatLng,
): MapMarker | undefined {
  const candidates = markers.filter(
    ({ id, kind, booth }) =>
      id === focus.featureId ||
      kind === focus.highlight ||
      (booth && booth.id === focus.boothId),
  );
  return sortByDistance(candidates, origin)[0]?.point;
}

/** The scale from which the plan shows `detail`. */
export function getDetailScale(
  scene: MapScene,
  detail: keyof typeof DETAIL_PITCHES,
): number {
  return (DETAIL_PITCHES[detail] + 1) / scene.stallPitch;
}

/** Close enough to read a booth's or a ride's name. Other places are shown with their surroundings. */
export function getMarkerCamera(
  scene: MapScene,
  marker: SceneMarker,
  limits: CameraLimits,
): Camera {
  const detailsByKind: Partial<
    Record<FeatureKind, keyof typeof DETAIL_PITCHES>
  > = { booth: 'organizations', ride: 'rideNames' };
  return centerCamera(
    marker,
    getDetailScale(scene, detailsByKind[marker.kind] ?? 'placeNames'),
    limits,
  );
}

/** Fits the booths in `boothIds`, or the whole plan if there are none. */
export function getStopsCamera(
  scene: MapScene,
  boothIds: readonly string[],
  limits: CameraLimits,
): Camera {
  const stops = scene.markers.filter(
    ({ booth }) => booth && boothIds.includes(booth.id),
  );
  const box = stops.length > 0 ? getBoundingBox(stops) : scene.extent;
  return centerCamera(
    box,
    Math.min(
      getFitScale(box, limits.view),
      getDetailScale(scene, 'organizations'),
    ),
    limits,
  );
}

/** Centers on the nearest marker of a kind, from far enough to see several of the others. */
export function getHighlightCamera(
  nearest: SceneMarker,
  limits: CameraLimits,
): Camera {
  return centerCamera(nearest, limits.minScale * HIGHLIGHT_ZOOM, limits);
}

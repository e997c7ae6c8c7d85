import { getMedian } from '../collections';
import type {
  Booth,
  ContentIndex,
  FeatureKind,
  LatLng,
  MapFeature,
  PlanLabel,
  PlanShape,
} from '../content';
import {
  createLocalFrame,
  createStreetFrame,
  getBoundsCenter,
  RADIANS_PER_DEGREE,
  type Point,
} from '../geo';
import { getBoundingBox, type Box } from './box';

const MIN_EXTENT_METERS = 60;
const STALL_PITCH_METERS = { min: 3, max: 10 };

/** A feature with what the map needs to know about it. */
export interface MapMarker extends MapFeature {
  symbol: FeatureKind | 'game';
  booth: Booth | undefined;
}

export type SceneMarker = MapMarker & Point;

/** The plan in meters, as it lies on the screen: x to the right and y down. */
export interface MapScene {
  extent: Box;
  /** True when the plan is turned a quarter clockwise, with west at the top. */
  isTurned: boolean;
  /** Clockwise from the top of the screen. */
  northDegrees: number;
  street: { name: string; westEnd: Point; eastEnd: Point } | undefined;
  shapes: { kind: PlanShape['kind']; points: Point[] }[];
  labels: (Pick<PlanLabel, 'kind' | 'text'> & Point)[];
  markers: SceneMarker[];
  /** The usual distance between neighboring stalls. */
  stallPitch: number;
  toPoint(latLng: LatLng): Point;
  toLatLng(point: Point): LatLng;
}

/** Every feature, and a marker for each booth that has no feature of its own. */
export function listMapMarkers({
  bundle,
  boothsById,
  ridesById,
}: ContentIndex): MapMarker[] {
  const markers = bundle.mapFeatures.map((feature): MapMarker => {
    const refId = feature.refId ?? '';
    const isGame =
      feature.kind === 'ride' && ridesById.get(refId)?.kind === 'game';
    const booth = feature.kind === 'booth' ? boothsById.get(refId) : undefined;
    return {
      ...feature,
      booth,
      symbol: isGame ? 'game' : feature.kind,
      label: booth?.orgName ?? feature.label,
    };
  });
  const markedBooths = new Set(markers.map(marker => marker.booth));
  for (const booth of bundle.booths.filter(
    candidate => !markedBooths.has(candidate),
  )) {
    const { id, orgName, lat, lng } = booth;
    markers.push({
      id: `booth ${id}`,
      kind: 'booth',
      symbol: 'booth',
      label: orgName,
      lat,
      lng,
      refId: id,
      booth,
    });
  }
  return markers;
}

function measureStallPitch(
  stalls: readonly (Point & Pick<Booth, 'side'>)[],
): number {
  const gaps = ['north', 'south'].flatMap(side => {
    const row = stalls
      .filter(stall => stall.side === side)
      .sort((left, right) => left.x - right.x);
    return row.flatMap((stall, index) => {
      const next = row[index + 1];
      return next ? [Math.hypot(next.x - stall.x, next.y - stall.y)] : [];
    });
  });
  return Math.min(
    Math.max(getMedian(gaps), STALL_PITCH_METERS.min),
    STALL_PITCH_METERS.max,
  );
}

/** Projects the bundle about the center of its bounds, with the plan's long axis along the screen's. */
export function buildMapScene(
  index: ContentIndex,
  isScreenUpright: boolean,
): MapScene {
  const { bounds, plan, booths } = index.bundle;
  const street = plan?.street;
  const angle = street
    ? createStreetFrame(street.westEnd, street.eastEnd).angle
    : 0;
  const frame = createLocalFrame(getBoundsCenter(bounds), angle);
  const markers = listMapMarkers(index);
  const shapes = (plan?.shapes ?? []).map(({ kind, points }) => ({
    kind,
    points: points.map(([lat, lng]) => ({ lat, lng })),
  }));

  // A diagonal street's bounds are mostly empty, so its drawing gives the extent.
  const outline: LatLng[] = street
    ? [
        street.westEnd,
        street.eastEnd,
        ...markers,
        ...shapes.flatMap(shape => shape.points),
      ]
    : [
        { lat: bounds.south, lng: bounds.west },
        { lat: bounds.north, lng: bounds.east },
      ];
  const unturned = getBoundingBox(outline.map(frame.toPoint));
  const isPlanWide = unturned.width > unturned.height;
  const isTurned = isPlanWide === isScreenUpright;

  function toPoint(latLng: LatLng): Point {
    const { x, y } = frame.toPoint(latLng);
    return isTurned ? { x: y, y: x } : { x, y: -y };
  }

  const box = getBoundingBox(outline.map(toPoint));
  return {
    extent: {
      ...box,
      width: Math.max(box.width, MIN_EXTENT_METERS),
      height: Math.max(box.height, MIN_EXTENT_METERS),
    },
    isTurned,
    northDegrees: angle / RADIANS_PER_DEGREE + (isTurned ? 90 : 0),
    street: street && {
      name: street.name,
      westEnd: toPoint(street.westEnd),
      eastEnd: toPoint(street.eastEnd),
    },
    shapes: shapes.map(({ kind, points }) => ({
      kind,
      points: points.map(toPoint),
    })),
    labels: (plan?.labels ?? []).map(label => ({
      ...label,
      ...toPoint(label),
    })),
    markers: markers.map(marker => ({ ...marker, ...toPoint(marker) })),
    stallPitch: measureStallPitch(
      booths.map(booth => ({ ...frame.toPoint(booth), side: booth.side })),
    ),
    toPoint,
    toLatLng: ({ x, y }) =>
      frame.toLatLng(isTurned ? { x: y, y: x } : { x, y: -y }),
  };
}

import { getMedian, groupBy } from '../collections';
import type { LatLng } from '../content';
import {
  createLocalFrame,
  createStreetFrame,
  getDistanceMeters,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type LocalFrame,
  type Point,
} from '../geo';
import type { Draft, DraftRow, Position } from './draft.schema';
import {
  layOutStreet,
  STREET_OFFSETS,
  type StreetLayout,
} from './streetLayout';

export const MAX_SITE_RADIUS_METERS = 5 * METERS_PER_MILE;
/** Leaves a strip behind the sidewalk for the places that stand beside a booth. */
const AREA_GAP_METERS = 24;
/** The share of an area that its markers spread over. Its west edge is left for its name. */
const AREA_FILL_RATIO = 0.8;
const MARKER_SPACING_METERS = 12;

export interface AreaRectangle {
  center: Point;
  length: number;
  depth: number;
}

export interface SiteLayout {
  frame: LocalFrame;
  /** Null when the booths stand at their own coordinates on a plain ground. */
  street: StreetLayout | null;
  areas: Map<string, AreaRectangle>;
  /** The booths, places and rides that could be placed, by id. */
  points: Map<string, Point>;
}

function createGround(draft: Draft): Pick<SiteLayout, 'frame' | 'street'> {
  const boothCoordinates = draft.booths.flatMap(
    booth => booth.coordinates ?? [],
  );
  const markerCoordinates = [...draft.places, ...draft.rides].flatMap(
    ({ position }) => (position?.type === 'coordinates' ? [position] : []),
  );
  const coordinates =
    boothCoordinates.length > 0 ? boothCoordinates : markerCoordinates;
  const median: LatLng = {
    lat: getMedian(coordinates.map(({ lat }) => lat)),
    lng: getMedian(coordinates.map(({ lng }) => lng)),
  };

  const { westEnd, eastEnd } = draft.street;
  const needsStreet =
    draft.booths.length === 0 || boothCoordinates.length < draft.booths.length;
  if (
    westEnd &&
    eastEnd &&
    (needsStreet || getDistanceMeters(westEnd, median) < MAX_SITE_RADIUS_METERS)
  ) {
    const frame = createStreetFrame(westEnd, eastEnd);
    return {
      frame,
      street: layOutStreet(draft, frame, Math.max(1, frame.toPoint(eastEnd).x)),
    };
  }
  return { frame: createLocalFrame(median), street: null };
}

/** Resolves `position` to a point that lies `setback` beyond the sidewalk or the street's end. */
function resolvePosition(
  position: Position | null,
  setback: Point,
  layout: SiteLayout,
): Point | undefined {
  const { frame, street, points } = layout;
  if (position?.type === 'coordinates') {
    return frame.toPoint(position);
  }
  if (position?.type === 'streetEnd' && street) {
    const distance = STREET_OFFSETS.crossSidewalkEdge + setback.x;
    return {
      x: position.end === 'west' ? -distance : street.length + distance,
      y: 0,
    };
  }
  const booth =
    position?.type === 'besideBooth' ? points.get(position.boothId) : undefined;
  if (!booth) {
    return undefined;
  }
  const edge = Math.max(
    Math.abs(booth.y),
    street ? STREET_OFFSETS.sidewalkEdge : 0,
  );
  return { x: booth.x, y: (booth.y < 0 ? -1 : 1) * (edge + setback.y) };
}

function placeArea(area: DraftRow<'areas'>, layout: SiteLayout): void {
  const length = area.lengthFeet * METERS_PER_FOOT;
  const depth = area.depthFeet * METERS_PER_FOOT;
  const setback = {
    x: length / 2 + AREA_GAP_METERS,
    y: depth / 2 + AREA_GAP_METERS,
  };
  const center = resolvePosition(area.position, setback, layout);
  if (center) {
    layout.areas.set(area.id, { center, length, depth });
  }
}

/** The center of cell `index` in a grid of at least `count` near-square cells. */
function getGridPoint(
  { center, length, depth }: AreaRectangle,
  index: number,
  count: number,
): Point {
  const columnCount = Math.min(
    count,
    Math.ceil(Math.sqrt((count * length * AREA_FILL_RATIO) / depth)),
  );
  const rowCount = Math.ceil(count / columnCount);
  return {
    x:
      center.x +
      (0.5 -
        ((columnCount - (index % columnCount) - 0.5) / columnCount) *
          AREA_FILL_RATIO) *
        length,
    y:
      center.y +
      ((Math.floor(index / columnCount) + 0.5) / rowCount - 0.5) * depth,
  };
}

/** Rows that share a position are spread out, so that their markers do not coincide. */
function placeMarkers(draft: Draft, layout: SiteLayout): void {
  const groups = groupBy([...draft.places, ...draft.rides], row =>
    JSON.stringify(row.position),
  );
  for (const rows of groups.values()) {
    rows.forEach(({ id, position }, index) => {
      const area =
        position?.type === 'inArea' && layout.areas.get(position.areaId);
      const distance = (index + 1) * MARKER_SPACING_METERS;
      const point = area
        ? getGridPoint(area, index, rows.length)
        : resolvePosition(position, { x: distance, y: distance }, layout);
      if (point) {
        layout.points.set(id, point);
      }
    });
  }
}

/** Resolves every position in `draft` to meters. Rows that cannot be placed are omitted. */
export function layOutSite(draft: Draft): SiteLayout {
  const layout: SiteLayout = {
    ...createGround(draft),
    areas: new Map(),
    points: new Map(),
  };
  for (const { id, coordinates } of draft.booths) {
    const point = coordinates
      ? layout.frame.toPoint(coordinates)
      : layout.street?.slots.get(id);
    if (point) {
      layout.points.set(id, point);
    }
  }
  draft.areas.forEach(area => placeArea(area, layout));
  placeMarkers(draft, layout);
  return layout;
}

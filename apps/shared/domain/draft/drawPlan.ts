import type { PlanDrawing, PlanLabel, PlanShape } from '../content';
import type { LocalFrame } from '../geo';
import type { Draft } from './draft.schema';
import type { SiteLayout } from './siteLayout';
import { STREET_OFFSETS, type StreetLayout } from './streetLayout';

const MIN_BLOCK_EDGE_METERS = 70;
const BLOCK_MARGIN_METERS = 6;

type Interval = readonly [start: number, end: number];

function centerInterval(center: number, radius: number): Interval {
  return [center - radius, center + radius];
}

function createRectangle(
  frame: LocalFrame,
  kind: PlanShape['kind'],
  [minX, maxX]: Interval,
  [minY, maxY]: Interval,
): PlanShape {
  const corners = [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
  return {
    kind,
    points: corners.map(frame.toLatLng).map(({ lat, lng }) => [lat, lng]),
  };
}

function listBlockIntervals({ crossings, length }: StreetLayout): Interval[] {
  const { crossSidewalkEdge } = STREET_OFFSETS;
  const starts = [
    -crossSidewalkEdge,
    ...crossings.map(({ x }) => x + crossSidewalkEdge),
  ];
  return starts
    .map((start, index): Interval => {
      const nextCrossing = crossings[index];
      return [
        start,
        nextCrossing
          ? nextCrossing.x - crossSidewalkEdge
          : length + crossSidewalkEdge,
      ];
    })
    .filter(([start, end]) => end - start > 1);
}

function drawStreet(
  frame: LocalFrame,
  street: StreetLayout,
  blockEdge: number,
): PlanShape[] {
  const { curb, sidewalkEdge, crossCurb, crossSidewalkEdge } = STREET_OFFSETS;
  const fullLength: Interval = [
    -crossSidewalkEdge,
    street.length + crossSidewalkEdge,
  ];

  function drawLayer(
    kind: PlanShape['kind'],
    radius: number,
    crossRadius: number,
  ): PlanShape[] {
    return [
      createRectangle(frame, kind, fullLength, centerInterval(0, radius)),
      ...street.crossings.map(({ x }) =>
        createRectangle(
          frame,
          kind,
          centerInterval(x, crossRadius),
          centerInterval(0, blockEdge),
        ),
      ),
    ];
  }

  function drawOnBothSides(
    kind: PlanShape['kind'],
    xs: Interval,
    [near, far]: Interval,
  ): PlanShape[] {
    return [
      createRectangle(frame, kind, xs, [near, far]),
      createRectangle(frame, kind, xs, [-far, -near]),
    ];
  }

  return [
    ...listBlockIntervals(street).flatMap(xs =>
      drawOnBothSides('block', xs, [sidewalkEdge, blockEdge]),
    ),
    ...drawLayer('sidewalk', sidewalkEdge, crossSidewalkEdge),
    ...drawLayer('roadway', curb, crossCurb),
    ...street.crossings.flatMap(({ x }) =>
      drawOnBothSides('crosswalk', centerInterval(x, crossCurb), [
        curb,
        sidewalkEdge,
      ]),
    ),
  ];
}

/** Derives the plan's drawing from the street, cross streets and areas. */
export function drawPlan(draft: Draft, layout: SiteLayout): PlanDrawing {
  const { frame, street } = layout;
  const areaShapes: PlanShape[] = [];
  const labels: PlanLabel[] = [];
  let blockEdge = MIN_BLOCK_EDGE_METERS;

  for (const area of draft.areas) {
    const rectangle = layout.areas.get(area.id);
    if (rectangle) {
      const { center, length, depth } = rectangle;
      const xs = centerInterval(center.x, length / 2);
      areaShapes.push(
        createRectangle(
          frame,
          area.kind,
          xs,
          centerInterval(center.y, depth / 2),
        ),
      );
      labels.push({ kind: 'area', text: area.name, ...frame.toLatLng(center) });
      blockEdge = Math.max(
        blockEdge,
        Math.abs(center.y) + depth / 2 + BLOCK_MARGIN_METERS,
      );
    }
  }

  const { name, westEnd, eastEnd } = draft.street;
  if (!street || !westEnd || !eastEnd) {
    return { shapes: areaShapes, labels };
  }
  const labelY = -(STREET_OFFSETS.sidewalkEdge + blockEdge) / 2;
  for (const { name: text, x } of street.crossings) {
    labels.push({
      kind: 'crossStreet',
      text,
      ...frame.toLatLng({ x, y: labelY }),
    });
  }
  return {
    street: { name, westEnd, eastEnd },
    shapes: [...drawStreet(frame, street, blockEdge), ...areaShapes],
    labels,
  };
}

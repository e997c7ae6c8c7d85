import type { Point } from '../geo';
import { doBoxesOverlap, getBoundingBox, scalePoint, type Box } from './box';
import {
  getOutwardDirection,
  type LayoutContext,
  type MapSymbol,
} from './symbolLayout';

export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 13;

/** An estimate for Inter SemiBold, since SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 6.2;
const LABEL_GAP = 4;
/** Keeps an area's name inside the trees along its edge. */
const AREA_LABEL_INSET_RATIO = 0.8;
const MAX_LINES = 2;
const CROSS_STREET_LABEL_OFFSET = 135;
const DIRECTIONS = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];

export interface MapLabel extends Box {
  role: 'street' | 'area' | 'edge' | 'place';
  lines: string[];
  /** Reads from the bottom up. */
  isVertical: boolean;
  /** Which edge of the box the text is aligned to, in reading direction. */
  anchor: 'start' | 'middle' | 'end';
}

export type EdgeNames = Record<'west' | 'east' | 'north' | 'south', string>;

function wrapText(text: string, maxLineLength: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const line = lines.at(-1);
    if (
      line !== undefined &&
      (lines.length === MAX_LINES || line.length + word.length < maxLineLength)
    ) {
      lines[lines.length - 1] = `${line} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines.map(line =>
    line.length > maxLineLength + 2 ? `${line.slice(0, maxLineLength)}…` : line,
  );
}

function createLabel(
  role: MapLabel['role'],
  lines: string[],
  center: Point,
  isVertical = false,
): MapLabel {
  const length = Math.max(...lines.map(line => line.length)) * CHARACTER_WIDTH;
  const thickness = lines.length * LABEL_LINE_HEIGHT;
  const size = isVertical
    ? { width: thickness, height: length }
    : { width: length, height: thickness };
  return {
    x: center.x,
    y: center.y,
    ...size,
    role,
    lines,
    isVertical,
    anchor: 'middle',
  };
}

/** Moves `label` next to `box` in `direction`, with its text aligned toward the box. */
function moveBeside(label: MapLabel, box: Box, direction: Point): MapLabel {
  const alongText = label.isVertical ? -direction.y : direction.x;
  const sideAnchor = alongText > 0 ? 'start' : 'end';
  return {
    ...label,
    x: box.x + direction.x * ((box.width + label.width) / 2 + LABEL_GAP),
    y: box.y + direction.y * ((box.height + label.height) / 2 + LABEL_GAP),
    anchor: alongText === 0 ? 'middle' : sideAnchor,
  };
}

function placeFirstFitting(
  candidates: MapLabel[],
  { grid }: LayoutContext,
): MapLabel[] {
  const label = candidates.find(candidate => grid.tryReserveBox(candidate));
  return label ? [label] : [];
}

/** On a street, organizations' names run outward from their stalls. Other names go wherever they fit. */
export function placeSymbolLabel(
  symbol: MapSymbol,
  context: LayoutContext,
): MapLabel[] {
  const { marker } = symbol;
  const { scene } = context;
  if (marker.booth && scene.street) {
    const label = createLabel(
      'place',
      wrapText(marker.label, 19),
      symbol,
      !scene.isTurned,
    );
    return placeFirstFitting(
      [moveBeside(label, symbol, getOutwardDirection(marker, scene))],
      context,
    );
  }
  const words = marker.label.split(' ');
  const wrappings = [
    wrapText(marker.label, 15),
    ...(words.length === MAX_LINES ? [words] : []),
  ];
  return placeFirstFitting(
    wrappings
      .map(lines => createLabel('place', lines, symbol))
      .flatMap(label =>
        DIRECTIONS.map(direction => moveBeside(label, symbol, direction)),
      ),
    context,
  );
}

/** An area's name goes along its top or bottom edge, clear of what stands in it. */
export function placeAreaLabels(context: LayoutContext): MapLabel[] {
  const { scene, scale } = context;
  const topmostFirst = scene.shapes
    .map(shape => getBoundingBox(shape.points))
    .reverse();
  return scene.labels
    .filter(label => label.kind === 'area')
    .flatMap(({ text, x, y }) => {
      const area = topmostFirst.find(box =>
        doBoxesOverlap(box, { x, y, width: 0, height: 0 }),
      );
      const lineLength = Math.max(
        10,
        Math.floor(((area?.width ?? 0) * scale) / CHARACTER_WIDTH),
      );
      const label = createLabel(
        'area',
        wrapText(text, lineLength),
        scalePoint({ x, y }, scale),
      );
      const edgeOffset = Math.max(
        0,
        ((area?.height ?? 0) * scale * AREA_LABEL_INSET_RATIO - label.height) /
          2,
      );
      return placeFirstFitting(
        [-edgeOffset, edgeOffset, 0].map(offset => ({
          ...label,
          y: label.y + offset,
        })),
        context,
      );
    });
}

/** The street's name in each block, and each cross street's name near the corner. */
export function placeStreetLabels(context: LayoutContext): MapLabel[] {
  const {
    scene: { street, labels, isTurned },
    scale,
  } = context;
  if (!street) {
    return [];
  }
  const [along, across] = isTurned
    ? (['y', 'x'] as const)
    : (['x', 'y'] as const);
  const westEnd = scalePoint(street.westEnd, scale);
  const crossStreets = labels.filter(label => label.kind === 'crossStreet');

  const crossStreetLabels = crossStreets.flatMap(crossStreet => {
    const point = scalePoint(crossStreet, scale);
    const distance = Math.min(
      Math.abs(point[across] - westEnd[across]),
      CROSS_STREET_LABEL_OFFSET,
    );
    const candidates = [-distance, distance].map(offset =>
      createLabel(
        'street',
        [crossStreet.text],
        { ...point, [across]: westEnd[across] + offset },
        !isTurned,
      ),
    );
    return placeFirstFitting(candidates, context);
  });

  const corners = [street.westEnd, ...crossStreets, street.eastEnd]
    .map(point => point[along] * scale)
    .sort((left, right) => left - right);
  const streetLabels = corners.flatMap((start, index) => {
    const end = corners[index + 1] ?? start;
    const label = createLabel(
      'street',
      [street.name],
      { ...westEnd, [along]: (start + end) / 2 },
      isTurned,
    );
    return end - start > Math.max(label.width, label.height)
      ? placeFirstFitting([label], context)
      : [];
  });
  return [...crossStreetLabels, ...streetLabels];
}

/** The names of the street's ends and sides, around the plan. */
export function listEdgeLabels(
  names: EdgeNames,
  { scene, scale }: LayoutContext,
): MapLabel[] {
  const { extent, street, isTurned } = scene;
  if (!street) {
    return [];
  }
  const box = {
    ...scalePoint(extent, scale),
    width: extent.width * scale,
    height: extent.height * scale,
  };
  const edgeNames = isTurned
    ? [names.east, names.west, names.north, names.south]
    : [names.south, names.north, names.east, names.west];
  return DIRECTIONS.map((direction, index) =>
    moveBeside(
      createLabel(
        'edge',
        [edgeNames[index]?.toUpperCase() ?? ''],
        box,
        direction.x !== 0,
      ),
      box,
      direction,
    ),
  );
}

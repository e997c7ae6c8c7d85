import { compareBoothNumbers, STREET_SIDES, type StreetSide } from '../content';
import type { LocalFrame, Point } from '../geo';
import type { Draft, DraftRow } from './draft.schema';

/** Meters from the center line of the street, or of a cross street. */
export const STREET_OFFSETS = {
  booth: 10,
  curb: 14,
  sidewalkEdge: 18,
  crossCurb: 6,
  crossSidewalkEdge: 9,
} as const;

export interface StreetLayout {
  length: number;
  /** From west to east. */
  crossings: { id: string; name: string; x: number }[];
  /** Each booth's slot by id. A booth with its own coordinates leaves its slot empty. */
  slots: Map<string, Point>;
}

type DraftBooth = DraftRow<'booths'>;

function compareBoothOrder(left: DraftBooth, right: DraftBooth): number {
  const difference =
    (left.order ?? parseFloat(left.number)) -
    (right.order ?? parseFloat(right.number));
  return difference || compareBoothNumbers(left.number, right.number);
}

function listBoothsWestToEast(
  draft: Draft,
  side: StreetSide | null,
): DraftBooth[] {
  const booths = draft.booths
    .filter(booth => booth.side === side)
    .sort(compareBoothOrder);
  return draft.street.firstBoothEnd === 'west' ? booths : booths.reverse();
}

function getCrossingX(
  { position }: DraftRow<'crossStreets'>,
  draft: Draft,
  frame: LocalFrame,
  length: number,
): number | null {
  if (position?.type === 'coordinates') {
    return frame.toPoint(position).x;
  }
  if (position?.type === 'streetEnd') {
    return position.end === 'west' ? 0 : length;
  }
  const booth =
    position?.type === 'besideBooth' &&
    draft.booths.find(({ id }) => id === position.boothId);
  if (!booth) {
    return null;
  }

  const direction = draft.street.firstBoothEnd === 'west' ? 1 : -1;
  const sideBooths = listBoothsWestToEast(draft, booth.side);
  if (booth.coordinates && sideBooths.every(({ coordinates }) => coordinates)) {
    return frame.toPoint(booth.coordinates).x + direction * STREET_OFFSETS.curb;
  }
  return (
    ((sideBooths.indexOf(booth) + 0.5 + direction / 2) / sideBooths.length) *
    length
  );
}

/** Gives each block its share of each side's booths, evenly spaced and clear of the cross streets. */
export function layOutStreet(
  draft: Draft,
  frame: LocalFrame,
  length: number,
): StreetLayout {
  const crossings = draft.crossStreets
    .flatMap(crossStreet => {
      const x = getCrossingX(crossStreet, draft, frame, length);
      const { id, name } = crossStreet;
      return x === null
        ? []
        : [{ id, name, x: Math.min(Math.max(x, 0), length) }];
    })
    .sort((left, right) => left.x - right.x);
  const crossingXs = new Set(crossings.map(crossing => crossing.x));

  const slots = new Map<string, Point>();
  for (const side of STREET_SIDES) {
    const booths = listBoothsWestToEast(draft, side);
    const y = side === 'north' ? STREET_OFFSETS.booth : -STREET_OFFSETS.booth;
    let blockStart = 0;
    for (const blockEnd of [...crossingXs, length]) {
      const blockBooths = booths.slice(
        Math.round((blockStart / length) * booths.length),
        Math.round((blockEnd / length) * booths.length),
      );
      const clearance = Math.min(
        STREET_OFFSETS.crossSidewalkEdge + 1,
        (blockEnd - blockStart) / 4,
      );
      const startX = blockStart + (crossingXs.has(blockStart) ? clearance : 0);
      const endX = blockEnd - (crossingXs.has(blockEnd) ? clearance : 0);
      blockBooths.forEach((booth, index) => {
        slots.set(booth.id, {
          x: startX + ((index + 0.5) / blockBooths.length) * (endX - startX),
          y,
        });
      });
      blockStart = blockEnd;
    }
  }
  return { length, crossings, slots };
}

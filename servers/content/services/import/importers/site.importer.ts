import {
  FEATURE_KIND_LABELS,
  METERS_PER_FOOT,
  type PlaceKind,
} from '@boothwalk/shared/domain';
import {
  AREA_KIND_LABELS,
  CROSS_STREET_LABEL,
} from '@boothwalk/shared/domain/deskApi';
import type { Draft, DraftRow } from '@boothwalk/shared/domain/draft';
import { parseChoice, parseDecimal, parseYesNo } from '../cells/simpleCells';
import type { ImportContext } from '../importContext';
import type { RawRow } from '../sheet.types';
import type { TableOf } from '../sheetTable';
import { identifyPositionedRows, readPosition } from './positionReader';

const LAYOUT_KIND_NAMES = {
  crossStreet: [CROSS_STREET_LABEL, 'street', 'avenue'],
  lawn: [AREA_KIND_LABELS.lawn, 'park', 'grass'],
  midway: [AREA_KIND_LABELS.midway, 'carnival'],
  plaza: [AREA_KIND_LABELS.plaza, 'square'],
  parking: [AREA_KIND_LABELS.parking, 'parking lot'],
  water: [AREA_KIND_LABELS.water, 'water', 'lake', 'river'],
};

const PLACE_KIND_NAMES: Record<PlaceKind, string[]> = {
  stage: [FEATURE_KIND_LABELS.stage],
  restroom: [FEATURE_KIND_LABELS.restroom, 'toilet', 'bathroom'],
  firstAid: [FEATURE_KIND_LABELS.firstAid, 'medical'],
  tickets: [FEATURE_KIND_LABELS.tickets, 'tickets'],
  atm: [FEATURE_KIND_LABELS.atm],
  water: [FEATURE_KIND_LABELS.water, 'water'],
  lostAndFound: [FEATURE_KIND_LABELS.lostAndFound],
  halfPot: [FEATURE_KIND_LABELS.halfPot, 'half pot'],
};

function readFeet(
  table: TableOf<'layout'>,
  row: RawRow,
  field: 'length' | 'depth',
): number {
  const isMetric = /\(m\)|\d ?m$/i.test(
    `${table.getHeader(field)} ${table.getRequiredName(row, field)}`,
  );
  const size =
    table.parseCell(row, field, text =>
      parseDecimal(text.replace(/ ?(ft|feet|'|m)$/i, '')),
    ) ?? 1;
  return Math.max(1, isMetric ? Math.round(size / METERS_PER_FOOT) : size);
}

export function importLayout(
  table: TableOf<'layout'>,
  draft: Draft,
  { idFactory }: ImportContext,
): Draft {
  const crossStreets: Omit<DraftRow<'crossStreets'>, 'id'>[] = [];
  const areas: Omit<DraftRow<'areas'>, 'id'>[] = [];
  for (const row of table.rows) {
    const name = table.getRequiredName(row, 'name');
    const position = readPosition(table, row, { ...draft, areas: [] });
    const kind = table.parseRequiredCell(row, 'kind', text =>
      parseChoice(text, LAYOUT_KIND_NAMES),
    );
    if (kind === 'crossStreet') {
      crossStreets.push({ name, position });
    } else if (kind) {
      areas.push({
        name,
        kind,
        position,
        lengthFeet: readFeet(table, row, 'length'),
        depthFeet: readFeet(table, row, 'depth'),
      });
    }
  }
  return {
    ...draft,
    crossStreets: identifyPositionedRows(
      crossStreets,
      draft.crossStreets,
      'crossStreets',
      idFactory,
    ),
    areas: identifyPositionedRows(areas, draft.areas, 'areas', idFactory),
  };
}

export function importPlaces(
  table: TableOf<'places'>,
  draft: Draft,
  { idFactory }: ImportContext,
): Draft {
  const listed = table.rows.flatMap(row => {
    const place = {
      name: table.getRequiredName(row, 'name'),
      position: readPosition(table, row, draft),
      accessible: table.parseCell(row, 'accessible', parseYesNo) || undefined,
    };
    const kind = table.parseRequiredCell(row, 'kind', text =>
      parseChoice(text, PLACE_KIND_NAMES),
    );
    return kind ? [{ ...place, kind }] : [];
  });
  return {
    ...draft,
    places: identifyPositionedRows(listed, draft.places, 'places', idFactory),
  };
}

/** Runs after the schedule is imported: a stage that the sheet omits stays while it has events. */
export function restoreStagesInUse(
  table: TableOf<'places'>,
  draft: Draft,
  previousDraft: Draft,
): Draft {
  const missingStageIds = new Set(draft.events.map(event => event.stageId));
  draft.places.forEach(place => missingStageIds.delete(place.id));
  const stages = previousDraft.places.filter(place =>
    missingStageIds.has(place.id),
  );
  for (const stage of stages) {
    table.reportProblem(
      'warning',
      `“${stage.name}” is not listed, but was kept because it has events.`,
    );
  }
  return { ...draft, places: [...draft.places, ...stages] };
}

import {
  DAY_MS,
  formatTimestamp,
  getDayNumber,
  getDistanceMeters,
  getNameKey,
  HOUR_MS,
  MINUTE_MS,
  type LatLng,
} from '@boothwalk/shared/domain';
import {
  formatNameList,
  MAX_SITE_RADIUS_METERS,
  toCoordinatesPosition,
  type Draft,
  type DraftRow,
} from '@boothwalk/shared/domain/draft';
import { parseYesNo } from '../cells/simpleCells';
import type { ImportContext } from '../importContext';
import { matchRows, type MatchRule } from '../matchRows';
import { isRewordedName } from '../nameSimilarity';
import type { RawRow } from '../sheet.types';
import type { TableOf } from '../sheetTable';
import { readCoordinates } from './positionReader';
import { createTimeReader } from './timeReader';

const MAX_MOVE_MS = 30 * DAY_MS;
const SUSPICIOUS_LENGTH_MS = 18 * HOUR_MS;
const SUSPICIOUS_DISTANCE_MS = 180 * DAY_MS;

type ListedEvent = Omit<DraftRow<'events'>, 'id'>;

/** A sheet may still hold the time that an event had before it was moved in the desk. */
function getFirstStart(event: ListedEvent): number {
  return Date.parse(event.originalStartAt ?? event.startAt);
}

function createMatchRules(timeZone: string): MatchRule<ListedEvent>[] {
  return [
    {
      getKey: event =>
        `${getNameKey(event.title)} ${getFirstStart(event)} ${event.stageId}`,
    },
    { getKey: event => `${getNameKey(event.title)} ${getFirstStart(event)}` },
    {
      getKey: event =>
        `${getNameKey(event.title)} ${Date.parse(event.startAt)}`,
    },
    {
      getKey: event =>
        `${getNameKey(event.title)} ${getDayNumber(getFirstStart(event), timeZone)}`,
    },
    {
      getKey: event => getNameKey(event.title),
      isMatch: (event, previous) =>
        Math.abs(getFirstStart(event) - getFirstStart(previous)) <= MAX_MOVE_MS,
    },
    {
      getKey: event => String(getFirstStart(event)),
      isMatch: (event, previous) => isRewordedName(event.title, previous.title),
    },
  ];
}

function reportStrayDates(
  table: TableOf<'schedule'>,
  startsByRow: ReadonlyMap<RawRow, number>,
): void {
  const medianMs =
    Float64Array.from(startsByRow.values()).sort()[startsByRow.size >> 1] ?? 0;
  for (const [row, startMs] of startsByRow) {
    if (Math.abs(startMs - medianMs) > SUSPICIOUS_DISTANCE_MS) {
      table.reportProblem(
        'warning',
        'This event is months away from the others. Check its year.',
        row,
      );
    }
  }
}

export function importSchedule(
  table: TableOf<'schedule'>,
  draft: Draft,
  context: ImportContext,
): Draft {
  const { createId } = context.idFactory;
  const { timeZone, defaultEventMinutes } = draft.festival;
  const timeReader = createTimeReader(
    table,
    ['date', 'start', 'end', 'endDate', 'movedFrom'],
    draft,
    context.nowMs,
  );
  const places = [...draft.places];
  const stageIdsByKey = new Map(
    places
      .filter(place => place.kind === 'stage')
      .map(place => [getNameKey(place.name), place.id]),
  );

  function readStageCoordinates(row: RawRow): LatLng | null {
    const coordinates = readCoordinates(table, row);
    const sitePoint = draft.booths[0]?.coordinates ?? draft.street.westEnd;
    if (
      coordinates &&
      sitePoint &&
      getDistanceMeters(coordinates, sitePoint) > MAX_SITE_RADIUS_METERS
    ) {
      table.reportProblem(
        'warning',
        'These coordinates are more than 5 miles from the festival, so they were not used.',
        row,
        'latitude',
      );
      return null;
    }
    return coordinates;
  }

  function readStageId(row: RawRow): string {
    const name = table.getRequiredName(row, 'stage');
    let id = stageIdsByKey.get(getNameKey(name));
    if (id === undefined) {
      id = createId('places', name);
      const coordinates = readStageCoordinates(row);
      places.push({
        id,
        name,
        kind: 'stage',
        position: coordinates && toCoordinatesPosition(coordinates),
      });
      stageIdsByKey.set(getNameKey(name), id);
    }
    return id;
  }

  const startsByRow = new Map<RawRow, number>();
  const listed = table.rows.flatMap((row): ListedEvent[] => {
    const details = {
      title: table.getRequiredName(row, 'title'),
      stageId: readStageId(row),
      description: table.getText(row, 'description'),
      cancelled: table.parseCell(row, 'cancelled', parseYesNo) || undefined,
      originalStartAt: timeReader.readTimestamp(row, 'movedFrom') ?? undefined,
    };
    const range = timeReader.readTimeRange(row);
    if (!range) {
      return [];
    }
    const startMs = Date.parse(range.startAt);
    startsByRow.set(row, startMs);
    if (range.endAt === null) {
      table.reportProblem(
        'warning',
        `There is no end, so the event lasts the default ${defaultEventMinutes} minutes.`,
        row,
        'end',
      );
    } else if (Date.parse(range.endAt) - startMs > SUSPICIOUS_LENGTH_MS) {
      table.reportProblem(
        'warning',
        'The event lasts more than 18 hours. Check its times.',
        row,
        'end',
      );
    }
    const endAt =
      range.endAt ?? formatTimestamp(startMs + defaultEventMinutes * MINUTE_MS);
    return [{ ...details, startAt: range.startAt, endAt }];
  });

  reportStrayDates(table, startsByRow);

  const addedStageNames = places
    .slice(draft.places.length)
    .map(place => place.name);
  if (addedStageNames.length > 0) {
    table.reportProblem(
      'warning',
      `These stages are new and were added: ${formatNameList(addedStageNames)}.`,
    );
  }

  const matches = matchRows(listed, draft.events, createMatchRules(timeZone));
  const events = listed.map(event => {
    const previous = matches.get(event);
    return {
      id: previous?.id ?? createId('events', `${event.title} ${event.startAt}`),
      ...event,
      description: table.hasColumn('description')
        ? event.description
        : (previous?.description ?? ''),
      cancelled: table.hasColumn('cancelled')
        ? event.cancelled
        : previous?.cancelled,
    };
  });
  return { ...draft, places, events };
}

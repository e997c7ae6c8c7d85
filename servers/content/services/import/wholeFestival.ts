import {
  SHEETS,
  type ImportFindings,
  type ImportProblem,
  type SheetKind,
} from '@boothwalk/shared/domain/deskApi';
import { createEmptyDraft, type Draft } from '@boothwalk/shared/domain/draft';
import type { SheetTable } from './sheetTable';

const GUARDED_PARTS = [
  ['menu', 'offerings'],
  ['places', 'places'],
  ['schedule', 'events'],
  ['rides', 'rides'],
] as const;

export function clearPartsWithoutSheet(
  draft: Draft,
  tables: ReadonlyMap<SheetKind, SheetTable>,
): Draft {
  const empty = createEmptyDraft(draft.festival.timeZone);
  function getSource(kind: SheetKind): Draft {
    return tables.has(kind) ? draft : empty;
  }
  const { halfPot } = getSource('halfPot');
  return {
    ...empty,
    // These three are only matched against, for their ids.
    booths: tables.has('booths') || tables.has('menu') ? draft.booths : [],
    items: draft.items,
    categories: draft.categories,
    crossStreets: getSource('layout').crossStreets,
    areas: getSource('layout').areas,
    places: getSource('places').places,
    offerings: getSource('menu').offerings,
    events: getSource('schedule').events,
    rides: getSource('rides').rides,
    notices: getSource('notices').notices,
    halfPot: halfPot && { ...halfPot, salesWindows: undefined },
  };
}

/** Only leaving a sheet out empties its part. A sheet that was skipped must not. */
export function listAccidentalRemovals(
  before: Draft,
  after: Draft,
  sheets: ImportFindings['sheets'],
): ImportProblem[] {
  if (before.festival.isFictional && !after.festival.isFictional) {
    return [];
  }
  return GUARDED_PARTS.flatMap(([kind, tableName]): ImportProblem[] => {
    const sheet =
      sheets.find(other => other.kind === kind) ??
      sheets.find(other => other.kind === null);
    const isSkipped = sheet && (sheet.kind === null || sheet.rowCount === 0);
    if (!isSkipped || after[tableName].length >= before[tableName].length) {
      return [];
    }
    const message = `Skipping this sheet would empty the festival’s ${SHEETS[kind].names[0]}. Correct the sheet, or delete it if that is intended.`;
    return [{ severity: 'error', sheet: sheet.name, message }];
  });
}

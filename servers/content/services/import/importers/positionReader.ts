import { getNameKey, type LatLng } from '@boothwalk/shared/domain';
import {
  parseDegrees,
  parsePosition,
  toCoordinatesPosition,
  type Draft,
  type DraftTableName,
  type IdFactory,
  type Position,
} from '@boothwalk/shared/domain/draft';
import { matchRows } from '../matchRows';
import { SheetError, type RawRow } from '../sheet.types';
import type { SheetTable } from '../sheetTable';

function parseAngle(text: string, maxDegrees: number): number {
  const degrees = parseDegrees(text, maxDegrees);
  if (degrees === null) {
    throw new SheetError(
      `“${text}” is not a number of degrees from -${maxDegrees} to ${maxDegrees}.`,
    );
  }
  return degrees;
}

export function readCoordinates(table: SheetTable, row: RawRow): LatLng | null {
  if (
    table.getText(row, 'latitude') === '' &&
    table.getText(row, 'longitude') === ''
  ) {
    return null;
  }
  const lat = table.parseRequiredCell(row, 'latitude', text =>
    parseAngle(text, 90),
  );
  const lng = table.parseRequiredCell(row, 'longitude', text =>
    parseAngle(text, 180),
  );
  return lat === null || lng === null ? null : { lat, lng };
}

export function readPosition(
  table: SheetTable,
  row: RawRow,
  draft: Draft,
): Position | null {
  const coordinates = readCoordinates(table, row);
  const text = table.getName(row, 'location');
  if (coordinates || text === '') {
    return coordinates && toCoordinatesPosition(coordinates);
  }
  const position = parsePosition(text, draft);
  if (!position) {
    const message = `“${text}” is not a booth, an area, “west end” or “east end”, so it was not used.`;
    table.reportProblem('warning', message, row, 'location');
  }
  return position;
}

interface PositionedRow {
  name: string;
  position: Position | null;
}

/** Rows keep the id of the previous row of the same name, and its position if the sheet gives none. */
export function identifyPositionedRows<Row extends PositionedRow>(
  rows: readonly Row[],
  previousRows: readonly (PositionedRow & { id: string })[],
  tableName: DraftTableName,
  { createId }: IdFactory,
): (Row & { id: string })[] {
  const matches = matchRows(rows, previousRows, [
    {
      getKey: (row: PositionedRow) =>
        getNameKey(row.name) + JSON.stringify(row.position),
    },
    { getKey: row => getNameKey(row.name) },
  ]);
  return rows.map(row => ({
    id: matches.get(row)?.id ?? createId(tableName, row.name),
    ...row,
    position: row.position ?? matches.get(row)?.position ?? null,
  }));
}

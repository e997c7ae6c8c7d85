import { getNameKey, splitWords, stemWord } from '@boothwalk/shared/domain';
import {
  SHEET_KINDS,
  SHEETS,
  type SheetKind,
} from '@boothwalk/shared/domain/deskApi';
import type { RawRow, RawSheet } from './sheet.types';

const MAX_TITLE_ROWS = 25;
/** The order in which a sheet with an unhelpful name is tried against each kind. */
const KINDS_BY_SPECIFICITY: SheetKind[] = [
  'schedule',
  'rides',
  'halfPot',
  'notices',
  'menu',
  'booths',
  'places',
];

/** The column index of each field. */
export type ColumnMap = Record<string, number>;

export interface HeaderMatch {
  headerIndex: number;
  columns: ColumnMap;
}

const FIELD_KEYS = new Map(
  SHEET_KINDS.map(kind => [
    kind,
    Object.entries<readonly string[]>(SHEETS[kind].fields).map(
      ([field, names]) => ({
        field,
        keys: names.map(getHeaderKey),
      }),
    ),
  ]),
);

/** Ignores a remark in parentheses, as in "Price ($)". After a height, only a unit: "Height (max)" is not "Height". */
function getHeaderKey(header: string): string {
  const text = header.slice(0, 100);
  const remark = /^[^(]*\b(height|min|max)/i.test(text)
    ? /\((in\.?|(in )?inches|(in )?cm|["”])\)/i
    : /\(.*\)/;
  return getNameKey(text.replace(remark, ''));
}

function matchColumns(kind: SheetKind, headers: readonly string[]): ColumnMap {
  const freeKeys: (string | null)[] = headers.map(getHeaderKey);
  const columns: ColumnMap = {};
  for (const { field, keys } of FIELD_KEYS.get(kind) ?? []) {
    // Beside a whole menu, a "Name" column holds the organization.
    const usableKeys =
      field === 'item' && 'wholeMenu' in columns
        ? keys.filter(key => key !== 'name')
        : keys;
    const columnIndex = usableKeys
      .map(key => freeKeys.indexOf(key))
      .find(index => index >= 0);
    if (columnIndex !== undefined) {
      columns[field] = columnIndex;
      freeKeys[columnIndex] = null;
    }
  }
  return columns;
}

/** A settings sheet has one setting on each row: its name, then its value. */
export function getSettingName({ cells }: Pick<RawRow, 'cells'>): string {
  return cells.find(Boolean) ?? '';
}

/** The row with the most recognized names. Of equal rows, the first with the most cells. */
export function findHeader(
  kind: SheetKind,
  rows: readonly Pick<RawRow, 'cells'>[],
): HeaderMatch {
  const firstRows = rows.slice(0, MAX_TITLE_ROWS);
  if (SHEETS[kind].layout === 'settings') {
    return {
      headerIndex: -1,
      columns: matchColumns(kind, firstRows.map(getSettingName)),
    };
  }
  const candidates = firstRows.map(({ cells }, headerIndex) => {
    const columns = matchColumns(kind, cells);
    return {
      headerIndex,
      columns,
      fieldCount: Object.keys(columns).length,
      cellCount: cells.filter(Boolean).length,
    };
  });
  candidates.sort(
    (left, right) =>
      right.fieldCount - left.fieldCount || right.cellCount - left.cellCount,
  );
  return candidates[0] ?? { headerIndex: 0, columns: {} };
}

export function countRecognizedHeaders(rows: string[][]): number {
  const firstRows = rows.slice(0, MAX_TITLE_ROWS).map(cells => ({ cells }));
  return Math.max(
    ...SHEET_KINDS.map(
      kind => Object.keys(findHeader(kind, firstRows).columns).length,
    ),
  );
}

export function getFieldLabel(kind: SheetKind, field: string): string {
  const fields: Record<string, readonly string[]> = SHEETS[kind].fields;
  return fields[field]?.[0] ?? field;
}

export function listMissingFields(
  kind: SheetKind,
  columns: ColumnMap,
): string[] {
  return SHEETS[kind].required
    .filter(fields => !fields.some(field => field in columns))
    .map(([field]) => field);
}

export function hasRequiredColumns(kind: SheetKind, sheet: RawSheet): boolean {
  return (
    listMissingFields(kind, findHeader(kind, sheet.rows).columns).length === 0
  );
}

/** "Booth, Name, Side" lists booths; its "Name" is not an item. */
function isBoothList(sheet: RawSheet): boolean {
  const { columns } = findHeader('menu', sheet.rows);
  const isNameShared =
    columns.item === findHeader('booths', sheet.rows).columns.organization;
  return (
    isNameShared &&
    !['wholeMenu', 'price', 'category'].some(field => field in columns)
  );
}

function listKindsNamedBy(title: string): SheetKind[] {
  const titleStems = splitWords(title).map(stemWord).join('');
  return SHEET_KINDS.filter(kind =>
    SHEETS[kind].names.some(name =>
      titleStems.includes(splitWords(name).map(stemWord).join('')),
    ),
  );
}

/** By the sheet's name where it has a telling one, and otherwise by its columns. */
export function detectSheetKind(sheet: RawSheet): SheetKind | null {
  function fitsKind(kind: SheetKind): boolean {
    return (
      hasRequiredColumns(kind, sheet) &&
      !(kind === 'menu' && isBoothList(sheet))
    );
  }
  const namedKinds = sheet.titles.flatMap(listKindsNamedBy);
  // A list of booths with their food is a menu, which also brings its booths.
  if (namedKinds.includes('booths') && fitsKind('menu')) {
    return 'menu';
  }
  // A sheet with a template's own name keeps its kind, so that a missing column is reported.
  const templateKind = namedKinds.find(
    kind =>
      getNameKey(SHEETS[kind].names[0]) === getNameKey(sheet.titles[0] ?? ''),
  );
  return (
    templateKind ??
    [...namedKinds, ...KINDS_BY_SPECIFICITY].find(fitsKind) ??
    null
  );
}

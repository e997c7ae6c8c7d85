import { getNameKey } from '@boothwalk/shared/domain';
import {
  SHEETS,
  type ImportProblem,
  type SheetField,
  type SheetKind,
} from '@boothwalk/shared/domain/deskApi';
import { formatNameList } from '@boothwalk/shared/domain/draft';
import { SheetError, type RawRow, type RawSheet } from './sheet.types';
import {
  findHeader,
  getFieldLabel,
  getSettingName,
  type ColumnMap,
} from './sheetDetection';

type Severity = ImportProblem['severity'];

const TOTAL_LABEL = /^(sub ?|grand )?totals?:?$/i;

function isSettingsHeader(row: RawRow): boolean {
  return (
    getNameKey(getSettingName(row)) === 'setting' ||
    getNameKey(row.cells.filter(Boolean)[1] ?? '') === 'value'
  );
}

/** An unquoted "38.1, -87.6" arrives as two cells, so a value runs up to the next column that has a heading. */
function readSettingValues(rows: readonly RawRow[]): string[] {
  const headings = rows.find(isSettingsHeader)?.cells ?? [];
  const [, , valueEnd] = headings.flatMap((heading, index) =>
    heading ? [index] : [],
  );
  return rows.map(row =>
    isSettingsHeader(row)
      ? ''
      : row.cells.slice(0, valueEnd).filter(Boolean).slice(1).join(', '),
  );
}

/** Reads a sheet's cells by field, and collects the problems found in them. */
export class SheetTable<Field extends string = string> {
  readonly name: string;
  readonly kind: SheetKind;
  readonly headers: string[];
  readonly columns: ColumnMap;
  /** True when the organizer mapped the columns. */
  readonly hasChosenColumns: boolean;
  /** A settings sheet is transposed into one row. */
  readonly rows: RawRow[];
  private readonly settingRowNumbers: number[] = [];
  private readonly problems = new Map<
    string,
    { problem: ImportProblem; rowNumbers: Set<number> }
  >();

  constructor(sheet: RawSheet, kind: SheetKind, chosenColumns?: ColumnMap) {
    const { headerIndex, columns } = findHeader(kind, sheet.rows);
    this.name = sheet.name;
    this.kind = kind;
    this.columns = chosenColumns ?? columns;
    this.hasChosenColumns = chosenColumns !== undefined;

    if (SHEETS[kind].layout === 'settings') {
      this.headers = sheet.rows.map(getSettingName);
      this.settingRowNumbers = sheet.rows.map(row => row.rowNumber);
      const cells = readSettingValues(sheet.rows);
      this.rows = cells.some(Boolean) ? [{ rowNumber: 0, cells }] : [];
    } else {
      const headers = sheet.rows[headerIndex]?.cells ?? [];
      this.headers = headers;
      this.rows = sheet.rows
        .slice(headerIndex + 1)
        .filter(
          ({ cells }) =>
            !headers.every((header, index) => header === cells[index]) &&
            !TOTAL_LABEL.test(cells.find(Boolean) ?? ''),
        );
    }
  }

  hasColumn(field: Field): boolean {
    return field in this.columns;
  }

  getHeader(field: Field): string {
    return (
      this.headers[this.columns[field] ?? -1] || getFieldLabel(this.kind, field)
    );
  }

  getText(row: RawRow, field: Field): string {
    return row.cells[this.columns[field] ?? row.cells.length] ?? '';
  }

  /** The cell on one line. */
  getName(row: RawRow, field: Field): string {
    return this.getText(row, field).replace(/\s*\n\s*/g, ' ');
  }

  /** Like `getName`, but an empty cell is reported as an error. */
  getRequiredName(row: RawRow, field: Field): string {
    const name = this.getName(row, field);
    if (name === '') {
      this.reportProblem('error', 'This cannot be empty.', row, field);
    }
    return name;
  }

  /** Null for an empty cell, and for one that `parse` rejects, which is reported as an error. */
  parseCell<Value>(
    row: RawRow,
    field: Field,
    parse: (text: string) => Value,
  ): Value | null {
    const text = this.getName(row, field);
    try {
      return text === '' ? null : parse(text);
    } catch (error) {
      if (!(error instanceof SheetError)) {
        throw error;
      }
      this.reportProblem('error', error.message, row, field);
      return null;
    }
  }

  /** Like `parseCell`, but an empty cell is reported as an error. */
  parseRequiredCell<Value>(
    row: RawRow,
    field: Field,
    parse: (text: string) => Value,
  ): Value | null {
    return this.getRequiredName(row, field) === ''
      ? null
      : this.parseCell(row, field, parse);
  }

  reportProblem(
    severity: Severity,
    message: string,
    row?: RawRow,
    field?: Field,
  ): void {
    const column = field && this.getHeader(field);
    const rowNumber =
      (field && this.settingRowNumbers[this.columns[field] ?? -1]) ||
      row?.rowNumber;
    const key = `${column} ${message}`;
    const entry = this.problems.get(key) ?? {
      problem: { severity, sheet: this.name, column, message },
      rowNumbers: new Set(),
    };
    if (rowNumber) {
      entry.rowNumbers.add(rowNumber);
    }
    this.problems.set(key, entry);
  }

  /** The same problem on many rows is listed once, with its rows. */
  listProblems(): ImportProblem[] {
    return [...this.problems.values()]
      .map(({ problem, rowNumbers }) => {
        const [row, ...otherRows] = [...rowNumbers].sort(
          (left, right) => left - right,
        );
        const suffix =
          otherRows.length > 0
            ? ` Also in ${otherRows.length > 1 ? 'rows' : 'row'} ${formatNameList(otherRows)}.`
            : '';
        return { ...problem, row, message: problem.message + suffix };
      })
      .sort((left, right) => (left.row ?? 0) - (right.row ?? 0));
  }
}

export type TableOf<Kind extends SheetKind> = SheetTable<SheetField<Kind>>;

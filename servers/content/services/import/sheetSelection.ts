import {
  SHEETS,
  type ImportFindings,
  type ImportOptions,
  type SheetKind,
} from '@boothwalk/shared/domain/deskApi';
import { listDietaryColumns } from './importers/menu/rowTags';
import type { RawSheet } from './sheet.types';
import {
  detectSheetKind,
  getFieldLabel,
  hasRequiredColumns,
  listMissingFields,
} from './sheetDetection';
import { SheetTable } from './sheetTable';

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|ERROR.*)$/;

export interface FileSheets {
  sheets: RawSheet[];
  /** Set when the file stands in for one sheet. */
  kind?: SheetKind;
}

function reportUnusedColumns(table: SheetTable): void {
  const usedIndexes = new Set(Object.values(table.columns));
  if (table.kind === 'menu') {
    listDietaryColumns(table).forEach(({ columnIndex }) =>
      usedIndexes.add(columnIndex),
    );
  }
  const unusedHeaders = table.headers.flatMap((header, index) =>
    !usedIndexes.has(index) && table.rows.some(row => row.cells[index])
      ? [header || `number ${index + 1}`]
      : [],
  );
  const heightHeader = unusedHeaders.find(header => /height/i.test(header));
  if (table.kind === 'rides' && heightHeader && !table.hasChosenColumns) {
    table.reportProblem(
      'error',
      `The column “${heightHeader}” is not understood. Name it Min alone, Min with adult or Max, or remove it.`,
    );
  } else if (unusedHeaders.length > 0) {
    const noun =
      SHEETS[table.kind].layout === 'settings' ? 'settings' : 'columns';
    table.reportProblem(
      'warning',
      `These ${noun} were not used: ${unusedHeaders.join(', ')}.`,
    );
  }
}

function reportMalformedRows(table: SheetTable): void {
  const fields = Object.keys(table.columns);
  for (const row of table.rows) {
    for (const field of fields.filter(name =>
      FORMULA_ERROR.test(table.getText(row, name)),
    )) {
      table.reportProblem(
        'error',
        `The cell holds the formula error ${table.getText(row, field)}.`,
        row,
        field,
      );
    }
    if (row.cells.slice(table.headers.length).some(Boolean)) {
      table.reportProblem(
        'error',
        'This row has more cells than the header. Put quotes around text that has a comma.',
        row,
      );
    }
  }
}

/** Reports what is wrong with the table's shape, and returns whether its rows can be imported. */
function checkTable(table: SheetTable): boolean {
  const missingLabels = listMissingFields(table.kind, table.columns).map(
    field => getFieldLabel(table.kind, field),
  );
  if (missingLabels.length > 0) {
    const found =
      table.headers.filter(Boolean).slice(0, 12).join(', ').slice(0, 200) ||
      'nothing';
    const sheetName = SHEETS[table.kind].names[0];
    table.reportProblem(
      'error',
      `A ${sheetName} sheet needs these headings: ${missingLabels.join(', ')}. It has: ${found}.`,
    );
    return false;
  }
  if (table.rows.length === 0) {
    table.reportProblem(
      'warning',
      'This sheet has no rows, so it was skipped.',
    );
    return false;
  }
  reportUnusedColumns(table);
  reportMalformedRows(table);
  return true;
}

function assignKinds(
  files: readonly FileSheets[],
  options: ImportOptions,
): Map<RawSheet, SheetKind | null> {
  const replacedKinds = new Set(files.map(file => file.kind));
  const kinds = new Map<RawSheet, SheetKind | null>();
  for (const { sheets, kind: fileKind } of files) {
    if (fileKind) {
      const namedTabs = sheets.filter(tab => detectSheetKind(tab) === fileKind);
      const fittingTabs = sheets.filter(tab =>
        hasRequiredColumns(fileKind, tab),
      );
      const tabs =
        [namedTabs, fittingTabs].find(list => list.length > 0) ??
        sheets.slice(0, 1);
      tabs.forEach(tab => kinds.set(tab, fileKind));
      continue;
    }
    for (const sheet of sheets.filter(
      tab => tab.rows.length > 0 || sheets.length === 1,
    )) {
      const chosenKind = options.sheetKinds?.[sheet.name];
      const kind =
        chosenKind === undefined ? detectSheetKind(sheet) : chosenKind;
      if (kind === null || !replacedKinds.has(kind)) {
        kinds.set(sheet, kind);
      }
    }
  }
  return kinds;
}

export interface SheetSelection {
  /** Every recognized sheet, for its problems. */
  tables: SheetTable[];
  importableTables: Map<SheetKind, SheetTable>;
}

export function selectSheets(
  files: readonly FileSheets[],
  options: ImportOptions,
  findings: ImportFindings,
): SheetSelection {
  const selection: SheetSelection = { tables: [], importableTables: new Map() };
  for (const [sheet, kind] of assignKinds(files, options)) {
    const { name } = sheet;
    if (kind === null) {
      findings.sheets.push({
        name,
        kind,
        headers: [],
        columns: {},
        rowCount: sheet.rows.length,
      });
      const message =
        'This sheet was skipped: neither its name nor its headings say what it holds.';
      if (options.sheetKinds?.[name] !== null) {
        findings.problems.push({ severity: 'warning', sheet: name, message });
      }
      continue;
    }

    const table = new SheetTable(sheet, kind, options.columns?.[name]);
    selection.tables.push(table);
    findings.sheets.push({
      name,
      kind,
      headers: table.headers,
      columns: table.columns,
      rowCount: table.rows.length,
    });
    const rival = selection.importableTables.get(kind);
    if (rival) {
      table.reportProblem(
        'error',
        `“${rival.name}” is already the ${SHEETS[kind].names[0]} sheet. Combine the two, or leave one out.`,
      );
    } else if (checkTable(table)) {
      selection.importableTables.set(kind, table);
    }
  }
  return selection;
}

import { SECOND_MS } from '@boothwalk/shared/domain';
import { IMPORT_LIMITS } from '@boothwalk/shared/domain/deskApi';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { createRowLimitError, SheetError, type RawRow } from './sheet.types';

/** Matches the address of a cell that has a value. */
const FILLED_CELL = /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^>/]*>/g;
const MAX_COLUMN_LETTERS = 2;
/** A cell with only a time has a date at the start of Excel's calendar, in 1899 or 1904. */
const FIRST_REAL_YEAR = 1905;

/** Inflates each part to its declared size at most, so that a false size cannot exhaust memory. */
function unpackWithinLimit(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) {
        throw new SheetError(
          'The workbook is larger than 50 MB unpacked. Copy the festival’s tabs into a new one.',
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/** The reader allocates every cell up to the last filled one, so the extent is checked first. */
function assertExtentWithinLimit(parts: Unzipped): void {
  let rowCount = 0;
  for (const part of Object.values(parts)) {
    let lastRowNumber = 1;
    for (const [, column = '', row] of new TextDecoder()
      .decode(part)
      .matchAll(FILLED_CELL)) {
      if (column.length > MAX_COLUMN_LETTERS) {
        throw new SheetError(
          `Cell ${column}${row} is far to the right of the table. Clear it.`,
        );
      }
      lastRowNumber = Math.max(lastRowNumber, Number(row));
    }
    rowCount += lastRowNumber - 1;
  }
  if (rowCount > IMPORT_LIMITS.rows) {
    throw createRowLimitError();
  }
}

/** A workbook's dates have no zone; the reader returns their wall-clock time as UTC. */
function formatDateCell(date: Date): string {
  const rounded = new Date(Math.round(date.getTime() / SECOND_MS) * SECOND_MS);
  const [day = '', time = ''] = rounded.toISOString().slice(0, 19).split('T');
  return rounded.getUTCFullYear() < FIRST_REAL_YEAR ? time : `${day} ${time}`;
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    return formatDateCell(value);
  }
  // Rounding removes floating-point noise such as 4.499999999999999.
  return typeof value === 'number'
    ? String(Number(value.toPrecision(13)))
    : String(value ?? '');
}

export async function readWorkbook(
  bytes: Uint8Array,
): Promise<{ tabName: string; rows: RawRow[] }[]> {
  try {
    const parts = unpackWithinLimit(bytes);
    assertExtentWithinLimit(parts);
    const tabs = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    return tabs.map(({ sheet, data }) => ({
      tabName: sheet,
      rows: data.map((cells, index) => ({
        rowNumber: index + 1,
        cells: cells.map(formatCell),
      })),
    }));
  } catch (error) {
    throw error instanceof SheetError
      ? error
      : new SheetError(
          'The workbook is damaged or has a password. Save it again as .xlsx, without a password.',
        );
  }
}

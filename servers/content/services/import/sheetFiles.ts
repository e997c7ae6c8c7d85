import {
  FILE_TOO_LARGE_MESSAGE,
  IMPORT_LIMITS,
  type SheetKind,
} from '@boothwalk/shared/domain/deskApi';
import path from 'node:path';
import Papa from 'papaparse';
import { countRecognizedHeaders } from './sheetDetection';
import {
  createRowLimitError,
  SheetError,
  type RawRow,
  type RawSheet,
} from './sheet.types';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 8192;
const FULLWIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;
const SCIENTIFIC_NUMBER = /^-?\d(\.\d+)?e[+-]\d\d?$/i;
const EMPTY_OR_DIVIDER = /^[-–—=_*`]*$/;
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u2060\ufeff]|[^\P{Cc}\n\t]/gu;

export interface SheetFile {
  name: string;
  bytes: Uint8Array;
  /** Set when the caller knows which sheet the file holds. */
  kind?: SheetKind;
}

function cleanCell(text: string): string {
  return text
    .normalize()
    .replace(FULLWIDTH_CHARACTERS, characters => characters.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(SCIENTIFIC_NUMBER, digits => String(Number(digits)));
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SheetError(
      'The file is not UTF-8 text. Save it again as “CSV UTF-8” or as .xlsx.',
    );
  }
}

/** Papa Parse's own guess is misled by a title above the header, so the header decides. */
function chooseDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map(delimiter =>
    countRecognizedHeaders(
      Papa.parse<string[]>(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
        delimiter,
      }).data,
    ),
  );
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : undefined;
}

function readCsvRows(bytes: Uint8Array): RawRow[] {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const rows: RawRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.some(error => error.type === 'Quotes')) {
        throw new SheetError(
          `Row ${rowNumber} has a quotation mark that is not closed at the end of its cell.`,
        );
      }
      if (data.some(Boolean)) {
        rows.push({ rowNumber, cells: data });
      }
      if (rows.length > IMPORT_LIMITS.rows + 1) {
        throw createRowLimitError();
      }
    },
  });
  return rows;
}

function cleanRows(rows: RawRow[]): RawRow[] {
  const overlongRow = rows.find(({ cells }) =>
    cells.some(cell => cell.length > IMPORT_LIMITS.cellCharacters),
  );
  if (overlongRow) {
    throw new SheetError(
      `Row ${overlongRow.rowNumber} has a cell of more than 10,000 characters.`,
    );
  }
  return rows
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => !cells.every(cell => EMPTY_OR_DIVIDER.test(cell)));
}

/** Reads a CSV file as one sheet, and a workbook as one sheet for each tab. Throws `SheetError`. */
export async function readSheetFile({
  name,
  bytes,
}: SheetFile): Promise<RawSheet[]> {
  if (bytes.length > IMPORT_LIMITS.fileBytes) {
    throw new SheetError(FILE_TOO_LARGE_MESSAGE);
  }
  const { name: baseName, ext } = path.parse(name.toLowerCase());
  if (['.xls', '.ods', '.numbers', '.pdf', '.docx'].includes(ext)) {
    throw new SheetError(
      `A ${ext} file cannot be read. Save it as .xlsx or CSV.`,
    );
  }
  if (ext !== '.xlsx') {
    return [{ name, titles: [baseName], rows: cleanRows(readCsvRows(bytes)) }];
  }

  const { readWorkbook } = await import('./workbook');
  const tabs = await readWorkbook(bytes);
  return tabs.map(({ tabName, rows }) => ({
    name: tabs.length === 1 ? name : `${name} › ${tabName}`,
    titles: [tabName, baseName],
    rows: cleanRows(rows),
  }));
}

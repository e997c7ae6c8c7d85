export interface RawRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface RawSheet {
  /** Names the sheet in messages and options. */
  name: string;
  /** The tab's and the file's names, which hint at the sheet's kind. */
  titles: string[];
  /** Without the empty rows. */
  rows: RawRow[];
}

/** An unreadable file or cell. Its message is for the organizer. */
export class SheetError extends Error {}

export function createRowLimitError(): SheetError {
  return new SheetError(
    'The file has more than 50,000 rows. Remove the rows that the guide does not need.',
  );
}

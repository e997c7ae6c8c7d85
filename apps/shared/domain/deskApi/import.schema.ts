import * as z from 'zod/mini';
import { rideSchema } from '../content';
import type { ChangeGroup } from '../draft';
import { SHEET_KINDS, type SheetKind } from './sheets.constants';

/** The organizer's answers to an earlier preview of the same files. */
export const importOptionsSchema = z.partial(
  z.object({
    /** By sheet name. Null skips the sheet. */
    sheetKinds: z.record(z.string(), z.nullable(z.enum(SHEET_KINDS))),
    /** By sheet name: the column index of each field. */
    columns: z.record(
      z.string(),
      z.record(z.string(), z.int().check(z.nonnegative())),
    ),
    acceptedSuggestionIds: z.array(z.string()),
    /** By `HeightQuestion.id`. */
    heights: z.record(
      z.string(),
      z.pick(rideSchema, {
        minAloneIn: true,
        minWithAdultIn: true,
        maxIn: true,
      }),
    ),
  }),
);

export type ImportOptions = z.output<typeof importOptionsSchema>;

export interface ImportProblem {
  severity: 'error' | 'warning';
  sheet: string;
  /** As a spreadsheet numbers it, from 1. */
  row?: number;
  column?: string;
  message: string;
}

export interface ImportSuggestion {
  id: string;
  kind: 'category' | 'merge';
  from: string;
  to: string;
  isAccepted: boolean;
}

export interface HeightQuestion {
  id: string;
  rideName: string;
  wording: string;
}

export interface SheetSummary {
  name: string;
  kind: SheetKind | null;
  headers: string[];
  columns: Record<string, number>;
  rowCount: number;
}

export interface ImportFindings {
  sheets: SheetSummary[];
  problems: ImportProblem[];
  suggestions: ImportSuggestion[];
  heightQuestions: HeightQuestion[];
}

export interface ImportProgress {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export interface ImportPreview extends ImportFindings {
  /** What applying the import would change in the draft. */
  changes: ChangeGroup[];
}

export interface ImportJob {
  id: string;
  progress: ImportProgress;
  /** Null while the job runs. */
  preview: ImportPreview | null;
}

/** "menu.csv, row 12, column Price" */
export function formatProblemLocation({
  sheet,
  row,
  column,
}: ImportProblem): string {
  return [sheet, row && `row ${row}`, column && `column ${column}`]
    .filter(Boolean)
    .join(', ');
}

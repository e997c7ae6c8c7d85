import type { ContentBundle } from '@boothwalk/shared/domain';
import {
  SHEET_KINDS,
  type ImportFindings,
  type ImportOptions,
  type ImportProgress,
  type SheetKind,
} from '@boothwalk/shared/domain/deskApi';
import {
  createIdFactory,
  hasErrors,
  removeDanglingReferences,
  type Draft,
} from '@boothwalk/shared/domain/draft';
import type { ImportContext } from './importContext';
import {
  importBooths,
  importBoothsFromMenu,
} from './importers/booths.importer';
import {
  importCategories,
  importFestival,
} from './importers/festival.importer';
import { importHalfPot, importSalesHours } from './importers/halfPot.importer';
import { importMenu } from './importers/menu/menu.importer';
import { importNotices } from './importers/notices.importer';
import { importRides } from './importers/rides.importer';
import { importSchedule } from './importers/schedule.importer';
import {
  importLayout,
  importPlaces,
  restoreStagesInUse,
} from './importers/site.importer';
import { SheetError } from './sheet.types';
import { readSheetFile, type SheetFile } from './sheetFiles';
import { selectSheets, type FileSheets } from './sheetSelection';
import type { SheetTable } from './sheetTable';
import {
  clearPartsWithoutSheet,
  listAccidentalRemovals,
} from './wholeFestival';

const IMPORTERS: Record<
  SheetKind,
  (table: SheetTable, draft: Draft, context: ImportContext) => Draft
> = {
  festival: importFestival,
  categories: importCategories,
  booths: importBooths,
  layout: importLayout,
  places: importPlaces,
  menu: importMenu,
  schedule: importSchedule,
  rides: importRides,
  halfPot: importHalfPot,
  salesHours: importSalesHours,
  notices: importNotices,
};

export interface ImportRequest {
  files: SheetFile[];
  /** Each imported sheet replaces its own part of this draft. */
  draft: Draft;
  /** The release whose ids must keep their meaning. */
  previousBundle: ContentBundle | null;
  nowMs: number;
  options?: ImportOptions;
  acceptsCategories?: boolean;
  /** The files are the whole festival, so a part that has no sheet is emptied, not kept. */
  isWholeFestival?: boolean;
}

export interface ImportResult extends ImportFindings {
  /** Null when `problems` holds an error. */
  draft: Draft | null;
}

/** The one import path, for the desk and the command. It changes nothing outside its result. */
export async function importSheets(
  request: ImportRequest,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const { options = {}, acceptsCategories = false, nowMs } = request;
  const findings: ImportFindings = {
    sheets: [],
    problems: [],
    suggestions: [],
    heightQuestions: [],
  };

  const files: FileSheets[] = [];
  for (const [index, file] of request.files.entries()) {
    onProgress?.({
      fraction: index / request.files.length / 2,
      label: `Reading ${file.name}`,
    });
    try {
      files.push({ sheets: await readSheetFile(file), kind: file.kind });
    } catch (error) {
      if (!(error instanceof SheetError)) {
        throw error;
      }
      findings.problems.push({
        severity: 'error',
        sheet: file.name,
        message: error.message,
      });
    }
  }

  const { tables, importableTables } = selectSheets(files, options, findings);
  let draft = request.isWholeFestival
    ? clearPartsWithoutSheet(request.draft, importableTables)
    : request.draft;
  const idFactory = createIdFactory(draft, request.previousBundle);
  const context: ImportContext = {
    idFactory,
    options,
    acceptsCategories,
    nowMs,
    findings,
  };
  for (const [index, kind] of SHEET_KINDS.entries()) {
    const table = importableTables.get(kind);
    const menuTable = importableTables.get('menu');
    if (table) {
      onProgress?.({
        fraction: (1 + index / SHEET_KINDS.length) / 2,
        label: `Checking ${table.name}`,
      });
      draft = IMPORTERS[kind](table, draft, context);
    } else if (kind === 'booths' && menuTable) {
      draft = importBoothsFromMenu(
        menuTable,
        draft,
        context,
        !request.isWholeFestival,
      );
    }
  }
  const placesTable = importableTables.get('places');
  if (placesTable) {
    draft = restoreStagesInUse(placesTable, draft, request.draft);
  }

  const problems = [
    ...findings.problems,
    ...tables.flatMap(table => table.listProblems()),
    ...(request.isWholeFestival
      ? listAccidentalRemovals(request.draft, draft, findings.sheets)
      : []),
  ];
  return {
    ...findings,
    problems,
    draft: hasErrors(problems) ? null : removeDanglingReferences(draft),
  };
}

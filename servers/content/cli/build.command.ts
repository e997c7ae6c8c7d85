import {
  formatCount,
  formatTimestamp,
  type ContentBundle,
} from '@boothwalk/shared/domain';
import {
  buildBundle,
  getNextVersion,
  type Draft,
  type ReleaseInfo,
} from '@boothwalk/shared/domain/draft';
import {
  importStandaloneSheets,
  isBuiltFrom,
  readDirectoryBundle,
} from '../services/festivalDirectory.service';
import {
  loadSheetDirectory,
  loadSheetFile,
  type SheetFile,
} from '../services/import';
import { reportBuild, reportImport, writeFileAtomically } from './output';

export const REPLACEABLE_SHEETS = [
  'menu',
  'booths',
  'schedule',
  'rides',
] as const;

/** Every published release outranks the fictional festival. */
const FICTIONAL_VERSION = 1;

export interface SheetOptions extends Partial<
  Record<(typeof REPLACEABLE_SHEETS)[number], string>
> {
  acceptCategories?: boolean;
}

export async function loadSheets(
  directory: string,
  options: SheetOptions,
): Promise<SheetFile[]> {
  const files = await loadSheetDirectory(directory);
  for (const kind of REPLACEABLE_SHEETS) {
    const filePath = options[kind];
    if (filePath !== undefined) {
      files.push(await loadSheetFile(filePath, kind));
    }
  }
  if (files.length === 0) {
    throw new Error(`${directory} holds no .csv or .xlsx file`);
  }
  return files;
}

function chooseReleaseInfo(
  draft: Draft,
  previousBundle: ContentBundle | null,
  nowMs: number,
): ReleaseInfo {
  if (previousBundle && isBuiltFrom(previousBundle, draft)) {
    return {
      version: previousBundle.version,
      publishedAt: previousBundle.publishedAt,
      previousBundle,
    };
  }
  const version = draft.festival.isFictional
    ? FICTIONAL_VERSION
    : getNextVersion(previousBundle?.version ?? 0, nowMs);
  return { version, publishedAt: formatTimestamp(nowMs), previousBundle };
}

export async function runBuildCommand(
  directory: string,
  options: SheetOptions & { out: string },
): Promise<void> {
  const nowMs = Date.now();
  const files = await loadSheets(directory, options);
  const previousBundle = readDirectoryBundle(directory);
  const draft = reportImport(
    await importStandaloneSheets({
      files,
      previousBundle,
      nowMs,
      acceptsCategories: options.acceptCategories,
    }),
  );
  const bundle = reportBuild(
    buildBundle(draft, chooseReleaseInfo(draft, previousBundle, nowMs)),
  );
  await writeFileAtomically(options.out, `${JSON.stringify(bundle)}\n`);

  const counts = [
    formatCount(bundle.booths.length, 'booth'),
    formatCount(bundle.menuItems.length, 'item'),
    formatCount(bundle.offerings.length, 'offering'),
    formatCount(bundle.events.length, 'event'),
    formatCount(bundle.rides.length, 'ride or game', 'rides and games'),
  ];
  console.log(`Wrote ${options.out}: ${counts.join(', ')}.`);
}

import { formatProblemLocation } from '@boothwalk/shared/domain/deskApi';
import type { BuildResult, Draft } from '@boothwalk/shared/domain/draft';
import type { ContentBundle } from '@boothwalk/shared/domain';
import { lstatSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ImportResult } from '../services/import';

const MAX_PRINTED_SUGGESTIONS = 20;
const FAILURE_MESSAGE =
  'Nothing was written. Fix the errors above and run the command again.';

/** Prints the import's problems to stderr. Returns its draft, or throws if it has errors. */
export function reportImport({
  draft,
  problems,
  suggestions,
  sheets,
}: ImportResult): Draft {
  for (const problem of problems) {
    console.error(
      `${problem.severity}: ${formatProblemLocation(problem)}: ${problem.message}`,
    );
  }
  const remedies = {
    category: 'Pass --accept-categories to use the suggested categories.',
    merge:
      'To merge two items and keep their stars, list one in the other’s “Earlier names” column.',
  };
  for (const [kind, remedy] of Object.entries(remedies)) {
    const pending = suggestions.filter(
      suggestion => suggestion.kind === kind && !suggestion.isAccepted,
    );
    pending
      .slice(0, MAX_PRINTED_SUGGESTIONS)
      .forEach(({ from, to }) =>
        console.error(`suggestion: ${kind}: “${from}” → “${to}”`),
      );
    if (pending.length > 0) {
      console.error(`suggestion: ${pending.length} of this kind. ${remedy}`);
    }
  }

  if (!draft) {
    throw new Error(FAILURE_MESSAGE);
  }
  if (
    !sheets.some(
      sheet => sheet.kind === 'festival' && 'timeZone' in sheet.columns,
    )
  ) {
    console.error(
      `warning: No Festival sheet names a time zone, so ${draft.festival.timeZone} was used.`,
    );
  }
  return draft;
}

/** Prints the build's problems to stderr. Returns its bundle, or throws if it has errors. */
export function reportBuild({ bundle, problems }: BuildResult): ContentBundle {
  problems.forEach(({ severity, message }) =>
    console.error(`${severity}: ${message}`),
  );
  if (!bundle) {
    throw new Error(FAILURE_MESSAGE);
  }
  return bundle;
}

/** A reader of `filePath` sees the old file or the new one, never a part. */
export async function writeFileAtomically(
  filePath: string,
  data: string | Buffer,
): Promise<void> {
  // Renaming would replace a device such as /dev/stdout.
  if (lstatSync(filePath, { throwIfNoEntry: false })?.isFile() === false) {
    return writeFile(filePath, data);
  }
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}

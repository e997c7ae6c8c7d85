import type { Services } from '../services';
import { importSheets } from '../services/import';
import { loadSheets, type SheetOptions } from './build.command';
import { reportBuild, reportImport } from './output';

export const COMMAND_AUTHOR = 'Command line';

export async function runPublishCommand(
  { publisher, clock }: Services,
  directory: string,
  options: SheetOptions,
): Promise<void> {
  const live = publisher.getLiveRelease();
  const draft = reportImport(
    await importSheets({
      files: await loadSheets(directory, options),
      draft: live.content,
      previousBundle: live.bundle,
      nowMs: clock.getTime(),
      acceptsCategories: options.acceptCategories,
      isWholeFestival: true,
    }),
  );
  reportBuild(publisher.buildSuccessor(live, draft));
  const { version, summary } = publisher.publishImport(draft, COMMAND_AUTHOR);
  console.log(`Published version ${version}: ${summary}.`);
}

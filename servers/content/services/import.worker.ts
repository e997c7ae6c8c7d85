import type { ImportProgress } from '@boothwalk/shared/domain/deskApi';
import { importSheets, type ImportRequest, type ImportResult } from './import';

export type WorkerMessage =
  { progress: ImportProgress } | { result: ImportResult };

// A process for one import, so that a large file neither blocks the service nor stays in its memory.
process.once('message', async (request: ImportRequest) => {
  const result = await importSheets(request, progress =>
    process.send?.({ progress } satisfies WorkerMessage),
  );
  process.send?.({ result } satisfies WorkerMessage, () =>
    process.disconnect(),
  );
});

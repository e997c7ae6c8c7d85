import type {
  DraftState,
  ImportJob,
  ImportOptions,
} from '@boothwalk/shared/domain/deskApi';
import {
  diffDrafts,
  EditConflictError,
  type Draft,
} from '@boothwalk/shared/domain/draft';
import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { DraftService } from './draft.service';
import type { ImportRequest, ImportResult, SheetFile } from './import';
import type { WorkerMessage } from './import.worker';
import type { Clock, PublishService } from './publish.service';

const WORKER_TIMEOUT_MS = 120_000;
const WORKER_HEAP_MB = 512;

const CRASH_RESULT: ImportResult = {
  draft: null,
  sheets: [],
  suggestions: [],
  heightQuestions: [],
  problems: [
    {
      severity: 'error',
      sheet: 'Import',
      message:
        'These files could not be read. Save them again as .xlsx or CSV.',
    },
  ],
};

interface JobRecord {
  job: ImportJob;
  worker: ChildProcess;
  baseRevision: number;
  importedDraft: Draft | null;
}

/** The worker is TypeScript beside this file in the source, and JavaScript beside it in dist/. */
function startWorker(): ChildProcess {
  const extension = path.extname(import.meta.filename);
  return fork(path.join(import.meta.dirname, `import.worker${extension}`), {
    execArgv: [
      `--max-old-space-size=${WORKER_HEAP_MB}`,
      ...(extension === '.ts' ? ['--import', 'tsx'] : []),
    ],
    serialization: 'advanced',
    timeout: WORKER_TIMEOUT_MS,
  });
}

/** Previews imports in the background. Each account has at most one job, held in memory. */
export class ImportJobService {
  private readonly recordsByUsername = new Map<string, JobRecord>();

  constructor(
    private readonly drafts: DraftService,
    private readonly publisher: PublishService,
    private readonly clock: Clock,
  ) {}

  startJob(
    username: string,
    files: SheetFile[],
    options: ImportOptions,
  ): ImportJob {
    this.recordsByUsername.get(username)?.worker.kill();
    const worker = startWorker();
    const { content: draft, revision } = this.drafts.getDraft();
    const job: ImportJob = {
      id: randomUUID(),
      progress: { fraction: 0, label: 'Starting' },
      preview: null,
    };
    const record: JobRecord = {
      job,
      worker,
      baseRevision: revision,
      importedDraft: null,
    };
    this.recordsByUsername.set(username, record);

    const reportCrash = (): void => this.finishJob(record, draft, CRASH_RESULT);
    worker.on('error', reportCrash).on('close', reportCrash);
    worker.on('message', (message: WorkerMessage) => {
      if ('progress' in message) {
        job.progress = message.progress;
      } else if (!worker.killed) {
        this.finishJob(record, draft, message.result);
      }
    });
    const previousBundle = this.publisher.getLiveRelease().bundle;
    worker.send({
      files,
      options,
      draft,
      previousBundle,
      nowMs: this.clock.getTime(),
    } satisfies ImportRequest);
    return job;
  }

  getJob(username: string, jobId: string): ImportJob {
    return this.getRecord(username, jobId).job;
  }

  applyJob(username: string, jobId: string): DraftState {
    const { importedDraft, baseRevision } = this.getRecord(username, jobId);
    if (!importedDraft) {
      throw new EditConflictError(
        'Fix the problems in the sheets first. Nothing was imported.',
      );
    }
    const state = this.drafts.replaceDraft(importedDraft, baseRevision);
    this.recordsByUsername.delete(username);
    return state;
  }

  stopJobs(): void {
    this.recordsByUsername.forEach(({ worker }) => worker.kill());
  }

  private getRecord(username: string, jobId: string): JobRecord {
    const record = this.recordsByUsername.get(username);
    if (record?.job.id !== jobId) {
      throw new EditConflictError(
        'This import is no longer open. Check the files again.',
      );
    }
    return record;
  }

  private finishJob(
    record: JobRecord,
    baseDraft: Draft,
    { draft, ...findings }: ImportResult,
  ): void {
    if (record.job.preview) {
      return;
    }
    record.job.preview = { ...findings, changes: [] };
    if (draft) {
      record.importedDraft = this.drafts.preserveLiveChanges(draft);
      record.job.preview.changes = diffDrafts(baseDraft, record.importedDraft);
      if (diffDrafts(draft, record.importedDraft).length > 0) {
        const message =
          'Changes made on the Today page were kept where the sheets say otherwise.';
        findings.problems.push({
          severity: 'warning',
          sheet: 'Import',
          message,
        });
      }
    }
  }
}

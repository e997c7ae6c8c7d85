import {
  FILE_TOO_LARGE_MESSAGE,
  IMPORT_LIMITS,
  type ImportJob,
  type ImportOptions,
  type ImportProgress,
} from '@boothwalk/shared/domain/deskApi';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { sendRequest } from '../../services/api.service';

const POLL_INTERVAL_MS = 100;

interface ImportInput {
  files: File[];
  options: ImportOptions;
}

export interface ImportPreviewState {
  /** The last finished check. It stays while the next one runs. */
  job: ImportJob | null;
  options: ImportOptions;
  /** Null unless a check is running. */
  progress: ImportProgress | null;
  error: Error | null;
  checkFiles(files: File[]): void;
  changeOptions(changes: ImportOptions): void;
  clearPreview(): void;
}

/** Outlives the page, so that the organizer can correct the draft and come back to the same files. */
let unfinishedInput: ImportInput | null = null;

function rememberInput(input: ImportInput | null): void {
  unfinishedInput = input;
}

async function runImportJob(
  { files, options }: ImportInput,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportJob> {
  const oversizedFile = files.find(file => file.size > IMPORT_LIMITS.fileBytes);
  if (oversizedFile) {
    throw new Error(`${oversizedFile.name}: ${FILE_TOO_LARGE_MESSAGE}`);
  }
  if (files.length > IMPORT_LIMITS.files) {
    throw new Error(`Choose at most ${IMPORT_LIMITS.files} files at a time.`);
  }
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  files.forEach(file => form.append('files', file));

  onProgress({ fraction: 0, label: 'Uploading' });
  let job = await sendRequest<ImportJob>('POST', 'imports', form);
  while (!job.preview) {
    onProgress(job.progress);
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    job = await sendRequest<ImportJob>('GET', `imports/${job.id}`);
  }
  return job;
}

/** Checks the chosen files on the server, again after each answer from the organizer. */
export function useImportPreview(): ImportPreviewState {
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [job, setJob] = useState<ImportJob | null>(null);
  const check = useMutation({
    mutationFn: (input: ImportInput) => runImportJob(input, setProgress),
    onMutate: rememberInput,
    scope: { id: 'import' },
  });
  const { files = [], options = {} } = check.variables ?? {};

  const { mutate } = check;
  useEffect(() => {
    if (unfinishedInput) {
      mutate(unfinishedInput, { onSuccess: setJob });
    }
  }, [mutate]);

  return {
    job,
    options,
    progress: check.isPending ? progress : null,
    error: check.error,
    checkFiles(newFiles) {
      setJob(null);
      // Answers about names and heights still hold for a corrected file. Column positions may not.
      const { acceptedSuggestionIds, heights } = options;
      check.mutate(
        { files: newFiles, options: { acceptedSuggestionIds, heights } },
        { onSuccess: setJob },
      );
    },
    changeOptions: changes =>
      check.mutate(
        { files, options: { ...options, ...changes } },
        { onSuccess: setJob },
      ),
    clearPreview() {
      setJob(null);
      rememberInput(null);
      check.reset();
    },
  };
}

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
  const [input, setInput] = useState(unfinishedInput);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [job, setJob] = useState<ImportJob | null>(null);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (checked: ImportInput) => runImportJob(checked, setProgress),
    scope: { id: 'import' },
  });
  const { files = [], options = {} } = input ?? {};

  useEffect(() => {
    unfinishedInput = input;
    if (input) {
      mutate(input, { onSuccess: setJob });
    }
  }, [input, mutate]);

  return {
    job,
    options,
    progress: isPending ? progress : null,
    error,
    checkFiles(newFiles) {
      setJob(null);
      // Answers about names and heights still hold for a corrected file. Column positions may not.
      const { acceptedSuggestionIds, heights } = options;
      setInput({
        files: newFiles,
        options: { acceptedSuggestionIds, heights },
      });
    },
    changeOptions: changes =>
      setInput({ files, options: { ...options, ...changes } }),
    clearPreview() {
      setJob(null);
      setInput(null);
      reset();
    },
  };
}

import {
  IMPORT_LIMITS,
  type SheetKind,
} from '@boothwalk/shared/domain/deskApi';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { SheetFile } from './sheetFiles';

/** Excludes hidden files and the lock files that spreadsheet programs leave. */
const SHEET_FILE_NAME = /^[^.~].*\.(csv|tsv|xlsx|xls|ods|numbers)$/i;

/** Reads one byte past the size limit at most, which is enough for the importer to refuse the file. */
export async function loadSheetFile(
  filePath: string,
  kind?: SheetKind,
): Promise<SheetFile> {
  const bytes = await buffer(
    createReadStream(filePath, { end: IMPORT_LIMITS.fileBytes }),
  );
  return { name: path.basename(filePath), bytes, kind };
}

export async function loadSheetDirectory(
  directory: string,
): Promise<SheetFile[]> {
  const fileNames = (await readdir(directory))
    .filter(fileName => SHEET_FILE_NAME.test(fileName))
    .sort();
  return Promise.all(
    fileNames.map(fileName => loadSheetFile(path.join(directory, fileName))),
  );
}

import type * as z from 'zod/mini';
import type { FileStore } from '../types';

/** Resolves to null when the file is missing, unreadable or does not match `schema`. */
export async function readJsonFile<Value>(
  files: FileStore,
  fileName: string,
  schema: z.ZodMiniType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse(await files.readFile(fileName)));
  } catch {
    return null;
  }
}

/** For state that the app can do without: a failed write is ignored. */
export async function tryWriteJsonFile(
  files: FileStore,
  fileName: string,
  value: unknown,
): Promise<void> {
  await files.writeFile(fileName, JSON.stringify(value)).catch(() => undefined);
}

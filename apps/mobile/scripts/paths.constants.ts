import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const ROOT_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');

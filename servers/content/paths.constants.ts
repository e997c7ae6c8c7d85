import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Found through a workspace package, so that it is the same from the source and from dist/. */
export const ROOT_DIRECTORY = fileURLToPath(
  new URL('..', import.meta.resolve('@boothwalk/config')),
);

export const FESTIVAL_DIRECTORY = path.join(ROOT_DIRECTORY, 'festival');
export const GUIDE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/web/dist');
export const DESK_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/desk/dist');
export const MIGRATIONS_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'servers/content/db/migrations',
);
export const BUNDLE_FILE_NAME = 'bundle.json';

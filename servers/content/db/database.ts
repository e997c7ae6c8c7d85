import Libsql from 'libsql';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS_DIRECTORY } from '../paths.constants';

export type Database = Libsql.Database;

/** Runs `work` under the write lock, which other processes wait for. Transactions do not nest. */
export function runTransaction<Result>(
  database: Database,
  work: () => Result,
): Result {
  return database.transaction(work).immediate();
}

/** SQLite's `user_version` holds the number of the last migration applied. */
function applyMigrations(database: Database): void {
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY)
    .filter(name => name.endsWith('.sql'))
    .sort();
  runTransaction(database, () => {
    const { user_version: schemaVersion } = database
      .prepare('PRAGMA user_version')
      .get() as { user_version: number };
    if (schemaVersion > fileNames.length) {
      throw new Error(
        `Schema version ${schemaVersion} is newer than this release's ${fileNames.length}`,
      );
    }
    for (const fileName of fileNames.slice(schemaVersion)) {
      database.exec(
        readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'),
      );
      database.exec(`PRAGMA user_version = ${parseInt(fileName, 10)}`);
    }
  });
}

/** Opens, or creates, the database at `filePath` (or ":memory:") with the current schema. */
export function openDatabase(filePath: string): Database {
  try {
    mkdirSync(path.dirname(filePath), { recursive: true, mode: 0o700 });
    const database = new Libsql(filePath);
    database.exec(
      'PRAGMA busy_timeout = 10000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
    );
    applyMigrations(database);
    return database;
  } catch (cause) {
    throw new Error(
      `Cannot open the database ${filePath}: ${(cause as Error).message}`,
      { cause },
    );
  }
}

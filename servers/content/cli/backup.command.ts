import Libsql from 'libsql';
import {
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import { createContentStore } from '../db/contentStore';
import { openDatabase, type Database } from '../db/database';
import { SYSTEM_CLOCK } from '../services';
import { PublishService } from '../services/publish.service';
import { COMMAND_AUTHOR } from './publish.command';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

/** The copy holds password hashes, so only its owner may read it. */
function copyDatabase(database: Database, outputPath: string): void {
  database.prepare('VACUUM INTO ?').run(outputPath);
  chmodSync(outputPath, 0o600);
}

export function runBackupCommand(
  databasePath: string,
  backupPath: string,
): void {
  if (!existsSync(databasePath)) {
    throw new Error(`There is no database at ${databasePath}`);
  }
  if (existsSync(backupPath)) {
    throw new Error(`${backupPath} already exists. Choose a new file name.`);
  }
  mkdirSync(path.dirname(backupPath), { recursive: true });
  const database = openDatabase(databasePath);
  copyDatabase(database, backupPath);
  database.close();
  console.log(`Saved the backup to ${backupPath}.`);
}

/** Leaving WAL mode needs the only connection. A damaged file, which no service can have open, passes. */
function assertDatabaseUnused(databasePath: string): void {
  const database = new Libsql(databasePath);
  try {
    database.exec('PRAGMA journal_mode = DELETE');
  } catch (cause) {
    if ((cause as { code?: string }).code === 'SQLITE_BUSY') {
      throw new Error(
        `${databasePath} is in use. Stop the service, then restore.`,
        { cause },
      );
    }
  } finally {
    database.close();
  }
}

/** Publishes the backup's last release under a new version, so that phones with a later one take it. */
function prepareRestoredDatabase(
  backupPath: string,
  workDirectory: string,
): string {
  const workPath = path.join(workDirectory, 'work.db');
  const restoredPath = path.join(workDirectory, 'restored.db');
  copyFileSync(backupPath, workPath);
  chmodSync(workPath, 0o600);
  try {
    const database = openDatabase(workPath);
    const publisher = new PublishService(
      createContentStore(database),
      SYSTEM_CLOCK,
    );
    const live = publisher.getLiveRelease();
    publisher.insertSuccessor(live, {
      content: live.content,
      author: COMMAND_AUTHOR,
      summary: 'Restored from a backup',
    });
    copyDatabase(database, restoredPath);
    database.close();
  } catch (cause) {
    throw new Error(
      `${backupPath} is not a usable backup. ${(cause as Error).message}`,
      { cause },
    );
  }
  return restoredPath;
}

export function runRestoreCommand(
  databasePath: string,
  backupPath: string,
): void {
  mkdirSync(path.dirname(databasePath), { recursive: true, mode: 0o700 });
  const workDirectory = mkdtempSync(`${databasePath}.restore-`);
  try {
    const restoredPath = prepareRestoredDatabase(backupPath, workDirectory);
    if (existsSync(databasePath)) {
      assertDatabaseUnused(databasePath);
    }
    const replacedPath = `${databasePath}.replaced-${Date.now()}`;
    for (const suffix of DATABASE_FILE_SUFFIXES.filter(ending =>
      existsSync(databasePath + ending),
    )) {
      renameSync(databasePath + suffix, replacedPath + suffix);
      console.log(`Kept the replaced file as ${replacedPath + suffix}.`);
    }
    renameSync(restoredPath, databasePath);
  } finally {
    rmSync(workDirectory, { recursive: true, force: true });
  }
  console.log(`Restored ${backupPath}.`);
}

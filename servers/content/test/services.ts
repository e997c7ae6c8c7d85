import { readConfig } from '@boothwalk/config';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../db/database';
import { ROOT_DIRECTORY } from '../paths.constants';
import { createServices } from '../services';

export async function createTestContext(databasePath = ':memory:') {
  const database = openDatabase(databasePath);
  onTestFinished(() => database.close());
  return {
    database,
    config: readConfig(ROOT_DIRECTORY, {}),
    services: await createServices(database),
  };
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'boothwalk-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function setTotal({ publisher, liveChanges }, totalCents) {
  const expectedTotalCents =
    publisher.getLiveRelease().content.halfPot.totalCents;
  return liveChanges.publishChange(
    { type: 'setTotal', totalCents, expectedTotalCents },
    'pat',
  );
}

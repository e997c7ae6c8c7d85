import { readConfig, type Config } from '@boothwalk/config';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths.constants';

/** The settings, with `database.path` made absolute. */
export function readServerConfig(): Config {
  const config = readConfig(ROOT_DIRECTORY);
  return {
    ...config,
    database: { path: path.resolve(ROOT_DIRECTORY, config.database.path) },
  };
}

export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
}

/** Prints the cause without a stack trace, and sets the exit status to 1. */
export function reportFatalError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

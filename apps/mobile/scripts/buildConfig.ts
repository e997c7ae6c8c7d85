import { readConfig, type Config } from '@boothwalk/config';
import { ROOT_DIRECTORY } from './paths.constants.ts';

/** `environmentName` is "development" for a debug build and "production" for a release build. */
export function readBuildConfig(environmentName: string): Config {
  return readConfig(ROOT_DIRECTORY, {
    ...process.env,
    NODE_ENV: environmentName,
  });
}

export function getAppLinkHost(contentUrl: string): string {
  return new URL(contentUrl).hostname;
}

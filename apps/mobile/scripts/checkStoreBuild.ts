/** Usage: checkStoreBuild.ts APP_LINK_HOST. Gradle and Xcode run it before a release build. */
import { parseBundle } from '@boothwalk/shared/domain';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readBuildConfig } from './buildConfig.ts';
import { ROOT_DIRECTORY } from './paths.constants.ts';
import { findStoreBuildProblems } from './storeBuild.ts';

const bundlePath = path.join(ROOT_DIRECTORY, 'festival/bundle.json');
const problems = findStoreBuildProblems({
  contentUrl: readBuildConfig('production').content.url,
  shippedBundle: parseBundle(JSON.parse(readFileSync(bundlePath, 'utf8'))),
  appLinkHost: process.argv[2] ?? '',
});

for (const problem of problems) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${problem}`);
  process.exitCode = 1;
}

/** Builds and checks the release bytecode of both platforms. Needs neither platform's SDK. */
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { readBuildConfig } from './buildConfig.ts';
import { executeBundle, findDevModules } from './bundleChecks.ts';
import {
  buildMetroBundle,
  compileBytecode,
  type NativePlatform,
} from './bundleTools.ts';
import { runDomainSample } from './domainSample.ts';
import { APP_DIRECTORY, ROOT_DIRECTORY } from './paths.constants.ts';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');

async function buildApp(platform: NativePlatform): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'main.jsbundle');
  const bytecodePath = path.join(OUTPUT_DIRECTORY, platform, 'main.hbc');
  const bundle = await buildMetroBundle('index.js', platform, bundlePath);

  const devModules = findDevModules(bundle.modulePaths);
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devModules.join(', ')}`);
  }
  const contentUrl = readBuildConfig('production').content.url;
  if (!bundle.code.includes(JSON.stringify(contentUrl))) {
    throw new Error(`The ${platform} bundle lacks content.url ${contentUrl}`);
  }

  await compileBytecode(bundlePath, bytecodePath);
  const { size } = await stat(bytecodePath);
  console.log(
    `${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${size.toLocaleString('en-US')} bytes, ${bundle.modulePaths.length} modules`,
  );
}

/** A bundle can compile and still throw on load, so domain/ is also executed. */
async function checkDomainBundle(): Promise<void> {
  const bundle = await buildMetroBundle(
    'scripts/domainSample.entry.ts',
    'ios',
    path.join(OUTPUT_DIRECTORY, 'domain/main.jsbundle'),
  );
  const { summary } = executeBundle(bundle.code);
  const expectedSummary = runDomainSample();
  if (summary !== expectedSummary) {
    throw new Error(
      `Metro's bundle of domain/ gave <${summary}>, expected <${expectedSummary}>`,
    );
  }
  console.log(`Metro's bundle of domain/ runs: ${summary}`);
}

await Promise.all([buildApp('ios'), buildApp('android')]);
// Last, so that Metro finds its modules in the iOS build's cache.
await checkDomainBundle();

import { createAppLinkFiles, type Config } from '@boothwalk/config';
import { manifestSchema, parseBundle } from '@boothwalk/shared/domain';
import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { GUIDE_DIRECTORY } from '../paths.constants';
import type { Services } from '../services';
import { writeFileAtomically } from './output';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** The manifest is written last, so it never names a bundle that is not there yet. */
export async function runExportStaticCommand(
  { delivery }: Services,
  config: Config,
  outputDirectory: string,
): Promise<void> {
  if (!existsSync(GUIDE_DIRECTORY)) {
    throw new Error(
      `${GUIDE_DIRECTORY} does not exist. Run "npm run build" first.`,
    );
  }
  const release = delivery.getLatestRelease();
  await cp(GUIDE_DIRECTORY, outputDirectory, { recursive: true });
  // Many static hosts answer an unknown path, such as a shared plan's, with 404.html.
  await cp(
    path.join(GUIDE_DIRECTORY, 'index.html'),
    path.join(outputDirectory, '404.html'),
  );
  for (const [fileName, body] of Object.entries(
    createAppLinkFiles(config.stores),
  )) {
    await writeFileAtomically(
      path.join(outputDirectory, '.well-known', fileName),
      JSON.stringify(body),
    );
  }
  await writeFileAtomically(
    path.join(outputDirectory, `content/bundles/${release.version}.json`),
    release.bundle,
  );
  await writeFileAtomically(
    path.join(outputDirectory, 'content/manifest.json'),
    release.manifest,
  );
  console.log(
    `Wrote the guide and version ${release.version} to ${outputDirectory}. Upload content/manifest.json last.`,
  );
}

async function downloadJson(url: URL): Promise<unknown> {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(
      `Cannot reach ${url.href}. Check that the service runs at the setting content.url.`,
      { cause },
    );
  });
  if (!response.ok) {
    throw new Error(`${url.href} responded with status ${response.status}`);
  }
  return response.json();
}

export async function runShipCommand(
  contentUrl: string,
  outputPath: string,
): Promise<void> {
  const manifestUrl = new URL('/content/manifest.json', contentUrl);
  const manifest = manifestSchema.parse(await downloadJson(manifestUrl));
  const bundle = parseBundle(
    await downloadJson(new URL(manifest.bundleUrl, manifestUrl)),
    manifest.timeZone,
  );
  await writeFileAtomically(outputPath, `${JSON.stringify(bundle)}\n`);
  console.log(`Wrote version ${bundle.version} to ${outputPath}.`);
}

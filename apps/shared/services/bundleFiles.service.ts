import * as z from 'zod/mini';
import { parseBundle, type ContentBundle } from '../domain';
import type { FileStore, GuidePorts } from '../types';

const TEMPORARY_FILE_NAME = 'download.tmp';
const BUNDLE_FILE_PATTERN = /^bundle-(\d+)\.json$/;
const versionedSchema = z.object({ version: z.int() });

interface BundleCandidate {
  version: number;
  readJson(): Promise<unknown>;
}

function getBundleFileName(version: number): string {
  return `bundle-${version}.json`;
}

async function listStoredVersions(files: FileStore): Promise<number[]> {
  const fileNames = await files.listFiles();
  return fileNames.flatMap(fileName => {
    const match = BUNDLE_FILE_PATTERN.exec(fileName);
    return match ? [Number(match[1])] : [];
  });
}

async function listStoredCandidates(
  files: FileStore,
): Promise<BundleCandidate[]> {
  const versions = await listStoredVersions(files);
  return versions.map(version => ({
    version,
    readJson: async () =>
      JSON.parse(await files.readFile(getBundleFileName(version))),
  }));
}

async function loadShippedCandidate(
  loadShippedBundle: GuidePorts['loadShippedBundle'],
): Promise<BundleCandidate> {
  const json = await loadShippedBundle();
  return {
    version: versionedSchema.parse(json).version,
    readJson: async () => json,
  };
}

/** Resolves to the highest valid version among the stored files and the shipped copy. */
export async function loadNewestBundle(
  ports: Pick<GuidePorts, 'files' | 'loadShippedBundle'>,
): Promise<ContentBundle> {
  const sources = await Promise.allSettled([
    listStoredCandidates(ports.files),
    loadShippedCandidate(ports.loadShippedBundle),
  ]);
  const candidates = sources
    .flatMap(source => (source.status === 'fulfilled' ? source.value : []))
    .sort((left, right) => right.version - left.version);

  for (const candidate of candidates) {
    const bundle = await candidate
      .readJson()
      .then(json => parseBundle(json))
      .catch(() => null);
    if (bundle?.version === candidate.version) {
      return bundle;
    }
  }
  throw new Error(`None of ${candidates.length} bundle candidates is valid`);
}

/**
 * Stores `text`, an already validated bundle, as `version`, and deletes every other
 * bundle but `predecessorVersion`. An interruption at any step leaves a valid copy.
 */
export async function storeBundle(
  files: FileStore,
  text: string,
  version: number,
  predecessorVersion: number,
): Promise<void> {
  await files.writeFile(TEMPORARY_FILE_NAME, text);
  if ((await files.readFile(TEMPORARY_FILE_NAME)) !== text) {
    throw new Error(
      `${TEMPORARY_FILE_NAME} differs from bundle version ${version}`,
    );
  }

  const fileName = getBundleFileName(version);
  const storedVersions = await listStoredVersions(files);
  if (storedVersions.includes(version)) {
    // The file is corrupt: had it been valid, it would have been loaded at launch.
    await files.deleteFile(fileName);
  }
  await files.moveFile(TEMPORARY_FILE_NAME, fileName);

  // The swap is complete. The next one retries any deletion that fails here.
  const obsoleteVersions = storedVersions.filter(
    storedVersion =>
      storedVersion !== version && storedVersion !== predecessorVersion,
  );
  await Promise.allSettled(
    obsoleteVersions.map(obsolete =>
      files.deleteFile(getBundleFileName(obsolete)),
    ),
  );
}

import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  buildContentIndex,
  formatTimestamp,
  manifestSchema,
  parseBundle,
  SECOND_MS,
  type ContentIndex,
  type ContentManifest,
} from '../domain';
import type { GuidePorts } from '../types';
import { loadNewestBundle, storeBundle } from './bundleFiles.service';
import { readJsonFile, tryWriteJsonFile } from './jsonFile';

const MANIFEST_TIMEOUT_MS = 10 * SECOND_MS;
const BUNDLE_TIMEOUT_MS = 120 * SECOND_MS;
const LAST_CHECK_FILE_NAME = 'last-check.json';
const lastCheckSchema = z.object({ checkedAt: z.iso.datetime() });

export interface ContentState {
  index: ContentIndex;
  /** The time of this device's last successful check, or `publishedAt` before any. */
  checkedAt: string;
  /** True when the last check succeeded. */
  isOnline: boolean;
}

export interface ContentService {
  store: StoreApi<ContentState>;
  /** Never rejects. A call made during a check joins that check. */
  checkForUpdate(): Promise<void>;
}

type ContentPorts = Pick<
  GuidePorts,
  'loadShippedBundle' | 'contentSource' | 'files' | 'clock'
>;

function runWithTimeout<Result>(
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort();
      reject(new Error(`Request timed out after ${timeoutMs} ms`));
    }, timeoutMs);
    sendRequest(controller.signal)
      .then(resolve, reject)
      .finally(() => {
        clearTimeout(timer);
        // Stops the download of a body that was refused unread.
        controller.abort();
      });
  });
}

export async function createContentService(
  ports: ContentPorts,
): Promise<ContentService> {
  const { contentSource, files, clock } = ports;
  const [initialBundle, lastCheck] = await Promise.all([
    loadNewestBundle(ports),
    readJsonFile(files, LAST_CHECK_FILE_NAME, lastCheckSchema),
  ]);
  const store = createStore<ContentState>(() => ({
    index: buildContentIndex(initialBundle),
    checkedAt: lastCheck?.checkedAt ?? initialBundle.publishedAt,
    isOnline: false,
  }));
  let activeCheck: Promise<void> | null = null;

  async function installBundle(
    manifest: ContentManifest,
    currentVersion: number,
  ): Promise<ContentIndex> {
    const json = await runWithTimeout(BUNDLE_TIMEOUT_MS, signal =>
      contentSource.getBundle(manifest, signal),
    );
    const bundle = parseBundle(json, manifest.timeZone);
    if (bundle.version !== manifest.version) {
      throw new Error(
        `Bundle version ${bundle.version} differs from manifest version ${manifest.version}`,
      );
    }
    // The file keeps the keys that this release ignores, for a later release to read.
    const text = JSON.stringify({
      ...(json as object),
      timeZone: bundle.timeZone,
    });
    await storeBundle(files, text, bundle.version, currentVersion);
    return buildContentIndex(bundle);
  }

  async function runCheck(): Promise<void> {
    const manifest = manifestSchema.parse(
      await runWithTimeout(MANIFEST_TIMEOUT_MS, signal =>
        contentSource.getManifest(signal),
      ),
    );
    let { index } = store.getState();
    if (manifest.version > index.bundle.version) {
      index = await installBundle(manifest, index.bundle.version);
    }
    const checkedAt = formatTimestamp(clock.getTime());
    store.setState({ index, checkedAt, isOnline: true });
    await tryWriteJsonFile(files, LAST_CHECK_FILE_NAME, { checkedAt });
  }

  function checkForUpdate(): Promise<void> {
    activeCheck ??= runCheck()
      .catch(() => store.setState({ isOnline: false }))
      .finally(() => {
        activeCheck = null;
      });
    return activeCheck;
  }

  return { store, checkForUpdate };
}

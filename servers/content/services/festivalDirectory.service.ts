import {
  isEqualJson,
  parseBundle,
  type ContentBundle,
} from '@boothwalk/shared/domain';
import {
  buildBundle,
  convertBundleToDraft,
  createEmptyDraft,
  type Draft,
} from '@boothwalk/shared/domain/draft';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Release } from '../db/repositories/release.repository';
import { BUNDLE_FILE_NAME, FESTIVAL_DIRECTORY } from '../paths.constants';
import {
  importSheets,
  loadSheetDirectory,
  type ImportRequest,
  type ImportResult,
} from './import';

export function readDirectoryBundle(directory: string): ContentBundle | null {
  const filePath = path.join(directory, BUNDLE_FILE_NAME);
  try {
    return existsSync(filePath)
      ? parseBundle(JSON.parse(readFileSync(filePath, 'utf8')))
      : null;
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}: ${(cause as Error).message}`, {
      cause,
    });
  }
}

/** A draft that lends its ids to a build, and nothing that the sheets leave empty. */
function createIdSourceDraft(bundle: ContentBundle): Draft {
  const draft = convertBundleToDraft(bundle);
  return {
    ...draft,
    crossStreets: [],
    areas: [],
    booths: draft.booths.map(({ cashOnly, ...booth }) => ({
      ...booth,
      side: null,
      coordinates: null,
    })),
    items: draft.items.map(item => ({ ...item, categoryId: null, tags: [] })),
    offerings: draft.offerings.map(({ soldOut, ...offering }) => offering),
    places: draft.places.map(place => ({ ...place, position: null })),
    events: draft.events.map(({ cancelled, ...event }) => ({
      ...event,
      description: '',
    })),
    rides: draft.rides.map(ride => ({
      ...ride,
      kind: 'ride',
      credits: null,
      position: null,
    })),
  };
}

/** Imports a whole festival from its sheets alone, keeping the ids of `previousBundle`. */
export function importStandaloneSheets(
  request: Omit<ImportRequest, 'draft'>,
): Promise<ImportResult> {
  const { previousBundle } = request;
  const draft = previousBundle
    ? createIdSourceDraft(previousBundle)
    : createEmptyDraft(new Intl.DateTimeFormat().resolvedOptions().timeZone);
  return importSheets({ ...request, draft, isWholeFestival: true });
}

export function isBuiltFrom(bundle: ContentBundle, draft: Draft): boolean {
  const { version, publishedAt } = bundle;
  return isEqualJson(
    buildBundle(draft, { version, publishedAt, previousBundle: bundle }).bundle,
    bundle,
  );
}

/** The shipped bundle, with its sheets as the content if they still build it. */
export async function loadShippedRelease(): Promise<Release> {
  const bundle = readDirectoryBundle(FESTIVAL_DIRECTORY);
  if (!bundle) {
    throw new Error(`${FESTIVAL_DIRECTORY} has no ${BUNDLE_FILE_NAME}`);
  }
  const files = await loadSheetDirectory(FESTIVAL_DIRECTORY);
  const { draft } = await importStandaloneSheets({
    files,
    previousBundle: bundle,
    nowMs: Date.parse(bundle.publishedAt),
  });
  const content =
    draft && isBuiltFrom(bundle, draft) ? draft : convertBundleToDraft(bundle);
  return {
    bundle,
    content,
    author: 'Boothwalk',
    summary: 'The festival that ships in the app',
  };
}

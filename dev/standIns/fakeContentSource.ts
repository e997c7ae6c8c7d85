import type { ContentBundle } from '@boothwalk/shared/domain';
import type { ContentSource } from '@boothwalk/shared/types';

type Release = Pick<ContentBundle, 'version' | 'timeZone'>;

interface ResponseOptions {
  delayMs?: number;
  /** Replaces the bundle's JSON text, for a malformed response. */
  body?: string;
}

export interface FakeContentSource extends ContentSource {
  publishBundle(bundle: Release, options?: ResponseOptions): void;
  /** Makes both calls throw, as they do before the first `publishBundle`. */
  goOffline(): void;
}

export function createFakeContentSource(): FakeContentSource {
  let current: (ResponseOptions & { bundle: Release }) | null = null;

  async function getCurrentResponse(): Promise<NonNullable<typeof current>> {
    const response = current;
    if (response === null) {
      throw new TypeError('Network request failed');
    }
    if (response.delayMs !== undefined) {
      await new Promise(resolve => setTimeout(resolve, response.delayMs));
    }
    return response;
  }

  return {
    publishBundle(bundle, options) {
      current = { bundle, ...options };
    },
    goOffline() {
      current = null;
    },
    async getManifest() {
      const { version, timeZone } = (await getCurrentResponse()).bundle;
      return { version, timeZone, bundleUrl: `bundles/${version}.json` };
    },
    async getBundle() {
      const { bundle, body } = await getCurrentResponse();
      return JSON.parse(body ?? JSON.stringify(bundle));
    },
  };
}

import { MAX_BUNDLE_BYTES } from '../domain';
import type { ContentSource } from '../types';

function assertWithinSizeLimit(url: string, byteCount: number): void {
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `${url} has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
}

async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
  // The platform's HTTP cache revalidates the manifest with its ETag.
  const response = await fetch(url, { credentials: 'omit', signal });
  if (!response.ok) {
    throw new Error(`${url} responded with status ${response.status}`);
  }
  assertWithinSizeLimit(url, Number(response.headers.get('content-length')));
  const text = await response.text();
  assertWithinSizeLimit(url, new Blob([text]).size);
  return JSON.parse(text);
}

/** `serviceUrl` is the content service's absolute address, without a trailing slash. */
export function createHttpContentSource(serviceUrl: string): ContentSource {
  const manifestUrl = `${serviceUrl}/content/manifest.json`;
  return {
    getManifest: signal => fetchJson(manifestUrl, signal),
    getBundle: async (manifest, signal) =>
      fetchJson(new URL(manifest.bundleUrl, manifestUrl).href, signal),
  };
}

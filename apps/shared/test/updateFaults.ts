import { MAX_BUNDLE_BYTES } from '../domain';
import { createTestBundle } from './createTestBundle';

const LOGIN_PAGE = '<!doctype html><title>Sign in to Festival Wi-Fi</title>';
const PADDING = ' '.repeat(MAX_BUNDLE_BYTES);

function createManifest(version, overrides = {}) {
  return Response.json({
    version,
    bundleUrl: `bundles/${version}.json`,
    timeZone: 'America/Chicago',
    ...overrides,
  });
}

function createTruncatedResponse() {
  return new Response(
    new ReadableStream({
      pull: controller => controller.error(new Error('terminated')),
    }),
  );
}

/** Each entry answers one or both requests for release `version`. */
export const GOOD_SERVER = {
  manifest: version => createManifest(version),
  bundle: version => Response.json(createTestBundle({ version })),
};

export const NETWORK_FAULTS = {
  'a refused connection': {
    manifest: () => Promise.reject(new TypeError('fetch failed')),
  },
  'a hanging manifest': { manifest: () => new Promise(() => undefined) },
  'a hanging bundle': { bundle: () => new Promise(() => undefined) },
  'status 404': { bundle: () => new Response('', { status: 404 }) },
  'status 500': { manifest: () => new Response('{}', { status: 500 }) },
  'a login page for the manifest': { manifest: () => new Response(LOGIN_PAGE) },
  'a login page for the bundle': { bundle: () => new Response(LOGIN_PAGE) },
  'a truncated body': { bundle: createTruncatedResponse },
  'malformed JSON': { bundle: () => new Response('{"version": ') },
  'a wrong shape': {
    bundle: version => Response.json({ version, booths: 'none' }),
  },
  'a dangling reference': {
    bundle: version => Response.json(createTestBundle({ version, booths: [] })),
  },
  'an unknown time zone': {
    manifest: version => createManifest(version, { timeZone: 'Mars/Olympus' }),
  },
  'an older version': {
    manifest: () => createManifest(1),
    bundle: () => GOOD_SERVER.bundle(1),
  },
  'a version other than the manifest’s': {
    bundle: version => GOOD_SERVER.bundle(version + 1),
  },
  'an oversized bundle': {
    bundle: version =>
      Response.json(createTestBundle({ version }), {
        headers: { 'content-length': String(MAX_BUNDLE_BYTES + 1) },
      }),
  },
};

/** Too slow for a property test. */
export const UNDECLARED_OVERSIZE = {
  bundle: version =>
    new Response(JSON.stringify(createTestBundle({ version })) + PADDING),
};

/** After `faults.operationsLeft` calls every call fails, as in a killed app. An interrupted write leaves half a file. */
export function injectFileFaults(files, faults) {
  const entries = Object.entries(files).map(([name, operation]) => [
    name,
    async (...parameters) => {
      const operationsLeft = faults.operationsLeft--;
      if (name === 'writeFile' && (faults.isDiskFull || operationsLeft === 0)) {
        const [fileName, text] = parameters;
        await operation(fileName, text.slice(0, text.length / 2));
        throw new Error('ENOSPC');
      }
      if (operationsLeft <= 0) {
        throw new Error('The process was killed');
      }
      return operation(...parameters);
    },
  ]);
  return Object.fromEntries(entries);
}

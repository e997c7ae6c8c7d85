import shippedBundle from '@boothwalk/festival/bundle.json';
import { gunzipSync } from 'node:zlib';
import { beforeEach, expect, test, vi } from 'vitest';
import { createPublicApp } from '../app';
import { createTestContext, setTotal } from '../test/services';

const MANIFEST_URL = '/content/manifest.json';
const BUNDLE_URL = '/content/bundles/1.json';

let app;
let context;

beforeEach(async () => {
  context = await createTestContext();
  app = await createPublicApp(context);
});

test('serves the manifest for revalidation, with no cookie', async () => {
  const response = await app.inject(MANIFEST_URL);
  expect(response.json()).toEqual({
    version: 1,
    bundleUrl: 'bundles/1.json',
    timeZone: 'America/Chicago',
  });
  expect(response.headers['cache-control']).toBe('no-cache');
  expect(response.headers).not.toHaveProperty('set-cookie');
});

test('an unchanged check has no body', async () => {
  const { etag } = (await app.inject(MANIFEST_URL)).headers;
  expect(
    await app.inject({ url: MANIFEST_URL, headers: { 'if-none-match': etag } }),
  ).toMatchObject({ statusCode: 304, body: '' });
});

test('the sample’s bundle is immutable and at most 40 KB on the wire', async () => {
  const response = await app.inject({
    url: BUNDLE_URL,
    headers: { 'accept-encoding': 'br, gzip' },
  });
  expect(response.headers['cache-control']).toContain('immutable');
  expect(response.rawPayload.length).toBeLessThanOrEqual(40_000);
  expect(JSON.parse(gunzipSync(response.rawPayload))).toEqual(shippedBundle);
});

test.each(['identity', 'gzip;q=0'])(
  'sends plain JSON for Accept-Encoding: %s',
  async encoding => {
    expect(
      (
        await app.inject({
          url: BUNDLE_URL,
          headers: { 'accept-encoding': encoding },
        })
      ).json(),
    ).toEqual(shippedBundle);
  },
);

test('still serves the previous bundle after a publish', async () => {
  const { version } = setTotal(context.services, 3_000_000);
  expect((await app.inject(MANIFEST_URL)).json().version).toBe(version);
  expect((await app.inject(BUNDLE_URL)).json().version).toBe(1);
});

test.each([
  ['GET', '/content/bundles/2.json'],
  ['GET', '/content/bundles/x.json'],
  ['POST', MANIFEST_URL],
  ['GET', '/api/draft'],
  ['POST', '/api/session'],
])('%s %s is not found', async (method, url) =>
  expect((await app.inject({ method, url })).statusCode).toBe(404),
);

test('describes its routes in OpenAPI', async () => {
  expect(Object.keys((await app.inject('/openapi.json')).json().paths)).toEqual(
    [MANIFEST_URL, '/content/bundles/{version}.json', '/health'],
  );
});

test('a failure is logged without the visitor’s address or user agent', async () => {
  const logError = vi
    .spyOn(console, 'error')
    .mockImplementation(() => undefined);
  vi.spyOn(context.services.delivery, 'getLatestRelease').mockImplementation(
    () => {
      throw new Error('disk I/O error');
    },
  );
  const response = await app.inject({
    url: '/health?q=corn',
    remoteAddress: '203.0.113.9',
    headers: { 'user-agent': 'VisitorPhone' },
  });
  expect(response.statusCode).toBe(500);
  expect(logError.mock.calls).toEqual([
    ['GET /health failed:', new Error('disk I/O error')],
  ]);
});

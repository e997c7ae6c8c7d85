import path from 'node:path';
import { expect, test } from 'vitest';
import { createAppLinkFiles, readConfig } from '.';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');

test('the desk listens on loopback by default', () => {
  expect(readConfig(ROOT_DIRECTORY, {}).desk).toMatchObject({
    host: '127.0.0.1',
    port: 4001,
  });
});

test('an environment variable overrides a setting', () => {
  expect(
    readConfig(ROOT_DIRECTORY, { BOOTHWALK_DESK_SESSION_HOURS: '12' }).desk
      .sessionHours,
  ).toBe(12);
});

test.each([
  [{ BOOTHWALK_CONTENT_PORT: 'eighty' }, 'content.port = "eighty"'],
  [{ BOOTHWALK_CONTENT_URL: 'guide.example' }, 'content.url = "guide.example"'],
  [{ BOOTHWALK_CONTENT_URL: 'https://example.org/guide' }, 'without a path'],
])('names the wrong setting in %j', (environment, expected) => {
  expect(() => readConfig(ROOT_DIRECTORY, environment)).toThrow(expected);
});

test('the app link files name the app and its signers', () => {
  const files = createAppLinkFiles({
    appleTeamId: 'ABC123',
    androidFingerprints: 'AA:BB, CC:DD',
  });
  expect(
    files['apple-app-site-association'].applinks.details[0].appIDs,
  ).toEqual(['ABC123.org.boothwalk.app']);
  expect(files['assetlinks.json'][0].target.sha256_cert_fingerprints).toEqual([
    'AA:BB',
    'CC:DD',
  ]);
});

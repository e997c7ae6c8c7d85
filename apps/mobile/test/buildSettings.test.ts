import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { resolvePath } from './projectFiles';

const CONTENT_URL = 'https://guide.example.org';

function runNode(...nodeArguments) {
  return execFileSync(process.execPath, nodeArguments, {
    cwd: resolvePath(),
    encoding: 'utf8',
    env: { ...process.env, BOOTHWALK_CONTENT_URL: CONTENT_URL },
  });
}

test('Babel inlines content.url', () => {
  const code = runNode(
    '-p',
    "require('@babel/core').transformFileSync('App.tsx').code",
  );
  expect(code).toContain(JSON.stringify(CONTENT_URL));
});

test("content.url is part of Metro's cache key", () => {
  expect(runNode('-p', "require('./metro.config.js').cacheVersion")).toContain(
    CONTENT_URL,
  );
});

test('Gradle and CocoaPods receive the host of content.url', () => {
  const settings = JSON.parse(
    runNode('--import', 'tsx', 'scripts/printNativeSettings.ts'),
  );
  expect(settings.appLinkHost).toBe('guide.example.org');
});

test('the development server puts lazily imported screens in the main bundle', () => {
  const url = runNode(
    '-p',
    "require('./metro.config.js').server.rewriteRequestUrl('/index.bundle?lazy=true')",
  );
  expect(url.trim()).toBe('/index.bundle?lazy=false');
});

import { expect, test } from 'vitest';
import { findStoreBuildProblems } from './storeBuild.ts';

const VALID_BUILD = {
  contentUrl: 'https://guide.example.org',
  appLinkHost: 'guide.example.org',
  shippedBundle: { festival: { name: 'Fall Festival' } },
};

test('accepts an HTTPS address and a real festival', () => {
  expect(findStoreBuildProblems(VALID_BUILD)).toEqual([]);
});

test('accepts a bundle without the optional festival key', () => {
  expect(findStoreBuildProblems({ ...VALID_BUILD, shippedBundle: {} })).toEqual(
    [],
  );
});

test.each([
  [
    'an HTTP address',
    { contentUrl: 'http://guide.example.org' },
    'needs an HTTPS address',
  ],
  [
    'the fictional festival',
    {
      shippedBundle: { festival: { name: 'Lantern Days', isFictional: true } },
    },
    'npm run content -- ship',
  ],
  ['a stale app link host', { appLinkHost: 'localhost' }, 'pod install'],
])('rejects %s', (_description, overrides, expectedText) => {
  expect(findStoreBuildProblems({ ...VALID_BUILD, ...overrides })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

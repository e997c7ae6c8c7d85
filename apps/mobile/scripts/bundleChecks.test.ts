import path from 'node:path';
import { expect, test } from 'vitest';
import { executeBundle, findDevModules } from './bundleChecks.ts';
import { ROOT_DIRECTORY } from './paths.constants.ts';

test.each(['dev/standIns/fakeLocation.ts', 'apps/mobile/test/fakeShare.ts'])(
  'reports %s',
  relativePath => {
    expect(findDevModules([path.join(ROOT_DIRECTORY, relativePath)])).toEqual([
      path.normalize(relativePath),
    ]);
  },
);

test.each(['apps/shared/Guide.tsx', 'node_modules/library/dev/index.js'])(
  'allows %s',
  relativePath => {
    expect(findDevModules([path.join(ROOT_DIRECTORY, relativePath)])).toEqual(
      [],
    );
  },
);

test("returns an executed bundle's globals", () => {
  expect(executeBundle('globalThis.total = 1 + 2').total).toBe(3);
});

test.each(['[].toSorted()', 'structuredClone({})', 'new Intl.Locale("en")'])(
  'throws on %s, which Hermes lacks',
  code => {
    expect(() => executeBundle(code)).toThrow(/is not/);
  },
);

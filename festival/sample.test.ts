import { getHeightVerdict, parseBundle } from '@boothwalk/shared/domain';
import { expect, test } from 'vitest';
import shippedBundle from './bundle.json';

const bundle = parseBundle(shippedBundle);

test('has 135 booths, each run by a different organization', () => {
  expect(new Set(bundle.booths.map(booth => booth.orgName)).size).toBe(135);
});

test('has at least 400 items and 900 offerings in 13 categories', () => {
  expect(bundle.menuItems.length).toBeGreaterThanOrEqual(400);
  expect(bundle.offerings.length).toBeGreaterThanOrEqual(900);
  expect(new Set(bundle.menuItems.map(item => item.categoryId)).size).toBe(13);
});

test.each([
  ['stage', 3],
  ['restroom', 8],
  ['firstAid', 3],
  ['ride', 42],
])('has its %s markers', (kind, count) => {
  expect(
    bundle.mapFeatures.filter(feature => feature.kind === kind),
  ).toHaveLength(count);
});

test('has rides for every height verdict', () => {
  const verdicts = new Set(
    bundle.rides.map(ride => getHeightVerdict(ride, 50)),
  );
  expect([...verdicts].sort()).toEqual([
    'canRide',
    'noLimit',
    'tooShort',
    'tooTall',
    'withAdult',
  ]);
});

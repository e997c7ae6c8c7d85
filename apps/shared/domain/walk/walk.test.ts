import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildWalkPlan, createPlanLink, decodePlan, encodePlan } from '.';
import { createTestBundle } from '../../test/createTestBundle';
import { buildContentIndex } from '../content';
import { formatDistance } from '../geo';

function buildPlan(offeringIds, overrides) {
  return buildWalkPlan(
    buildContentIndex(createTestBundle(overrides)),
    offeringIds,
  );
}

const idLists = fc.uniqueArray(fc.string({ unit: 'binary', minLength: 1 }), {
  minLength: 1,
});

test('orders stops from west to east, and their items by name', () => {
  const { stops } = buildPlan([
    'funnel-cake-7',
    'corn-dog-2',
    'cider-5',
    'popcorn-2',
  ]);
  expect(
    stops.map(stop => stop.entries.map(({ offering }) => offering.id)),
  ).toEqual([['popcorn-2', 'corn-dog-2'], ['cider-5'], ['funnel-cake-7']]);
});

test('adds up the distance between stops', () => {
  expect(
    formatDistance(
      buildPlan(['funnel-cake-7', 'popcorn-2', 'cider-5']).totalMeters,
    ),
  ).toBe('720 ft');
});

test('adds up prices and counts the items without one', () => {
  expect(buildPlan(['funnel-cake-7', 'popcorn-2', 'cider-5'])).toMatchObject({
    totalCents: 1000,
    unpricedCount: 1,
  });
});

test('follows a merged offering to its replacement, once', () => {
  const retiredOfferings = [
    { id: 'old', itemName: 'Corndog', replacedById: 'corn-dog-2' },
  ];
  expect(buildPlan(['old', 'corn-dog-2'], { retiredOfferings })).toMatchObject({
    totalCents: 500,
    unlisted: [],
  });
});

test('treats a cycle of replacements as no longer listed', () => {
  const retired = { id: 'old', itemName: 'Corndog', replacedById: 'old' };
  expect(buildPlan(['old'], { retiredOfferings: [retired] }).unlisted).toEqual([
    { offeringId: 'old', retired },
  ]);
});

test('a link carries any ids in its fragment', () => {
  fc.assert(
    fc.property(idLists, ids => {
      expect(
        decodePlan(
          new URL(createPlanLink('https://guide.example', ids)).hash.slice(1),
        ),
      ).toEqual(ids);
    }),
  );
});

test('a truncated code is rejected', () => {
  fc.assert(
    fc.property(
      idLists,
      fc.integer({ min: 1, max: 30 }),
      (ids, lostLength) =>
        decodePlan(encodePlan(ids).slice(0, -lostLength)) === null,
    ),
  );
});

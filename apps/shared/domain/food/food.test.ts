import { expect, test } from 'vitest';
import { buildFoodIndex, compareOfferings, findFood, NO_FILTERS } from '.';
import { createTestBundle } from '../../test/createTestBundle';
import { buildContentIndex } from '../content';

function findRows({
  bundle = createTestBundle(),
  text = '',
  sort = 'name',
  ...filters
}) {
  const query = {
    text,
    sort,
    filters: { ...NO_FILTERS, ...filters },
    origin: bundle.festivalCenter,
  };
  return findFood(buildFoodIndex(buildContentIndex(bundle)), query).rows;
}

function listNames(options) {
  return findRows(options).map(row => row.item.name);
}

function createSoldOutBundle(...offeringIds) {
  const bundle = createTestBundle();
  bundle.offerings.forEach(
    offering => (offering.soldOut = offeringIds.includes(offering.id)),
  );
  return bundle;
}

test.each([
  ['name', ['Apple Cider', 'Caramel Popcorn', 'Corn Dog', 'Funnel Cake']],
  ['nearest', ['Apple Cider', 'Corn Dog', 'Caramel Popcorn', 'Funnel Cake']],
  ['price', ['Caramel Popcorn', 'Corn Dog', 'Funnel Cake', 'Apple Cider']],
])('sorts by %s', (sort, expected) => {
  expect(listNames({ sort })).toEqual(expected);
});

test('breaks a tie in distance by walk order', () => {
  const bundle = createTestBundle();
  bundle.booths.forEach(booth => Object.assign(booth, bundle.festivalCenter));
  expect(listNames({ bundle, sort: 'nearest' })).toEqual([
    'Caramel Popcorn',
    'Corn Dog',
    'Apple Cider',
    'Funnel Cake',
  ]);
});

test('hides an item without offerings', () => {
  expect(listNames({ bundle: createTestBundle({ offerings: [] }) })).toEqual(
    [],
  );
});

test('the price ceiling is inclusive and leaves out unpriced offerings', () => {
  expect(listNames({ maxPriceCents: 400 })).toEqual([
    'Caramel Popcorn',
    'Corn Dog',
  ]);
});

test('one offering must pass both the side and the price filter', () => {
  expect(listNames({ side: 'south', maxPriceCents: 400 })).toEqual([
    'Caramel Popcorn',
  ]);
});

test('a row summarizes only the offerings that pass', () => {
  expect(findRows({ text: 'dog', side: 'south' })).toMatchObject([
    {
      lowestPriceCents: 500,
      hasPriceRange: false,
      boothCount: 1,
      nearestBooth: { number: '2' },
    },
  ]);
});

test('two sizes at one booth count as one booth', () => {
  const bundle = createTestBundle();
  bundle.offerings.push({
    ...bundle.offerings[3],
    id: 'small',
    priceCents: 300,
  });
  expect(findRows({ bundle, text: 'funnel' })).toMatchObject([
    { boothCount: 1, lowestPriceCents: 300, hasPriceRange: true },
  ]);
});

test('a sold-out offering is not the nearest booth or the lowest price', () => {
  const bundle = createSoldOutBundle('corn-dog-5', 'corn-dog-7');
  expect(findRows({ bundle, text: 'dog' })).toMatchObject([
    {
      lowestPriceCents: 500,
      nearestBooth: { number: '2' },
      soldOutBoothCount: 2,
    },
  ]);
});

test('an item that is sold out everywhere stays listed', () => {
  expect(
    findRows({ bundle: createSoldOutBundle('funnel-cake-7'), text: 'funnel' }),
  ).toMatchObject([{ boothCount: 1, soldOutBoothCount: 1 }]);
});

test('marks the nearest and the cheapest offering', () => {
  const bundle = createTestBundle();
  const rows = compareOfferings(
    buildContentIndex(bundle),
    'corn-dog',
    bundle.festivalCenter,
  );
  expect(
    rows.map(row => [row.booth.number, row.isNearest, row.hasLowestPrice]),
  ).toEqual([
    ['5', true, false],
    ['2', false, false],
    ['7', false, true],
  ]);
});

test('marks nothing on a lone offering', () => {
  const bundle = createTestBundle();
  expect(
    compareOfferings(
      buildContentIndex(bundle),
      'popcorn',
      bundle.festivalCenter,
    ),
  ).toMatchObject([{ isNearest: false, hasLowestPrice: false }]);
});

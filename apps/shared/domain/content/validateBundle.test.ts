import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestBundle } from '../../test/createTestBundle';
import { normalizeBoothNumber } from './boothNumber';
import { parseBundle, validateBundle } from './validateBundle';

function listProblemCodes(mutateBundle) {
  const bundle = createTestBundle();
  mutateBundle(bundle);
  return validateBundle(bundle).problems?.map(problem => problem.code);
}

test('accepts a bundle with only the required keys', () => {
  const { timeZone, ...bundle } = createTestBundle();
  expect(parseBundle(bundle, timeZone)).toEqual(createTestBundle());
});

test('prefers the manifest’s time zone', () => {
  expect(parseBundle(createTestBundle(), 'America/Denver').timeZone).toBe(
    'America/Denver',
  );
});

test('ignores unknown keys and unknown feature kinds', () => {
  const bundle = createTestBundle({ sponsors: [] });
  bundle.mapFeatures.push({ kind: 'helipad', anything: true });
  expect(parseBundle(bundle)).toEqual(createTestBundle());
});

test.each([
  ['a missing table', 'invalidShape', bundle => delete bundle.rides],
  [
    'a missing height key',
    'invalidShape',
    bundle => delete bundle.rides[0].maxIn,
  ],
  [
    'a negative price',
    'invalidShape',
    bundle => (bundle.offerings[0].priceCents = -1),
  ],
  [
    'a time without an offset',
    'invalidShape',
    bundle => (bundle.events[0].startAt = '2027-10-04T19:00:00'),
  ],
  [
    'an unknown time zone',
    'invalidShape',
    bundle => (bundle.timeZone = 'Mars/Olympus'),
  ],
  ['an empty time zone', 'invalidShape', bundle => (bundle.timeZone = '')],
  [
    'a repeated id',
    'duplicateId',
    bundle => bundle.offerings.push(bundle.offerings[0]),
  ],
  [
    'an unknown booth',
    'danglingReference',
    bundle => (bundle.offerings[0].boothId = 'missing'),
  ],
  [
    'an unknown stage',
    'danglingReference',
    bundle => (bundle.events[0].stageId = 'missing'),
  ],
  [
    'a booth outside the bounds',
    'outOfBounds',
    bundle => (bundle.booths[0].lat = 39),
  ],
  [
    'an event that ends at its start',
    'endNotAfterStart',
    bundle => (bundle.events[0].endAt = bundle.events[0].startAt),
  ],
  [
    'a maximum below a minimum',
    'heightsOutOfOrder',
    bundle => (bundle.rides[0].maxIn = 40),
  ],
])('rejects %s', (_description, code, mutateBundle) => {
  expect(listProblemCodes(mutateBundle)).toEqual([code]);
});

test('rejects arbitrary JSON without throwing', () => {
  fc.assert(
    fc.property(fc.jsonValue(), json => !validateBundle(json, 'UTC').isValid),
  );
});

test.each([
  ['#12', '12'],
  ['012', '12'],
  ['12.0', '12'],
  ['# 79', '79'],
  ['*91', '91'],
  ['Booth 112 c', '112C'],
  ['1023.1', '1023.1'],
])('normalizes booth number %s to %s', (text, expected) =>
  expect(normalizeBoothNumber(text)).toBe(expected),
);

import { expect, test } from 'vitest';
import { getHeightVerdict, isDecidedByRounding, parseRiderHeight } from '.';

function createLimits(minWithAdultIn, minAloneIn, maxIn) {
  return { minWithAdultIn, minAloneIn, maxIn };
}

test.each([
  [[36, 48, null], null, 'checkHeight'],
  [[null, null, null], null, null],
  [[36, 48, null], 48, 'canRide'],
  [[36, 48, null], 44, 'withAdult'],
  [[36, 48, null], 36, 'withAdult'],
  [[36, 48, null], 35.5, 'tooShort'],
  [[null, 48, null], 44, 'tooShort'],
  [[36, null, null], 60, 'withAdult'],
  [[0, 42, null], 20, 'withAdult'],
  [[null, null, 52], 52, 'noLimit'],
  [[null, null, 52], 52.5, 'tooTall'],
  [[null, 36, 52], 53, 'tooTall'],
])('limits %j and height %s give %s', (limits, heightIn, expected) => {
  expect(getHeightVerdict(createLimits(...limits), heightIn)).toBe(expected);
});

test.each([
  ['44', 'in', 44],
  ['44.5', 'in', 44.5],
  ['44,5', 'in', 44.5],
  [' 44 IN ', 'in', 44],
  [`3'8"`, 'in', 44],
  ['3’ 8”', 'cm', 44],
  ['20', 'in', 20],
  ['96', 'in', 96],
  ['51', 'cm', 20],
  ['244', 'cm', 96],
  ['101 cm', 'in', 40],
])('reads "%s" in %s as %d inches', (text, unit, expected) => {
  expect(parseRiderHeight(text, unit).heightIn).toBe(expected);
});

test.each([
  ['110', 'in'],
  ['19.9', 'in'],
  ['50.9', 'cm'],
  ['244.1', 'cm'],
  ['', 'in'],
  ['-44', 'in'],
  ['tall', 'in'],
  ['4e1', 'in'],
])('rejects "%s" in %s', (text, unit) => {
  expect(parseRiderHeight(text, unit)).toBeNull();
});

test('keeps the number as typed', () => {
  expect(parseRiderHeight('101', 'cm')).toEqual({
    heightIn: 40,
    unit: 'cm',
    enteredValue: 101,
  });
});

test.each([
  ['91', true],
  ['92', false],
])('%s cm against 36 in is decided by rounding: %s', (text, expected) => {
  expect(
    isDecidedByRounding(
      createLimits(null, 36, null),
      parseRiderHeight(text, 'cm'),
    ),
  ).toBe(expected);
});

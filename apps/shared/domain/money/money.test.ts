import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDollars, formatPrice, parseDollars } from '.';

test.each([
  [null, 'Price at booth'],
  [0, 'Free'],
  [400, '$4'],
  [405, '$4.05'],
  [120_431_000, '$1,204,310'],
])('formats %s cents as %s', (cents, expected) => {
  expect(formatPrice(cents)).toBe(expected);
});

test('parses every amount that it formats', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      cents => parseDollars(formatDollars(cents)) === cents,
    ),
  );
});

test.each(['', '$', '-5', '1.234', '12,34,56', 'five'])(
  'does not read "%s" as an amount',
  text => {
    expect(parseDollars(text)).toBeNull();
  },
);

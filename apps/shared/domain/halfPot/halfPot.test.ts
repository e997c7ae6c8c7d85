import { expect, test } from 'vitest';
import { getHalfPotState, isTotalOutdated } from '.';
import { createTestBundle } from '../../test/createTestBundle';

const { halfPot } = createTestBundle();
const salesWindows = [
  { startAt: '2027-10-04T15:00:00Z', endAt: '2027-10-05T03:00:00Z' },
  { startAt: '2027-10-05T15:00:00Z', endAt: '2027-10-06T03:00:00Z' },
];

test.each([
  ['2027-10-04T14:59:59Z', 'beforeSales'],
  ['2027-10-04T15:00:00Z', 'onSale'],
  ['2027-10-10T00:59:59Z', 'onSale'],
  ['2027-10-10T01:00:00Z', 'drawn'],
])('at %s the phase is %s', (now, expected) => {
  expect(getHalfPotState(halfPot, Date.parse(now)).phase).toBe(expected);
});

test('with daily hours, 3 AM waits for the next opening', () => {
  expect(
    getHalfPotState(
      { ...halfPot, salesWindows },
      Date.parse('2027-10-05T08:00:00Z'),
    ),
  ).toEqual({
    phase: 'beforeSales',
    opensAtMs: Date.parse('2027-10-05T15:00:00Z'),
  });
});

test('sales end after the last daily hours', () => {
  expect(
    getHalfPotState(
      { ...halfPot, salesWindows },
      Date.parse('2027-10-06T03:00:00Z'),
    ).phase,
  ).toBe('salesEnded');
});

test.each([
  ['2027-10-04T14:30:00Z', true, false],
  ['2027-10-04T14:30:01Z', true, true],
  ['2027-10-04T20:00:00Z', false, false],
])('at %s with isOnline %s, outdated is %s', (now, isOnline, expected) => {
  expect(isTotalOutdated(halfPot, Date.parse(now), isOnline)).toBe(expected);
});

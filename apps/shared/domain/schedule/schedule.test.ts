import { expect, test } from 'vitest';
import { findCurrentEvent, getEventStatus, sortEvents } from '.';

const LATE_EVENT = {
  title: 'Disco',
  startAt: '2027-10-08T23:00:00-05:00',
  endAt: '2027-10-09T01:00:00-05:00',
};

test.each([
  ['2027-10-08T22:59:59-05:00', 'upcoming'],
  ['2027-10-08T23:00:00-05:00', 'now'],
  ['2027-10-09T00:30:00-05:00', 'now'],
  ['2027-10-09T01:00:00-05:00', 'past'],
])('at %s an 11 PM to 1 AM event is %s', (now, expected) => {
  expect(getEventStatus(LATE_EVENT, Date.parse(now))).toBe(expected);
});

test('a cancelled event is never on now', () => {
  expect(
    getEventStatus(
      { ...LATE_EVENT, cancelled: true },
      Date.parse(LATE_EVENT.startAt),
    ),
  ).toBe('cancelled');
});

test('sorts by instant, whatever the offset', () => {
  const earlier = { title: 'Band', startAt: '2027-10-09T03:00:00Z' };
  expect(sortEvents([LATE_EVENT, earlier])).toEqual([earlier, LATE_EVENT]);
});

test('the current event is not one that has run all day', () => {
  const allDay = { ...LATE_EVENT, startAt: '2027-10-08T08:00:00-05:00' };
  expect(
    findCurrentEvent([allDay, LATE_EVENT], Date.parse(LATE_EVENT.startAt)),
  ).toBe(LATE_EVENT);
});

import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

const CHICAGO = 'America/Chicago';

describe.each(['Asia/Tokyo', 'Europe/Berlin', 'Pacific/Honolulu', 'UTC'])(
  'with the device in %s',
  deviceZone => {
    let time;
    let schedule;

    beforeEach(async () => {
      vi.stubEnv('TZ', deviceZone);
      // The module caches offsets, so each device zone gets a fresh copy.
      vi.resetModules();
      time = await import('.');
      schedule = await import('../schedule');
      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
        deviceZone,
      );
    });
    afterEach(() => vi.unstubAllEnvs());

    test.each([
      ['an evening', '2027-10-05T00:00:00Z', 'Mon 7:00 PM'],
      ['a morning in summer time', '2027-10-04T14:00:00Z', 'Mon 9:00 AM'],
      ['the hour that Berlin skips', '2027-03-28T07:30:00Z', 'Sun 2:30 AM'],
      [
        'the minute before Chicago springs forward',
        '2027-03-14T07:59:00Z',
        'Sun 1:59 AM',
      ],
      [
        'the minute that Chicago springs forward',
        '2027-03-14T08:00:00Z',
        'Sun 3:00 AM',
      ],
      [
        'the minute that Chicago falls back',
        '2027-11-07T07:00:00Z',
        'Sun 1:00 AM',
      ],
    ])(
      'formats %s in the festival’s zone',
      (_description, timestamp, expected) => {
        expect(time.formatZoned(timestamp, CHICAGO, 'EEE h:mm a')).toBe(
          expected,
        );
      },
    );

    test.each([
      ['2027-10-05T04:59:00Z', '7:00 PM'],
      ['2027-10-05T05:00:00Z', '7:00 PM on Mon, Oct 4'],
      ['2028-01-05T05:00:00Z', '7:00 PM on Mon, Oct 4, 2027'],
    ])('seen at %s, Monday evening reads %s', (now, expected) => {
      expect(time.formatTimeWithDay('2027-10-05T00:00:00Z', CHICAGO, now)).toBe(
        expected,
      );
    });

    test.each([
      ['2027-10-04T19:00', '2027-10-05T00:00:00Z'],
      ['2027-11-07T01:30', '2027-11-07T06:30:00Z'],
      ['2027-03-14T02:30', '2027-03-14T08:30:00Z'],
    ])('converts wall time %s to %s', (wallTime, expected) => {
      expect(time.convertWallTimeToTimestamp(wallTime, CHICAGO)).toBe(expected);
    });

    test('agrees with Intl at any instant', () => {
      const instants = fc.integer({
        min: Date.UTC(2027, 0),
        max: Date.UTC(2028, 0),
      });
      const zones = fc.constantFrom(
        CHICAGO,
        'Australia/Lord_Howe',
        'Asia/Kathmandu',
        'America/St_Johns',
      );
      fc.assert(
        fc.property(instants, zones, (epochMs, timeZone) => {
          const expected = new Date(epochMs).toLocaleString('sv', { timeZone });
          expect(
            time.formatZoned(epochMs, timeZone, 'yyyy-MM-dd HH:mm:ss'),
          ).toBe(expected);
        }),
      );
    });

    test.each([
      [undefined, ['Friday', 'Saturday']],
      [4, ['Friday']],
    ])(
      'with dayStartsAtHour %s, groups 11 PM and 1 AM under %s',
      (dayStartsAtHour, expected) => {
        const events = ['2027-10-09T06:00:00Z', '2027-10-09T04:00:00Z'].map(
          startAt => ({ startAt, title: 'Disco' }),
        );
        const days = schedule.groupEventsByDay({
          events,
          timeZone: CHICAGO,
          festival: { dayStartsAtHour },
        });
        expect(
          days.map(day => time.formatDayNumber(day.dayNumber, 'EEEE')),
        ).toEqual(expected);
      },
    );
  },
);

import { formatZoned } from '@boothwalk/shared/domain';
import { expect, test } from 'vitest';
import { importTexts, listErrors } from '../../../test/sheets';

/** Each row is "date;start;end". */
function importTimes(...rows) {
  return importTexts({
    schedule: [
      'Title;Stage;Date;Start;End',
      ...rows.map(row => `Parade;Main;${row}`),
    ].join('\n'),
  });
}

async function listLocalTimes(...rows) {
  const result = await importTimes(...rows);
  expect(listErrors(result)).toEqual([]);
  return result.draft.events.map(event =>
    [event.startAt, event.endAt]
      .map(time => formatZoned(time, 'America/Chicago', 'yy-MM-dd HH:mm'))
      .join(' to '),
  );
}

test.each([
  '2027-10-14;19:00;20:30',
  '10/14/2027;7:00 PM;8:30 PM',
  '14.10.2027;19.00;20.30',
  '10/14/27;7pm;8:30p',
  'Thursday, October 14th, 2027;7 p.m.;8:30 P.M.',
  '14-Oct-27;19:00:00;20:30:00',
  'Thu Oct 14;7:00;8:30 PM',
  'Oct 14, ’27;7:00 PM;08:30',
  '2027/10/14;7–8:30 PM;',
  '46674;0.791667;0.854167',
  '20271014;1900;2030',
  ';2027-10-14 19:00:00;2027-10-14 20:30:00',
  ';2027-10-15T00:00:00Z;2027-10-14T20:30:00-05:00',
])('reads %s in the festival’s zone', async row => {
  expect(await listLocalTimes(row)).toEqual([
    '27-10-14 19:00 to 27-10-14 20:30',
  ]);
});

test('11 PM to 1 AM ends the next day', async () => {
  expect(await listLocalTimes('2027-10-08;11 PM;1 AM')).toEqual([
    '27-10-08 23:00 to 27-10-09 01:00',
  ]);
});

test('a date on the first of its rows applies to the rest', async () => {
  expect(
    (await listLocalTimes('2027-10-08;10 AM;noon', ';9 PM;midnight'))[1],
  ).toBe('27-10-08 21:00 to 27-10-09 00:00');
});

test.each([[['10/4/2027', '10/5/2027']], [['4/10/2027', '5/10/2027']]])(
  'reads %j as two days in a row',
  async dates => {
    const times = await listLocalTimes(
      ...dates.map(date => `${date};1 PM;2 PM`),
    );
    expect(times.map(time => time.slice(0, 8))).toEqual([
      '27-10-04',
      '27-10-05',
    ]);
  },
);

test.each([
  ';midnight;12:30 AM',
  ';12 AM;12:30 AM',
  '2027-10-09;midnight;12:30 AM',
])('%s follows the evening above it', async row => {
  expect((await listLocalTimes('2027-10-09;10 PM;midnight', row))[1]).toBe(
    '27-10-10 00:00 to 27-10-10 00:30',
  );
});

test('one leading zero does not put the whole sheet on the 24-hour clock', async () => {
  const result = await importTimes('2027-10-09;09:00;10:00', ';7:30;9:00');
  expect(listErrors(result)).toMatchObject([
    { row: 3, message: expect.stringContaining('Add AM or PM') },
  ]);
});

test('warns about a date in another year', async () => {
  const { problems } = await importTimes(
    ...['2027-10-14', '2026-10-15', '2027-10-16'].map(
      date => `${date};1 PM;2 PM`,
    ),
  );
  expect(problems.at(-1)).toMatchObject({
    row: 3,
    message: expect.stringContaining('Check its year'),
  });
});

test('a reworded title in the same slot keeps its id', async () => {
  const formatSchedule = title =>
    `Title,Stage,Start\n${title},Main,2027-10-14 19:00`;
  const { draft } = await importTexts({
    schedule: formatSchedule('The Pail Pickers'),
  });
  const result = await importTexts(
    { schedule: formatSchedule('Pail Pickers') },
    { draft },
  );
  expect(result.draft.events[0].id).toBe(draft.events[0].id);
});

test('a missing end takes the default length, and says so', async () => {
  const { draft, problems } = await importTimes('2027-10-08;7 PM;');
  expect(draft.events[0].endAt).toBe('2027-10-09T01:00:00Z');
  expect(problems).toContainEqual(
    expect.objectContaining({
      row: 2,
      message: expect.stringContaining('default 60 minutes'),
    }),
  );
});

test.each([
  ['3/4/2027;1 PM;2 PM', /could be March 4 or April 3/],
  ['2027-10-08;7:00;8:00', /Add AM or PM/],
  ['2027-02-30;1 PM;2 PM', /is not a date/],
  ['Oct 4-9;1 PM;2 PM', /Write one day/],
  ['Oct 28 & 29;1 PM;2 PM', /Write one day/],
  ['28-30 Oct;1 PM;2 PM', /Write one day/],
  ['10/28-29;1 PM;2 PM', /Write one day/],
  ['Monday, October 14, 2027;1 PM;2 PM', /not on that weekday/],
  ['2027-10-08;25:00;', /is not a time/],
  [';1 PM;2 PM', /has no date/],
  [';2027-10-08 13:00;2027-10-07 13:00', /before the start/],
])('refuses %s and names the cause', async (row, expected) => {
  expect(listErrors(await importTimes(row))).toMatchObject([
    { row: 2, message: expect.stringMatching(expected) },
  ]);
});

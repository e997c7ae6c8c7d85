import {
  convertWallTimeToTimestamp,
  formatDayNumber,
  formatTimestamp,
  formatZoned,
  getDayNumber,
} from '@boothwalk/shared/domain';
import type { Draft } from '@boothwalk/shared/domain/draft';
import { createDateParser } from '../cells/dateCell';
import { NOT_APPLICABLE } from '../cells/simpleCells';
import {
  parseTimeOfDay,
  splitDateAndTime,
  splitTimeRange,
  type TimeOfDay,
} from '../cells/timeCell';
import { SheetError, type RawRow } from '../sheet.types';
import type { SheetTable } from '../sheetTable';

const HOURS_PER_HALF_DAY = 12;
const AFTERNOON_TIME = /^(1[3-9]|2\d)[:.h]?\d\d/;
const PADDED_TIME = /^0\d[:.h]?\d\d/;
const UNPADDED_TIME = /^\d(\D|\d\d$|$)/;
const NIGHT_END_HOUR = 5;

export interface TimeRange {
  startAt: string;
  /** Null when the row has no end, or ends when it starts. */
  endAt: string | null;
}

/** Each call reports its own errors to the table, and returns null for them. */
export interface TimeReader {
  readTimestamp(row: RawRow, field: string): string | null;
  /** Reads the row's date, start and end columns. */
  readTimeRange(row: RawRow): TimeRange | null;
}

function toTimestamp(
  dayNumber: number,
  time: TimeOfDay,
  timeZone: string,
): string {
  const clockTime = [time.hour, time.minute, time.second]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  const wallTime = `${formatDayNumber(dayNumber, 'yyyy-MM-dd')}T${clockTime}`;
  return time.utcOffset
    ? formatTimestamp(wallTime + time.utcOffset)
    : convertWallTimeToTimestamp(wallTime, timeZone);
}

function getHoursBetween(start: TimeOfDay, end: TimeOfDay): number {
  return (end.hour - start.hour + (end.minute - start.minute) / 60 + 24) % 24;
}

function listHalfDayReadings(time: TimeOfDay): TimeOfDay[] {
  const morningHour = time.hour % HOURS_PER_HALF_DAY;
  return [morningHour, morningHour + HOURS_PER_HALF_DAY].map(hour => ({
    ...time,
    hour,
    notation: '12-hour',
  }));
}

/** Returns a test for whether the sheet's other times show that a time without AM or PM is on the 24-hour clock. */
function create24HourTest(
  timeTexts: readonly string[],
): (timeText: string) => boolean {
  const [hasMeridiem, hasAfternoon, hasPadding] = [
    /\d ?[ap]/i,
    AFTERNOON_TIME,
    PADDED_TIME,
  ].map(pattern => timeTexts.some(text => pattern.test(text)));
  return timeText =>
    !hasMeridiem &&
    !!(hasAfternoon || (hasPadding && !UNPADDED_TIME.test(timeText)));
}

/** Reads the times in `fields` of one sheet, in the festival's zone. */
export function createTimeReader(
  table: SheetTable,
  fields: string[],
  draft: Draft,
  nowMs: number,
): TimeReader {
  const { timeZone } = draft.festival;
  const cells = table.rows.flatMap(row =>
    fields
      .flatMap(field => splitTimeRange(table.getName(row, field)))
      .filter(Boolean)
      .map(splitDateAndTime),
  );
  const knownDays = [
    ...new Set(
      draft.events.map(event => getDayNumber(event.startAt, timeZone)),
    ),
  ];
  const currentYear = Number(formatZoned(nowMs, timeZone, 'y'));
  const { parseDay, assumedYear } = createDateParser(
    cells.map(cell => cell.dateText),
    knownDays,
    currentYear,
  );
  const is24Hour = create24HourTest(cells.map(cell => cell.timeText));
  if (assumedYear !== null) {
    table.reportProblem(
      'warning',
      `The dates name no year, so they were read as ${assumedYear}.`,
    );
  }

  function parseTimestamp(
    text: string,
    defaultDay: number | null,
    fitsRange?: (time: TimeOfDay) => boolean,
  ): string {
    const { dateText, timeText } = splitDateAndTime(text);
    let time = parseTimeOfDay(timeText || text);
    const day = dateText ? parseDay(dateText) : defaultDay;
    if (day === null) {
      throw new SheetError('This time has no date.');
    }
    if (
      time.notation === 'unmarked' &&
      !is24Hour(timeText) &&
      !/\dT\d/.test(text)
    ) {
      const reading = fitsRange && listHalfDayReadings(time).find(fitsRange);
      if (!reading) {
        throw new SheetError(
          `“${text}” could be in the morning or the evening. Add AM or PM.`,
        );
      }
      time = reading;
    }
    return toTimestamp(day, time, timeZone);
  }

  function peekMarkedTime(text: string): TimeOfDay | null {
    try {
      const time = parseTimeOfDay(splitDateAndTime(text).timeText);
      return time.notation === 'unmarked' ? null : time;
    } catch {
      // The cell's error is reported when the cell itself is parsed.
      return null;
    }
  }

  // A date that is written only on the first of its rows applies to the rows below.
  let currentDay: number | null = null;
  let previousStartAt = '';

  /** "Midnight", and an undated time in the night after an evening's row, fall on the next calendar day. */
  function getStartDay(row: RawRow, startText: string): number | null {
    if (currentDay === null) {
      return null;
    }
    const continuesEvening =
      table.getText(row, 'date') === '' &&
      (peekMarkedTime(startText)?.hour ?? NIGHT_END_HOUR) < NIGHT_END_HOUR &&
      previousStartAt >
        toTimestamp(currentDay, parseTimeOfDay('noon'), timeZone);
    return currentDay + Number(continuesEvening || /midnight/i.test(startText));
  }

  function readDay(row: RawRow, field: string): number | null {
    return table.parseCell(row, field, text =>
      parseDay(splitDateAndTime(text).dateText || text),
    );
  }

  function readTimeRange(row: RawRow): TimeRange | null {
    if (table.getText(row, 'date') !== '') {
      currentDay = readDay(row, 'date');
      if (currentDay === null) {
        return null;
      }
    }
    const [startText, rangeEndText] = splitTimeRange(
      table.getRequiredName(row, 'start'),
    );
    const endField = rangeEndText ? 'start' : 'end';
    const endText =
      rangeEndText || table.getName(row, 'end').replace(NOT_APPLICABLE, '');

    // In "7–8:30 PM", the unmarked time is the one within 12 hours of the other.
    const [markedStart, markedEnd] = [startText, endText].map(peekMarkedTime);
    const startAt = table.parseCell(row, 'start', () =>
      parseTimestamp(
        startText,
        getStartDay(row, startText),
        time =>
          !!markedEnd && getHoursBetween(time, markedEnd) < HOURS_PER_HALF_DAY,
      ),
    );
    previousStartAt = startAt ?? '';
    if (startAt === null || endText === '') {
      return startAt === null ? null : { startAt, endAt: null };
    }

    const startDay = getDayNumber(startAt, timeZone);
    const endDay = readDay(row, 'endDate');
    // After "7:30 PM", the zero in "09:00" does not mean the morning.
    const endTimeText =
      markedStart?.notation === '12-hour'
        ? endText.replace(/^0(?=[1-9]:\d\d$)/, '')
        : endText;
    return table.parseCell(row, endField, () => {
      const endAt = (endDay === null ? [startDay, startDay + 1] : [endDay])
        .map(day =>
          parseTimestamp(
            endTimeText,
            day,
            time =>
              !!markedStart &&
              getHoursBetween(markedStart, time) < HOURS_PER_HALF_DAY,
          ),
        )
        .find(timestamp => timestamp >= startAt);
      if (endAt === undefined) {
        throw new SheetError(`“${endText}” is before the start.`);
      }
      return { startAt, endAt: endAt === startAt ? null : endAt };
    });
  }

  return {
    readTimestamp: (row, field) =>
      table.parseCell(row, field, text => parseTimestamp(text, null)),
    readTimeRange,
  };
}

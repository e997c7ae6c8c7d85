import { DAY_MS, formatDayNumber } from '@boothwalk/shared/domain';
import { SheetError } from '../sheet.types';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
/** A short year needs an apostrophe or one kind of separator, because "Oct 28-30" is three days. */
const DATE_WITH_YEAR = /\d{4}|['’]\d\d|\w+([-/ ]|\. ?)\w+\1\d\d\b/;
const EXCEL_EPOCH_DAY_NUMBER = -25_569;
/** Swapping a date's day and month moves it by at least 27 days. */
const MAX_FESTIVAL_SPAN_DAYS = 26;

type DateOrder = 'monthFirst' | 'dayFirst';

function toDayNumber(year: number, month: number, day: number): number | null {
  const date = new Date(
    Date.UTC(year < 100 ? year + 2000 : year, month - 1, day),
  );
  const isPlausibleYear =
    date.getUTCFullYear() >= 2000 && date.getUTCFullYear() < 2100;
  return isPlausibleYear &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day
    ? date.getTime() / DAY_MS
    : null;
}

function parseDateParts(
  parts: string[],
  order: DateOrder,
  defaultYear: number,
): number | null {
  const monthName = parts.find(part => /^[a-z]{3}/.test(part));
  const [first = NaN, second = NaN, third = defaultYear] = parts
    .filter(part => part !== monthName)
    .map(Number);
  if (parts.length > 3) {
    return null;
  }
  if (monthName) {
    const month = MONTHS.findIndex(name => name.startsWith(monthName)) + 1;
    return first > 31
      ? toDayNumber(first, month, second)
      : toDayNumber(parts.length === 3 ? second : defaultYear, month, first);
  }
  if (parts.length === 1) {
    return /^[4-6]\d{4}$/.test(String(first))
      ? first + EXCEL_EPOCH_DAY_NUMBER
      : toDayNumber(
          Math.floor(first / 10_000) || NaN,
          Math.floor(first / 100) % 100,
          first % 100,
        );
  }
  if (first > 31) {
    return toDayNumber(first, second, third);
  }
  return order === 'monthFirst'
    ? toDayNumber(third, first, second)
    : toDayNumber(third, second, first);
}

/** Null when the text is no date in that order, or names a weekday that the date does not fall on. */
function parseDate(
  text: string,
  order: DateOrder,
  defaultYear: number,
): number | null {
  const lowercase = text.toLowerCase();
  const weekday = WEEKDAY.exec(lowercase)?.[1];
  const dateText = lowercase
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '');
  const parts = dateText.match(/[a-z]+|\d+/g) ?? [];
  if (parts.length === 3 && !DATE_WITH_YEAR.test(dateText)) {
    return null;
  }
  const dayNumber = parseDateParts(parts, order, defaultYear);
  if (
    dayNumber === null ||
    (weekday && formatDayNumber(dayNumber, 'EEE').toLowerCase() !== weekday)
  ) {
    return null;
  }
  return dayNumber;
}

function findReadableDay(
  texts: readonly string[],
  defaultYear: number,
): number | undefined {
  return texts
    .map(
      text =>
        parseDate(text, 'monthFirst', defaultYear) ??
        parseDate(text, 'dayFirst', defaultYear),
    )
    .find(day => day !== null);
}

function getYear(dayNumber: number): number {
  return Number(formatDayNumber(dayNumber, 'y'));
}

/** The festival's year, this year or the next: the first in which the dates fall on their weekdays. */
function assumeYear(
  texts: readonly string[],
  knownDays: readonly number[],
  currentYear: number,
): number {
  const festivalYears = knownDays
    .map(getYear)
    .filter(year => year >= currentYear);
  const years = [...festivalYears.slice(0, 1), currentYear, currentYear + 1];
  return (
    years.find(year => findReadableDay(texts, year) !== undefined) ??
    currentYear
  );
}

function isCompact(days: readonly number[]): boolean {
  return Math.max(...days) - Math.min(...days) <= MAX_FESTIVAL_SPAN_DAYS;
}

/** The one order that reads more of the dates, or else that keeps them within one festival. */
function inferOrder(
  texts: readonly string[],
  knownDays: readonly number[],
  year: number,
): DateOrder | null {
  const [monthFirst = [], dayFirst = []] = (
    ['monthFirst', 'dayFirst'] as const
  ).map(order => texts.flatMap(text => parseDate(text, order, year) ?? []));
  const preference =
    monthFirst.length - dayFirst.length ||
    Number(isCompact(monthFirst)) - Number(isCompact(dayFirst)) ||
    monthFirst.filter(day => knownDays.includes(day)).length -
      dayFirst.filter(day => knownDays.includes(day)).length;
  if (preference === 0) {
    return null;
  }
  return preference > 0 ? 'monthFirst' : 'dayFirst';
}

export interface DateParser {
  /** Returns a day number. Throws `SheetError`. */
  parseDay(text: string): number;
  /** Set when no date on the sheet names its year. */
  assumedYear: number | null;
}

/** Reads the dates of one sheet, all of which are in `dateTexts`. `knownDays` are the festival's days so far. */
export function createDateParser(
  dateTexts: readonly string[],
  knownDays: readonly number[],
  currentYear: number,
): DateParser {
  const texts = [...new Set(dateTexts)].filter(Boolean);
  const dayWithYear = findReadableDay(texts, NaN);
  const year =
    dayWithYear === undefined
      ? assumeYear(texts, knownDays, currentYear)
      : getYear(dayWithYear);
  const order = inferOrder(texts, knownDays, year);

  function parseDay(text: string): number {
    const orders = order ? [order] : (['monthFirst', 'dayFirst'] as const);
    const [day, otherDay] = new Set(
      orders.flatMap(candidate => parseDate(text, candidate, year) ?? []),
    );
    if (day === undefined) {
      throw new SheetError(
        `“${text}” is not a date, or not on that weekday. Write one day, like Oct 4, 2027.`,
      );
    }
    if (otherDay !== undefined) {
      const [first, second] = [day, otherDay].map(dayNumber =>
        formatDayNumber(dayNumber, 'MMMM d'),
      );
      throw new SheetError(
        `“${text}” could be ${first} or ${second}. Write the month by name.`,
      );
    }
    return day;
  }
  return {
    parseDay,
    assumedYear: dayWithYear === undefined && texts.length > 0 ? year : null,
  };
}

import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration.constants';
import { formatTimestamp, type Instant } from './timestamp';

const offsetCache = new Map<string, number>();

function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

/** The UTC offset at the start of the `intervalMs`-long interval that holds `epochMs`. */
function getIntervalOffsetMs(
  epochMs: number,
  intervalMs: number,
  timeZone: string,
): number {
  const intervalStart = Math.floor(epochMs / intervalMs) * intervalMs;
  const cacheKey = `${timeZone} ${intervalStart}`;
  let offsetMs = offsetCache.get(cacheKey);
  if (offsetMs === undefined) {
    // getTimezoneOffset(timeZone, date) is wrong near a transition; the xxx token is exact.
    offsetMs = getTimezoneOffset(
      formatInTimeZone(intervalStart, timeZone, 'xxx'),
    );
    offsetCache.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

/** Intl is slow on Hermes, so offsets are looked up per day, or per quarter hour on a transition day. */
function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const dayStartOffset = getIntervalOffsetMs(epochMs, DAY_MS, timeZone);
  const dayEndOffset = getIntervalOffsetMs(epochMs + DAY_MS, DAY_MS, timeZone);
  return dayStartOffset === dayEndOffset
    ? dayStartOffset
    : getIntervalOffsetMs(epochMs, 15 * MINUTE_MS, timeZone);
}

/**
 * Formats `instant` in `timeZone` with a date-fns `pattern`.
 *
 * The wall-clock time is held in a UTC date, because `formatInTimeZone` holds it in a
 * local one and is an hour off when the device's own zone skips that hour.
 */
export function formatZoned(
  instant: Instant,
  timeZone: string,
  pattern: string,
): string {
  const epochMs = toEpochMs(instant);
  const wallClock = new UTCDateMini(
    epochMs + getUtcOffsetMs(epochMs, timeZone),
  );
  return format(wallClock, pattern);
}

/** "7:00 PM" */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatZoned(instant, timeZone, 'h:mm a');
}

/** Days since the Unix epoch in `timeZone`. Times before `dayStartsAtHour` count as the day before. */
export function getDayNumber(
  instant: Instant,
  timeZone: string,
  dayStartsAtHour = 0,
): number {
  const epochMs = toEpochMs(instant);
  const wallClockMs = epochMs + getUtcOffsetMs(epochMs, timeZone);
  return Math.floor((wallClockMs - dayStartsAtHour * HOUR_MS) / DAY_MS);
}

/** Formats a result of `getDayNumber` with a date-fns `pattern`. */
export function formatDayNumber(dayNumber: number, pattern: string): string {
  return format(new UTCDateMini(dayNumber * DAY_MS), pattern);
}

/** "7:00 PM" today, "7:00 PM on Mon, Oct 4" on another day, with the year if that differs too. */
export function formatTimeWithDay(
  instant: Instant,
  timeZone: string,
  now: Instant,
): string {
  if (getDayNumber(instant, timeZone) === getDayNumber(now, timeZone)) {
    return formatTime(instant, timeZone);
  }
  const isSameYear =
    formatZoned(instant, timeZone, 'y') === formatZoned(now, timeZone, 'y');
  const dayPattern = isSameYear ? 'EEE, MMM d' : 'EEE, MMM d, y';
  return `${formatTime(instant, timeZone)} on ${formatZoned(instant, timeZone, dayPattern)}`;
}

/**
 * Converts `wallTime` ("2027-10-04T19:00") in `timeZone` to a timestamp.
 * A repeated time resolves to its first occurrence, and a skipped time moves forward.
 */
export function convertWallTimeToTimestamp(
  wallTime: string,
  timeZone: string,
): string {
  const wallClockMs = Date.parse(`${wallTime}Z`);
  const offsetBefore = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs = [offsetBefore, offsetAfter].find(
    offset => getUtcOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return formatTimestamp(wallClockMs - (offsetMs ?? offsetBefore));
}

/** "7:00 PM – 8:30 PM". An end on another day carries its day. */
export function formatTimeRange(
  { startAt, endAt }: { startAt: string; endAt: string },
  timeZone: string,
): string {
  return `${formatTime(startAt, timeZone)} – ${formatTimeWithDay(endAt, timeZone, startAt)}`;
}

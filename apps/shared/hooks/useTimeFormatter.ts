import { formatTimeWithDay, MINUTE_MS, type Instant } from '../domain';
import { useClockValue } from './useClockValue';
import { useContentIndex } from './useContentIndex';

/** Formats a time in the festival's zone, with its day unless that is today. */
export function useTimeFormatter(): (instant: Instant) => string {
  const { timeZone } = useContentIndex().bundle;
  const currentMinuteMs = useClockValue(nowMs => nowMs - (nowMs % MINUTE_MS));
  return instant => formatTimeWithDay(instant, timeZone, currentMinuteMs);
}

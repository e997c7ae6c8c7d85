import { convertWallTimeToTimestamp, formatZoned } from '../time';
import type { Draft } from './draft.schema';

/** Corrects the festival's times for a change of zone, so that 7:00 PM stays 7:00 PM. */
export function keepWallTimes(draft: Draft, previousTimeZone: string): Draft {
  const { timeZone } = draft.festival;
  if (timeZone === previousTimeZone) {
    return draft;
  }

  function convertTime(timestamp: string): string {
    return convertWallTimeToTimestamp(
      formatZoned(timestamp, previousTimeZone, "yyyy-MM-dd'T'HH:mm:ss"),
      timeZone,
    );
  }
  function convertRange<Range extends { startAt: string; endAt: string }>(
    range: Range,
  ): Range {
    return {
      ...range,
      startAt: convertTime(range.startAt),
      endAt: convertTime(range.endAt),
    };
  }

  const { events, halfPot } = draft;
  return {
    ...draft,
    events: events.map(event => ({
      ...convertRange(event),
      originalStartAt:
        event.originalStartAt && convertTime(event.originalStartAt),
    })),
    halfPot: halfPot && {
      ...halfPot,
      salesOpenAt: convertTime(halfPot.salesOpenAt),
      drawingAt: convertTime(halfPot.drawingAt),
      claimDeadlineAt:
        halfPot.claimDeadlineAt && convertTime(halfPot.claimDeadlineAt),
      salesWindows: halfPot.salesWindows?.map(convertRange),
    },
  };
}

import { compareKeys, groupBy } from '../collections';
import type { ContentBundle, FestivalEvent } from '../content';
import { getDayNumber, HOUR_MS } from '../time';

export type EventStatus = 'upcoming' | 'now' | 'past' | 'cancelled';

export interface ScheduleDay {
  dayNumber: number;
  events: FestivalEvent[];
}

/** The start is inclusive and the end exclusive. */
export function getEventStatus(
  event: FestivalEvent,
  nowMs: number,
): EventStatus {
  if (event.cancelled) {
    return 'cancelled';
  }
  if (nowMs >= Date.parse(event.endAt)) {
    return 'past';
  }
  return nowMs >= Date.parse(event.startAt) ? 'now' : 'upcoming';
}

export function sortEvents(events: readonly FestivalEvent[]): FestivalEvent[] {
  return events
    .map(event => ({ event, startMs: Date.parse(event.startAt) }))
    .sort(
      (left, right) =>
        left.startMs - right.startMs ||
        compareKeys(left.event.title, right.event.title),
    )
    .map(({ event }) => event);
}

/** Each event once, under the festival day on which it starts. */
export function groupEventsByDay(
  {
    events,
    timeZone,
    festival,
  }: Pick<ContentBundle, 'events' | 'timeZone' | 'festival'>,
  stageId?: string,
): ScheduleDay[] {
  const stageEvents = events.filter(
    event => stageId === undefined || event.stageId === stageId,
  );
  const eventsByDay = groupBy(sortEvents(stageEvents), event =>
    getDayNumber(event.startAt, timeZone, festival?.dayStartsAtHour),
  );
  return [...eventsByDay].map(([dayNumber, dayEvents]) => ({
    dayNumber,
    events: dayEvents,
  }));
}

/** The first event that is in progress, passing over all-day ones that began long before the rest. Otherwise the next to come. */
export function findCurrentEvent(
  sortedEvents: readonly FestivalEvent[],
  nowMs: number,
): FestivalEvent | undefined {
  const runningEvents = sortedEvents.filter(
    event => getEventStatus(event, nowMs) === 'now',
  );
  const latestStartMs = Date.parse(runningEvents.at(-1)?.startAt ?? '');
  return (
    runningEvents.find(
      event => Date.parse(event.startAt) >= latestStartMs - HOUR_MS,
    ) ?? sortedEvents.find(event => getEventStatus(event, nowMs) === 'upcoming')
  );
}

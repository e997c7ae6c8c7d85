import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { ScreenList, Separator } from '../../components';
import {
  findCurrentEvent,
  type FestivalEvent,
  type ScheduleDay,
} from '../../domain';
import { useGuideNavigation, useServices } from '../../hooks';
import { DAY_HEADING_HEIGHT, DayHeading } from './DayHeading';
import { DayStrip } from './DayStrip';
import { EventRow } from './EventRow';

interface ScheduleListProps {
  days: ScheduleDay[];
}

/** A row without an event is its day's heading. */
interface ScheduleRow {
  dayNumber: number;
  event?: FestivalEvent;
}

const STICKY_HEADING_CONFIG = { useNativeDriver: Platform.OS !== 'web' };
const BELOW_STICKY_HEADING = {
  viewOffset: -DAY_HEADING_HEIGHT * PixelRatio.getFontScale(),
};

/** Opens at what is on now. */
export function ScheduleList({ days }: ScheduleListProps): ReactElement {
  const { clock } = useServices().ports;
  const { openEvent } = useGuideNavigation();
  const listRef = useRef<FlashListRef<ScheduleRow>>(null);
  const rows = useMemo(
    () =>
      days.flatMap(({ dayNumber, events }): ScheduleRow[] => [
        { dayNumber },
        ...events.map(event => ({ dayNumber, event })),
      ]),
    [days],
  );
  const headingIndexes = useMemo(
    () => rows.flatMap((row, index) => (row.event ? [] : [index])),
    [rows],
  );
  const [initialIndex] = useState(() => {
    const currentEvent = findCurrentEvent(
      days.flatMap(day => day.events),
      clock.getTime(),
    );
    return rows.findIndex(row => row.event === currentEvent);
  });
  const [visibleDay, setVisibleDay] = useState(
    rows[initialIndex]?.dayNumber ?? 0,
  );

  // The last days may be too short to reach the top, so a jump ignores which heading is stuck.
  const isJumpingRef = useRef(false);

  async function scrollToDay(dayNumber: number): Promise<void> {
    setVisibleDay(dayNumber);
    isJumpingRef.current = true;
    // One point further, so that rounding cannot leave the previous day's heading stuck.
    await listRef.current?.scrollToIndex({
      index: rows.findIndex(row => row.dayNumber === dayNumber),
      viewOffset: 1,
    });
    isJumpingRef.current = false;
  }

  function handleStickyChange(index: number): void {
    const row = rows[index];
    if (row && !isJumpingRef.current) {
      setVisibleDay(row.dayNumber);
    }
  }

  return (
    <>
      <DayStrip
        dayNumbers={days.map(day => day.dayNumber)}
        selectedDay={visibleDay}
        onSelect={scrollToDay}
      />
      <ScreenList
        ref={listRef}
        testID="event-list"
        data={rows}
        keyExtractor={row => row.event?.id ?? `day ${row.dayNumber}`}
        getItemType={row => (row.event ? 'event' : 'heading')}
        renderItem={({ item: row }) =>
          row.event ? (
            <EventRow event={row.event} onOpen={openEvent} />
          ) : (
            <DayHeading dayNumber={row.dayNumber} />
          )
        }
        ItemSeparatorComponent={Separator}
        stickyHeaderIndices={headingIndexes}
        stickyHeaderConfig={STICKY_HEADING_CONFIG}
        onChangeStickyIndex={handleStickyChange}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={BELOW_STICKY_HEADING}
      />
    </>
  );
}

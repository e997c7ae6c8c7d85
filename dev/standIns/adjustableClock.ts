import type { Clock } from '@boothwalk/shared/types';

export interface AdjustableClock extends Clock {
  setTime(timestamp: string): void;
}

/** A running clock that starts at `startTimestamp`. */
export function createAdjustableClock(startTimestamp: string): AdjustableClock {
  let offsetMs = 0;

  function setTime(timestamp: string): void {
    offsetMs = Date.parse(timestamp) - Date.now();
  }

  setTime(startTimestamp);
  return { getTime: () => Date.now() + offsetMs, setTime };
}

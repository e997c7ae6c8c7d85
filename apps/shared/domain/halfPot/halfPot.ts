import type { HalfPot } from '../content';
import { MINUTE_MS } from '../time';

const MAX_TOTAL_AGE_MS = 30 * MINUTE_MS;

export interface HalfPotState {
  /** With daily sales hours, `beforeSales` also covers each night. */
  phase: 'beforeSales' | 'onSale' | 'salesEnded' | 'drawn';
  /** Set in the `beforeSales` phase. */
  opensAtMs?: number;
}

export function getHalfPotState(halfPot: HalfPot, nowMs: number): HalfPotState {
  const { salesOpenAt, drawingAt, salesWindows } = halfPot;
  if (nowMs >= Date.parse(drawingAt)) {
    return { phase: 'drawn' };
  }

  const windows = salesWindows?.length
    ? salesWindows
    : [{ startAt: salesOpenAt, endAt: drawingAt }];
  const [nextWindow] = windows
    .map(({ startAt, endAt }) => ({
      startMs: Math.max(Date.parse(startAt), Date.parse(salesOpenAt)),
      endMs: Math.min(Date.parse(endAt), Date.parse(drawingAt)),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs && nowMs < endMs)
    .sort((left, right) => left.startMs - right.startMs);
  if (!nextWindow) {
    return { phase: 'salesEnded' };
  }
  return nowMs < nextWindow.startMs
    ? { phase: 'beforeSales', opensAtMs: nextWindow.startMs }
    : { phase: 'onSale' };
}

export function isTotalOutdated(
  halfPot: HalfPot,
  nowMs: number,
  isOnline: boolean,
): boolean {
  return isOnline && nowMs - Date.parse(halfPot.updatedAt) > MAX_TOTAL_AGE_MS;
}

export function getWinnerShareCents(
  totalCents: number,
  sharePercent: number,
): number {
  return Math.floor((totalCents * sharePercent) / 100);
}

import type { HalfPot } from '../content';
import { MINUTE_MS } from '../time';

const MAX_TOTAL_AGE_MS = 30 * MINUTE_MS;

export type HalfPotState =
  | { phase: 'beforeSales'; opensAtMs: number }
  | { phase: 'onSale'; closesAtMs: number | null }
  | { phase: 'salesEnded' }
  | { phase: 'drawn' };

export function getHalfPotState(halfPot: HalfPot, nowMs: number): HalfPotState {
  const salesOpenMs = Date.parse(halfPot.salesOpenAt);
  const drawingMs = Date.parse(halfPot.drawingAt);
  if (nowMs >= drawingMs) {
    return { phase: 'drawn' };
  }
  if (!halfPot.salesWindows?.length) {
    return nowMs < salesOpenMs
      ? { phase: 'beforeSales', opensAtMs: salesOpenMs }
      : { phase: 'onSale', closesAtMs: null };
  }

  const [nextWindow] = halfPot.salesWindows
    .map(({ startAt, endAt }) => ({
      startMs: Math.max(Date.parse(startAt), salesOpenMs),
      endMs: Math.min(Date.parse(endAt), drawingMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs && nowMs < endMs)
    .sort((left, right) => left.startMs - right.startMs);
  if (!nextWindow) {
    return nowMs < salesOpenMs
      ? { phase: 'beforeSales', opensAtMs: salesOpenMs }
      : { phase: 'salesEnded' };
  }
  return nowMs < nextWindow.startMs
    ? { phase: 'beforeSales', opensAtMs: nextWindow.startMs }
    : { phase: 'onSale', closesAtMs: nextWindow.endMs };
}

export function isTotalOutdated(
  halfPot: HalfPot,
  nowMs: number,
  isOnline: boolean,
): boolean {
  return isOnline && nowMs - Date.parse(halfPot.updatedAt) > MAX_TOTAL_AGE_MS;
}

export function getWinnerShareCents({
  totalCents,
  winnerSharePercent,
}: HalfPot): number | null {
  return winnerSharePercent === undefined
    ? null
    : Math.floor((totalCents * winnerSharePercent) / 100);
}

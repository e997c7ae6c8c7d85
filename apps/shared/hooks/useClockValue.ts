import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '../domain';
import type { Unsubscribe } from '../types';
import { useServices } from './useServices';

const listeners = new Set<() => void>();
let interval: ReturnType<typeof setInterval> | undefined;

/** All subscribers share one timer, which runs only while there is one. */
function subscribeToTicks(listener: () => void): Unsubscribe {
  if (listeners.size === 0) {
    interval = setInterval(
      () => listeners.forEach(notify => notify()),
      SECOND_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(interval);
    }
  };
}

/** Evaluates `selectValue` each second, and renders again only when its result changes. */
export function useClockValue<
  Value extends string | number | boolean | null | undefined,
>(selectValue: (nowMs: number) => Value): Value {
  const { clock } = useServices().ports;
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(clock.getTime()),
  );
}

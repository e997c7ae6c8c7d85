import { useDeferredValue, type ReactNode } from 'react';

interface AfterFirstPaintProps {
  children: ReactNode;
}

/** Mounts costly content in a second render, so that a tap shows its screen at once. */
export function AfterFirstPaint({ children }: AfterFirstPaintProps): ReactNode {
  return useDeferredValue(true, false) && children;
}

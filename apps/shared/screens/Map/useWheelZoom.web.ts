import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { zoomCamera, type CameraLimits } from '../../domain';
import type { MapCamera } from './useMapCamera';

const SETTLE_DELAY_MS = 120;
const ZOOM_PER_PIXEL = { wheel: 0.002, trackpadPinch: 0.01 };

export function useWheelZoom(
  viewRef: RefObject<View | null>,
  { camera, moveCamera }: MapCamera,
  limits: CameraLimits,
): void {
  useEffect(() => {
    // In a browser, a View's ref is its element.
    const element = viewRef.current as unknown as HTMLElement;
    let settleTimer: ReturnType<typeof setTimeout> | undefined;

    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const factor = Math.exp(
        -event.deltaY *
          ZOOM_PER_PIXEL[event.ctrlKey ? 'trackpadPinch' : 'wheel'],
      );
      camera.set(
        zoomCamera(
          camera.get(),
          factor,
          { x: event.clientX - left, y: event.clientY - top },
          limits,
        ),
      );
      clearTimeout(settleTimer);
      settleTimer = setTimeout(
        () => moveCamera(camera.get(), 0),
        SETTLE_DELAY_MS,
      );
    }

    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => {
      clearTimeout(settleTimer);
      element.removeEventListener('wheel', handleWheel);
    };
  }, [viewRef, camera, moveCamera, limits]);
}

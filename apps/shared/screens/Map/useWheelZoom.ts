import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { zoomCamera, type CameraLimits } from '../../domain';
import type { MapCamera } from './useMapCamera';

const SETTLE_DELAY_MS = 120;
const ZOOM_PER_PIXEL = { wheel: 0.002, trackpadPinch: 0.01 };

interface WheelEvent {
  deltaY: number;
  clientX: number;
  clientY: number;
  ctrlKey: boolean;
  preventDefault(): void;
}

/** In a browser a View's ref is its DOM element. The DOM's types are not available to shared code. */
interface WheelTarget {
  addEventListener(
    type: 'wheel',
    listener: (event: WheelEvent) => void,
    options: { passive: boolean },
  ): void;
  removeEventListener(
    type: 'wheel',
    listener: (event: WheelEvent) => void,
  ): void;
  getBoundingClientRect(): { left: number; top: number };
}

export function useWheelZoom(
  viewRef: RefObject<View | null>,
  { camera, moveCamera }: MapCamera,
  limits: CameraLimits,
): void {
  useEffect(() => {
    const element = viewRef.current as unknown as WheelTarget;
    if (Platform.OS !== 'web') {
      return undefined;
    }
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

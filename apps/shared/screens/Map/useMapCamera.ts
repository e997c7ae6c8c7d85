import { useCallback, useState } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera } from '../../domain';

export const MOVE_DURATION_MS = 320;

export interface MapCamera {
  /** Changes on the UI thread on every frame, without a React render. */
  camera: SharedValue<Camera>;
  /** Where the camera is heading, or else resting. */
  targetCamera: SharedValue<Camera>;
  /** Where the camera last came to rest. The plan is drawn sharp for this one. */
  settledCamera: Camera;
  /** Callable from either thread. It jumps when the system asks for reduced motion. */
  moveCamera(target: Camera, durationMs: number): void;
}

/** Whole-pixel offsets keep the drawing sharp. */
function roundCamera({ x, y, scale }: Camera): Camera {
  'worklet';
  return { x: Math.round(x), y: Math.round(y), scale };
}

export function useMapCamera(initialCamera: Camera): MapCamera {
  const [settledCamera, setSettledCamera] = useState(() =>
    roundCamera(initialCamera),
  );
  const camera = useSharedValue(roundCamera(initialCamera));
  const targetCamera = useSharedValue(initialCamera);

  const moveCamera = useCallback(
    (target: Camera, durationMs: number) => {
      'worklet';
      const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
      targetCamera.set(roundCamera(target));
      camera.set(
        withTiming(roundCamera(target), timing, isFinished => {
          if (isFinished) {
            scheduleOnRN(setSettledCamera, roundCamera(target));
          }
        }),
      );
    },
    [camera, targetCamera],
  );

  return { camera, targetCamera, settledCamera, moveCamera };
}

import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  panCamera,
  toScenePoint,
  zoomCamera,
  type CameraLimits,
  type Point,
} from '../../domain';
import { MOVE_DURATION_MS, type MapCamera } from './useMapCamera';

export const ZOOM_STEP = 2;

const MOMENTUM_DURATION_MS = 600;
/** A cubic ease-out starts at three times its average speed, which must equal the finger's. */
const MOMENTUM_SECONDS = MOMENTUM_DURATION_MS / 1000 / 3;
const MIN_MOMENTUM_SPEED = 150;
const DOUBLE_TAP_DELAY_MS = 300;
const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DISTANCE = 32;

/** Pan, pinch, double tap and tap. All but `onTap` run on the UI thread. */
export function useMapGestures(
  { camera, moveCamera }: MapCamera,
  limits: CameraLimits,
  onTap: (scenePoint: Point) => void,
): ReturnType<typeof useCompetingGestures> {
  const hasPinched = useSharedValue(false);

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      hasPinched.set(false);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, limits));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      // Fingers that lift one after the other from a pinch report a false velocity.
      const hasMomentum =
        !hasPinched.get() &&
        Math.hypot(velocityX, velocityY) > MIN_MOMENTUM_SPEED;
      const seconds = hasMomentum ? MOMENTUM_SECONDS : 0;
      const target = panCamera(
        camera.get(),
        { x: velocityX * seconds, y: velocityY * seconds },
        limits,
      );
      moveCamera(target, hasMomentum ? MOMENTUM_DURATION_MS : 0);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      hasPinched.set(true);
      camera.set(
        zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, limits),
      );
    },
    onDeactivate: () => {
      'worklet';
      moveCamera(camera.get(), 0);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      moveCamera(
        zoomCamera(camera.get(), ZOOM_STEP, { x, y }, limits),
        MOVE_DURATION_MS,
      );
    },
  });

  const tap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, toScenePoint(camera.get(), { x, y }));
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, tap),
  );
}

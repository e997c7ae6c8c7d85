import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  centerCamera,
  getOverviewCamera,
  toScenePoint,
  type Camera,
  type CameraLimits,
  type MapScene,
} from '../../domain';
import { MOVE_DURATION_MS, useMapCamera, type MapCamera } from './useMapCamera';

/**
 * The camera, moved to `getTargetCamera()` whenever `request` changes, and kept on the
 * same spot when the screen or the content does.
 */
export function useDirectedCamera(
  scene: MapScene,
  limits: CameraLimits,
  request: unknown,
  getTargetCamera: () => Camera | undefined,
): MapCamera {
  const [initialCamera] = useState(
    () => getTargetCamera() ?? getOverviewCamera(limits),
  );
  const mapCamera = useMapCamera(initialCamera);
  const { targetCamera, moveCamera } = mapCamera;
  const previous = useRef({ scene, limits, request });

  const updateCamera = useEffectEvent(() => {
    const before = previous.current;
    previous.current = { scene, limits, request };
    const requestedCamera =
      before.request === request ? undefined : getTargetCamera();
    if (requestedCamera) {
      moveCamera(requestedCamera, MOVE_DURATION_MS);
    } else if (before.limits !== limits) {
      const camera = targetCamera.get();
      const center = scene.toPoint(
        before.scene.toLatLng(toScenePoint(camera, before.limits.view)),
      );
      const wasOverview = camera.scale <= before.limits.minScale;
      moveCamera(
        wasOverview
          ? getOverviewCamera(limits)
          : centerCamera(center, camera.scale, limits),
        0,
      );
    }
  });
  useEffect(() => updateCamera(), [limits, request]);

  return mapCamera;
}

import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { CameraLimits } from '../../domain';
import type { MapCamera } from './useMapCamera';

export function useWheelZoom(
  _viewRef: RefObject<View | null>,
  _mapCamera: MapCamera,
  _limits: CameraLimits,
): void {
  // A phone has no wheel. The browser's version is useWheelZoom.web.ts.
}

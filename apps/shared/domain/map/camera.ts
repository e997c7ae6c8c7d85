import type { Point } from '../geo';
import type { Box } from './box';

/** A scene point appears on the screen at `point * scale + (x, y)`. The scale is in pixels per meter. */
export type Camera = { x: number; y: number; scale: number };

export interface CameraLimits {
  /** The part of the screen that no control covers. */
  view: Box;
  extent: Box;
  minScale: number;
  maxScale: number;
}

const MAX_STALL_PITCH_PIXELS = 110;
const FIT_PADDING_PIXELS = 22;

// The functions marked 'worklet' also run on the UI thread, during gestures.

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function toScenePoint(camera: Camera, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - camera.x) / camera.scale,
    y: (screenPoint.y - camera.y) / camera.scale,
  };
}

/** Puts `target` at the center of the view, or the nearest point of the plan if it is off the plan. */
export function centerCamera(
  target: Point,
  scale: number,
  limits: CameraLimits,
): Camera {
  'worklet';
  const { view, extent } = limits;
  const clampedScale = clampValue(scale, limits.minScale, limits.maxScale);
  const x = clampValue(
    target.x,
    extent.x - extent.width / 2,
    extent.x + extent.width / 2,
  );
  const y = clampValue(
    target.y,
    extent.y - extent.height / 2,
    extent.y + extent.height / 2,
  );
  return {
    x: view.x - x * clampedScale,
    y: view.y - y * clampedScale,
    scale: clampedScale,
  };
}

export function panCamera(
  camera: Camera,
  offset: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  const center = toScenePoint(camera, {
    x: limits.view.x - offset.x,
    y: limits.view.y - offset.y,
  });
  return centerCamera(center, camera.scale, limits);
}

/** Zooms by `factor`, keeping the plan still under `focalPoint`. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  const scale = clampValue(
    camera.scale * factor,
    limits.minScale,
    limits.maxScale,
  );
  const anchor = toScenePoint(camera, focalPoint);
  const zoomed = {
    x: focalPoint.x - anchor.x * scale,
    y: focalPoint.y - anchor.y * scale,
    scale,
  };
  return centerCamera(toScenePoint(zoomed, limits.view), scale, limits);
}

/** The largest scale at which `box` fits `view`. */
export function getFitScale(box: Box, view: Box): number {
  return Math.min(
    Math.max(view.width - 2 * FIT_PADDING_PIXELS, FIT_PADDING_PIXELS) /
      box.width,
    Math.max(view.height - 2 * FIT_PADDING_PIXELS, FIT_PADDING_PIXELS) /
      box.height,
  );
}

export function getCameraLimits(
  { extent, stallPitch }: { extent: Box; stallPitch: number },
  view: Box,
): CameraLimits {
  const minScale = getFitScale(extent, view);
  return {
    view,
    extent,
    minScale,
    maxScale: Math.max(minScale, MAX_STALL_PITCH_PIXELS / stallPitch),
  };
}

export function getOverviewCamera(limits: CameraLimits): Camera {
  return centerCamera(limits.extent, limits.minScale, limits);
}

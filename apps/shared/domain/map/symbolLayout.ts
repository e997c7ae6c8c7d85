import type { Point } from '../geo';
import { scalePoint, type Box } from './box';
import type { CollisionGrid } from './collisionGrid';
import type { MapScene, SceneMarker } from './mapScene';

/** The stall pitch, in pixels, from which each level of detail shows. */
export const DETAIL_PITCHES = {
  rideIcons: 9,
  placeNames: 13,
  rideNames: 22,
  boothNumbers: 16,
  organizations: 31,
};

const STALL_DEPTH_METERS = 6;
const STALL_FILL_RATIO = 0.82;
const MIN_STALL_PIXELS = 4;
const NUMBER_HEIGHT = 14;
const MIN_NUMBER_WIDTH = 25;
const DIGIT_WIDTH = 7;
const ICON_SIZES = { emphasized: 34, major: 24, minor: 20, dot: 7 };
const MAJOR_KINDS = ['firstAid', 'restroom', 'stage'];

/** A major icon moves by up to these pixel offsets before it gives up and becomes a dot. */
const NUDGE_OFFSETS = [0, 6, -6, 12, -12].flatMap(distance => [
  { x: distance, y: 0 },
  { x: 0, y: distance },
]);

/** From afar, neighboring stops line up outward from the street, by these pixel distances. */
const STOP_SETBACKS = [0, 26, 52, 78];

export interface MapEmphasis {
  highlightedKind?: string;
  selectedId?: string;
  /** The visitor's stops, in walking order. */
  stopBoothIds?: readonly string[];
}

/** A marker's box in pixels: its scene position times the scale. */
export interface MapSymbol extends Box {
  marker: SceneMarker;
  /** An icon with no room becomes a dot. A stop shows its number in the visitor's plan. */
  form: 'stall' | 'numberedStall' | 'stop' | 'icon' | 'dot';
  text: string;
  isEmphasized: boolean;
}

export interface LayoutContext extends MapEmphasis {
  scene: MapScene;
  scale: number;
  grid: CollisionGrid;
}

export function isEmphasized(
  marker: SceneMarker,
  { highlightedKind, selectedId }: MapEmphasis,
): boolean {
  return marker.id === selectedId || marker.kind === highlightedKind;
}

export function isMajorMarker(marker: SceneMarker): boolean {
  return MAJOR_KINDS.includes(marker.kind);
}

/** An emphasized icon always shows. Any other becomes a dot where it has no room. */
export function placeIcon(
  marker: SceneMarker,
  context: LayoutContext,
): MapSymbol {
  const { scene, scale, grid } = context;
  const symbol = {
    ...scalePoint(marker, scale),
    marker,
    text: '',
    isEmphasized: isEmphasized(marker, context),
  };
  if (symbol.isEmphasized) {
    const icon = {
      ...symbol,
      width: ICON_SIZES.emphasized,
      height: ICON_SIZES.emphasized,
    };
    grid.reserveBox(icon);
    return { ...icon, form: 'icon' };
  }

  const isZoomedIn = scene.stallPitch * scale >= DETAIL_PITCHES.placeNames;
  const size =
    isMajorMarker(marker) || isZoomedIn ? ICON_SIZES.major : ICON_SIZES.minor;
  // From afar, a midway of dots reads better than a crowd of equal icons.
  const isCrowded =
    marker.kind === 'ride' &&
    scene.stallPitch * scale < DETAIL_PITCHES.rideIcons;
  const icon = { ...symbol, width: size, height: size };
  const offsets = isMajorMarker(marker)
    ? NUDGE_OFFSETS
    : NUDGE_OFFSETS.slice(0, 1);
  const placedIcon = offsets
    .map(offset => ({ ...icon, x: icon.x + offset.x, y: icon.y + offset.y }))
    .find(candidate => !isCrowded && grid.tryReserveBox(candidate));
  return placedIcon
    ? { ...placedIcon, form: 'icon' }
    : { ...symbol, width: ICON_SIZES.dot, height: ICON_SIZES.dot, form: 'dot' };
}

export function placeStall(
  marker: SceneMarker,
  context: LayoutContext,
): MapSymbol {
  const { scene, scale, grid } = context;
  const pitch = scene.stallPitch * scale;
  const length = Math.max(pitch * STALL_FILL_RATIO, MIN_STALL_PIXELS);
  const depth = Math.max(STALL_DEPTH_METERS * scale, MIN_STALL_PIXELS);
  const text = marker.booth?.number ?? '';
  const stall = {
    ...scalePoint(marker, scale),
    ...(scene.isTurned
      ? { width: depth, height: length }
      : { width: length, height: depth }),
    marker,
    text,
    isEmphasized: isEmphasized(marker, context),
  };

  // Side by side, numbers need more room than one above the other.
  const minPitch = scene.isTurned
    ? DETAIL_PITCHES.boothNumbers
    : MIN_NUMBER_WIDTH + 1;
  const numberedStall = {
    ...stall,
    width: Math.max(
      stall.width,
      MIN_NUMBER_WIDTH,
      text.length * DIGIT_WIDTH + 4,
    ),
    height: Math.max(stall.height, NUMBER_HEIGHT),
  };
  return pitch >= minPitch && grid.tryReserveBox(numberedStall)
    ? { ...numberedStall, form: 'numberedStall' }
    : { ...stall, form: 'stall' };
}

/** A stop's number stands in the roadway in front of its stall, or on the stall if that is too small. */
export function placeStop(
  stall: MapSymbol,
  stopNumber: number,
  { scene, grid }: LayoutContext,
): MapSymbol {
  const size = ICON_SIZES.major;
  const stop: MapSymbol = {
    ...stall,
    width: size,
    height: size,
    form: 'stop',
    text: String(stopNumber),
    isEmphasized: false,
  };
  const outward = getOutwardDirection(stall.marker, scene);
  if (stall.form === 'numberedStall') {
    stop.x -= (outward.x * (stall.width + size)) / 2;
    stop.y -= (outward.y * (stall.height + size)) / 2;
    grid.reserveBox(stop);
    return stop;
  }
  return (
    STOP_SETBACKS.map(setback => ({
      ...stop,
      x: stop.x + outward.x * setback,
      y: stop.y + outward.y * setback,
    })).find(candidate => grid.tryReserveBox(candidate)) ?? stop
  );
}

/** The unit vector on the screen from the street toward the booth's side. */
export function getOutwardDirection(
  { booth }: SceneMarker,
  { isTurned }: MapScene,
): Point {
  const sign = booth?.side === 'south' ? -1 : 1;
  return isTurned ? { x: sign, y: 0 } : { x: 0, y: -sign };
}

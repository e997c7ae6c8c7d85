import type { Point } from '../geo';
import { CollisionGrid } from './collisionGrid';
import {
  listEdgeLabels,
  placeAreaLabels,
  placeStreetLabels,
  placeSymbolLabel,
  type EdgeNames,
  type MapLabel,
} from './labelLayout';
import type { MapScene, SceneMarker } from './mapScene';
import {
  DETAIL_PITCHES,
  isEmphasized,
  isMajorMarker,
  placeIcon,
  placeStall,
  placeStop,
  type LayoutContext,
  type MapEmphasis,
  type MapSymbol,
} from './symbolLayout';

/** With this margin, the smallest symbol is a 48-pixel target. */
const HIT_MARGIN_PIXELS = 22;

/** What the plan shows at one scale, in pixels. It does not change as the camera pans. */
export interface MapLayout {
  scale: number;
  /** In painting order. */
  symbols: MapSymbol[];
  labels: MapLabel[];
}

/** Places symbols and labels in order of importance. What has no room shrinks to a dot or is left out. */
export function layOutMap(
  scene: MapScene,
  scale: number,
  edgeNames: EdgeNames,
  emphasis: MapEmphasis = {},
): MapLayout {
  const context: LayoutContext = {
    ...emphasis,
    scene,
    scale,
    grid: new CollisionGrid(),
  };
  const pitch = scene.stallPitch * scale;
  const places = scene.markers.filter(marker => marker.kind !== 'booth');
  const otherPlaces = places.filter(marker => !isEmphasized(marker, emphasis));

  function placeIcons(markers: SceneMarker[]): MapSymbol[] {
    return markers.map(marker => placeIcon(marker, context));
  }
  function placeLabels(symbols: MapSymbol[]): MapLabel[] {
    return symbols
      .filter(symbol => symbol.form !== 'dot')
      .flatMap(symbol => placeSymbolLabel(symbol, context));
  }
  function isAlwaysNamed({ marker }: MapSymbol): boolean {
    return marker.id === emphasis.selectedId || marker.kind === 'stage';
  }

  const emphasizedIcons = placeIcons(
    places.filter(marker => isEmphasized(marker, emphasis)),
  );
  const stalls = scene.markers
    .filter(marker => marker.kind === 'booth')
    .map(marker => placeStall(marker, context));
  const stops = (emphasis.stopBoothIds ?? []).flatMap((boothId, index) => {
    const stall = stalls.find(({ marker }) => marker.booth?.id === boothId);
    return stall ? [placeStop(stall, index + 1, context)] : [];
  });
  const majorIcons = placeIcons(otherPlaces.filter(isMajorMarker));
  const minorIcons = placeIcons(
    otherPlaces.filter(marker => !isMajorMarker(marker)),
  );
  const icons = [...emphasizedIcons, ...majorIcons, ...minorIcons];
  const edgeLabels = listEdgeLabels(edgeNames, context);
  [...stalls, ...edgeLabels].forEach(box => context.grid.reserveBox(box));

  const namedStalls = pitch >= DETAIL_PITCHES.organizations ? stalls : [];
  const namedIcons = icons.filter(
    ({ marker }) =>
      pitch >=
      DETAIL_PITCHES[marker.kind === 'ride' ? 'rideNames' : 'placeNames'],
  );
  const labels = [
    ...placeLabels([...icons, ...stalls].filter(isAlwaysNamed)),
    ...placeStreetLabels(context),
    ...placeAreaLabels(context),
    ...placeLabels(
      [...namedStalls, ...namedIcons].filter(symbol => !isAlwaysNamed(symbol)),
    ),
    ...edgeLabels,
  ];
  return {
    scale,
    labels,
    symbols: [
      ...stalls,
      ...minorIcons,
      ...majorIcons,
      ...stops,
      ...emphasizedIcons,
    ],
  };
}

/** The marker whose symbol is nearest to `point`, in the layout's pixels, if it is within a thumb's reach. */
export function findMarkerAt(
  layout: MapLayout,
  point: Point,
): SceneMarker | undefined {
  let nearest: SceneMarker | undefined;
  let nearestDistance = HIT_MARGIN_PIXELS;
  for (const { x, y, width, height, marker } of layout.symbols) {
    const distance = Math.hypot(
      Math.max(0, Math.abs(point.x - x) - width / 2),
      Math.max(0, Math.abs(point.y - y) - height / 2),
    );
    if (distance <= nearestDistance) {
      nearest = marker;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** Plain stalls and nothing else, for a backdrop that is shown at other scales. */
export function layOutStalls(scene: MapScene, scale: number): MapLayout {
  const context: LayoutContext = { scene, scale, grid: new CollisionGrid() };
  const symbols = scene.markers
    .filter(marker => marker.kind === 'booth')
    .map((marker): MapSymbol => ({
      ...placeStall(marker, context),
      form: 'stall',
    }));
  return { scale, symbols, labels: [] };
}

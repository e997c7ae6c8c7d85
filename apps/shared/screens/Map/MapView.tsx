import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Compass } from '../../components/FestivalPlan';
import { SPACING } from '../../constants';
import {
  buildMapScene,
  centerCamera,
  getCameraLimits,
  getDetailScale,
  getHighlightCamera,
  getMarkerCamera,
  getOverviewCamera,
  getStopsCamera,
  zoomCamera,
  type Box,
  type Camera,
  type Size,
} from '../../domain';
import {
  useContentIndex,
  useServices,
  useVisitorPosition,
  useWalkPlan,
} from '../../hooks';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { useDirectedCamera } from './useDirectedCamera';
import { MOVE_DURATION_MS } from './useMapCamera';
import { ZOOM_STEP } from './useMapGestures';
import type { MapSelection } from './useMapSelection';

interface MapViewProps {
  size: Size;
  /** The part of the screen between the header and the chips. */
  view: Box;
  selection: MapSelection;
  onTapMarker: (markerId: string | undefined) => void;
}

/** The plan with its camera, compass and buttons. */
export function MapView({
  size,
  view,
  selection,
  onTapMarker,
}: MapViewProps): ReactElement {
  const { highlight, markerId, focusCount } = selection;
  const index = useContentIndex();
  const { location } = useServices();
  const { fix } = useVisitorPosition();
  const { stops } = useWalkPlan();
  const isUpright = size.height > size.width;
  const scene = useMemo(
    () => buildMapScene(index, isUpright),
    [index, isUpright],
  );
  const limits = useMemo(() => getCameraLimits(scene, view), [scene, view]);
  const emphasis = useMemo(
    () => ({
      highlightedKind: highlight,
      selectedId: markerId,
      stopBoothIds: stops.map(stop => stop.booth.id),
    }),
    [highlight, markerId, stops],
  );

  function getFocusCamera(): Camera | undefined {
    const marker = scene.markers.find(({ id }) => id === markerId);
    if (marker) {
      return highlight && highlight !== 'ride'
        ? getHighlightCamera(marker, limits)
        : getMarkerCamera(scene, marker, limits);
    }
    return highlight === 'plan'
      ? getStopsCamera(scene, emphasis.stopBoothIds, limits)
      : undefined;
  }
  const mapCamera = useDirectedCamera(
    scene,
    limits,
    focusCount,
    getFocusCamera,
  );
  const { targetCamera, moveCamera } = mapCamera;

  function zoomBy(factor: number): void {
    moveCamera(
      zoomCamera(targetCamera.get(), factor, view, limits),
      MOVE_DURATION_MS,
    );
  }

  function showPosition(): void {
    if (fix) {
      const scale = Math.max(
        targetCamera.get().scale,
        getDetailScale(scene, 'boothNumbers'),
      );
      moveCamera(
        centerCamera(scene.toPoint(fix), scale, limits),
        MOVE_DURATION_MS,
      );
    } else {
      void location.retryTracking();
    }
  }

  return (
    <>
      <MapCanvas
        scene={scene}
        size={size}
        limits={limits}
        mapCamera={mapCamera}
        emphasis={emphasis}
        onTap={marker => onTapMarker(marker?.id)}
      />
      <View
        style={[
          styles.controls,
          {
            left: view.x - view.width / 2,
            top: view.y - view.height / 2,
            width: view.width,
            height: view.height,
          },
        ]}
      >
        <Compass northDegrees={scene.northDegrees} />
        <MapButtons
          availableHeight={view.height - SPACING.sm}
          onZoomIn={() => zoomBy(ZOOM_STEP)}
          onZoomOut={() => zoomBy(1 / ZOOM_STEP)}
          onShowAll={() =>
            moveCamera(getOverviewCamera(limits), MOVE_DURATION_MS)
          }
          onLocate={showPosition}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
});

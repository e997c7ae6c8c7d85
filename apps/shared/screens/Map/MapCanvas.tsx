import { useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FestivalPlan } from '../../components/FestivalPlan';
import { MAP_STRINGS } from '../../constants';
import {
  findMarkerAt,
  getOverviewCamera,
  layOutMap,
  layOutStalls,
  scalePoint,
  type Camera,
  type CameraLimits,
  type MapEmphasis,
  type MapLayout,
  type MapScene,
  type Point,
  type SceneMarker,
  type Size,
} from '../../domain';
import { useVisitorPosition } from '../../hooks';
import { PositionDot } from './PositionDot';
import type { MapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';
import { useWheelZoom } from './useWheelZoom';

/** Android draws an Svg into a bitmap of its size, so the drawing extends only this far past the screen. */
const OVERSCAN = 120;

/** A browser then rasterizes the view once, at the scale at which it is mounted, and only moves it. */
const OWN_LAYER_STYLE = Platform.select({
  web: { willChange: 'transform' } as ViewStyle,
});

interface MapCanvasProps {
  scene: MapScene;
  size: Size;
  limits: CameraLimits;
  mapCamera: MapCamera;
  emphasis: MapEmphasis;
  onTap: (marker: SceneMarker | undefined) => void;
}

interface PlanLayerProps {
  scene: MapScene;
  size: Size;
  layout: MapLayout;
  camera: Camera;
  overscan: number;
}

/** The plan as `camera` sees it, transformed back into scene coordinates. */
function PlanLayer({
  scene,
  size,
  layout,
  camera,
  overscan,
}: PlanLayerProps): ReactElement {
  const offsetX = camera.x + overscan;
  const offsetY = camera.y + overscan;
  const layerSize = {
    width: size.width + 2 * overscan,
    height: size.height + 2 * overscan,
  };
  const transform = [
    { scale: 1 / camera.scale },
    { translateX: -offsetX },
    { translateY: -offsetY },
  ];
  return (
    <View style={[styles.layer, layerSize, { transform }]}>
      <FestivalPlan
        scene={scene}
        layout={layout}
        offsetX={offsetX}
        offsetY={offsetY}
        {...layerSize}
      />
    </View>
  );
}

/**
 * A gesture only transforms two finished drawings: a coarse one of the whole plan, and over it
 * a sharp one of the screen, which is redrawn when the camera settles.
 */
export function MapCanvas({
  scene,
  size,
  limits,
  mapCamera,
  emphasis,
  onTap,
}: MapCanvasProps): ReactElement {
  const { camera, settledCamera } = mapCamera;
  const { fix } = useVisitorPosition();
  const viewRef = useRef<View>(null);
  const overviewLayout = useMemo(
    () => layOutStalls(scene, limits.minScale),
    [scene, limits.minScale],
  );
  const layout = useMemo(
    () => layOutMap(scene, settledCamera.scale, MAP_STRINGS.edges, emphasis),
    [scene, settledCamera.scale, emphasis],
  );

  function handleTap(scenePoint: Point): void {
    onTap(findMarkerAt(layout, scalePoint(scenePoint, layout.scale)));
  }
  const gesture = useMapGestures(mapCamera, limits, handleTap);
  useWheelZoom(viewRef, mapCamera, limits);

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View
      ref={viewRef}
      testID="map-canvas"
      accessible
      role="img"
      aria-label={MAP_STRINGS.planLabel}
      style={StyleSheet.absoluteFill}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View testID="map-scene" style={[styles.scene, cameraStyle]}>
            <PlanLayer
              scene={scene}
              size={size}
              layout={overviewLayout}
              camera={getOverviewCamera(limits)}
              overscan={0}
            />
            <PlanLayer
              key={settledCamera.scale}
              scene={scene}
              size={size}
              layout={layout}
              camera={settledCamera}
              overscan={OVERSCAN}
            />
          </Animated.View>
          {fix && <PositionDot {...scene.toPoint(fix)} camera={camera} />}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  scene: {
    flex: 1,
    transformOrigin: 'left top',
    pointerEvents: 'none',
    ...OWN_LAYER_STYLE,
  },
  layer: {
    position: 'absolute',
    transformOrigin: 'left top',
    ...OWN_LAYER_STYLE,
  },
});

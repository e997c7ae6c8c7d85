import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { RADIUS } from '../../constants';
import type { Camera, Point } from '../../domain';
import { useAppTheme } from '../../hooks';

const HALO_SIZE = 44;

interface PositionDotProps extends Point {
  camera: SharedValue<Camera>;
}

/** Outside the drawing, so that a new fix does not redraw the plan. */
export function PositionDot({ x, y, camera }: PositionDotProps): ReactElement {
  const theme = useAppTheme();
  const { icon } = theme.tints.blue;
  const positionStyle = useAnimatedStyle(() => {
    const current = camera.get();
    return {
      transform: [
        { translateX: x * current.scale + current.x },
        { translateY: y * current.scale + current.y },
      ],
    };
  });
  return (
    <Animated.View testID="map-position" style={[styles.marker, positionStyle]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.halo,
          { backgroundColor: icon },
        ]}
      />
      <View
        style={[
          styles.dot,
          { backgroundColor: icon, borderColor: theme.onFill },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -HALO_SIZE / 2,
    top: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: { borderRadius: RADIUS.pill, opacity: 0.22 },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: RADIUS.pill },
});

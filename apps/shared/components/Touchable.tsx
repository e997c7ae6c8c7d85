import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZES } from '../constants';
import { useAppTheme } from '../hooks';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` suits list rows, and `fade` everything else. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** A thumb-sized button that shows when it is pressed. */
export function Touchable({
  feedback = 'fade',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const theme = useAppTheme();
  const pressedStyle =
    feedback === 'fade' ? styles.faded : { backgroundColor: theme.pressed };
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.faded,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  faded: { opacity: 0.55 },
});

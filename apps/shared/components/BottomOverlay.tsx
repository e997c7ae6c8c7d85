import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants';
import { useBottomInset } from '../hooks';

interface BottomOverlayProps {
  children: ReactNode;
}

/** Floats its children over a screen, just above the tab bar. */
export function BottomOverlay({ children }: BottomOverlayProps): ReactElement {
  const bottom = useBottomInset();
  return <View style={[styles.overlay, { bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    pointerEvents: 'box-none',
  },
});

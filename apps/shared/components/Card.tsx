import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants';
import { useAppTheme } from '../hooks';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const theme = useAppTheme();
  const colors = {
    backgroundColor: theme.glassOpaque,
    borderColor: theme.glassBorder,
    boxShadow: theme.shadow,
  };
  return <View {...viewProps} style={[styles.card, colors, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants';
import { useAppTheme } from '../hooks';

export function Separator(): ReactElement {
  const theme = useAppTheme();
  return <View style={[styles.line, { backgroundColor: theme.border }]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.gutter },
});

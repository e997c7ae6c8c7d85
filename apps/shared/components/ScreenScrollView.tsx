import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../constants';
import { useBottomInset } from '../hooks';

/** A screen's scrolling body, with gutters and room for the tab bar. */
export function ScreenScrollView(props: ScrollViewProps): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
});

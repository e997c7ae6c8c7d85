import type { ComponentProps, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants';

interface ChipRowProps extends ComponentProps<typeof ScrollView> {
  ref?: Ref<ScrollView>;
}

export function ChipRow(props: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});

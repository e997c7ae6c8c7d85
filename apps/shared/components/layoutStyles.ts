import { StyleSheet } from 'react-native';
import { SPACING } from '../constants';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  gutters: { paddingHorizontal: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  /** Items side by side that move to the next line, not off the screen, when text is large. */
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  /** Like `wrap`, with the last item at the far end. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  struckThrough: { textDecorationLine: 'line-through' },
});

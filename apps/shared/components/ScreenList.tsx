import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useBottomInset } from '../hooks';
import { ListCell } from './ListCell';

interface ScreenListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
}

/** By default FlashList follows the first visible row to wherever a new sort puts it. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** FlashList's default on a phone. In a browser it would draw twice as far. */
const DRAW_DISTANCE = 250;

/** A screen's recycling list, with room for the tab bar. */
export function ScreenList<Row>(props: ScreenListProps<Row>): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { isEqualJson, type Box } from '../../domain';

/** A view's box and its `onLayout` handler. The empty layout of a hidden tab is ignored. */
export function useMeasuredBox(): [
  Box | null,
  (event: LayoutChangeEvent) => void,
] {
  const [box, setBox] = useState<Box | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { x, y, width, height } = event.nativeEvent.layout;
    const measured = { x: x + width / 2, y: y + height / 2, width, height };
    if (width > 0) {
      setBox(current => (isEqualJson(current, measured) ? current : measured));
    }
  }
  return [box, handleLayout];
}

import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A browser reports a layout late, and FlashList throws if that row has left the list meanwhile.
 * So a layout goes to the cell's current handler, or to none once the cell is unmounted.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  // The id lets a browser find the cells and keep them in reading order.
  return (
    <View
      testID="list-cell"
      {...viewProps}
      onLayout={event => onLayoutRef.current?.(event)}
    />
  );
}

import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';
import {
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
  type MapLabel,
} from '../../domain';
import { useAppTheme } from '../../hooks/useAppTheme';

/** From the middle of a line of text to its baseline, as a share of the font size. */
export const BASELINE_RATIO = 0.36;

const ANCHOR_OFFSETS = { start: -0.5, middle: 0, end: 0.5 };

export function PlanLabel({
  x,
  y,
  width,
  height,
  role,
  lines,
  isVertical,
  anchor,
}: MapLabel): ReactElement {
  const theme = useAppTheme();
  const textX = (isVertical ? height : width) * ANCHOR_OFFSETS[anchor];
  const firstBaseline =
    LABEL_FONT_SIZE * BASELINE_RATIO -
    ((lines.length - 1) * LABEL_LINE_HEIGHT) / 2;
  const text = lines.map((line, index) => (
    <Text
      key={index}
      x={textX}
      y={firstBaseline + index * LABEL_LINE_HEIGHT}
      textAnchor={anchor}
      letterSpacing={role === 'edge' ? 1.5 : 0}
    >
      {line}
    </Text>
  ));
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${isVertical ? -90 : 0})`}
      fill={role === 'place' ? theme.text : theme.plan.label}
    >
      {text}
    </G>
  );
}

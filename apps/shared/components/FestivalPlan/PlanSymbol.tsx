import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { FEATURE_STYLES } from '../../constants';
import { LABEL_FONT_SIZE, type MapSymbol } from '../../domain';
import { useAppTheme } from '../../hooks/useAppTheme';
import { BASELINE_RATIO } from './PlanLabel';

const GLYPH_RATIO = 0.56;
const HALO_WIDTH = 7;
const HALO_OPACITY = 0.28;
const STOP_FONT_SIZE = 13;

/** A round marker: an icon, a dot, or the number of a stop. */
export function RoundSymbol({
  x,
  y,
  width,
  form,
  text,
  marker,
  isEmphasized,
}: MapSymbol): ReactElement {
  const theme = useAppTheme();
  const { icon, tint } = FEATURE_STYLES[marker.symbol];
  const colors = theme.tints[form === 'stop' ? 'blue' : tint];
  if (form === 'dot') {
    return <Circle cx={x} cy={y} r={width / 2} fill={colors.icon} />;
  }

  const [glyphWidth, glyphHeight, , , glyphPath] = icon.icon;
  const glyphScale = (width * GLYPH_RATIO) / Math.max(glyphWidth, glyphHeight);
  return (
    <G
      transform={`translate(${x} ${y})`}
      testID={form === 'stop' ? 'map-stop' : `map-marker-${marker.id}`}
    >
      {isEmphasized && (
        <Circle
          testID={`map-highlight-${marker.kind}`}
          r={width / 2 + HALO_WIDTH}
          fill={colors.icon}
          fillOpacity={HALO_OPACITY}
        />
      )}
      <Circle
        r={width / 2}
        fill={colors.fill}
        stroke={theme.onFill}
        strokeWidth={isEmphasized ? 2.5 : 1.5}
      />
      {form === 'stop' ? (
        <Text
          y={STOP_FONT_SIZE * BASELINE_RATIO}
          fontSize={STOP_FONT_SIZE}
          textAnchor="middle"
          fill={theme.onFill}
        >
          {text}
        </Text>
      ) : (
        <Path
          d={String(glyphPath)}
          fill={theme.onFill}
          transform={`scale(${glyphScale}) translate(${-glyphWidth / 2} ${-glyphHeight / 2})`}
        />
      )}
    </G>
  );
}

/** What a stall shows beyond its plain rectangle: its number, and that it is selected. */
export function StallDetail({
  x,
  y,
  width,
  height,
  form,
  text,
  isEmphasized,
}: MapSymbol): ReactElement {
  const theme = useAppTheme();
  const { blue } = theme.tints;
  return (
    <>
      {isEmphasized && (
        <Rect
          testID="map-highlight-booth"
          x={x - width / 2}
          y={y - height / 2}
          width={width}
          height={height}
          rx={2}
          fill={blue.fill}
          stroke={blue.icon}
          strokeOpacity={HALO_OPACITY}
          strokeWidth={HALO_WIDTH}
        />
      )}
      {form === 'numberedStall' && (
        <Text
          x={x}
          y={y + LABEL_FONT_SIZE * BASELINE_RATIO}
          textAnchor="middle"
          fill={isEmphasized ? theme.onFill : theme.text}
        >
          {text}
        </Text>
      )}
    </>
  );
}

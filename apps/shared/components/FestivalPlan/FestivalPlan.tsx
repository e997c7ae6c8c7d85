import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import {
  doBoxesOverlap,
  LABEL_FONT_SIZE,
  type MapLayout,
  type MapScene,
  type MapSymbol,
  type Size,
} from '../../domain';
import { useAppTheme } from '../../hooks/useAppTheme';
import { PLAN_FONT } from './planFont';
import { PlanGround } from './PlanGround';
import { PlanLabel } from './PlanLabel';
import { RoundSymbol, StallDetail } from './PlanSymbol';
import { formatPolyline, formatRectangle } from './svgPaths';

const ROUTE_DASHES = [0.1, 7];

interface FestivalPlanProps extends Size {
  scene: MapScene;
  layout: MapLayout;
  /** Where the scene's origin is drawn. */
  offsetX: number;
  offsetY: number;
}

function isStall({ form }: MapSymbol): boolean {
  return form === 'stall' || form === 'numberedStall';
}

/** A still drawing of the plan, for the guide, the desk and print. What lies outside it is not drawn. */
export const FestivalPlan = memo(function FestivalPlan({
  scene,
  layout,
  offsetX,
  offsetY,
  width,
  height,
}: FestivalPlanProps): ReactElement {
  const theme = useAppTheme();
  const visibleBox = {
    x: width / 2 - offsetX,
    y: height / 2 - offsetY,
    width,
    height,
  };
  const symbols = layout.symbols.filter(symbol =>
    doBoxesOverlap(symbol, visibleBox),
  );
  const stalls = symbols.filter(isStall);
  const stops = layout.symbols.filter(symbol => symbol.form === 'stop');

  return (
    <Svg width={width} height={height} viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={theme.plan.ground} />
      <G
        transform={`translate(${offsetX} ${offsetY})`}
        {...PLAN_FONT}
        fontSize={LABEL_FONT_SIZE}
      >
        <G transform={`scale(${layout.scale})`}>
          <PlanGround shapes={scene.shapes} />
        </G>
        {stalls.length > 0 && (
          <Path
            d={stalls.map(formatRectangle).join('')}
            fill={theme.plan.stall}
            stroke={theme.plan.stallOutline}
            strokeWidth={Math.min(1, layout.scale / 2)}
            strokeLinejoin="round"
          />
        )}
        {stalls
          .filter(stall => stall.form === 'numberedStall' || stall.isEmphasized)
          .map(stall => (
            <StallDetail key={stall.marker.id} {...stall} />
          ))}
        {stops.length > 1 && (
          <Path
            d={formatPolyline(stops)}
            fill="none"
            stroke={theme.tints.blue.icon}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeDasharray={ROUTE_DASHES}
          />
        )}
        {symbols
          .filter(symbol => !isStall(symbol))
          .map(symbol => (
            <RoundSymbol key={symbol.marker.id} {...symbol} />
          ))}
        {layout.labels.map(
          (label, index) =>
            doBoxesOverlap(label, visibleBox) && (
              <PlanLabel key={index} {...label} />
            ),
        )}
      </G>
    </Svg>
  );
});

import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { getBoundingBox, type MapScene, type Point } from '../../domain';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatCircle, formatPolygon, formatPolyline } from './svgPaths';

// All lengths are in meters.
const CORNER_RADIUS = 1.5;
const TREE_SPACING = 13;
const TREE_RADII = [3.4, 2.4, 3, 2.2];
const TREE_INSET_RATIO = 0.13;
const CROSSWALK_STRIPES = [1.1, 0.9];

interface PlanGroundProps {
  shapes: MapScene['shapes'];
}

/** A row of trees just inside the polygon's edge. */
function formatTrees(corners: Point[]): string {
  const center = getBoundingBox(corners);
  const positions = corners.flatMap((start, index) => {
    const end = corners[(index + 1) % corners.length] ?? start;
    const treeCount = Math.round(
      Math.hypot(end.x - start.x, end.y - start.y) / TREE_SPACING,
    );
    return Array.from({ length: treeCount }, (_value, step) =>
      interpolatePoint(
        interpolatePoint(start, end, step / treeCount),
        center,
        TREE_INSET_RATIO,
      ),
    );
  });
  return positions
    .map((point, index) =>
      formatCircle(point, TREE_RADII[index % TREE_RADII.length] ?? 0),
    )
    .join('');
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

function GroundShape({
  kind,
  points,
}: MapScene['shapes'][number]): ReactElement {
  const colors = useAppTheme().plan;
  if (kind === 'crosswalk') {
    const { x, y, width, height } = getBoundingBox(points);
    const half =
      width > height ? { x: width / 2, y: 0 } : { x: 0, y: height / 2 };
    const centerLine = formatPolyline([
      { x: x - half.x, y: y - half.y },
      { x: x + half.x, y: y + half.y },
    ]);
    return (
      <Path
        d={centerLine}
        stroke={colors.crosswalk}
        strokeWidth={Math.min(width, height)}
        strokeDasharray={CROSSWALK_STRIPES}
        strokeDashoffset={-0.45}
      />
    );
  }
  if (kind === 'roadway' || kind === 'sidewalk' || kind === 'block') {
    return <Path d={formatPolygon(points)} fill={colors[kind]} />;
  }
  return (
    <>
      <Path
        d={formatPolygon(points)}
        fill={colors[kind]}
        stroke={colors[kind]}
        strokeWidth={2 * CORNER_RADIUS}
        strokeLinejoin="round"
      />
      {kind === 'lawn' && <Path d={formatTrees(points)} fill={colors.tree} />}
    </>
  );
}

/** The streets, blocks and areas, in scene coordinates. */
export const PlanGround = memo(function PlanGround({
  shapes,
}: PlanGroundProps): ReactElement[] {
  return shapes.map((shape, index) => <GroundShape key={index} {...shape} />);
});

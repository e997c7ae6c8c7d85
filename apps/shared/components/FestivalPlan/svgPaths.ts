import type { Box, Point } from '../../domain';

export function formatPolyline(points: readonly Point[]): string {
  return points
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`,
    )
    .join('');
}

export function formatPolygon(points: readonly Point[]): string {
  return `${formatPolyline(points)}Z`;
}

export function formatRectangle({ x, y, width, height }: Box): string {
  return `${formatPolyline([{ x: x - width / 2, y: y - height / 2 }])}h${width.toFixed(2)}v${height.toFixed(2)}h${(-width).toFixed(2)}Z`;
}

export function formatCircle({ x, y }: Point, radius: number): string {
  const halfArc = `a${radius} ${radius} 0 1 0`;
  return `${formatPolyline([{ x: x - radius, y }])}${halfArc} ${2 * radius} 0${halfArc} ${-2 * radius} 0`;
}

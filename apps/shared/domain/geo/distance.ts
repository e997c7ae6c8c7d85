import type { LatLng } from '../content';
import { formatInteger } from '../money';

export const EARTH_RADIUS_METERS = 6_371_000;
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance. */
export function getDistanceMeters(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + latCosines * lngSine ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Feet rounded to 10 below 1,000 ft, then miles to one decimal. */
export function formatDistance(meters: number): string {
  const feet = meters / METERS_PER_FOOT;
  return feet < 1000
    ? `${formatInteger(Math.round(feet / 10) * 10)} ft`
    : `${(meters / METERS_PER_MILE).toFixed(1)} mi`;
}

export interface WithDistance<Point> {
  point: Point;
  meters: number;
}

/** Nearest first. Points at equal distances keep their order. */
export function sortByDistance<Point extends LatLng>(
  points: readonly Point[],
  origin: LatLng,
): WithDistance<Point>[] {
  return points
    .map(point => ({ point, meters: getDistanceMeters(origin, point) }))
    .sort((left, right) => left.meters - right.meters);
}

import type { Bounds, LatLng } from '../content';
import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from './distance';

const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export interface Point {
  x: number;
  y: number;
}

/** A flat coordinate system in meters. With an angle of 0, x points east and y north. */
export interface LocalFrame {
  /** Radians from east to the x axis, counterclockwise. */
  angle: number;
  toPoint(latLng: LatLng): Point;
  toLatLng(point: Point): LatLng;
}

/** Six decimals resolve about 10 cm. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function createLocalFrame(origin: LatLng, angle = 0): LocalFrame {
  const metersPerLngDegree =
    METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    angle,
    toPoint({ lat, lng }) {
      const east = (lng - origin.lng) * metersPerLngDegree;
      const north = (lat - origin.lat) * METERS_PER_DEGREE;
      return {
        x: east * cosine + north * sine,
        y: north * cosine - east * sine,
      };
    },
    toLatLng: ({ x, y }) => ({
      lat: roundDegrees(
        origin.lat + (x * sine + y * cosine) / METERS_PER_DEGREE,
      ),
      lng: roundDegrees(
        origin.lng + (x * cosine - y * sine) / metersPerLngDegree,
      ),
    }),
  };
}

/** A frame whose x axis runs from `westEnd` to `eastEnd`. Positive y is the north side. */
export function createStreetFrame(
  westEnd: LatLng,
  eastEnd: LatLng,
): LocalFrame {
  const { x, y } = createLocalFrame(westEnd).toPoint(eastEnd);
  return createLocalFrame(westEnd, Math.atan2(y, x));
}

/** The box around `points`, which must not be empty, widened by `marginMeters`. */
export function getBounds(points: readonly LatLng[], marginMeters = 0): Bounds {
  const southWest = { lat: Infinity, lng: Infinity };
  const northEast = { lat: -Infinity, lng: -Infinity };
  for (const { lat, lng } of points) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  const min = createLocalFrame(southWest).toLatLng({
    x: -marginMeters,
    y: -marginMeters,
  });
  const max = createLocalFrame(northEast).toLatLng({
    x: marginMeters,
    y: marginMeters,
  });
  return { north: max.lat, south: min.lat, east: max.lng, west: min.lng };
}

export function getBoundsCenter({ north, south, east, west }: Bounds): LatLng {
  return {
    lat: roundDegrees((north + south) / 2),
    lng: roundDegrees((east + west) / 2),
  };
}

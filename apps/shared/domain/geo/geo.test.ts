import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createLocalFrame,
  formatDistance,
  getDistanceMeters,
  METERS_PER_FOOT,
} from '.';

test.each([
  [4, '0 ft'],
  [124, '120 ft'],
  [997, '1,000 ft'],
  [1000, '0.2 mi'],
  [7920, '1.5 mi'],
])('formats %d ft as %s', (feet, expected) => {
  expect(formatDistance(feet * METERS_PER_FOOT)).toBe(expected);
});

test('measures 0.001° of latitude as 360 ft', () => {
  expect(
    formatDistance(
      getDistanceMeters({ lat: 38, lng: -87 }, { lat: 38.001, lng: -87 }),
    ),
  ).toBe('360 ft');
});

test('a local frame preserves distance at any angle', () => {
  const origin = { lat: 38, lng: -87 };
  const meters = fc.integer({ min: -800, max: 800 });
  fc.assert(
    fc.property(
      meters,
      meters,
      fc.integer({ min: -3, max: 3 }),
      (x, y, angle) => {
        const latLng = createLocalFrame(origin, angle).toLatLng({ x, y });
        expect(getDistanceMeters(origin, latLng)).toBeCloseTo(
          Math.hypot(x, y),
          0,
        );
      },
    ),
  );
});

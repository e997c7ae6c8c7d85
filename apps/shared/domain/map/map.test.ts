import shippedBundle from '@boothwalk/festival/bundle.json';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildMapScene,
  centerCamera,
  doBoxesOverlap,
  findMarkerAt,
  findMarkers,
  getCameraLimits,
  getDetailScale,
  layOutMap,
  listMapMarkers,
  panCamera,
  scalePoint,
  toScenePoint,
  zoomCamera,
} from '.';
import { createTestBundle } from '../../test/createTestBundle';
import { buildContentIndex, parseBundle } from '../content';

const EDGES = { west: 'West', east: 'East', north: 'North', south: 'South' };
const index = buildContentIndex(parseBundle(shippedBundle));
const scene = buildMapScene(index, true);
const limits = getCameraLimits(scene, {
  x: 195,
  y: 400,
  width: 390,
  height: 620,
});

function getScreenDirection(mapScene, offset) {
  const { lat, lng } = index.bundle.festivalCenter;
  const from = mapScene.toPoint({ lat, lng });
  const to = mapScene.toPoint({
    lat: lat + (offset.lat ?? 0),
    lng: lng + (offset.lng ?? 0),
  });
  if (Math.abs(to.x - from.x) > Math.abs(to.y - from.y)) {
    return to.x > from.x ? 'right' : 'left';
  }
  return to.y > from.y ? 'down' : 'up';
}

test.each([
  [true, 'up', 'right'],
  [false, 'left', 'up'],
])(
  'with isScreenUpright %s, west is %s and north is %s',
  (isUpright, west, north) => {
    const mapScene = buildMapScene(index, isUpright);
    expect([
      getScreenDirection(mapScene, { lng: -0.001 }),
      getScreenDirection(mapScene, { lat: 0.001 }),
    ]).toEqual([west, north]);
  },
);

test('gives a marker to a booth that has no feature', () => {
  const markers = listMapMarkers(
    buildContentIndex(createTestBundle({ mapFeatures: [] })),
  );
  expect(markers.map(marker => marker.booth.number)).toEqual(['7', '2', '5']);
});

test('zooming keeps the plan still under the fingers', () => {
  const camera = centerCamera(scene.extent, 3, limits);
  const focalPoint = { x: 120, y: 250 };
  const after = toScenePoint(
    zoomCamera(camera, 1.7, focalPoint, limits),
    focalPoint,
  );
  const before = toScenePoint(camera, focalPoint);
  expect(after).toEqual({
    x: expect.closeTo(before.x),
    y: expect.closeTo(before.y),
  });
});

test('no pan moves the plan out of view', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer(), (x, y) => {
      const center = toScenePoint(
        panCamera(centerCamera(scene.extent, 3, limits), { x, y }, limits),
        limits.view,
      );
      return doBoxesOverlap({ ...center, width: 1, height: 1 }, scene.extent);
    }),
  );
});

test('icons, numbers and labels never overlap', () => {
  fc.assert(
    fc.property(
      fc.double({ min: limits.minScale, max: limits.maxScale, noNaN: true }),
      fc.boolean(),
      (scale, isUpright) => {
        const { symbols, labels } = layOutMap(
          buildMapScene(index, isUpright),
          scale,
          EDGES,
        );
        const boxes = [
          ...labels,
          ...symbols.filter(
            ({ form }) => form === 'icon' || form === 'numberedStall',
          ),
        ];
        return boxes.every((box, boxIndex) =>
          boxes.slice(boxIndex + 1).every(other => !doBoxesOverlap(box, other)),
        );
      },
    ),
    { numRuns: 30 },
  );
});

test('every restroom and first-aid post has its icon when zoomed out', () => {
  const { symbols } = layOutMap(scene, limits.minScale, EDGES);
  const forms = symbols
    .filter(({ marker }) => ['restroom', 'firstAid'].includes(marker.kind))
    .map(symbol => symbol.form);
  expect(forms).toEqual(Array(11).fill('icon'));
});

test('every booth has its number when closer', () => {
  const { symbols } = layOutMap(
    scene,
    getDetailScale(scene, 'boothNumbers'),
    EDGES,
  );
  expect(
    symbols.filter(symbol => symbol.form === 'numberedStall'),
  ).toHaveLength(135);
});

test('a tap on any marker finds it', () => {
  const layout = layOutMap(scene, 4, EDGES);
  expect(
    scene.markers.map(marker => findMarkerAt(layout, scalePoint(marker, 4)).id),
  ).toEqual(scene.markers.map(({ id }) => id));
});

test.each([
  ['#4', ['Riverside Garden Club']],
  ['rowing', ['Millrace Rowing Club']],
  ['atm', ['Credit Union ATM', 'Depot ATM']],
  ['999', []],
])('finds markers by "%s"', (query, expected) =>
  expect(findMarkers(scene.markers, query).map(marker => marker.label)).toEqual(
    expected,
  ),
);

test('neighboring stops do not cover each other from afar', () => {
  const stopBoothIds = index.bundle.booths.slice(0, 6).map(booth => booth.id);
  const stops = layOutMap(scene, 1, EDGES, { stopBoothIds }).symbols.filter(
    ({ form }) => form === 'stop',
  );
  const coveredStops = stops.filter(stop =>
    stops.some(other => other !== stop && doBoxesOverlap(stop, other)),
  );
  expect([stops.length, coveredStops.length]).toEqual([6, 0]);
});

import { expect, test } from '@jest/globals';

import { getCameraForBounds, projectPoint } from '../map-camera.ts';

const LAYOUT = { width: 360, height: 640, padding: { top: 80, right: 0, bottom: 300, left: 0 } };

test.each([
  ['a tall area', { west: 37.6, south: 55.7, east: 37.61, north: 55.8 }],
  ['Moscow to Vladivostok', { west: 37.6, south: 43.1, east: 131.9, north: 56.9 }],
])('%s fills the uncovered part of the map', (_name, bounds) => {
  const { center, zoom } = getCameraForBounds(bounds, LAYOUT);
  const northWest = projectPoint({ lat: bounds.north, lng: bounds.west }, zoom);
  const southEast = projectPoint({ lat: bounds.south, lng: bounds.east }, zoom);
  const margins = [
    (360 - (southEast.x - northWest.x)) / 2,
    (260 - (southEast.y - northWest.y)) / 2,
  ];
  expect(Math.min(...margins)).toBeCloseTo(32);
  expect(projectPoint(center, zoom).y).toBeCloseTo((northWest.y + southEast.y) / 2);
});

test('a single point, or a map without a size, gives a finite zoom', () => {
  const bounds = { west: 1, south: 47, east: 1, north: 47 };
  expect(getCameraForBounds(bounds, LAYOUT).zoom).toBe(18);
  expect(
    getCameraForBounds({ ...bounds, east: 2 }, { ...LAYOUT, width: 0, height: 0 }).zoom,
  ).toBeGreaterThan(0);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getBoundingBoxAround, isPointInBoundingBox } from '../bounding-box.ts';
import { getBearingDeg, getDistanceM, getTurnAngleDeg, movePoint, toCoordinate } from '../point.ts';
import {
  getPositionAtOffset,
  measurePolyline,
  projectOntoPolyline,
  slicePolyline,
} from '../polyline.ts';

const numberBetween = (min, max) => fc.double({ min, max, noNaN: true });
const pointArbitrary = fc.record({ lat: numberBetween(-70, 70), lng: numberBetween(-170, 170) });

const start = { lat: 55.75, lng: 37.6 };
const corner = movePoint(start, 0, 1000);
const line = measurePolyline([start, corner, movePoint(corner, 90, 500)].map(toCoordinate));

test('measures the distance from Paris to Moscow', () => {
  const distanceM = getDistanceM({ lat: 48.8566, lng: 2.3522 }, { lat: 55.7558, lng: 37.6173 });
  expect(Math.round(distanceM / 1000)).toBe(2486);
});

test('movePoint is the inverse of getDistanceM and getBearingDeg, and stays in the box around it', () => {
  fc.assert(
    fc.property(
      pointArbitrary,
      numberBetween(0, 360),
      numberBetween(1, 50_000),
      (origin, bearingDeg, distanceM) => {
        const moved = movePoint(origin, bearingDeg, distanceM);
        expect(getDistanceM(origin, moved)).toBeCloseTo(distanceM, 3);
        expect(getTurnAngleDeg(bearingDeg, getBearingDeg(origin, moved))).toBeCloseTo(0, 3);
        expect(isPointInBoundingBox(moved, getBoundingBoxAround(origin, distanceM + 0.01))).toBe(
          true,
        );
      },
    ),
    { seed: 1 },
  );
});

test('projects a point beside the polyline onto its offset', () => {
  const projection = projectOntoPolyline(line, movePoint(movePoint(corner, 90, 200), 0, 30));
  expect(projection.segmentIndex).toBe(1);
  expect(projection.offsetM).toBeCloseTo(1200, 0);
  expect(projection.distanceM).toBeCloseTo(30, 0);
  expect(projection.bearingDeg).toBeCloseTo(90, 0);
});

test('limits a projection to the segments of an offset range', () => {
  expect(projectOntoPolyline(line, movePoint(corner, 90, 200), 0, 500).offsetM).toBeCloseTo(
    1000,
    0,
  );
});

test('clamps an offset that is out of range', () => {
  expect(getPositionAtOffset(line, -5).point).toEqual(start);
  expect(getPositionAtOffset(line, 9000).offsetM).toBeCloseTo(1500);
});

test('slices a polyline between two offsets', () => {
  const slice = slicePolyline(line, 900, 1100);
  expect(slice).toHaveLength(3);
  expect(measurePolyline(slice).lengthM).toBeCloseTo(200, 1);
});

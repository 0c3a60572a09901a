import { expect, test } from '@jest/globals';
import { getDistanceM, measurePolyline, movePoint, toCoordinate } from '@virage/geo';

import { getFollowingCamera, interpolateCamera } from '../camera/following-camera.ts';

const START = { lat: 48, lng: 2 };
const CORNER = movePoint(START, 0, 100);
const line = measurePolyline([START, CORNER, movePoint(CORNER, 90, 100)].map(toCoordinate));
const CAMERA = { center: START, zoom: 17, headingDeg: 350, pitchDeg: 40 };

test('the predicted position follows the route around a corner', () => {
  const vehicle = { ...movePoint(START, 0, 96), headingDeg: 0, speedKmh: 36 };
  const { center } = getFollowingCamera(vehicle, { line, offsetM: 96, distanceToStepM: 4 });
  expect(getDistanceM(center, movePoint(CORNER, 90, 6))).toBeLessThan(0.1);
});

test('a car off the route is not drawn on it', () => {
  const vehicle = { ...movePoint(CORNER, 0, 50), headingDeg: 0, speedKmh: 36 };
  const { center } = getFollowingCamera(vehicle, { line, offsetM: 100, distanceToStepM: 100 });
  expect(getDistanceM(center, movePoint(CORNER, 0, 60))).toBeLessThan(0.1);
});

test('a standing car keeps its position and heading', () => {
  const camera = getFollowingCamera(
    { ...START, headingDeg: 12, speedKmh: 0 },
    { line, offsetM: 0, distanceToStepM: 100 },
  );
  expect(camera).toMatchObject({ center: START, headingDeg: 12 });
});

test('zooms out with speed, and in again before a manoeuvre', () => {
  const getZoom = (speedKmh, distanceToStepM) =>
    getFollowingCamera({ ...START, speedKmh }, { line, offsetM: 0, distanceToStepM }).zoom;
  expect(getZoom(30, 5000)).toBeGreaterThan(getZoom(70, 5000));
  expect(getZoom(70, 5000)).toBeGreaterThan(getZoom(110, 5000));
  expect(getZoom(110, 300)).toBeGreaterThan(getZoom(110, 5000));
});

test('turns through north the short way, and limits the change of zoom', () => {
  const camera = interpolateCamera(CAMERA, { ...CAMERA, headingDeg: 30, zoom: 15 }, 0.5);
  expect(camera).toMatchObject({ headingDeg: 10, zoom: 16.875 });
});

test('jumps to a distant position', () => {
  const target = { ...CAMERA, center: movePoint(START, 0, 5000) };
  expect(interpolateCamera(CAMERA, target, 0.1)).toBe(target);
});

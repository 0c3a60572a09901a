import { expect, test } from '@jest/globals';
import { getDistanceM, movePoint } from '@virage/geo';
import { TOUCH_TARGET } from '@virage/theme';

import { projectPoint } from '../../../lib/map-camera.ts';
import { clusterPins, getExpansionCamera, UNCLUSTERED_ZOOM } from '../pin-clusters.ts';

const CENTER = { lat: 48.11, lng: -1.68 };
const LAYOUT = { width: 360, height: 640, padding: { top: 24, right: 0, bottom: 330, left: 0 } };
const COINCIDENT_PLACES = Array.from({ length: 5 }, () => ({ ...CENTER }));
/** Dense at the centre, and sparse a kilometre from it. */
const PLACES = [
  ...COINCIDENT_PLACES,
  ...Array.from({ length: 15 }, (_, index) => movePoint(CENTER, index * 100, 4 * 1.5 ** index)),
];
const ZOOMS = [3, 12, 14, 15.3, 17, 18, 18.4, 18.6, 21];

test.each(ZOOMS)('at zoom %s every place is in one pin, a touch target from the next', (zoom) => {
  const clusters = clusterPins(PLACES, zoom);
  const members = clusters.flatMap(({ places }) => places);
  expect([members.length, new Set(members).size]).toEqual([PLACES.length, PLACES.length]);

  const positions = clusters.map(({ point }) => projectPoint(point, zoom));
  const distancesDp = positions.flatMap((first, index) =>
    positions.slice(index + 1).map(({ x, y }) => Math.hypot(x - first.x, y - first.y)),
  );
  expect(Math.min(...distancesDp)).toBeGreaterThanOrEqual(TOUCH_TARGET.standard);
});

test.each(ZOOMS)('from zoom %s the expansion of a cluster zooms in and splits it', (zoom) => {
  for (const { places } of clusterPins(PLACES, zoom).filter(({ places }) => places.length > 1)) {
    const camera = getExpansionCamera(places, LAYOUT);
    expect(camera.zoom).toBeGreaterThan(zoom);
    expect(clusterPins(places, camera.zoom).length).toBeGreaterThan(1);
  }
});

test('places at one address get a pin each, close to that address', () => {
  const clusters = clusterPins(COINCIDENT_PLACES, UNCLUSTERED_ZOOM);
  const offsetsM = clusters.map(({ point }) => getDistanceM(point, CENTER));
  expect(offsetsM).toHaveLength(COINCIDENT_PLACES.length);
  expect(offsetsM[0]).toBe(0);
  expect(Math.max(...offsetsM)).toBeLessThan(15);
});

test('no pin is drawn under an obstacle', () => {
  const [nearPlace, farPlace] = [20, 500].map((distanceM) => movePoint(CENTER, 90, distanceM));
  expect(clusterPins([nearPlace, farPlace], 16, [CENTER])).toEqual([
    { point: farPlace, places: [farPlace] },
  ]);
});

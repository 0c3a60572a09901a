import { expect, test } from '@jest/globals';

import { getTrafficBarParts } from '../../route-preview/route-summary.ts';
import { getRouteLines, getShapeIndexes } from '../route-lines.ts';

/** About 9,000 km of winding road, with a point every 75 m and one jam of 150 m. */
const LONG_ROUTE = {
  polyline: Array.from({ length: 120_000 }, (_, index) => [
    50 + 0.02 * Math.sin(index / 60),
    30 + index / 1000,
  ]),
  trafficSegments: [
    { fromIdx: 0, toIdx: 71_000, level: 'free' },
    { fromIdx: 71_000, toIdx: 71_002, level: 'jam' },
    { fromIdx: 71_002, toIdx: 119_999, level: 'free' },
  ],
};

test('a short route keeps every point, in one line for each traffic segment', () => {
  const polyline = LONG_ROUTE.polyline.slice(0, 3000);
  const trafficSegments = [
    { fromIdx: 0, toIdx: 10, level: 'slow' },
    { fromIdx: 10, toIdx: 2999, level: 'free' },
  ];
  const { outline, segments } = getRouteLines(
    { polyline, trafficSegments },
    getShapeIndexes(polyline),
    0,
  );
  expect(outline).toEqual(polyline);
  expect(segments).toMatchObject([
    { level: 'slow', polyline: polyline.slice(0, 11) },
    { level: 'free', polyline: polyline.slice(10) },
  ]);
});

test('a 9,000 km route is drawn with under 10,000 points, exact around the focus', () => {
  const { polyline } = LONG_ROUTE;
  const { outline, segments } = getRouteLines(LONG_ROUTE, getShapeIndexes(polyline), 40_000);
  expect(outline.length).toBeLessThan(10_000);
  expect([outline[0], outline.at(-1)]).toEqual([polyline[0], polyline.at(-1)]);
  expect(segments[1].polyline.at(-1)).toEqual(segments[2].polyline[0]);
  const windowStart = outline.indexOf(polyline[39_000]);
  expect(outline.slice(windowStart, windowStart + 2000)).toEqual(polyline.slice(39_000, 41_000));
});

test('a short jam stays visible in the traffic bar of a long route', () => {
  expect(getTrafficBarParts(LONG_ROUTE)).toEqual([
    { level: 'free', cellCount: 14 },
    { level: 'jam', cellCount: 1 },
    { level: 'free', cellCount: 9 },
  ]);
});

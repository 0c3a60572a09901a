import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { COVERAGE_POLYGONS, getCountryCode, isPointCovered } from '../coverage.ts';

test.each([
  ['Moscow', 55.7558, 37.6173, 'RU'],
  ['Minsk', 53.9006, 27.559, 'BY'],
  ['Astana', 51.1605, 71.4704, 'KZ'],
  ['Lviv', 49.8397, 24.0297, 'UA'],
  ['Izmir waterfront', 38.4362, 27.1405, 'TR'],
  ['Saint-Malo', 48.6493, -2.0257, 'FR'],
  ['Berlin', 52.52, 13.405, undefined],
  ['Basel', 47.5596, 7.5886, undefined],
  ['Batumi', 41.6168, 41.6367, undefined],
])('returns the country of %s', (_name, lat, lng, expected) => {
  expect(getCountryCode({ lat, lng })).toBe(expected);
  expect(isPointCovered({ lat, lng })).toBe(expected !== undefined);
});

test('has no gap where two covered countries meet', () => {
  for (const lat of [54.6, 54.68, 54.75, 54.9]) {
    for (let lng = 30.7; lng < 31.3; lng += 0.0005) {
      expect(isPointCovered({ lat, lng }), `${lat},${lng}`).toBe(true);
    }
  }
});

test('bundles exactly the GeoJSON file, which is at most 1 MB', async () => {
  const text = await readFile(new URL('../../coverage.geojson', import.meta.url), 'utf8');
  expect(text.length).toBeLessThanOrEqual(1_000_000);
  expect(JSON.stringify(COVERAGE_POLYGONS) === text).toBe(true);
});

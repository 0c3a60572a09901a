import { VectorTile } from '@mapbox/vector-tile';
import { movePoint, toCoordinate } from '@virage/geo';
import Pbf from 'pbf';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createAsciiMap } from '../../../test/ascii-map.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { getSignedArea, isInsideRing } from '../../map-import/geometry/rings.ts';
import { projectCoordinate, TILE_EXTENT } from '../tile-grid.ts';

const STREET = { highway: 'primary', name: 'Rue Haute', 'name:ru': 'Верхняя улица', ref: 'D 1' };
const town = createAsciiMap(
  `
  a---b---c---d
  |  1-2    t
  e  4-3  s`,
  {
    origin: { lat: 47.005, lng: 2.005 },
    cellSizeM: 20,
    ways: {
      cd: STREET,
      ab: STREET,
      bc: STREET,
      ae: {},
      12341: { building: 'yes', 'addr:housenumber': '7 bis' },
    },
    nodes: { t: { place: 'town', name: 'Belrive' }, s: { shop: 'bakery', name: 'Au Bon Pain' } },
  },
);

const lake = createAsciiMap(
  `
  1-----------2
     w
        5---6
          i
        8---7

  4-----------3  x`,
  { origin: { lat: 56, lng: 50 }, cellSizeM: 4000, firstId: 1000, ways: {} },
);
lake.builder.addRelation(
  Object.entries({ outer: '1234', inner: '5678' }).map(([role, letters]) => ({
    type: 'way',
    ref: lake.builder.addArea(
      [...letters].map((letter) => lake.nodeIds[letter]),
      {},
    ),
    role,
  })),
  { type: 'multipolygon', natural: 'water' },
);

const coast = createAsciiMap(
  `
          x      c-----d    y
  a--------------b  u  e----------------f
        v       1---2        w
                  i
                4---3`,
  { origin: { lat: 41, lng: 29 }, cellSizeM: 500, firstId: 2000, ways: {} },
);
for (const letters of ['def', 'abcd', '14321']) {
  coast.builder.addWay(
    [...letters].map((letter) => coast.nodeIds[letter]),
    { natural: 'coastline' },
  );
}

let server;
beforeAll(async () => {
  server = await startTestServer({ mapFiles: [town.builder, lake.builder, coast.builder] });
});
afterAll(() => server?.stop());

function locatePoint(point, zoom) {
  const position = projectCoordinate(toCoordinate(point)).map((value) => value * 2 ** zoom);
  return {
    url: `${server.client.url}/tiles/${zoom}/${position.map(Math.floor).join('/')}.mvt`,
    tilePosition: position.map((value) => (value % 1) * TILE_EXTENT),
  };
}

async function fetchLayers(point, zoom) {
  const response = await fetch(locatePoint(point, zoom).url);
  const { layers } = new VectorTile(new Pbf(await response.arrayBuffer()));
  return Object.fromEntries(
    Object.values(layers).map((layer) => [
      layer.name,
      Array.from({ length: layer.length }, (_, index) => layer.feature(index)).map((feature) => ({
        ...feature.properties,
        paths: feature.loadGeometry().map((path) => path.map(({ x, y }) => [x, y])),
      })),
    ]),
  );
}

/** Counts holes against outer rings by their winding, as a renderer does. */
async function isWater(point, zoom) {
  const { water = [] } = await fetchLayers(point, zoom);
  const rings = water
    .flatMap(({ paths }) => paths)
    .filter((ring) => isInsideRing(locatePoint(point, zoom).tilePosition, ring));
  return rings.reduce((sum, ring) => sum + Math.sign(getSignedArea(ring)), 0) > 0;
}

describe('content', () => {
  test('a street-level tile has named roads, buildings, house numbers and places', async () => {
    const layers = await fetchLayers(town.points.b, 14);
    expect(layers).toMatchObject({
      roads: [
        { class: 'primary', name: 'Rue Haute', 'name:ru': 'Верхняя улица', ref: 'D 1' },
        { class: 'minor' },
      ],
      house_numbers: [{ number: '7 bis' }],
      pois: [{ name: 'Au Bon Pain' }],
      places: [{ class: 'town', name: 'Belrive' }],
    });
    expect(isInsideRing(layers.house_numbers[0].paths[0][0], layers.buildings[0].paths[0])).toBe(
      true,
    );
  });

  test("a low zoom level has only towns and main roads, with a street's ways joined and simplified", async () => {
    const layers = await fetchLayers(town.points.b, 8);
    expect(Object.keys(layers).sort()).toEqual(['places', 'roads']);
    expect(layers.roads).toEqual([
      { class: 'primary', paths: [[expect.anything(), expect.anything()]] },
    ]);
  });

  test.each([5, 10, 13, 14])('a large lake and its island are drawn at zoom %i', async (zoom) => {
    const results = await Promise.all(
      [...'wix'].map((letter) => isWater(lake.points[letter], zoom)),
    );
    expect(results).toEqual([true, false, false]);
  });

  test.each([9, 12, 14])('the sea lies right of a clipped coastline at zoom %i', async (zoom) => {
    const checkPoints = (letters) =>
      Promise.all([...letters].map((letter) => isWater(coast.points[letter], zoom)));
    expect(await checkPoints('uvw')).toEqual([true, true, true]);
    expect(await checkPoints('xyi')).toEqual([false, false, false]);
    expect(await isWater(movePoint(coast.points.a, 270, 20_000), zoom)).toBe(false);
  });

  test('the metadata points at the most detailed area', async () => {
    const { center } = await server.client.fetchBody('GET', '/tiles/metadata');
    expect(locatePoint(center, 14).url).toBe(locatePoint(town.points.b, 14).url);
  });
});

describe('HTTP', () => {
  test('a tile is compressed, cacheable and revalidated', async () => {
    const { url } = locatePoint(town.points.b, 14);
    const response = await fetch(url);
    const plainResponse = await fetch(url, { headers: { 'Accept-Encoding': 'identity' } });
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect(plainResponse.headers.get('Content-Encoding')).toBeNull();
    expect(await plainResponse.arrayBuffer()).toEqual(await response.arrayBuffer());
    expect(response.headers.get('Cache-Control')).toMatch(/^public, max-age=\d+/);

    const headers = { 'If-None-Match': response.headers.get('ETag'), 'Cache-Control': 'max-age=0' };
    expect((await fetch(url, { headers })).status).toBe(304);
  });

  test.each([
    ['14/0/0', 204],
    ['15/0/0', 400],
    ['2/4/0', 400],
    ['2/-1/0', 400],
    ['2/0.5/0', 400],
    ['z/x/y', 400],
  ])('%s answers %i', async (address, expectedStatus) => {
    expect((await server.client.sendRequest('GET', `/tiles/${address}.mvt`)).status).toBe(
      expectedStatus,
    );
  });
});

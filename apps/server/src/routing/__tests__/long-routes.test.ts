import { interpolatePoint } from '@virage/geo';
import { range, windowed } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { OsmBuilder } from '../../../../../dev/osm/osm-builder.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { CLOSED_SPEED_KMH } from '../../road-graph/live-speeds/live-speed-file.ts';
import { RoadGraphService } from '../../road-graph/road-graph.service.ts';
import { fetchRoutes } from './route-helpers.ts';

const CITIES = {
  chernihiv: { lat: 51.5, lng: 31.3 },
  gomel: { lat: 52.43, lng: 31 },
  bryansk: { lat: 53.25, lng: 34.37 },
  moscow: { lat: 55.75, lng: 37.62 },
  arkhangelsk: { lat: 64.5, lng: 40.6 },
  yekaterinburg: { lat: 56.84, lng: 60.6 },
  tomsk: { lat: 56.5, lng: 85 },
  yakutsk: { lat: 62, lng: 129.7 },
  okhotsk: { lat: 54, lng: 136.5 },
  dalnegorsk: { lat: 44.55, lng: 135.55 },
  vladivostok: { lat: 43.2, lng: 131.95 },
};
const ROADS = {
  'M 01': ['chernihiv', 'gomel'],
  'M 10': ['gomel', 'bryansk'],
  'P 12': ['chernihiv', 'bryansk'],
  'M 1': ['gomel', 'moscow'],
  'M 3': ['bryansk', 'moscow'],
  'M 58': [
    'moscow',
    'arkhangelsk',
    'yekaterinburg',
    'tomsk',
    'yakutsk',
    'okhotsk',
    'dalnegorsk',
    'vladivostok',
  ],
};
const WAY_COUNT_PER_SECTION = 40;

/** Each road is a chain of ways, over which Valhalla builds shortcuts. */
function createCountryMap() {
  const builder = new OsmBuilder();
  const cityNodeIds = new Map(
    Object.entries(CITIES).map(([name, point]) => [name, builder.addNode(point)]),
  );
  for (const [ref, cityNames] of Object.entries(ROADS)) {
    for (const [from, to] of windowed(cityNames, 2)) {
      const innerNodeIds = range(1, WAY_COUNT_PER_SECTION).map((index) =>
        builder.addNode(interpolatePoint(CITIES[from], CITIES[to], index / WAY_COUNT_PER_SECTION)),
      );
      for (const nodeIds of windowed(
        [cityNodeIds.get(from), ...innerNodeIds, cityNodeIds.get(to)],
        2,
      )) {
        builder.addWay(nodeIds, { highway: 'trunk', ref });
      }
    }
  }
  return builder;
}

let server;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: [createCountryMap()] });
});
afterAll(() => server.stop());

async function fetchMainRoute(from, to) {
  return (await fetchRoutes(server, CITIES[from], CITIES[to]))[0];
}

function listCrossings({ borderCrossings }) {
  return borderCrossings.map(({ fromCountry, toCountry }) => `${fromCountry}-${toCountry}`);
}

test('finds a route of more than 9,000 km', async () => {
  const route = await fetchMainRoute('bryansk', 'vladivostok');
  expect(route.distanceM).toBeGreaterThan(9_000_000);
  expect(route.edges.endIndexes.at(-1)).toBe(route.polyline.length - 1);
  expect(route.borderCrossings).toEqual([]);
});

test('a long route avoids a closure far from both of its ends', async () => {
  const openRoute = await fetchMainRoute('gomel', 'moscow');
  const { reader, liveSpeeds } = server.application.get(RoadGraphService).getGraph();
  const edge = reader.getEdge(openRoute.edges.ids[WAY_COUNT_PER_SECTION / 2]);
  liveSpeeds.writeEdgeSpeeds([[edge, CLOSED_SPEED_KMH]]);
  onTestFinished(() => liveSpeeds.writeEdgeSpeeds([[edge, undefined]]));
  const routes = await fetchRoutes(server, CITIES.gomel, CITIES.moscow);
  expect(routes.flatMap(({ edges }) => edges.ids)).not.toContain(edge.id);
});

describe('borders', () => {
  test('a route says where it crosses an open border', async () => {
    const route = await fetchMainRoute('gomel', 'bryansk');
    expect(listCrossings(route)).toEqual(['BY-RU']);
    expect(route.borderCrossings[0].offsetM / 1000).toBeCloseTo(42, -1);
  });

  test('by default, no route crosses from Ukraine to Belarus or Russia', async () => {
    await expect(fetchMainRoute('chernihiv', 'gomel')).rejects.toThrow('ROUTE_NOT_FOUND');
    await expect(fetchMainRoute('bryansk', 'chernihiv')).rejects.toThrow('ROUTE_NOT_FOUND');
  });

  test('a route goes round a closed border', async () => {
    await server.restart({ CLOSED_BORDERS: 'UA-BY' });
    const routes = await fetchRoutes(server, CITIES.chernihiv, CITIES.gomel);
    expect(listCrossings(routes[0])).toEqual(['UA-RU', 'RU-BY']);
    expect(routes.flatMap(listCrossings)).not.toContain('UA-BY');
  });

  test('an empty CLOSED_BORDERS opens every border', async () => {
    await server.restart({ CLOSED_BORDERS: '' });
    expect(listCrossings(await fetchMainRoute('chernihiv', 'gomel'))).toEqual(['UA-BY']);
  });
});

import { interpolatePoint, movePoint } from '@virage/geo';
import { intersection, partition, range, sumBy, windowed } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { OsmBuilder } from '../../../../../dev/osm/osm-builder.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { RoadGraphService } from '../../road-graph/road-graph.service.ts';
import { closeEdge, fetchRoutes, listManeuvers } from './route-helpers.ts';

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

const CORRIDOR_START = { lat: 47, lng: 1 };
const CORRIDOR_NODE_COUNT = 3000;
const BYPASS_NODE_INDEXES = [1500, 2300];
const getCorridorPoint = (index) => ({
  lat: CORRIDOR_START.lat,
  lng: CORRIDOR_START.lng + index * 0.001,
});

/** A 230 km trunk road with two secondary bypasses. Its side roads make the search prune. */
function createCorridorMap() {
  const builder = new OsmBuilder(100_000);
  const nodeIds = range(CORRIDOR_NODE_COUNT + 1).map((index) =>
    builder.addNode(getCorridorPoint(index)),
  );
  const addSideNode = (index, bearingDeg) =>
    builder.addNode(movePoint(getCorridorPoint(index), bearingDeg, 300));
  for (const wayNodeIds of windowed(nodeIds, 101, 100))
    builder.addWay(wayNodeIds, { highway: 'trunk', ref: 'N 1' });
  for (const index of range(0, CORRIDOR_NODE_COUNT, 2)) {
    builder.addWay([nodeIds[index], addSideNode(index, 180), nodeIds[index + 1]], {
      highway: 'tertiary',
    });
  }
  for (const index of BYPASS_NODE_INDEXES) {
    builder.addWay(
      [
        nodeIds[index - 50],
        addSideNode(index - 49, 0),
        addSideNode(index + 49, 0),
        nodeIds[index + 50],
      ],
      {
        highway: 'secondary',
        ref: `D ${index}`,
      },
    );
  }
  return builder;
}

let server;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: [createCountryMap(), createCorridorMap()] });
});
afterAll(() => server.stop());

async function fetchMainRoute(from, to) {
  return (await fetchRoutes(server, CITIES[from], CITIES[to]))[0];
}

/** A stop splits its edge, whose id then appears twice. */
function findDisconnectedEdgeIds(edgeIds) {
  const { reader } = server.application.get(RoadGraphService).getGraph();
  return windowed(edgeIds, 2).filter(
    ([edgeId, nextId]) =>
      edgeId !== nextId &&
      !reader.getNextEdges(reader.getEdge(edgeId)).some(({ id }) => id === nextId),
  );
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

describe('a closure far from both ends', () => {
  test('is avoided through another city where it has no bypass', async () => {
    const edgeId = (await fetchMainRoute('gomel', 'moscow')).edges.ids[WAY_COUNT_PER_SECTION / 2];
    closeEdge(server, edgeId);
    const routes = await fetchRoutes(server, CITIES.gomel, CITIES.moscow);
    expect(routes.flatMap(({ edges }) => edges.ids)).not.toContain(edgeId);
    expect(routes.flatMap(listManeuvers)).not.toContain('uturn');
  });

  test.each([
    { description: 'no stop', stopIndexes: [] },
    { description: 'a stop far from the closures', stopIndexes: [100] },
    { description: 'stops next to the closures', stopIndexes: [1340, 2400] },
  ])('is bypassed on a secondary road, on a trip with $description', async ({ stopIndexes }) => {
    const [origin, destination] = [0, CORRIDOR_NODE_COUNT].map(getCorridorPoint);
    const waypoints = stopIndexes.map((index) => getCorridorPoint(index + 1.5));
    const [openRoute] = await fetchRoutes(server, origin, destination);
    const closedEdgeIds = BYPASS_NODE_INDEXES.map((index) => openRoute.edges.ids[index + 1]);
    for (const edgeId of closedEdgeIds) closeEdge(server, edgeId);

    const [route] = await fetchRoutes(server, origin, destination, { waypoints });
    const { edges, steps } = route;
    expect(intersection(edges.ids, closedEdgeIds)).toEqual([]);
    expect(findDisconnectedEdgeIds(edges.ids)).toEqual([]);
    expect(edges.endIndexes.at(-1)).toBe(route.polyline.length - 1);
    expect(route.distanceM - openRoute.distanceM).toBeCloseTo(930, -2);
    expect(sumBy(steps, ({ durationS }) => durationS)).toBe(route.durationS);

    const [stopSteps, roadSteps] = partition(steps, ({ maneuver }) => maneuver === 'waypoint');
    expect(stopSteps.map(({ lng }) => lng)).toEqual(
      waypoints.map(({ lng }) => expect.closeTo(lng, 5)),
    );
    expect(roadSteps.map(({ maneuver, lng, road }) => [maneuver, lng, ...road.numbers])).toEqual([
      ['depart', 1, 'N 1'],
      ['left', 2.45, 'D 1500'],
      ['left', 2.55, 'N 1'],
      ['left', 3.25, 'D 2300'],
      ['left', 3.35, 'N 1'],
      ['arrive', 4, 'N 1'],
    ]);
  });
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

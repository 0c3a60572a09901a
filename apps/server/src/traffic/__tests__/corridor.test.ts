import { afterAll, beforeAll, expect, test } from 'vitest';

import { OsmBuilder } from '../../../../../dev/osm/osm-builder.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { RoadGraphService } from '../../road-graph/road-graph.service.ts';
import { findShortcut } from '../../road-graph/tiles/find-shortcut.ts';
import { matchPosition } from '../../road-graph/tiles/match-position.ts';
import { defineCorridorTests } from './corridor-tests.ts';
import { TRAFFIC_VARIABLES } from './traffic-helpers.ts';

const WEST_TOWN = { lat: 47, lng: 1.97 };
const EAST_TOWN = { lat: 47, lng: 4.03 };

/** Two 150 km roads. A side street every 760 m splits them into edges, which shortcuts then cover. */
function createCorridorMap() {
  const map = new OsmBuilder();
  const tags = { highway: 'primary', maxspeed: '80' };
  const westFork = map.addNode({ lat: 47, lng: 2 });
  const eastFork = map.addNode({ lat: 47, lng: 4 });
  map.addWay([map.addNode(WEST_TOWN), westFork], tags);
  map.addWay([eastFork, map.addNode(EAST_TOWN)], tags);
  for (const bulgeDeg of [0, 0.2]) {
    const junctions = Array.from({ length: 199 }, (_, index) => {
      const lat = 47 + bulgeDeg * Math.sin((Math.PI * (index + 1)) / 200);
      const lng = 2 + (index + 1) / 100;
      const junction = map.addNode({ lat, lng });
      map.addWay([junction, map.addNode({ lat: lat - 0.001, lng })], { highway: 'residential' });
      return junction;
    });
    map.addWay([westFork, ...junctions, eastFork], tags);
  }
  return map;
}

let server;
beforeAll(async () => {
  server = await startTestServer({ mapFiles: [createCorridorMap()], variables: TRAFFIC_VARIABLES });
});
afterAll(() => server?.stop());

test('a shortcut covers the middle of the main road', () => {
  const { reader } = server.application.get(RoadGraphService).getGraph();
  const { edge } = matchPosition(reader, { lat: 47, lng: 3.005, heading: 90 });
  const { shortcutEdge, edges } = findShortcut(reader, edge);
  expect(edges).toContainEqual(edge);
  const lengthM = edges.reduce((sumM, { lengthM }) => sumM + lengthM, 0);
  expect(lengthM).toBeGreaterThan(10_000);
  expect(Math.abs(lengthM - shortcutEdge.lengthM)).toBeLessThan(edges.length);
});

defineCorridorTests(() => server, WEST_TOWN, EAST_TOWN);

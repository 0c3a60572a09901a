import { movePoint, toCoordinate } from '@virage/geo';
import { range, unzip } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { OsmBuilder } from '../../../../../dev/osm/osm-builder.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { fetchRoutes } from '../../routing/__tests__/route-helpers.ts';
import {
  refreshRoute,
  sendFeed,
  TRAFFIC_VARIABLES,
} from '../../traffic/__tests__/traffic-helpers.ts';
import { TrafficService } from '../../traffic/traffic.service.ts';

const ROAD_LENGTH_M = 14_000;
/** The grid has enough nodes for its tile to count as a city. */
const GRID_SIZE = 72;
const GRID_SPACING_M = 15;
const GRID_WEST_M = 3200;
const GRID_EAST_M = GRID_WEST_M + (GRID_SIZE - 1) * GRID_SPACING_M;
const MIDDLE_STRETCH_M = [6500, 7500];

function getPoint(eastM, northM = 0) {
  return movePoint(movePoint({ lat: 46.1, lng: 2.02 }, 90, eastM), 0, northM);
}

/** A main road, and beside it a grid of residential streets that joins it at two corners. */
function createCityMap() {
  const builder = new OsmBuilder();
  const mainNodeIds = [0, 200, GRID_WEST_M, GRID_EAST_M, ...MIDDLE_STRETCH_M, ROAD_LENGTH_M].map(
    (eastM) => builder.addNode(getPoint(eastM)),
  );
  for (const index of range(mainNodeIds.length - 1)) {
    builder.addWay(mainNodeIds.slice(index, index + 2), { highway: 'primary', maxspeed: '70' });
  }
  const rows = range(GRID_SIZE).map((row) =>
    range(GRID_SIZE).map((column) =>
      builder.addNode(getPoint(GRID_WEST_M + column * GRID_SPACING_M, 100 + row * GRID_SPACING_M)),
    ),
  );
  const connectors = [
    [mainNodeIds[2], rows[0][0]],
    [mainNodeIds[3], rows[0].at(-1)],
  ];
  for (const nodeIds of [...rows, ...unzip(rows), ...connectors]) {
    builder.addWay(nodeIds, { highway: 'residential' });
  }
  return builder;
}

let server;
beforeAll(async () => {
  server = await startTestServer({ mapFiles: [createCityMap()], variables: TRAFFIC_VARIABLES });
});
afterAll(() => server?.stop());
afterEach(() => {
  server.clock.advanceSeconds(86_400);
  server.application.get(TrafficService).expireSpeeds();
});

/** `tripM` and `jamM` are each a start and an end on the main road. */
async function refreshInJam(tripM, jamM) {
  const [route] = await fetchRoutes(server, getPoint(tripM[0]), getPoint(tripM[1]));
  await sendFeed(server, {
    polyline: jamM.map((eastM) => toCoordinate(getPoint(eastM))),
    speedKmh: 4,
  });
  return refreshRoute(server, route, 100);
}

test.each([
  { end: 'car', tripM: [0, ROAD_LENGTH_M], jamM: [GRID_WEST_M, GRID_EAST_M] },
  { end: 'destination', tripM: [ROAD_LENGTH_M, 0], jamM: [GRID_EAST_M, GRID_WEST_M] },
])('offers minor streets round a jam 4 km from the $end', async ({ tripM, jamM }) => {
  expect((await refreshInJam(tripM, jamM)).replacement?.reason).toBe('faster');
});

import { routesResponseSchema } from '@virage/contracts';
import { getDistanceM, toPoint } from '@virage/geo';
import { onTestFinished } from 'vitest';

import { createAsciiMap } from '../../../test/ascii-map.ts';
import { CLOSED_SPEED_KMH } from '../../road-graph/live-speeds/live-speed-file.ts';
import { RoadGraphService } from '../../road-graph/road-graph.service.ts';

/** Places each map 11 km north of the previous one, so that one import serves all of a file's tests. */
export function createMapCollection() {
  const builders = [];
  return {
    builders,
    addMap(drawing, options) {
      const map = createAsciiMap(drawing, {
        origin: { lat: 46 + 0.1 * builders.length, lng: 2 },
        firstId: 1 + 1000 * builders.length,
        ...options,
      });
      builders.push(map.builder);
      return map;
    },
  };
}

export async function fetchRoutes(server, origin, destination, options = {}) {
  const body = await server.client.fetchBody('POST', '/routes', {
    body: { origin, destination, ...options },
  });
  return routesResponseSchema.parse(body).routes;
}

/** Returns the letters of the map's nodes that the route passes, in order. */
export function formatPath({ points }, { polyline }) {
  return polyline
    .map((coordinate) =>
      Object.keys(points).find((letter) => getDistanceM(points[letter], toPoint(coordinate)) < 1),
    )
    .join('')
    .replace(/(.)\1+/g, '$1');
}

export function listManeuvers({ steps }) {
  return steps.map((step) => step.maneuver);
}

/** The edge stays closed until the test ends. */
export function closeEdge(server, edgeId, extent = [0, 1]) {
  const { reader, liveSpeeds } = server.application.get(RoadGraphService).getGraph();
  const edge = reader.getEdge(edgeId);
  liveSpeeds.writeEdgeSpeeds([[edge, { speedKmh: CLOSED_SPEED_KMH, closedExtents: [extent] }]]);
  onTestFinished(() => liveSpeeds.writeEdgeSpeeds([[edge, undefined]]));
}

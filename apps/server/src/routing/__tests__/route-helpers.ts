import { routesResponseSchema } from '@virage/contracts';
import { getDistanceM, toPoint } from '@virage/geo';

import { createAsciiMap } from '../../../test/ascii-map.ts';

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

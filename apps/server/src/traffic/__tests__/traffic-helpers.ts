import {
  formatBoundingBox,
  routeRefreshResponseSchema,
  trafficResponseSchema,
} from '@virage/contracts';
import { getBoundingBoxAround, toCoordinate } from '@virage/geo';

import { SimulatedTrip } from '../../../../../dev/simulated-drivers/simulated-trip.ts';
import { TrafficState } from '../traffic-state.ts';

const FEED_TOKEN = 'feed-token-for-tests';

export const TRAFFIC_VARIABLES = {
  TRAFFIC_FEED_TOKEN: FEED_TOKEN,
  TRUST_PROXY: 'loopback',
  IP_RATE_LIMIT_MULTIPLIER: '1000',
};

export const EDGE = { id: 1, lengthM: 1000, speedKmh: 60, roadClass: 'primary' };

/** Returns a state for `EDGE`, without a graph or a speed file. */
export function createTrafficState() {
  const shape = [
    [47, 2],
    [47, 2.01],
  ];
  return new TrafficState(
    { getShape: () => shape },
    { writeEdgeSpeeds() {}, isClosed: () => false, getDelayS: () => 0 },
    () => false,
  );
}

/** A 3 km main road from A to F, and a bypass of B to E that is about a minute slower. */
export function addBypassMap(maps, { bypassTags = {}, sideRoadTags = {}, ...options } = {}) {
  const tags = { highway: 'primary', maxspeed: '70' };
  return maps.addMap(
    `
    A-----B-----C-----D-----E-----F
          |     |     |     |
          |     c     d     |
          |                 |
          G-----------------H
    `,
    {
      cellSizeM: 100,
      ways: { ABCDEF: tags, BGHE: { ...tags, ...bypassTags }, Cc: sideRoadTags, Dd: sideRoadTags },
      ...options,
    },
  );
}

export function getPolyline({ points }, letters) {
  return [...letters].map((letter) => toCoordinate(points[letter]));
}

export function sendFeed(server, ...segments) {
  return server.client.fetchBody('POST', '/traffic/feed', {
    token: FEED_TOKEN,
    body: { segments: segments.map((segment) => ({ ttlS: 600, ...segment })) },
  });
}

export async function fetchTraffic(server, center, { zoom = 15, radiusM = 4000 } = {}) {
  const body = await server.client.fetchBody('GET', '/traffic', {
    query: { bbox: formatBoundingBox(getBoundingBoxAround(center, radiusM)), zoom },
  });
  return trafficResponseSchema.parse(body).segments;
}

export async function refreshRoute(server, route, offsetM, fields = {}) {
  const body = await server.client.fetchBody('POST', '/routes/refresh', {
    body: { ...new SimulatedTrip(route).createRefreshRequest(offsetM), ...fields },
  });
  return routeRefreshResponseSchema.parse(body);
}

export function listLevels(segments) {
  return segments.map(({ level }) => level);
}

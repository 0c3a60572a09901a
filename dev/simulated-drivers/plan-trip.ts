import type { Point, RouteOrigin, RouteRefreshResponse, RoutesResponse } from '@virage/contracts';

import type { ServerClient } from '../server-client.ts';
import { SimulatedTrip } from './simulated-trip.ts';

/** Returns undefined where the map has no such route. */
export async function planTrip(
  client: ServerClient,
  origin: RouteOrigin,
  destination: Point,
): Promise<SimulatedTrip | undefined> {
  const { status, body } = await client.sendRequest<RoutesResponse>('POST', '/routes', {
    body: { origin, destination, maxRouteCount: 1 },
  });
  if (status === 422) return undefined;
  if (status >= 300) throw new Error(`POST /routes answered ${status}: ${JSON.stringify(body)}`);
  return new SimulatedTrip(body.routes[0]!);
}

export function refreshTrip(
  client: ServerClient,
  trip: SimulatedTrip,
  offsetM: number,
): Promise<RouteRefreshResponse> {
  return client.fetchBody('POST', '/routes/refresh', { body: trip.createRefreshRequest(offsetM) });
}

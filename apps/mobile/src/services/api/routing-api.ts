import {
  parkingLoopResponseSchema,
  roadAheadResponseSchema,
  routeRefreshResponseSchema,
  routesResponseSchema,
} from '@virage/contracts';
import type { z } from 'zod';

import type { ApiError } from '../../lib/api-error.ts';
import type { RoutingApi } from '../../ports/routing-api.ts';
import type { Transport } from './transport.ts';

/** Three routes across a country are several megabytes, which takes long on a mobile network. */
const ROUTE_TIMEOUT_MS = 45_000;

export function createRoutingApi(transport: Transport): RoutingApi {
  const postJson = <Body>(
    schema: z.ZodType<Body>,
    url: string,
    data: object,
    signal?: AbortSignal,
  ) =>
    transport.fetchValidated(schema, {
      method: 'POST',
      url,
      data,
      signal,
      timeout: ROUTE_TIMEOUT_MS,
    });

  return {
    findRoutes: async (request, signal) =>
      (await postJson(routesResponseSchema, '/routes', request, signal)).routes,
    refreshRoute({ edges, ...request }, signal) {
      const postRefresh = (data: object) =>
        postJson(routeRefreshResponseSchema, '/routes/refresh', data, signal);
      // The edges are most of the request, and only a server that does not know the route needs them.
      return postRefresh(request).catch((error: ApiError) => {
        if (error.code !== 'NOT_FOUND') throw error;
        return postRefresh({ ...request, edges });
      });
    },
    findParkingLoop: async (request, signal) =>
      (await postJson(parkingLoopResponseSchema, '/routes/parking-loop', request, signal)).route,
    getRoadAhead: async (request, signal) =>
      (await postJson(roadAheadResponseSchema, '/road-ahead', request, signal)).roadAhead,
  };
}

import { z } from 'zod';

import { incidentSchema } from './incidents.ts';
import { stopAtFirstInvalidItem } from './long-array.ts';
import { routeRequestSchema } from './route-requests.ts';
import { routeSchema, trafficSegmentSchema } from './routes.ts';
import { edgeIdSchema } from './traffic.ts';

const MAX_EDGE_COUNT = 100_000;

const refreshEdgesSchema = z
  .object({
    datasetId: z.string().min(1).max(64),
    ids: stopAtFirstInvalidItem(z.array(edgeIdSchema).min(1).max(MAX_EDGE_COUNT)),
    endIndexes: stopAtFirstInvalidItem(z.array(z.uint32()).max(MAX_EDGE_COUNT)),
    freeFlowDurationsS: stopAtFirstInvalidItem(
      z.array(z.number().min(0).max(1e6)).max(MAX_EDGE_COUNT),
    ),
  })
  .refine(
    ({ ids, endIndexes, freeFlowDurationsS }) =>
      endIndexes.length === ids.length && freeFlowDurationsS.length === ids.length,
    'expected ids, endIndexes and freeFlowDurationsS of equal length',
  );
export type RefreshEdges = z.infer<typeof refreshEdgesSchema>;

/** `origin` is the car's position and heading, and `waypoints` are the stops not yet reached. */
export const routeRefreshRequestSchema = routeRequestSchema
  .pick({
    origin: true,
    destination: true,
    waypoints: true,
    avoidTolls: true,
    avoidUnpaved: true,
    language: true,
  })
  .extend({
    routeId: z.string().min(1).max(64),
    /** The index in the route's `edges` of the edge under the car. */
    edgeIndex: z.int().min(0),
    /** The part of that edge's stretch of the polyline that lies behind the car. */
    edgeFraction: z.number().min(0).max(1),
    remainingDistanceM: z.number().min(0),
    /**
     * The route's `edges`. A client may omit them to save data. A server that does not know
     * `routeId` then answers `NOT_FOUND`, and the client repeats the request with them.
     */
    edges: refreshEdgesSchema.optional(),
  });
export type RouteRefreshRequest = z.input<typeof routeRefreshRequestSchema>;
export type ParsedRouteRefreshRequest = z.output<typeof routeRefreshRequestSchema>;

const routeTimingSchema = z.object({
  remainingDurationS: z.int(),
  /** Replaces the route's `edges.durationsS` from the request's `edgeIndex` on. */
  durationsS: z.array(z.number()),
  /** Covers the whole polyline. The part already driven is `free`. */
  trafficSegments: z.array(trafficSegmentSchema),
  hasLiveTraffic: z.boolean(),
  /** All active incidents on the edges from `edgeIndex` on. */
  incidents: z.array(incidentSchema),
  hasClosureAhead: z.boolean(),
});
export type RouteTiming = z.infer<typeof routeTimingSchema>;

const routeReplacementSchema = z.object({
  /** Starts at the request's `origin`. */
  route: routeSchema,
  /** With `map_update`, the route is the nearest equivalent of the current one on the new map. */
  reason: z.enum(['faster', 'closure', 'map_update']),
  /** Against the current route, re-timed now. 0 unless `reason` is `faster`. */
  savingS: z.int(),
});
export type RouteReplacement = z.infer<typeof routeReplacementSchema>;

export const routeRefreshResponseSchema = z.object({
  /** Absent when the route belongs to a map that has been replaced. */
  current: routeTimingSchema.optional(),
  replacement: routeReplacementSchema.optional(),
});
export type RouteRefreshResponse = z.infer<typeof routeRefreshResponseSchema>;

export interface RouteServerEvents {
  /** Edges in the corridor of `incident:subscribe-route` have closed. A client whose route has one refreshes it. */
  'route:closures': (closures: { edgeIds: number[] }) => void;
}

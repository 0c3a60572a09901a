import { z } from 'zod';

import { headingSchema, pointSchema } from './geometry.ts';
import { MAX_ROUTE_COUNT, MAX_WAYPOINT_COUNT } from './limits.ts';
import { languageSchema } from './locale.ts';
import { routeSchema } from './routes.ts';

export const MAX_REACTION_DISTANCE_M = 200;

const identifierSchema = z.string().min(1).max(64);

export const routeOriginSchema = pointSchema.extend({ heading: headingSchema.optional() });
export type RouteOrigin = z.infer<typeof routeOriginSchema>;

/** A destination or a stop. With `placeId` the route targets an entrance: `entranceId` if given. */
export const routeTargetSchema = pointSchema.extend({
  placeId: identifierSchema.optional(),
  entranceId: identifierSchema.optional(),
});
export type RouteTarget = z.infer<typeof routeTargetSchema>;

/** Keeps only the fields that a request carries, without a target's name and address. */
export function toRouteTarget({ lat, lng, placeId, entranceId }: RouteTarget): RouteTarget {
  return { lat, lng, placeId, entranceId };
}

/** A route target with the text that the app shows for it. */
export const namedTargetSchema = routeTargetSchema.extend({
  name: z.string(),
  address: z.string().optional(),
});
export type NamedTarget = z.infer<typeof namedTargetSchema>;

export const avoidOptionsSchema = z.object({
  avoidTolls: z.boolean().default(false),
  avoidUnpaved: z.boolean().default(false),
});
export type AvoidOptions = z.infer<typeof avoidOptionsSchema>;

export const routeRequestSchema = avoidOptionsSchema.extend({
  origin: routeOriginSchema,
  destination: routeTargetSchema,
  waypoints: z.array(routeTargetSchema).max(MAX_WAYPOINT_COUNT).default([]),
  maxRouteCount: z.int().min(1).max(MAX_ROUTE_COUNT).default(MAX_ROUTE_COUNT),
  language: languageSchema.default('en'),
  /** An overloaded server answers `reroute` requests first. */
  purpose: z.enum(['preview', 'reroute']).default('preview'),
  /** A moving car would miss a turn that is nearer to `origin`, so the route avoids one. */
  reactionDistanceM: z.number().min(0).max(MAX_REACTION_DISTANCE_M).optional(),
});
export type RouteRequest = z.input<typeof routeRequestSchema>;
export type ParsedRouteRequest = z.output<typeof routeRequestSchema>;

export const routesResponseSchema = z.object({ routes: z.array(routeSchema).min(1) });
export type RoutesResponse = z.infer<typeof routesResponseSchema>;

export const parkingLoopRequestSchema = avoidOptionsSchema.extend({
  origin: routeOriginSchema,
  destination: routeTargetSchema,
  /** Parking spots that the driver rejected. */
  excludedPlaceIds: z.array(identifierSchema).max(50).default([]),
  /** `edges.ids` of the earlier loops, so that this one prefers other streets. */
  visitedEdgeIds: z.array(z.int().nonnegative()).max(1000).default([]),
  language: languageSchema.default('en'),
});
export type ParkingLoopRequest = z.input<typeof parkingLoopRequestSchema>;
export type ParsedParkingLoopRequest = z.output<typeof parkingLoopRequestSchema>;

export const parkingLoopResponseSchema = z.object({ route: routeSchema });
export type ParkingLoopResponse = z.infer<typeof parkingLoopResponseSchema>;

import { z } from 'zod';

import { dangerZoneSchema, speedLimitSourceSchema } from './danger-zones.ts';
import { pointSchema, polylineSchema } from './geometry.ts';
import { incidentSchema } from './incidents.ts';
import { countryCodeSchema } from './locale.ts';
import { entranceSchema } from './places.ts';
import { arrivalSideSchema, roadNameSchema, stepSchema } from './route-steps.ts';
import { trafficLevelSchema } from './traffic.ts';

/** The part of a polyline from point `fromIdx` to point `toIdx`, both included. */
export const polylineRangeSchema = z.object({ fromIdx: z.int(), toIdx: z.int() });
export type PolylineRange = z.infer<typeof polylineRangeSchema>;

export const trafficSegmentSchema = polylineRangeSchema.extend({ level: trafficLevelSchema });
export type TrafficSegment = z.infer<typeof trafficSegmentSchema>;

export const speedLimitRangeSchema = polylineRangeSchema.extend({
  speedLimitKmh: z.int(),
  source: speedLimitSourceSchema,
});
export type SpeedLimitRange = z.infer<typeof speedLimitRangeSchema>;

/** `offsetM` is the distance along the polyline, as `getCumulativeDistancesM` measures it. */
const routeOffsetShape = { offsetM: z.number() };

export const routeIncidentSchema = incidentSchema.extend(routeOffsetShape);
export type RouteIncident = z.infer<typeof routeIncidentSchema>;

/** The zone covers `offsetM - radiusM` to `offsetM + radiusM`. */
export const routeDangerZoneSchema = dangerZoneSchema.extend(routeOffsetShape);
export type RouteDangerZone = z.infer<typeof routeDangerZoneSchema>;

/** A country is absent where it is not one of the covered six. */
export const borderCrossingSchema = z.object({
  ...routeOffsetShape,
  fromCountry: countryCodeSchema.optional(),
  toCountry: countryCodeSchema.optional(),
});
export type BorderCrossing = z.infer<typeof borderCrossingSchema>;

/**
 * The directed graph edges under a route, as parallel arrays. Edge `i` covers the polyline from
 * `endIndexes[i - 1]` (0 for the first) to `endIndexes[i]`. The first and last edge of each leg may
 * be driven only in part.
 */
export const routeEdgesSchema = z.object({
  /** The map dataset in which `ids` are valid. */
  datasetId: z.string(),
  ids: z.array(z.number()),
  endIndexes: z.array(z.number()),
  /** With live traffic and turn times. Their sum, rounded, is the route's `durationS`. */
  durationsS: z.array(z.number()),
});

/** Holds all that the phone needs to guide offline, in any language and units. */
export const routeSchema = z.object({
  id: z.string(),
  kind: z.enum(['trip', 'parking_loop']),
  polyline: polylineSchema,
  distanceM: z.int(),
  durationS: z.int(),
  /** Starts with `depart`, has one `waypoint` for each stop, and ends with `arrive`. */
  steps: z.array(stepSchema).min(2),
  edges: routeEdgesSchema.extend({
    /** With turn times and without live traffic. */
    freeFlowDurationsS: z.array(z.number()),
  }),
  /** Covers the whole polyline. Stretches without live data are `free`. */
  trafficSegments: z.array(trafficSegmentSchema),
  hasLiveTraffic: z.boolean(),
  incidentIds: z.array(z.string()),
  /** Ordered by `offsetM`. */
  incidents: z.array(routeIncidentSchema),
  /** Ordered by `offsetM`. */
  dangerZones: z.array(routeDangerZoneSchema),
  /** Ordered, with gaps where the map has no limit. */
  speedLimits: z.array(speedLimitRangeSchema),
  tunnels: z.array(polylineRangeSchema),
  ferries: z.array(polylineRangeSchema),
  hasToll: z.boolean(),
  hasUnpaved: z.boolean(),
  borderCrossings: z.array(borderCrossingSchema),
  /** The road that best tells this route from its alternatives. */
  mainRoad: roadNameSchema,
  /** The door or pin. The polyline ends at its position on the road. */
  destination: pointSchema,
  /** The entrance that the route targets, where the destination has one. */
  entrance: entranceSchema.optional(),
  arrivalSide: arrivalSideSchema,
});
export type Route = z.infer<typeof routeSchema>;

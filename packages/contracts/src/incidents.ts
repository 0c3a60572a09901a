import { z } from 'zod';

import type { AcknowledgedEvent } from './acknowledgement.ts';
import {
  boundingBoxParameterSchema,
  headingSchema,
  pointSchema,
  polylineSchema,
} from './geometry.ts';
import { INCIDENT_COMMENT_MAX_LENGTH } from './limits.ts';
import { timestampSchema } from './locale.ts';
import { stopAtFirstInvalidItem } from './long-array.ts';
import { liveViewportSchema } from './traffic.ts';
import { createUserTextSchema } from './user-text.ts';

/** A route subscription covers at most this much of its polyline, from the start. */
export const ROUTE_SUBSCRIPTION_DISTANCE_M = 50_000;
export const MAX_ROUTE_SUBSCRIPTION_POINT_COUNT = 5000;

export const INCIDENT_TYPES = [
  'accident',
  'construction',
  'closed',
  'hazard',
  'police',
  'other',
] as const;
export const incidentTypeSchema = z.enum(INCIDENT_TYPES);
export type IncidentType = z.infer<typeof incidentTypeSchema>;

export const incidentSchema = pointSchema.extend({
  id: z.string(),
  type: incidentTypeSchema,
  heading: headingSchema,
  /** The report had no heading. `heading` is then 0, and the incident applies in both directions. */
  isHeadingUnknown: z.boolean().optional(),
  comment: z.string().optional(),
  /** Empty once the author's account is deleted. */
  authorId: z.string(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  confirmations: z.int(),
  dismissals: z.int(),
  status: z.enum(['active', 'expired', 'hidden']),
  /**
   * The directed graph edge under the incident; absent where no road is near. The incident is on a
   * route with the same `edges.datasetId` only if the route's `edges.ids` include `id` or
   * `oppositeId`, which is the road's other direction under an incident of unknown heading.
   */
  edge: z
    .object({ datasetId: z.string(), id: z.number(), oppositeId: z.number().optional() })
    .optional(),
});
export type Incident = z.infer<typeof incidentSchema>;

export const incidentIdSchema = z.string().regex(/^[\w-]{1,64}$/, 'expected an id such as a UUID');

export const incidentReportSchema = pointSchema.extend({
  type: incidentTypeSchema,
  /** Absent if the phone does not know the car's direction. */
  heading: headingSchema.optional(),
  comment: createUserTextSchema({
    minLength: 0,
    maxLength: INCIDENT_COMMENT_MAX_LENGTH,
  }).optional(),
  /** Chosen by the client, so that a repeated request files the report once. */
  id: incidentIdSchema.optional(),
  /** When the driver made the report, if it was queued. */
  createdAt: timestampSchema.optional(),
  /** The client's clock as it sends the request, by which the server corrects `createdAt`. */
  sentAt: timestampSchema.optional(),
});
export type IncidentReport = z.infer<typeof incidentReportSchema>;

export const incidentVoteSchema = z.enum(['confirm', 'dismiss']);
export type IncidentVote = z.infer<typeof incidentVoteSchema>;

export const incidentVoteRequestSchema = z.object({ vote: incidentVoteSchema });
export type IncidentVoteRequest = z.infer<typeof incidentVoteRequestSchema>;

export const incidentsQuerySchema = z.object({
  bbox: boundingBoxParameterSchema.pipe(liveViewportSchema),
});
export type IncidentsQuery = z.output<typeof incidentsQuerySchema>;

export const incidentResponseSchema = z.object({ incident: incidentSchema });
export type IncidentResponse = z.infer<typeof incidentResponseSchema>;

export const incidentsResponseSchema = z.object({ incidents: z.array(incidentSchema) });
export type IncidentsResponse = z.infer<typeof incidentsResponseSchema>;

export const viewportSubscriptionSchema = z.object({ bbox: liveViewportSchema.nullable() });
export type ViewportSubscription = z.infer<typeof viewportSubscriptionSchema>;

export const routeSubscriptionSchema = z.object({
  polyline: stopAtFirstInvalidItem(
    polylineSchema.max(MAX_ROUTE_SUBSCRIPTION_POINT_COUNT),
  ).nullable(),
});
export type RouteSubscription = z.infer<typeof routeSubscriptionSchema>;

/**
 * A socket has one subscription of each kind. An event replaces it, `null` ends it, and the
 * acknowledgement holds the area's active incidents. Neither event needs a token.
 */
export interface IncidentClientEvents {
  'incident:subscribe-viewport': AcknowledgedEvent<ViewportSubscription, IncidentsResponse>;
  'incident:subscribe-route': AcknowledgedEvent<RouteSubscription, IncidentsResponse>;
}

export interface IncidentServerEvents {
  'incident:new': (incident: Incident) => void;
  'incident:update': (incident: Incident) => void;
}

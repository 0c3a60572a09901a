import { z } from 'zod';

import { headingSchema, pointSchema } from './geometry.ts';
import { timestampSchema } from './locale.ts';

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
  comment: z.string().optional(),
  /** Empty once the author's account is deleted. */
  authorId: z.string(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  confirmations: z.int(),
  dismissals: z.int(),
  status: z.enum(['active', 'expired', 'hidden']),
});
export type Incident = z.infer<typeof incidentSchema>;

export type IncidentClientEvents = Record<never, never>;

export interface IncidentServerEvents {
  'incident:new': (incident: Incident) => void;
  'incident:update': (incident: Incident) => void;
}

import { z } from 'zod';

import { pointSchema, polylineSchema } from './geometry.ts';
import { timestampSchema } from './locale.ts';
import { createViewportParameterSchema, entranceSchema } from './places.ts';
import { createUserTextSchema } from './user-text.ts';

/** The website loads buildings from this zoom level on. */
export const BUILDINGS_MIN_ZOOM = 17;
export const BUILDINGS_MAX_SPAN_DEG = 0.03;

/** The server moves a point onto the outline from this far, and refuses a farther one. */
export const ENTRANCE_MAX_SNAP_DISTANCE_M = 10;
export const ENTRANCE_LABEL_MAX_LENGTH = 40;
export const MAX_ENTRANCES_PER_BUILDING = 60;
export const ENTRANCE_EDITS_PER_MINUTE = 30;
export const ENTRANCE_EDITS_PER_DAY = 500;

export const buildingSchema = z.object({
  /** Derived from the OpenStreetMap id. */
  id: z.string(),
  /** Closed rings, to be filled by the even-odd rule: outer walls and courtyards. */
  outline: z.array(polylineSchema),
  entrances: z.array(entranceSchema),
});
export type Building = z.infer<typeof buildingSchema>;

/** `GET /buildings`. */
export const buildingsQuerySchema = z.object({
  bbox: createViewportParameterSchema(BUILDINGS_MAX_SPAN_DEG),
});
export type BuildingsQuery = z.output<typeof buildingsQuerySchema>;

export const buildingsResponseSchema = z.object({ buildings: z.array(buildingSchema) });
export type BuildingsResponse = z.infer<typeof buildingsResponseSchema>;

/** An empty label means none. */
const entranceLabelSchema = createUserTextSchema({
  minLength: 0,
  maxLength: ENTRANCE_LABEL_MAX_LENGTH,
});

/** `PUT /entrances/:id` replaces the position and the label. */
export const entranceUpdateRequestSchema = pointSchema.extend({
  label: entranceLabelSchema.optional(),
});
export type EntranceUpdateRequest = z.infer<typeof entranceUpdateRequestSchema>;

/** `POST /entrances`. */
export const entranceCreateRequestSchema = entranceUpdateRequestSchema.extend({
  buildingId: z.string().max(64),
});
export type EntranceCreateRequest = z.infer<typeof entranceCreateRequestSchema>;

const entranceStateSchema = entranceSchema.omit({ id: true });
export type EntranceState = z.infer<typeof entranceStateSchema>;

export const entranceEditSchema = z.object({
  id: z.string(),
  entranceId: z.string(),
  buildingId: z.string(),
  action: z.enum(['add', 'move', 'label', 'remove']),
  /** Absent for `add`. */
  before: entranceStateSchema.optional(),
  /** Absent for `remove`. */
  after: entranceStateSchema.optional(),
  /** Absent once the author's account is deleted. */
  authorId: z.string().optional(),
  createdAt: timestampSchema,
  isReverted: z.boolean(),
});
export type EntranceEdit = z.infer<typeof entranceEditSchema>;

/**
 * The response of `POST /entrances`, `PUT /entrances/:id`, `DELETE /entrances/:id` and
 * `POST /entrance-edits/:id/undo`. `building` has its entrances after the change.
 */
export const entranceEditResponseSchema = z.object({
  edit: entranceEditSchema,
  building: buildingSchema,
});
export type EntranceEditResponse = z.infer<typeof entranceEditResponseSchema>;

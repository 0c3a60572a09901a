import { z } from 'zod';

import { pointSchema } from './geometry.ts';

export const dangerZoneKindSchema = z.enum(['school', 'crossing', 'camera', 'curve']);
export type DangerZoneKind = z.infer<typeof dangerZoneKindSchema>;

/**
 * Where a speed limit comes from: a number tagged on the map (`posted`), a tagged legal default such
 * as `RU:urban` (`implicit`), or a guess from the road's class (`estimated`). The app never draws
 * or speaks an estimated limit as a road sign.
 */
export const speedLimitSourceSchema = z.enum(['posted', 'implicit', 'estimated']);
export type SpeedLimitSource = z.infer<typeof speedLimitSourceSchema>;

export const dangerZoneSchema = pointSchema.extend({
  id: z.string(),
  radiusM: z.int(),
  speedLimitKmh: z.int(),
  speedLimitSource: speedLimitSourceSchema,
  kind: dangerZoneKindSchema,
  /** The app must present it as a plain "danger zone". French law requires this for cameras. */
  isKindConcealed: z.boolean(),
});
export type DangerZone = z.infer<typeof dangerZoneSchema>;

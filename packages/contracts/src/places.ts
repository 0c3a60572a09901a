import { z } from 'zod';

import { pointSchema } from './geometry.ts';

export const GRID_CATEGORIES = [
  'fuel',
  'parking',
  'food',
  'hotel',
  'car_service',
  'pharmacy',
] as const;
export const gridCategorySchema = z.enum(GRID_CATEGORIES);
export type GridCategory = z.infer<typeof gridCategorySchema>;

export const entranceSchema = pointSchema.extend({
  /** Stable across map imports. */
  id: z.string(),
  label: z.string().optional(),
});
export type Entrance = z.infer<typeof entranceSchema>;

export const placeSchema = pointSchema.extend({
  /** Derived from the OpenStreetMap id, and therefore stable across map imports. */
  providerId: z.string(),
  name: z.string(),
  address: z.string(),
  category: z.string(),
  hours: z.string().optional(),
  entrances: z.array(entranceSchema),
});
export type Place = z.infer<typeof placeSchema>;

import { z } from 'zod';

import { pointQuerySchema, pointSchema } from './geometry.ts';
import { languageQuerySchema } from './places.ts';

/** `lat` and `lng` are where to drive: a car park's vehicle entrance, or a point on the street. */
export const parkingSpotSchema = pointSchema.extend({
  placeId: z.string(),
  /** In a straight line from the requested point, which is the destination. */
  distanceM: z.int(),
  kind: z.enum(['surface', 'underground', 'multi_storey', 'street']),
  /** The name of the car park, or of the street. */
  name: z.string().optional(),
  hasFee: z.boolean().optional(),
  capacity: z.int().optional(),
});
export type ParkingSpot = z.infer<typeof parkingSpotSchema>;
export type ParkingKind = ParkingSpot['kind'];

/** `GET /parking-spots`. */
export const parkingSpotsQuerySchema = pointQuerySchema.extend(languageQuerySchema.shape);
export type ParkingSpotsQuery = z.output<typeof parkingSpotsQuerySchema>;

/** Public parking within `PARKING_RADIUS_M`, nearest first. */
export const parkingSpotsResponseSchema = z.object({ parkingSpots: z.array(parkingSpotSchema) });
export type ParkingSpotsResponse = z.infer<typeof parkingSpotsResponseSchema>;

import { z } from 'zod';

import { headingSchema, pointSchema } from './geometry.ts';
import { roadNameSchema } from './route-steps.ts';
import { routeEdgesSchema, routeSchema } from './routes.ts';

export const roadAheadRequestSchema = pointSchema.extend({ heading: headingSchema });
export type RoadAheadRequest = z.infer<typeof roadAheadRequestSchema>;

/**
 * The road that a car without a destination most likely follows, from its position for about 3 km.
 * It ends earlier at a junction with no obvious continuation. The fields mean what they do in a route.
 */
const roadAheadSchema = routeSchema
  .pick({ polyline: true, speedLimits: true, dangerZones: true, incidents: true })
  .extend({
    edges: routeEdgesSchema.pick({ datasetId: true, ids: true, endIndexes: true }),
    /** The road under the car. */
    road: roadNameSchema,
  });
export type RoadAhead = z.infer<typeof roadAheadSchema>;

/** `roadAhead` is null where no mapped road runs near the position in the direction of travel. */
export const roadAheadResponseSchema = z.object({ roadAhead: roadAheadSchema.nullable() });
export type RoadAheadResponse = z.infer<typeof roadAheadResponseSchema>;

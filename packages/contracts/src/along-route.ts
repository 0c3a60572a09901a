import { z } from 'zod';

import { coordinateSchema, pointSchema } from './geometry.ts';
import { stopAtFirstInvalidItem } from './long-array.ts';
import { languageQuerySchema, poiCategorySchema, searchResultSchema } from './places.ts';
import { avoidOptionsSchema } from './route-requests.ts';
import type { Route } from './routes.ts';

/** The search covers the route ahead up to this driving time or this many points. */
const MAX_DURATION_AHEAD_S = 3 * 3600;
const MAX_POINT_COUNT_AHEAD = 10_000;
const MAX_EDGE_DURATION_S = 1e6;

/** The limit leaves room for a long first edge, which is always sent whole. */
function createListSchema<Item extends z.ZodType>(itemSchema: Item, minLength = 1) {
  return stopAtFirstInvalidItem(
    z
      .array(itemSchema)
      .min(minLength)
      .max(2 * MAX_POINT_COUNT_AHEAD),
  );
}

const routeAheadSchema = z
  .object({
    polyline: createListSchema(coordinateSchema, 2),
    edges: z.object({
      datasetId: z.string().max(64),
      ids: createListSchema(z.number()),
      endIndexes: createListSchema(z.int()),
      durationsS: createListSchema(z.number().min(0).max(MAX_EDGE_DURATION_S)),
    }),
  })
  .refine(
    ({ polyline, edges: { ids, endIndexes, durationsS } }) =>
      ids.length === endIndexes.length &&
      ids.length === durationsS.length &&
      endIndexes.at(-1) === polyline.length - 1 &&
      endIndexes.every((endIndex, index) => endIndex >= (endIndexes[index - 1] ?? 0)),
    'expected edges that cover the polyline in order',
  );
export type RouteAhead = z.infer<typeof routeAheadSchema>;

/** Returns the part of `route` to search, from the edge that holds polyline segment `segmentIndex`. */
export function getRouteAhead({ polyline, edges }: Route, segmentIndex: number): RouteAhead {
  const { datasetId, ids, endIndexes, durationsS } = edges;
  const lastPassedIndex = endIndexes.findLastIndex((endIndex) => endIndex <= segmentIndex);
  const fromIndex = Math.min(lastPassedIndex + 1, ids.length - 1);
  const firstPointIndex = endIndexes[fromIndex - 1] ?? 0;
  let toIndex = fromIndex + 1;
  let durationS = 0;
  while (
    toIndex < ids.length &&
    durationS < MAX_DURATION_AHEAD_S &&
    endIndexes[toIndex]! - firstPointIndex < MAX_POINT_COUNT_AHEAD
  ) {
    durationS += durationsS[toIndex++]!;
  }
  return {
    polyline: polyline.slice(firstPointIndex, endIndexes[toIndex - 1]! + 1),
    edges: {
      datasetId,
      ids: ids.slice(fromIndex, toIndex),
      endIndexes: endIndexes.slice(fromIndex, toIndex).map((index) => index - firstPointIndex),
      durationsS: durationsS.slice(fromIndex, toIndex),
    },
  };
}

/** `POST /places/along-route`. */
export const alongRouteRequestSchema = avoidOptionsSchema.extend({
  ...languageQuerySchema.shape,
  category: poiCategorySchema,
  /** The car's position, on the first edge of `route`. */
  position: pointSchema,
  route: routeAheadSchema,
});
export type AlongRouteRequest = z.input<typeof alongRouteRequestSchema>;
export type ParsedAlongRouteRequest = z.output<typeof alongRouteRequestSchema>;

/** `distanceM` is the driving distance from `position`. */
export const alongRouteResultSchema = searchResultSchema.extend({
  /** The driving time that a stop here adds to the route. */
  detourS: z.int(),
});
export type AlongRouteResult = z.infer<typeof alongRouteResultSchema>;

/** Best first: a short detour counts more than a short distance. */
export const alongRouteResponseSchema = z.object({ places: z.array(alongRouteResultSchema) });
export type AlongRouteResponse = z.infer<typeof alongRouteResponseSchema>;

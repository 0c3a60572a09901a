import { z } from 'zod';

import {
  type BoundingBox,
  boundingBoxParameterSchema,
  boundingBoxSchema,
  numberParameterSchema,
  polylineSchema,
} from './geometry.ts';
import { stopAtFirstInvalidItem } from './long-array.ts';

export const PROBE_BATCH_INTERVAL_S = 30;
export const PROBE_LIFETIME_MS = 15 * 60_000;
/** No probe covers this distance at either end of a trip. */
export const PROBE_TRIP_MARGIN_M = 300;
export const MAX_PROBE_SAMPLE_COUNT = 100;
/** Time under this speed counts toward a sample's `stoppedS`. */
export const PROBE_STOPPED_SPEED_KMH = 2;
/** Standing for this long is a red light. It applies to every street, as many signals are unmapped. */
export const PROBE_MAX_SIGNAL_WAIT_S = 120;

const MAX_FEED_SEGMENT_COUNT = 5000;
const MAX_FEED_TTL_S = 30 * 86_400;

/** Traffic and incidents are served for a viewport of at most this width and height. */
const MAX_LIVE_VIEWPORT_SPAN_DEG = 10;
export const MAX_TRAFFIC_SEGMENT_COUNT = 300;

export const trafficLevelSchema = z.enum(['free', 'slow', 'jam']);
export type TrafficLevel = z.infer<typeof trafficLevelSchema>;

export const edgeIdSchema = z
  .int()
  .min(0)
  .max(2 ** 46 - 1);

export function isLiveViewportSupported({ west, south, east, north }: BoundingBox): boolean {
  return Math.max(east - west, north - south) <= MAX_LIVE_VIEWPORT_SPAN_DEG;
}

export const liveViewportSchema = boundingBoxSchema.refine(
  isLiveViewportSupported,
  `expected a width and height of at most ${MAX_LIVE_VIEWPORT_SPAN_DEG} degrees`,
);

/**
 * The totals of one car since it entered a directed edge. While the car stays on the edge, each
 * batch repeats the sample with larger totals, and the server keeps the latest.
 */
const probeSampleSchema = z
  .object({
    edgeId: edgeIdSchema,
    distanceM: z.number().min(0),
    durationS: z.number().positive(),
    stoppedS: z.number().min(0).default(0),
  })
  .refine(({ durationS, stoppedS }) => stoppedS <= durationS, 'expected stoppedS <= durationS');
export type ProbeSample = z.output<typeof probeSampleSchema>;

/** The body of `POST /traffic/probes`, which is sent without a token. */
export const probeBatchSchema = z.object({
  /** The route's `edges.datasetId`. */
  datasetId: z.string().min(1).max(64),
  samples: z.array(probeSampleSchema).min(1).max(MAX_PROBE_SAMPLE_COUNT),
});
export type ProbeBatch = z.output<typeof probeBatchSchema>;

const feedSegmentSchema = z
  .object({
    /** In the direction of travel. */
    polyline: stopAtFirstInvalidItem(polylineSchema.max(10_000)),
    speedKmh: z.number().min(0).max(250).optional(),
    closed: z.boolean().default(false),
    ttlS: z.number().positive().max(MAX_FEED_TTL_S),
  })
  .refine(
    ({ speedKmh, closed }) => closed || speedKmh !== undefined,
    'expected speedKmh, or closed: true',
  );
export type FeedSegment = z.output<typeof feedSegmentSchema>;

export const trafficFeedSchema = z.object({
  segments: stopAtFirstInvalidItem(z.array(feedSegmentSchema).max(MAX_FEED_SEGMENT_COUNT)),
});
export type TrafficFeed = z.output<typeof trafficFeedSchema>;

export const trafficFeedResponseSchema = z.object({
  matchedCount: z.int(),
  unmatchedCount: z.int(),
});
export type TrafficFeedResponse = z.infer<typeof trafficFeedResponseSchema>;

export const trafficQuerySchema = z.object({
  bbox: boundingBoxParameterSchema.pipe(liveViewportSchema),
  zoom: numberParameterSchema.pipe(z.number().min(0).max(24)),
});
export type TrafficQuery = z.output<typeof trafficQuerySchema>;

/** A measured stretch of road, in its direction of travel. */
const trafficLayerSegmentSchema = z.object({
  /** Stays the same between requests while the stretch starts on the same edge. */
  id: z.string(),
  polyline: polylineSchema,
  level: trafficLevelSchema,
});
export type TrafficLayerSegment = z.infer<typeof trafficLayerSegmentSchema>;

export const trafficResponseSchema = z.object({
  /** In drawing order: `jam` comes last. */
  segments: z.array(trafficLayerSegmentSchema),
});
export type TrafficResponse = z.infer<typeof trafficResponseSchema>;

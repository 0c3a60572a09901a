import type {
  Announcement,
  Incident,
  ParkingLoopRequest,
  ProbeBatch,
  RoadAhead,
  RoadAheadRequest,
  Route,
  RouteRefreshRequest,
  RouteRefreshResponse,
  RouteRequest,
} from '@virage/contracts';

import type { DriveSnapshot } from './drive/drive-snapshot.ts';
import type { GuidanceConditions } from './guidance-state.ts';
import type { PositionFix } from './position-fix.ts';
import type { Trip } from './trip.ts';

export type GuidanceInput =
  /** One fix or a batch, in any order. The newest is taken to be current. */
  | { type: 'fixes_received'; fixes: readonly PositionFix[] }
  /** Covers gaps between fixes. While fixes arrive, no decision needs it. */
  | { type: 'tick' }
  /** The app has stopped listening for fixes in the middle of a drive. */
  | { type: 'location_paused' }
  | { type: 'conditions_changed'; conditions: Partial<GuidanceConditions> }
  | { type: 'drive_started'; trip: Trip; route: Route; alternatives: readonly Route[] }
  | { type: 'drive_resumed'; snapshot: DriveSnapshot; route: Route }
  | { type: 'snapshot_discarded'; snapshot: DriveSnapshot }
  /** The driver changed the stops, the destination or the parking, and `route` serves the change. */
  | { type: 'trip_changed'; trip: Trip; route: Route }
  /** The current parking target is not to be offered again, whether or not a loop is found. */
  | { type: 'parking_rejected' }
  | { type: 'drive_ended' }
  | { type: 'reroute_succeeded'; routeRevision: number; route: Route }
  | { type: 'reroute_failed'; routeRevision: number; retryAfterS?: number }
  | { type: 'refresh_requested' }
  | {
      type: 'refresh_succeeded';
      routeRevision: number;
      response: RouteRefreshResponse;
    }
  /** A failure that a retry may overcome. `randomFraction`, from 0 to 1, sets the retry's jitter. */
  | { type: 'refresh_failed'; retryAfterS?: number; randomFraction: number }
  | { type: 'closures_received'; edgeIds: readonly number[] }
  | { type: 'road_ahead_received'; roadAhead: RoadAhead }
  | { type: 'incidents_received'; incidents: readonly Incident[] };

/**
 * `timestampMs` is on the phone's clock. The timestamps of fixes are on the satellites' clock, which
 * may differ by any amount, so the engine compares them only with each other.
 */
export type GuidanceEvent = GuidanceInput & { timestampMs: number };

export interface SpeakEffect {
  type: 'speak';
  announcement: Announcement;
  /** If speech has not started by this time, the text is no longer true. */
  expiresAtMs: number;
}

export type GuidanceEffect =
  | SpeakEffect
  /** The prompts that wait to be spoken describe a route that the car no longer follows. */
  | { type: 'discard_prompts' }
  | { type: 'request_route'; routeRevision: number; request: RouteRequest }
  | { type: 'request_parking_loop'; routeRevision: number; request: ParkingLoopRequest }
  | { type: 'request_refresh'; routeRevision: number; request: RouteRefreshRequest }
  | { type: 'request_road_ahead'; request: RoadAheadRequest }
  | { type: 'send_probes'; batch: ProbeBatch };

const DEFAULT_SPEECH_LIFETIME_S = 15;

export function createSpeakEffect(
  announcement: Announcement,
  timeMs: number,
  lifetimeS = DEFAULT_SPEECH_LIFETIME_S,
): SpeakEffect {
  return { type: 'speak', announcement, expiresAtMs: timeMs + lifetimeS * 1000 };
}

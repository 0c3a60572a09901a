import { DEFAULT_SETTINGS, type Language, type Settings } from '@virage/contracts';

import type { DeclinedRoute } from './drive/declined-routes.ts';
import type { ProbeCollection } from './drive/probes.ts';
import type { PromptHistory } from './drive/prompts.ts';
import type { FixSequence } from './positioning/fix-sequence.ts';
import { INITIAL_POSITIONING, type Positioning } from './positioning/positioning.ts';
import type { MeasuredPath, MeasuredRoute } from './route/measured-route.ts';
import type { Trip, TripSummary } from './trip.ts';
import type { IncidentWarnings } from './warnings/incident-warnings.ts';
import type { SpeedAlerts } from './warnings/speed-alerts.ts';

/** The settings and device state that the engine's decisions depend on. */
export interface GuidanceConditions extends Pick<
  Settings,
  'speedToleranceKmh' | 'warnTypes' | 'shareSpeeds'
> {
  language: Language;
  isOnline: boolean;
  /** The Map is on screen with no route, and the app is in the foreground. */
  isFreeDriveAllowed: boolean;
}

export interface RouteTracking {
  /** Progress along the route. It decreases only when the car is located anew. */
  offsetM: number;
  /**
   * `estimated`: advanced by time in a tunnel. `unmatched`: the last fix was not on the route.
   * `unknown`: there has been no trusted fix for so long that the car may be anywhere on the route.
   */
  status: 'matched' | 'estimated' | 'unmatched' | 'unknown';
  updatedAtMs: number;
  offRouteSinceMs?: number;
  /** Since then, every fix has been on another part of the route than the one at `offsetM`. */
  rejoinSinceMs?: number;
  /** With the status `unknown`, the time at which the car was at `offsetM`. */
  unknownSinceMs?: number;
}

export interface Drive {
  phase: 'guiding' | 'rerouting' | 'arrived';
  trip: Trip;
  path: MeasuredRoute;
  tracking: RouteTracking;
  /** False while the car is still in the yard or car park from which it has to reach the route. */
  hasJoinedRoute: boolean;
  /** Present if the route starts against the car's heading. */
  turnAroundAnnouncedAtMs?: number;
  /** The last refresh found the route closed ahead, and no way around. */
  hasClosureAhead: boolean;
  /** Absent until the route's first prompt. */
  prompts?: PromptHistory;
  drivenDistanceM: number;
  refreshedAtMs: number;
  /** From this time on, the next refresh does not wait for its usual interval. May be `Infinity`. */
  earlyRefreshAtMs: number;
  refreshFailureCount: number;
  /** The earliest time of the next reroute request. */
  nextRerouteAtMs: number;
  /** The `routeRevision` of the last reroute request. While it is current, none was answered. */
  reroutedRevision?: number;
  /** The car is off the route, and a request has failed, timed out or cannot be sent. */
  hasRerouteFailed: boolean;
  declinedRoutes: DeclinedRoute[];
  probes?: ProbeCollection;
}

/** Driving without a destination. */
export interface FreeDrive {
  /** The road that the car was last expected to follow. */
  path?: MeasuredPath;
  /** Absent while the car is not on `path`. */
  offsetM?: number;
  lastMovedAtMs: number;
  nextRequestAtMs: number;
}

export interface GuidanceState {
  /** The time of the event, or of the fix within a batch, that was processed last. */
  timeMs: number;
  conditions: GuidanceConditions;
  fixSequence: FixSequence;
  positioning: Positioning;
  drive?: Drive;
  freeDrive?: FreeDrive;
  /** Requests carry it, and it increases whenever their responses become obsolete. */
  routeRevision: number;
  incidentWarnings: IncidentWarnings;
  speedAlerts: SpeedAlerts;
  /** Of the trip that arrived or ended last. */
  tripSummary?: TripSummary;
}

/** The state during a drive. */
export interface DriveState extends GuidanceState {
  drive: Drive;
}

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  timeMs: 0,
  conditions: { ...DEFAULT_SETTINGS, language: 'en', isOnline: true, isFreeDriveAllowed: false },
  fixSequence: { correctionMs: 0 },
  positioning: INITIAL_POSITIONING,
  routeRevision: 0,
  incidentWarnings: { warnedIds: [] },
  speedAlerts: { isSpeeding: false, recentAlerts: [] },
};

/** True from Go until arrival or End. */
export function isGuiding(state: GuidanceState): state is DriveState {
  return state.drive !== undefined && state.drive.phase !== 'arrived';
}

export function updateDrive(state: DriveState, changes: Partial<Drive>): DriveState {
  return { ...state, drive: { ...state.drive, ...changes } };
}

export function isOnRoute({ status }: RouteTracking): boolean {
  return status === 'matched' || status === 'estimated';
}

/** True while accurate fixes show that the car has yet to reach the route. */
export function isAwayFromStart({ drive, positioning }: DriveState): boolean {
  const isPositionKnown = positioning.vehicle !== undefined && !positioning.isSignalWeak;
  return isPositionKnown && !drive.hasJoinedRoute && drive.tracking.status === 'unmatched';
}

import type { Route } from '@virage/contracts';

import type { Drive, GuidanceState } from '../guidance-state.ts';
import type { Trip, TripSummary } from '../trip.ts';
import { type DrivingStatus, getDrivingStatus } from './driving-status.ts';
import { getRouteProgress, type RouteProgress } from './route-progress.ts';

/** All that the screens show of the engine's state, as plain data. */
export interface GuidanceView {
  phase?: Drive['phase'];
  offRouteSinceMs?: number;
  /** `trip` and `route` keep their identity from one fix to the next. */
  trip?: Trip;
  route?: Route;
  progress?: RouteProgress;
  status?: DrivingStatus;
  isFreeDriving: boolean;
  tripSummary?: TripSummary;
}

export function getGuidanceView(state: GuidanceState): GuidanceView {
  const { drive } = state;
  return {
    phase: drive?.phase,
    offRouteSinceMs: drive?.tracking.offRouteSinceMs,
    trip: drive?.trip,
    route: drive?.path.route,
    progress: drive && getRouteProgress({ ...state, drive }),
    status: getDrivingStatus(state),
    isFreeDriving: state.freeDrive !== undefined,
    tripSummary: state.tripSummary,
  };
}

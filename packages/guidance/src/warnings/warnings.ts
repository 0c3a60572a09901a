import type { GuidanceEffect } from '../guidance-events.ts';
import type { GuidanceState } from '../guidance-state.ts';
import type { MeasuredPath } from '../route/measured-route.ts';
import { updateIncidentWarnings } from './incident-warnings.ts';
import { updateSpeedAlerts } from './speed-alerts.ts';

/** Warns about what lies at and after `offsetM`, on a route or on the road ahead without one. */
export function updateWarnings<State extends GuidanceState>(
  state: State,
  path: MeasuredPath,
  offsetM: number,
  effects: GuidanceEffect[],
): State {
  return {
    ...state,
    incidentWarnings: updateIncidentWarnings(state, path.route.incidents, offsetM, effects),
    speedAlerts: updateSpeedAlerts(state, path, offsetM, effects),
  };
}

/** Removes what is shown while the road under the car is unknown, and keeps what was spoken. */
export function clearWarnings<State extends GuidanceState>(state: State): State {
  const { recentAlerts, announcedCamera } = state.speedAlerts;
  return {
    ...state,
    incidentWarnings: { ...state.incidentWarnings, current: undefined },
    speedAlerts: { isSpeeding: false, recentAlerts, announcedCamera },
  };
}

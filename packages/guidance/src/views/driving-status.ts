import type { RouteDangerZone, RouteIncident } from '@virage/contracts';
import { getPositionAtOffset, type MeasuredPolyline } from '@virage/geo';

import { SIGNAL_LOSS_TIMEOUT_MS } from '../drive/signal-gaps.ts';
import { type GuidanceState, isGuiding } from '../guidance-state.ts';
import type { VehiclePosition } from '../positioning/positioning.ts';
import type { IncidentWarning } from '../warnings/incident-warnings.ts';

/** What the screen shows about the car and the road under it, with or without a route. */
export interface DrivingStatus {
  vehicle: VehiclePosition;
  signal: 'good' | 'weak' | 'estimated';
  /** Never an estimated limit. */
  speedLimitKmh?: number;
  isSpeeding: boolean;
  dangerZone?: RouteDangerZone;
  incidentWarning?: IncidentWarning;
  /** The incident to ask "Still there?" about. */
  passedIncident?: RouteIncident;
}

function snapToLine(vehicle: VehiclePosition, line: MeasuredPolyline, offsetM: number) {
  const { point, bearingDeg } = getPositionAtOffset(line, offsetM);
  return { lat: point.lat, lng: point.lng, headingDeg: bearingDeg, speedKmh: vehicle.speedKmh };
}

/** Returns the car on its road, with the road's direction, or else where the last fix put it. */
export function getDisplayedVehicle(state: GuidanceState): VehiclePosition | undefined {
  const { drive, freeDrive } = state;
  const { vehicle } = state.positioning;
  if (vehicle && drive?.phase === 'guiding' && drive.tracking.status !== 'unmatched') {
    return snapToLine(vehicle, drive.path.line, drive.tracking.offsetM);
  }
  if (vehicle && freeDrive?.path && freeDrive.offsetM !== undefined) {
    return snapToLine(vehicle, freeDrive.path.line, freeDrive.offsetM);
  }
  return vehicle;
}

function getSignal(state: GuidanceState): DrivingStatus['signal'] {
  // After arrival the receiver is in its low-power mode, whose accuracy says nothing.
  if (state.drive?.phase === 'arrived') return 'good';
  if (isGuiding(state)) {
    const { status, updatedAtMs } = state.drive.tracking;
    if (status === 'estimated') return 'estimated';
    if (state.timeMs - updatedAtMs > SIGNAL_LOSS_TIMEOUT_MS) return 'weak';
  }
  return state.positioning.isSignalWeak ? 'weak' : 'good';
}

/** Returns undefined when there is neither a drive nor free driving. */
export function getDrivingStatus(state: GuidanceState): DrivingStatus | undefined {
  const vehicle = (state.drive ?? state.freeDrive) && getDisplayedVehicle(state);
  if (!vehicle) return undefined;
  const { zone, speedLimitKmh, isSpeeding } = state.speedAlerts;
  const { current, passed } = state.incidentWarnings;
  return {
    vehicle,
    signal: getSignal(state),
    speedLimitKmh,
    isSpeeding,
    dangerZone: zone,
    incidentWarning: current,
    passedIncident: passed && passed.expiresAtMs > state.timeMs ? passed.incident : undefined,
  };
}

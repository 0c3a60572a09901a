import {
  type Incident,
  INCIDENT_CONFIRMATION_EXTENSION_S,
  INCIDENT_NET_DISMISSAL_LIMIT,
  type IncidentReport,
  type IncidentType,
  type IncidentVote,
} from '@virage/contracts';
import { getDistanceM, getTurnAngleDeg } from '@virage/geo';

import { CLOSED_SPEED_KMH } from '../road-graph/live-speeds/live-speed-file.ts';
import {
  getAverageSpeedKmh,
  getTravelTimeS,
  type GraphEdge,
} from '../road-graph/tiles/graph-edge.ts';
import type { IncidentEntity } from './incident.entity.ts';

export const DUPLICATE_RADIUS_M = 100;
const DUPLICATE_HEADING_TOLERANCE_DEG = 45;

const DELAY_S_BY_TYPE: Partial<Record<IncidentType, number>> = {
  accident: 180,
  construction: 60,
  hazard: 30,
};
/** Until a second driver confirms it, a report can make a road slow, but not jammed. */
const MIN_UNCONFIRMED_SPEED_RATIO = 0.35;

export function getIncidentStatus(incident: IncidentEntity, nowMs: number): Incident['status'] {
  if (incident.isHidden) return 'hidden';
  return incident.expiresAt.getTime() > nowMs ? 'active' : 'expired';
}

/** A report without a heading confirms only an incident without one, and the reverse. */
export function isDuplicatePosition(incident: IncidentEntity, report: IncidentReport): boolean {
  if (getDistanceM(incident, report) > DUPLICATE_RADIUS_M) return false;
  if (report.heading === undefined) return incident.isHeadingUnknown;
  const angleDeg = Math.abs(getTurnAngleDeg(incident.heading, report.heading));
  return !incident.isHeadingUnknown && angleDeg <= DUPLICATE_HEADING_TOLERANCE_DEG;
}

export function getVoteChanges(
  { confirmations, dismissals, expiresAt }: IncidentEntity,
  vote: IncidentVote,
  now: Date,
): Partial<IncidentEntity> {
  if (vote === 'confirm') {
    return {
      confirmations: confirmations + 1,
      expiresAt: new Date(expiresAt.getTime() + INCIDENT_CONFIRMATION_EXTENSION_S * 1000),
    };
  }
  const isDismissed = dismissals + 1 - confirmations >= INCIDENT_NET_DISMISSAL_LIMIT;
  return { dismissals: dismissals + 1, expiresAt: isDismissed ? now : expiresAt };
}

/** Returns the speed that an incident imposes on its edge, or undefined if it has no effect. */
export function getIncidentSpeedKmh(
  { type, isHeadingUnknown, confirmations }: IncidentEntity,
  edge: GraphEdge,
): number | undefined {
  if (isHeadingUnknown) return undefined;
  const isConfirmed = confirmations > 0;
  if (type === 'closed') return isConfirmed ? CLOSED_SPEED_KMH : undefined;
  const delayS = DELAY_S_BY_TYPE[type];
  if (delayS === undefined) return undefined;
  const durationS = getTravelTimeS(edge.lengthM, edge.speedKmh) + delayS;
  const speedKmh = getAverageSpeedKmh(edge.lengthM, durationS);
  return isConfirmed ? speedKmh : Math.max(speedKmh, edge.speedKmh * MIN_UNCONFIRMED_SPEED_RATIO);
}

import { INCIDENT_WARNING_DISTANCE_M, type RouteIncident } from '@virage/contracts';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import type { GuidanceState } from '../guidance-state.ts';
import { findFirstIndex } from '../route/binary-search.ts';

/** A nearer incident is in plain view, and is usually the driver's own report. */
const MIN_WARNING_DISTANCE_M = 30;

/** "Still there?" is asked about an incident at most this far behind, and for this long. */
const PASSED_INCIDENT_DISTANCE_M = 500;
const PASSED_INCIDENT_DURATION_MS = 20_000;

const MAX_WARNED_ID_COUNT = 200;

/** There is one warning for each incident, so it waits out any sequence of manoeuvre prompts. */
const WARNING_LIFETIME_S = 25;

export interface IncidentWarning {
  incident: RouteIncident;
  distanceM: number;
}

export interface IncidentWarnings {
  /** Survives reroutes, so that no incident is announced twice. */
  warnedIds: string[];
  /** The nearest announced incident ahead. */
  current?: IncidentWarning;
  /** The announced incident that the car passed last, and until when to ask about it. */
  passed?: { incident: RouteIncident; expiresAtMs: number };
}

export function updateIncidentWarnings(
  { incidentWarnings, conditions, timeMs }: GuidanceState,
  incidents: readonly RouteIncident[],
  offsetM: number,
  effects: GuidanceEffect[],
): IncidentWarnings {
  let { warnedIds } = incidentWarnings;
  let current: IncidentWarning | undefined;
  let passedIncident: RouteIncident | undefined;

  const fromOffsetM = offsetM - PASSED_INCIDENT_DISTANCE_M;
  const firstIndex = findFirstIndex(incidents, (incident) => incident.offsetM >= fromOffsetM);
  for (let index = firstIndex; index < incidents.length; index++) {
    const incident = incidents[index]!;
    const distanceM = incident.offsetM - offsetM;
    if (distanceM > INCIDENT_WARNING_DISTANCE_M) break;
    if (!conditions.warnTypes.includes(incident.type)) continue;
    // Online, the server reports expiry, and its clock is more reliable than the phone's.
    if (!conditions.isOnline && Date.parse(incident.expiresAt) <= timeMs) continue;

    if (!warnedIds.includes(incident.id)) {
      if (distanceM < MIN_WARNING_DISTANCE_M) continue;
      warnedIds = [...warnedIds, incident.id].slice(-MAX_WARNED_ID_COUNT);
      const announcement = { kind: 'incident', incidentType: incident.type, distanceM } as const;
      effects.push(createSpeakEffect(announcement, timeMs, WARNING_LIFETIME_S));
    }
    if (distanceM < 0) passedIncident = incident;
    else current ??= { incident, distanceM };
  }

  let { passed } = incidentWarnings;
  if (passedIncident && passedIncident.id !== passed?.incident.id) {
    passed = { incident: passedIncident, expiresAtMs: timeMs + PASSED_INCIDENT_DURATION_MS };
  }
  return { warnedIds, current, passed };
}

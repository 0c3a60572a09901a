import type { Incident, RouteIncident } from '@virage/contracts';
import { projectOntoPolyline } from '@virage/geo';

import { findEdgeIndex, getEdgeOffsets, type MeasuredPath } from './measured-route.ts';
import { locateOnRoute } from './route-matching.ts';

/** The first and last edges are driven only in part, and the incident may be on the other part. */
const MAX_DISTANCE_FROM_EDGE_M = 60;
const MAX_DISTANCE_WITHOUT_EDGE_M = 20;

function findIncidentOffsetM(
  path: MeasuredPath,
  incident: Incident,
  vehicleOffsetM: number,
): number | undefined {
  const { edges } = path.route;
  if (incident.edge?.datasetId !== edges.datasetId) {
    return locateOnRoute(
      path.line,
      { ...incident, headingDeg: incident.isHeadingUnknown ? undefined : incident.heading },
      { lastOffsetM: vehicleOffsetM, maxDistanceM: MAX_DISTANCE_WITHOUT_EDGE_M },
    )?.offsetM;
  }

  const { id, oppositeId } = incident.edge;
  const vehicleEdgeIndex = findEdgeIndex(path, vehicleOffsetM);
  const edgeIndex = edges.ids.findIndex(
    (edgeId, index) => index >= vehicleEdgeIndex && (edgeId === id || edgeId === oppositeId),
  );
  if (edgeIndex < 0) return undefined;
  const { startOffsetM, endOffsetM } = getEdgeOffsets(path, edgeIndex);
  const projection = projectOntoPolyline(path.line, incident, startOffsetM, endOffsetM);
  return projection.distanceM <= MAX_DISTANCE_FROM_EDGE_M ? projection.offsetM : undefined;
}

/** Returns the active ones of `incidents` that lie on the path in its direction, in order. */
export function locateIncidents(
  path: MeasuredPath,
  incidents: readonly Incident[],
  vehicleOffsetM: number,
): RouteIncident[] {
  return incidents
    .flatMap((incident) => {
      if (incident.status !== 'active') return [];
      const offsetM = findIncidentOffsetM(path, incident, vehicleOffsetM);
      return offsetM === undefined ? [] : [{ ...incident, offsetM }];
    })
    .sort(compareOffsets);
}

/** Returns the path's incidents with `updates` applied; the same array if none concerns the path. */
export function mergeIncidents(
  path: MeasuredPath,
  updates: readonly Incident[],
  vehicleOffsetM: number,
): RouteIncident[] {
  const { incidents } = path.route;
  const updatedIds = new Set(updates.map(({ id }) => id));
  const unchangedIncidents = incidents.filter(({ id }) => !updatedIds.has(id));
  const locatedIncidents = locateIncidents(path, updates, vehicleOffsetM);
  if (locatedIncidents.length === 0 && unchangedIncidents.length === incidents.length) {
    return incidents;
  }
  return [...unchangedIncidents, ...locatedIncidents].sort(compareOffsets);
}

function compareOffsets(first: RouteIncident, second: RouteIncident): number {
  return first.offsetM - second.offsetM;
}

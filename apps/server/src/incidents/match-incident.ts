import { compact, uniqBy } from 'es-toolkit';

import { type EdgeProjection, findEdgesNear } from '../road-graph/tiles/find-edges-near.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import { MATCH_RADIUS_M, matchPosition } from '../road-graph/tiles/match-position.ts';
import type { IncidentEntity } from './incident.entity.ts';

/** GPS error can put a car this much nearer to the other carriageway than to its own. */
const CARRIAGEWAY_TOLERANCE_M = 15;

/**
 * Returns the directed edge under an incident. Without a heading, returns one for each direction
 * in which the reporter may have been driving on the nearest road.
 */
export function matchIncident(
  reader: GraphReader,
  { lat, lng, heading, isHeadingUnknown }: IncidentEntity,
): EdgeProjection[] {
  const matchHeading = (headingDeg: number) =>
    matchPosition(reader, { lat, lng, heading: headingDeg });
  if (!isHeadingUnknown) return compact([matchHeading(heading)]);

  const [nearest] = findEdgesNear(reader, { lat, lng }, MATCH_RADIUS_M);
  if (!nearest) return [];
  const projections = compact([nearest.bearingDeg, nearest.bearingDeg + 180].map(matchHeading));
  return uniqBy(projections, ({ edge }) => edge.id).filter(
    ({ distanceM }) => distanceM <= nearest.distanceM + CARRIAGEWAY_TOLERANCE_M,
  );
}

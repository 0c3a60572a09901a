import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { PathManeuver } from '../road-graph/valhalla/route-response.ts';
import { getManeuverSide, listSideBranches, type PathJunctions } from './junctions.ts';

/** A nearer branch belongs to the manoeuvre's own junction. */
const MIN_DISTANCE_M = 15;
/** The final prompt comes this far ahead at 130 km/h. */
const MAX_DISTANCE_M = 270;
/** A sharper branch is the other carriageway or a road that joins from behind. */
const MAX_TURN_ANGLE_DEG = 140;

/**
 * Returns how far before a turn or an exit lies the last road that a driver could mistake for it.
 * `turnEdge` is the first edge after `maneuver`, and the search goes back as far as `previous`.
 */
export function findSideRoadDistanceM(
  junctions: PathJunctions,
  previous: PathManeuver,
  maneuver: PathManeuver,
  turnEdge: GraphEdge,
): number | undefined {
  const side = getManeuverSide(maneuver);
  if (!side || /^(keep|uturn)/.test(maneuver.type!)) return undefined;
  const offsetM = junctions.getOffsetM(maneuver);
  const isSimilar = ({ roadClass }: GraphEdge) =>
    roadClass !== 'service' || turnEdge.roadClass === 'service';
  const junction = junctions
    .listJunctions(
      Math.max(offsetM - MAX_DISTANCE_M, junctions.getOffsetM(previous) + MIN_DISTANCE_M),
      offsetM - MIN_DISTANCE_M,
      isSimilar,
    )
    .findLast((candidate) =>
      listSideBranches(candidate, side).some(
        ({ edge, angleDeg }) => isSimilar(edge) && Math.abs(angleDeg) <= MAX_TURN_ANGLE_DEG,
      ),
    );
  return junction && Math.round(offsetM - junction.offsetM);
}

import { getTurnAngleDeg } from '@virage/geo';

import type { GraphEdge } from './graph-edge.ts';
import { getIndexInTile, getTileId } from './graph-id.ts';
import type { GraphReader } from './graph-reader.ts';

// Valhalla's time for a turn is a logistic function of its angle; see its sif/osrm_car_duration.h.
const MAX_TURN_TIME_S = 7.5;
const RIGHT_TURN_CURVE = { midpointDeg: 104, scaleDeg: 14.9 };
const LEFT_TURN_CURVE = { midpointDeg: 77.9, scaleDeg: 12.9 };

/** Returns Valhalla's time between two edges, without what it adds for a U-turn, a gate or a toll. */
export function getTurnTimeS(reader: GraphReader, edge: GraphEdge, nextEdge: GraphEdge): number {
  const tile = reader.findTile(getTileId(edge.endNodeId))!;
  const nodeIndex = getIndexInTile(edge.endNodeId);
  const { signalDelayS, isJunction } = tile.readNode(nodeIndex);
  if (!isJunction) return signalDelayS;
  const backDeg = tile.readHeadingDeg(nodeIndex, reader.getOpposingEdge(edge).localIndex);
  const nextDeg = tile.readHeadingDeg(nodeIndex, nextEdge.localIndex);
  const angleDeg = getTurnAngleDeg(backDeg + 180, nextDeg);
  const { midpointDeg, scaleDeg } = angleDeg >= 0 ? RIGHT_TURN_CURVE : LEFT_TURN_CURVE;
  return (
    signalDelayS + MAX_TURN_TIME_S / (1 + Math.exp((midpointDeg - Math.abs(angleDeg)) / scaleDeg))
  );
}

import { PROBE_MAX_SIGNAL_WAIT_S, type ProbeSample } from '@virage/contracts';
import { clamp } from 'es-toolkit';

import { SPEED_STEP_KMH } from '../road-graph/live-speeds/live-speed-file.ts';
import {
  getAverageSpeedKmh,
  getTravelTimeS,
  type GraphEdge,
} from '../road-graph/tiles/graph-edge.ts';

const MAX_PLAUSIBLE_SPEED_KMH = 220;
const MAX_DISTANCE_EXCESS_M = 50;
const MIN_MEASURED_DISTANCE_M = 20;
/** A measured speed is assumed to hold this far ahead of the car, and free flow beyond. */
const EXTRAPOLATION_DISTANCE_M = 500;

/** Returns the speed over the whole edge that a sample implies, or undefined if it is no evidence. */
export function getProbeSpeedKmh(edge: GraphEdge, sample: ProbeSample): number | undefined {
  const { distanceM, durationS, stoppedS } = sample;
  if (!edge.isDrivable || edge.use === 'ferry') return undefined;
  if (distanceM > edge.lengthM * 1.1 + MAX_DISTANCE_EXCESS_M) return undefined;

  const isQueueing = stoppedS > PROBE_MAX_SIGNAL_WAIT_S;
  if (!isQueueing && distanceM < Math.min(MIN_MEASURED_DISTANCE_M, edge.lengthM / 2))
    return undefined;
  const countsStops = isQueueing || (edge.roadClass === 'motorway' && edge.use === 'road');
  const measuredKmh = getAverageSpeedKmh(distanceM, countsStops ? durationS : durationS - stoppedS);
  if (measuredKmh > MAX_PLAUSIBLE_SPEED_KMH) return undefined;

  const affectedM = Math.min(edge.lengthM, distanceM + EXTRAPOLATION_DISTANCE_M);
  const edgeDurationS =
    getTravelTimeS(affectedM, clamp(measuredKmh, SPEED_STEP_KMH, edge.speedKmh)) +
    getTravelTimeS(edge.lengthM - affectedM, edge.speedKmh);
  return getAverageSpeedKmh(edge.lengthM, edgeDurationS);
}

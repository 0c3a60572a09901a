import type { TrafficLevel } from '@virage/contracts';

import { CLOSED_SPEED_KMH, type LiveSpeed } from '../road-graph/live-speeds/live-speed-file.ts';
import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import { getExtentFraction, removeCoveredParts } from './feed-coverage.ts';
import type { Observation } from './observation.ts';

const SLOW_SPEED_RATIO = 0.6;
const JAM_SPEED_RATIO = 0.3;
const MIN_PROBE_SOURCE_COUNT = 2;
/** Probes this much older than the newest describe an earlier state of the road. */
const PROBE_WINDOW_MS = 180_000;

/** Its speed is at most the free-flow speed. */
export interface TrafficEstimate extends LiveSpeed {
  level: TrafficLevel;
  /** False where the only source is an incident report. */
  isMeasured: boolean;
}

function getTrafficLevel(edge: GraphEdge, speedKmh: number): TrafficLevel {
  if (speedKmh < edge.speedKmh * JAM_SPEED_RATIO) return 'jam';
  return speedKmh < edge.speedKmh * SLOW_SPEED_RATIO ? 'slow' : 'free';
}

/** Takes the lowest speed that any kind of source supports. `observations` are ordered newest first. */
export function estimateTraffic(
  edge: GraphEdge,
  observations: readonly Observation[],
): TrafficEstimate | undefined {
  const selectKind = (kind: Observation['kind']) =>
    observations.filter((observation) => observation.kind === kind);
  const feedParts = removeCoveredParts(edge, selectKind('feed'));
  const incidents = selectKind('incident');
  const measuredKmh = Math.min(
    combineProbes(edge, selectKind('probe')) ?? Infinity,
    combineFeedParts(edge, feedParts) ?? Infinity,
  );
  const speedKmh = Math.min(measuredKmh, ...incidents.map(({ speedKmh }) => speedKmh));
  if (speedKmh === Infinity) return undefined;
  const closedExtents =
    speedKmh === CLOSED_SPEED_KMH
      ? [...feedParts, ...incidents]
          .filter((observation) => observation.speedKmh === CLOSED_SPEED_KMH)
          .map(({ extent }) => extent!)
      : undefined;
  return {
    speedKmh,
    closedExtents,
    level: getTrafficLevel(edge, speedKmh),
    isMeasured: measuredKmh < Infinity,
  };
}

/** The upper median: a road is slow only if most of its sources, and two at least, are slow. */
function combineProbes(edge: GraphEdge, probes: Observation[]): number | undefined {
  const newest = probes[0];
  if (!newest) return undefined;
  if (probes.length < MIN_PROBE_SOURCE_COUNT) {
    return getTrafficLevel(edge, newest.speedKmh) === 'free' ? edge.speedKmh : undefined;
  }
  const speedsKmh = probes
    .filter(
      ({ observedAtMs }, index) =>
        index < MIN_PROBE_SOURCE_COUNT || observedAtMs >= newest.observedAtMs - PROBE_WINDOW_MS,
    )
    .map(({ speedKmh }) => speedKmh)
    .sort((first, second) => first - second);
  return speedsKmh[speedsKmh.length >> 1];
}

/** Adds up the time lost on each covered part of the edge. */
function combineFeedParts(edge: GraphEdge, parts: Observation[]): number | undefined {
  if (parts.length === 0) return undefined;
  let hoursPerKm = 1 / edge.speedKmh;
  for (const { speedKmh, extent } of parts) {
    if (speedKmh === CLOSED_SPEED_KMH) return CLOSED_SPEED_KMH;
    hoursPerKm += getExtentFraction(extent!) * Math.max(0, 1 / speedKmh - 1 / edge.speedKmh);
  }
  return 1 / hoursPerKm;
}

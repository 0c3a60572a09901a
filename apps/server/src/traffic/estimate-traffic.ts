import type { TrafficLevel } from '@virage/contracts';

import { CLOSED_SPEED_KMH } from '../road-graph/live-speeds/live-speed-file.ts';
import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { Observation } from './observation.ts';

const SLOW_SPEED_RATIO = 0.6;
const JAM_SPEED_RATIO = 0.3;
const MIN_PROBE_SOURCE_COUNT = 2;
/** Probes this much older than the newest describe an earlier state of the road. */
const PROBE_WINDOW_MS = 180_000;

export interface TrafficEstimate {
  /** At most the free-flow speed. */
  speedKmh: number;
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
  const measuredKmh = Math.min(
    combineProbes(edge, selectKind('probe')) ?? Infinity,
    combineFeedSegments(edge, selectKind('feed')) ?? Infinity,
  );
  const speedKmh = Math.min(measuredKmh, ...selectKind('incident').map(({ speedKmh }) => speedKmh));
  if (speedKmh === Infinity) return undefined;
  return { speedKmh, level: getTrafficLevel(edge, speedKmh), isMeasured: measuredKmh < Infinity };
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

/** Adds up the time lost on each covered part of the edge. A newer segment hides those that it covers. */
function combineFeedSegments(edge: GraphEdge, segments: Observation[]): number | undefined {
  if (segments.length === 0) return undefined;
  const coveredExtents: [number, number][] = [];
  let hoursPerKm = 1 / edge.speedKmh;
  for (const { speedKmh, extent } of segments) {
    const [fromFraction, toFraction] = extent ?? [0, 1];
    const middle = (fromFraction + toFraction) / 2;
    if (coveredExtents.some(([from, to]) => from <= middle && middle <= to)) continue;
    if (speedKmh === CLOSED_SPEED_KMH) return CLOSED_SPEED_KMH;
    coveredExtents.push([fromFraction, toFraction]);
    hoursPerKm += (toFraction - fromFraction) * Math.max(0, 1 / speedKmh - 1 / edge.speedKmh);
  }
  return 1 / hoursPerKm;
}

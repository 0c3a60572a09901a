import {
  MAX_PROBE_SAMPLE_COUNT,
  PROBE_BATCH_INTERVAL_S,
  PROBE_STOPPED_SPEED_KMH,
  PROBE_TRIP_MARGIN_M,
  type ProbeSample,
} from '@virage/contracts';

import type { GuidanceEffect } from '../guidance-events.ts';
import { type DriveState, type RouteTracking, updateDrive } from '../guidance-state.ts';
import { findEdgeIndex, findRange, getEdgeOffsets } from '../route/measured-route.ts';
import { getCurrentLeg } from './stops.ts';

/** The samples of the batch that is being collected. The last one is for the edge under the car. */
export interface ProbeCollection {
  startedAtMs: number;
  samples: ProbeSample[];
}

/** Stops are as private as the trip's ends, and a car that waits at one is not in a queue. */
function isMeasurable({ drive, positioning }: DriveState, lastTracking: RouteTracking): boolean {
  const { tracking, path, trip } = drive;
  if (tracking.status !== 'matched' || lastTracking.status !== 'matched') return false;
  if (positioning.isSignalWeak || tracking.updatedAtMs <= lastTracking.updatedAtMs) return false;
  // A driver who looks for parking is slow by choice.
  if (path.route.kind === 'parking_loop' || trip.parkingTarget) return false;
  if (findRange(path.line, path.route.ferries, tracking.offsetM)) return false;

  const { startOffsetM, endOffsetM } = getCurrentLeg(drive);
  const legDistanceM =
    startOffsetM > 0
      ? lastTracking.offsetM - startOffsetM
      : drive.drivenDistanceM - positioning.movedDistanceM;
  return (
    legDistanceM >= PROBE_TRIP_MARGIN_M && endOffsetM - tracking.offsetM >= PROBE_TRIP_MARGIN_M
  );
}

/** Divides the interval since the last fix among the edges driven in it. */
function addInterval(
  samples: readonly ProbeSample[],
  { drive: { path, tracking }, positioning }: DriveState,
  lastTracking: RouteTracking,
): ProbeSample[] {
  const durationS = (tracking.updatedAtMs - lastTracking.updatedAtMs) / 1000;
  const advanceM = tracking.offsetM - lastTracking.offsetM;
  const isStopped = (positioning.vehicle?.speedKmh ?? 0) < PROBE_STOPPED_SPEED_KMH;
  const lastEdgeIndex = findEdgeIndex(path, tracking.offsetM);
  const nextSamples = [...samples];

  for (let index = findEdgeIndex(path, lastTracking.offsetM); index <= lastEdgeIndex; index++) {
    const { startOffsetM, endOffsetM } = getEdgeOffsets(path, index);
    const edgeAdvanceM =
      Math.min(endOffsetM, tracking.offsetM) - Math.max(startOffsetM, lastTracking.offsetM);
    const fraction = advanceM > 0 ? edgeAdvanceM / advanceM : 1;
    const edgeId = path.route.edges.ids[index]!;
    const isSameEdge = nextSamples[nextSamples.length - 1]?.edgeId === edgeId;
    const totals = isSameEdge ? nextSamples.pop()! : { distanceM: 0, durationS: 0, stoppedS: 0 };
    nextSamples.push({
      edgeId,
      // The distance from the speed is free of the noise that the offsets have.
      distanceM: totals.distanceM + fraction * positioning.movedDistanceM,
      durationS: totals.durationS + fraction * durationS,
      stoppedS: totals.stoppedS + (isStopped ? fraction * durationS : 0),
    });
  }
  return nextSamples;
}

function roundSample({ edgeId, distanceM, durationS, stoppedS }: ProbeSample): ProbeSample {
  const roundValue = (value: number) => Math.round(value * 100) / 100;
  return {
    edgeId,
    distanceM: roundValue(distanceM),
    durationS: roundValue(durationS),
    stoppedS: roundValue(stoppedS),
  };
}

/** Collects speeds for each edge while the driver shares them, and sends them in batches. */
export function updateProbes(
  state: DriveState,
  lastTracking: RouteTracking,
  effects: GuidanceEffect[],
): DriveState {
  const { drive, timeMs, conditions } = state;
  if (!conditions.shareSpeeds)
    return drive.probes ? updateDrive(state, { probes: undefined }) : state;
  const isMeasured = isMeasurable(state, lastTracking);
  if (!isMeasured && !drive.probes) return state;

  const { startedAtMs = lastTracking.updatedAtMs, samples: lastSamples = [] } = drive.probes ?? {};
  const samples = isMeasured ? addInterval(lastSamples, state, lastTracking) : lastSamples;
  if (timeMs - startedAtMs < PROBE_BATCH_INTERVAL_S * 1000) {
    return updateDrive(state, { probes: { startedAtMs, samples } });
  }

  const batch = {
    datasetId: drive.path.route.edges.datasetId,
    samples: samples
      .map(roundSample)
      .filter(({ durationS }) => durationS > 0)
      .slice(-MAX_PROBE_SAMPLE_COUNT),
  };
  // A batch that cannot be sent now is dropped: samples carry no time, so it would pass as current.
  if (conditions.isOnline && batch.samples.length > 0) effects.push({ type: 'send_probes', batch });
  return updateDrive(state, {
    probes: isMeasured ? { startedAtMs: timeMs, samples: samples.slice(-1) } : undefined,
  });
}

import {
  MAX_PROBE_SAMPLE_COUNT,
  PROBE_BATCH_INTERVAL_S,
  PROBE_LIFETIME_MS,
  PROBE_MAX_SIGNAL_WAIT_S,
  PROBE_STOPPED_SPEED_KMH,
  PROBE_TRIP_MARGIN_M,
  type ProbeSample,
} from '@virage/contracts';

import type { GuidanceEffect } from '../guidance-events.ts';
import { type DriveState, type RouteTracking, updateDrive } from '../guidance-state.ts';
import { findEdgeIndex, findRange, getEdgeOffsets } from '../route/measured-route.ts';
import { getCurrentLeg } from './current-leg.ts';

/** The totals of a long edge are released in steps of this length. */
const RELEASE_STEP_M = 100;

interface TrackedSample extends ProbeSample {
  /** The drive's `drivenDistanceM` at the end of the sample. */
  drivenDistanceM: number;
  endedAtMs: number;
}

/**
 * A drive can be ended anywhere, so a sample is released only once the car is
 * `PROBE_TRIP_MARGIN_M` past it.
 */
export interface ProbeCollection {
  startedAtMs: number;
  /** Oldest first. The last one is for the edge under the car. */
  heldSamples: TrackedSample[];
  lastReleasedSample?: TrackedSample;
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
  samples: readonly TrackedSample[],
  { drive: { path, tracking, drivenDistanceM }, positioning }: DriveState,
  lastTracking: RouteTracking,
): TrackedSample[] {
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
    const lastSample = nextSamples[nextSamples.length - 1];
    const isSameEdge = lastSample?.edgeId === edgeId;
    const totals = isSameEdge ? lastSample : { distanceM: 0, durationS: 0, stoppedS: 0 };
    // The distance from the speed is free of the noise that the offsets have.
    const distanceM = totals.distanceM + fraction * positioning.movedDistanceM;
    const isSameStep =
      Math.floor(distanceM / RELEASE_STEP_M) === Math.floor(totals.distanceM / RELEASE_STEP_M);
    if (isSameEdge && isSameStep) nextSamples.pop();
    nextSamples.push({
      edgeId,
      distanceM,
      durationS: totals.durationS + fraction * durationS,
      stoppedS: totals.stoppedS + (isStopped ? fraction * durationS : 0),
      drivenDistanceM,
      endedAtMs: tracking.updatedAtMs,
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

/**
 * A car in a queue releases nothing, and cannot be told from one that has parked. Its wait is
 * therefore reported in the last released sample, on the road that leads to the queue.
 */
function addQueueWait(releasedSample: TrackedSample, currentSample: TrackedSample): TrackedSample {
  const { stoppedS, drivenDistanceM, endedAtMs } = currentSample;
  const waitS = stoppedS - releasedSample.stoppedS;
  // After a tunnel or a stop, the last released sample can be kilometres behind.
  const isNear = drivenDistanceM - releasedSample.drivenDistanceM < 2 * PROBE_TRIP_MARGIN_M;
  if (stoppedS <= PROBE_MAX_SIGNAL_WAIT_S || waitS <= 0 || !isNear) return releasedSample;
  return { ...releasedSample, durationS: releasedSample.durationS + waitS, stoppedS, endedAtMs };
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

  const probes = drive.probes ?? { startedAtMs: lastTracking.updatedAtMs, heldSamples: [] };
  const heldSamples = isMeasured
    ? addInterval(probes.heldSamples, state, lastTracking)
    : probes.heldSamples;
  if (timeMs - probes.startedAtMs < PROBE_BATCH_INTERVAL_S * 1000) {
    return updateDrive(state, { probes: { ...probes, heldSamples } });
  }

  const newSamples = heldSamples.filter(
    ({ drivenDistanceM }) => drive.drivenDistanceM - drivenDistanceM >= PROBE_TRIP_MARGIN_M,
  );
  // Repeating the last released sample withdraws a wait that was reported in it.
  const samples = (probes.lastReleasedSample ? [probes.lastReleasedSample] : [])
    .concat(newSamples)
    .filter(({ edgeId }, index, list) => edgeId !== list[index + 1]?.edgeId);
  const lastReleasedSample = samples.pop();
  if (lastReleasedSample) {
    const lastSample = isMeasured
      ? addQueueWait(lastReleasedSample, heldSamples[heldSamples.length - 1]!)
      : lastReleasedSample;
    const batch = {
      datasetId: drive.path.route.edges.datasetId,
      samples: [...samples, lastSample]
        .filter(({ endedAtMs }) => timeMs - endedAtMs < PROBE_LIFETIME_MS)
        .map(roundSample)
        .filter(({ durationS }) => durationS > 0)
        .slice(-MAX_PROBE_SAMPLE_COUNT),
    };
    const hasNewData = lastSample !== probes.lastReleasedSample && batch.samples.length > 0;
    // A batch that cannot be sent now is dropped: samples carry no time, so it would pass as current.
    if (conditions.isOnline && hasNewData) effects.push({ type: 'send_probes', batch });
  }
  return updateDrive(state, {
    probes: {
      startedAtMs: timeMs,
      heldSamples: heldSamples.slice(newSamples.length),
      lastReleasedSample,
    },
  });
}

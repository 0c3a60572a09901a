import type { Step } from '@virage/contracts';

import { isArrivalStep } from './prompt-timing.ts';

const CHAIN_DURATION_S = 10;
const MIN_CHAIN_DISTANCE_M = 80;

interface ChainedStep {
  step: Step;
  stepIndex: number;
  /** Present if the step is far away or beyond a side road, so that "then" alone would mislead. */
  spokenDistanceM?: number;
}

/**
 * Returns the step after `stepIndex` if it comes too soon to be announced separately. The car may be
 * `progressLagM` past `stepIndex` before its progress shows that.
 */
export function findChainedStep(
  steps: readonly Step[],
  stepIndex: number,
  progressLagM = 0,
): ChainedStep | undefined {
  const nextStep = steps[stepIndex + 1];
  // Two arrivals in one sentence would be taken for one.
  if (!nextStep || (isArrivalStep(steps[stepIndex]!) && isArrivalStep(nextStep))) return undefined;
  // The prompt for a roundabout already names its exit.
  const isExitImplied =
    steps[stepIndex]!.maneuver === 'roundabout' && nextStep.maneuver === 'roundabout_exit';
  const chainedIndex = stepIndex + (isExitImplied ? 2 : 1);
  const { distanceM, durationS } = steps[chainedIndex - 1]!;
  const isClose = distanceM <= MIN_CHAIN_DISTANCE_M || durationS <= CHAIN_DURATION_S;
  if (!isClose && distanceM > MIN_CHAIN_DISTANCE_M + progressLagM) return undefined;
  const step = steps[chainedIndex]!;
  const isNextJunction = isClose && step.sideRoadDistanceM === undefined;
  return { step, stepIndex: chainedIndex, spokenDistanceM: isNextJunction ? undefined : distanceM };
}

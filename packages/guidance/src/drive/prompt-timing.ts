import type { Step } from '@virage/contracts';

import { KMH_PER_MPS, STANDSTILL_SPEED_KMH } from '../positioning/velocity.ts';

/** The prompts of one manoeuvre, in the order in which they become due. */
export const PROMPT_STAGES = ['follow_road', 'early', 'advance', 'final'] as const;
export type PromptStage = (typeof PROMPT_STAGES)[number];

/**
 * A prompt is due at `leadTimeS` before its manoeuvre, but no later than at `minDistanceM`. It is
 * left out when the next prompt for that manoeuvre would follow within `minIntervalS`.
 */
const PROMPT_TIMINGS = {
  follow_road: { leadTimeS: Infinity, minDistanceM: Infinity, minIntervalS: 20 },
  early: { leadTimeS: 65, minDistanceM: 1000, minIntervalS: 15 },
  advance: { leadTimeS: 25, minDistanceM: 150, minIntervalS: 7 },
  final: { leadTimeS: 7, minDistanceM: 50, minIntervalS: 0 },
};

const MOTORWAY_SPEED_KMH = 85;
const MIN_FOLLOW_ROAD_DISTANCE_M = 1000;

/** The car must be this far past a manoeuvre to have made it, and not merely to have reached it. */
const MANEUVER_COMPLETION_M = 15;

/** The branches of a fork run side by side, so a car on the wrong one matches the route this far. */
const FORK_COMPLETION_M = 250;
const FORK_MANEUVER_PATTERN = /^(exit|ramp|keep)_/;

/** Within this distance after a manoeuvre, the car is still gathering speed. */
const ACCELERATION_DISTANCE_M = 150;

/** On a smaller roundabout, a prompt for the exit would come too late to help. */
const MIN_PROMPTED_ROUNDABOUT_LENGTH_M = 80;

/** Any earlier, "exit the roundabout" would point at the exit before the right one. */
const ROUNDABOUT_EXIT_PROMPT_DISTANCE_M = 40;

/** A final prompt waits for the car to pass a side road if this share of its distance then remains. */
const MIN_DELAYED_PROMPT_DISTANCE_RATIO = 0.6;

/** The car on the stretch from `previousStep` to `step`. */
export interface Approach {
  previousStep: Step;
  step: Step;
  distanceM: number;
  speedKmh: number;
  /** The distance between the last two fixes. */
  fixSpacingM: number;
  /** How wrong `distanceM` may be. It is 0 unless fixes are weak. */
  offsetErrorM: number;
}

export function isArrivalStep({ maneuver }: Step): boolean {
  return maneuver === 'arrive' || maneuver === 'waypoint';
}

function getExpectedSpeedMps({ previousStep, distanceM, speedKmh }: Approach): number {
  const speedMps = Math.max(speedKmh, STANDSTILL_SPEED_KMH) / KMH_PER_MPS;
  if (previousStep.distanceM - distanceM > ACCELERATION_DISTANCE_M) return speedMps;
  return Math.max(speedMps, previousStep.distanceM / Math.max(1, previousStep.durationS));
}

function getPromptDistanceM(stage: PromptStage, approach: Approach): number {
  const { leadTimeS, minDistanceM } = PROMPT_TIMINGS[stage];
  // "Turn right" means the next street, so it never anticipates a speed that the car does not have.
  const speedMps =
    stage === 'final' ? approach.speedKmh / KMH_PER_MPS : getExpectedSpeedMps(approach);
  // For the same reason, a turn's final prompt does not allow for the error of the offset.
  const isFinalTurn = stage === 'final' && !FORK_MANEUVER_PATTERN.test(approach.step.maneuver);
  const marginM = isFinalTurn ? 0 : approach.offsetErrorM;
  // Half of the interval between fixes centres the prompt on its lead time.
  const distanceM = Math.max(minDistanceM, (leadTimeS + 0.5) * speedMps) + marginM;
  const { sideRoadDistanceM = 0 } = approach.step;
  const canAwaitSideRoad =
    isFinalTurn &&
    sideRoadDistanceM >= MIN_DELAYED_PROMPT_DISTANCE_RATIO * distanceM &&
    !canMissFinalPrompt({ ...approach, distanceM: sideRoadDistanceM });
  return canAwaitSideRoad ? Math.min(distanceM, sideRoadDistanceM) : distanceM;
}

/** An early prompt leaves time to change lanes at speed, which going straight does not need. */
function needsEarlyPrompt({ previousStep, step, speedKmh }: Approach): boolean {
  if (['continue', 'keep_straight', 'merge'].includes(step.maneuver)) return false;
  return previousStep.isMotorway || speedKmh >= MOTORWAY_SPEED_KMH;
}

/** With sparse or weak fixes, the next usable one may come after the manoeuvre. */
function canMissFinalPrompt({ distanceM, fixSpacingM, offsetErrorM }: Approach): boolean {
  return offsetErrorM > 0 || distanceM - fixSpacingM < MANEUVER_COMPLETION_M;
}

/** True for a fork that soon follows one to the same side, so that the car is in its lane already. */
export function isRepeatedFork({ previousStep, step }: Approach): boolean {
  return (
    step.maneuver.startsWith('keep_') &&
    step.maneuver === previousStep.maneuver &&
    previousStep.distanceM < MIN_FOLLOW_ROAD_DISTANCE_M
  );
}

export function isPreviousStepComplete({ previousStep, distanceM }: Approach): boolean {
  return previousStep.distanceM - distanceM >= MANEUVER_COMPLETION_M;
}

function isFollowRoadPromptDue({ previousStep, distanceM }: Approach): boolean {
  const completionM = FORK_MANEUVER_PATTERN.test(previousStep.maneuver) ? FORK_COMPLETION_M : 0;
  return (
    distanceM >= MIN_FOLLOW_ROAD_DISTANCE_M && previousStep.distanceM - distanceM >= completionM
  );
}

/** A route's first prompt is never left out; the next one is brought forward instead. */
export function selectDueStage(
  approach: Approach,
  isFirstPrompt: boolean,
): PromptStage | undefined {
  const { step, previousStep, distanceM } = approach;
  if (step.maneuver === 'roundabout_exit' && previousStep.maneuver === 'roundabout') {
    const isLarge = previousStep.distanceM >= MIN_PROMPTED_ROUNDABOUT_LENGTH_M;
    const isAtExit = distanceM <= ROUNDABOUT_EXIT_PROMPT_DISTANCE_M && approach.offsetErrorM === 0;
    return isLarge && isAtExit ? 'final' : undefined;
  }

  const stages = PROMPT_STAGES.filter((stage) => stage !== 'early' || needsEarlyPrompt(approach));
  const dueCount = stages.filter(
    (stage) => distanceM <= getPromptDistanceM(stage, approach),
  ).length;
  const stage = stages[dueCount - 1]!;
  const nextStage = stages[dueCount];
  if (!nextStage) return stage;

  const intervalS =
    (distanceM - getPromptDistanceM(nextStage, approach)) / getExpectedSpeedMps(approach);
  if (intervalS < PROMPT_TIMINGS[stage].minIntervalS) {
    if (isFirstPrompt) return nextStage;
    // An arrival is announced too late to choose a side, so it keeps its advance prompt.
    const isRequired =
      canMissFinalPrompt(approach) || (isArrivalStep(step) && isPreviousStepComplete(approach));
    return stage === 'advance' && isRequired ? stage : undefined;
  }
  if (isFirstPrompt) return stage;
  if (!isPreviousStepComplete(approach)) return undefined;
  if (stage === 'follow_road') return isFollowRoadPromptDue(approach) ? stage : undefined;
  return isRepeatedFork(approach) && !canMissFinalPrompt(approach) ? undefined : stage;
}

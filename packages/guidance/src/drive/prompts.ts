import type { Announcement, ArrivalDetails, Step } from '@virage/contracts';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import { type Drive, type DriveState, updateDrive } from '../guidance-state.ts';
import { KMH_PER_MPS, STANDSTILL_SPEED_KMH } from '../positioning/velocity.ts';
import { findNextStepIndex, getStepOffsetM } from '../route/measured-route.ts';

/** The prompts of one manoeuvre, in the order in which they become due. */
const PROMPT_STAGES = ['follow_road', 'early', 'advance', 'final'] as const;
type PromptStage = (typeof PROMPT_STAGES)[number];

/** A prompt is due at `leadTimeS` before its manoeuvre, but no later than at `minDistanceM`. */
const PROMPT_TIMINGS = {
  early: { leadTimeS: 65, minDistanceM: 1000 },
  advance: { leadTimeS: 25, minDistanceM: 150 },
  final: { leadTimeS: 7, minDistanceM: 50 },
};

/** A prompt is left out when the next one for the same manoeuvre would follow this soon. */
const MIN_PROMPT_INTERVALS_S = { follow_road: 45, early: 15, advance: 7 };

const MOTORWAY_SPEED_KMH = 85;

/** The car must be this far past a manoeuvre to have made it, and not merely to have reached it. */
const MANEUVER_COMPLETION_M = 15;

const CHAIN_DURATION_S = 10;
const MIN_CHAIN_DISTANCE_M = 80;

/** On a smaller roundabout, a prompt for the exit would come too late to help. */
const MIN_PROMPTED_ROUNDABOUT_LENGTH_M = 80;

/** A spoken distance is wrong by a fifth after this time. */
const DISTANCE_PROMPT_LIFETIME_S = 6;

export interface PromptHistory {
  /** The step of the last prompt, and that prompt's stage. */
  stepIndex: number;
  stage: PromptStage;
  /** The furthest step that a prompt has named. */
  announcedStepIndex: number;
}

function isArrivalStep({ maneuver }: Step): boolean {
  return maneuver === 'arrive' || maneuver === 'waypoint';
}

export function getArrivalDetails({ path: { route }, trip }: Drive): ArrivalDetails {
  if (route.kind === 'parking_loop') return { arrivalTarget: 'parking_loop_end' };
  if (trip.parkingTarget) return { arrivalTarget: 'parking' };
  return { arrivalTarget: 'destination', entranceLabel: route.entrance?.label };
}

/** Returns the step after `stepIndex` if it comes too soon to be announced separately. */
export function findChainedStepIndex(
  steps: readonly Step[],
  stepIndex: number,
): number | undefined {
  if (isArrivalStep(steps[stepIndex]!)) return undefined;
  // The prompt for a roundabout already names its exit.
  const lastIndex =
    steps[stepIndex + 1]?.maneuver === 'roundabout_exit' ? stepIndex + 1 : stepIndex;
  const { distanceM, durationS } = steps[lastIndex]!;
  const isClose = distanceM <= MIN_CHAIN_DISTANCE_M || durationS <= CHAIN_DURATION_S;
  return isClose ? lastIndex + 1 : undefined;
}

function getPromptDistanceM(stage: keyof typeof PROMPT_TIMINGS, speedMps: number): number {
  const { leadTimeS, minDistanceM } = PROMPT_TIMINGS[stage];
  // Half of the interval between fixes centres the prompt on its lead time.
  return Math.max(minDistanceM, (leadTimeS + 0.5) * speedMps);
}

interface Approach {
  step: Step;
  previousStep: Step;
  distanceM: number;
  speedMps: number;
  isFirstPrompt: boolean;
}

function selectDueStage(approach: Approach): PromptStage | undefined {
  const { step, previousStep, distanceM, speedMps, isFirstPrompt } = approach;
  if (step.maneuver === 'roundabout_exit' && previousStep.maneuver === 'roundabout') {
    const isLarge = previousStep.distanceM >= MIN_PROMPTED_ROUNDABOUT_LENGTH_M;
    // Any earlier, "exit the roundabout" would point at the exit before the right one.
    return isLarge && distanceM <= MIN_PROMPTED_ROUNDABOUT_LENGTH_M / 2 ? 'final' : undefined;
  }

  let nextPromptDistanceM = getPromptDistanceM('final', speedMps);
  // Arrival has an announcement of its own.
  if (distanceM <= nextPromptDistanceM) return isArrivalStep(step) ? undefined : 'final';
  if (!isFirstPrompt && previousStep.distanceM - distanceM < MANEUVER_COMPLETION_M)
    return undefined;

  const isMotorway = previousStep.isMotorway || speedMps * KMH_PER_MPS >= MOTORWAY_SPEED_KMH;
  let stage: PromptStage = 'follow_road';
  for (const candidate of isMotorway ? (['advance', 'early'] as const) : (['advance'] as const)) {
    const promptDistanceM = getPromptDistanceM(candidate, speedMps);
    if (distanceM <= promptDistanceM) {
      stage = candidate;
      break;
    }
    nextPromptDistanceM = promptDistanceM;
  }
  const intervalS = (distanceM - nextPromptDistanceM) / speedMps;
  if (intervalS >= MIN_PROMPT_INTERVALS_S[stage]) return stage;
  return isFirstPrompt ? stage : undefined;
}

/** Speaks the prompt that is due for the next manoeuvre, if it has not been spoken. */
export function updatePrompts(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const { drive, timeMs } = state;
  const { path, tracking, prompts } = drive;
  const speedKmh = state.positioning.vehicle?.speedKmh ?? 0;
  if (prompts && speedKmh < STANDSTILL_SPEED_KMH && tracking.status !== 'estimated') return state;

  const { steps } = path.route;
  const stepIndex = findNextStepIndex(path, tracking.offsetM);
  const step = steps[stepIndex]!;
  const previousStep = steps[stepIndex - 1]!;
  const distanceM = getStepOffsetM(path, stepIndex) - tracking.offsetM;
  const speedMps = getPromptSpeedMps(speedKmh, previousStep, distanceM);
  const stage = selectDueStage({
    step,
    previousStep,
    distanceM,
    speedMps,
    isFirstPrompt: !prompts,
  });
  const lastStage = prompts?.stepIndex === stepIndex ? prompts.stage : undefined;
  if (!stage || (lastStage && PROMPT_STAGES.indexOf(stage) <= PROMPT_STAGES.indexOf(lastStage))) {
    return state;
  }

  if (stage === 'follow_road') {
    if (previousStep.maneuver !== 'ferry') {
      const { road } = previousStep;
      effects.push(createSpeakEffect({ kind: 'follow_road', road, distanceM }, timeMs));
    }
    return updateDrive(state, { prompts: { stepIndex, stage, announcedStepIndex: stepIndex - 1 } });
  }

  const isFinal = stage === 'final';
  const chainedStepIndex = stage === 'early' ? undefined : findChainedStepIndex(steps, stepIndex);
  const announcement: Announcement = {
    kind: 'maneuver',
    step,
    distanceM: isFinal ? undefined : distanceM,
    isBrief: isFinal && lastStage === 'advance',
    followingStep: chainedStepIndex === undefined ? undefined : steps[chainedStepIndex],
    ...getArrivalDetails(drive),
  };
  const lifetimeS = isFinal ? distanceM / speedMps : DISTANCE_PROMPT_LIFETIME_S;
  effects.push(createSpeakEffect(announcement, timeMs, lifetimeS));
  return updateDrive(state, {
    prompts: { stepIndex, stage, announcedStepIndex: chainedStepIndex ?? stepIndex },
  });
}

/** Within this distance after a manoeuvre the car is still gathering speed. */
const ACCELERATION_DISTANCE_M = 150;

function getPromptSpeedMps(speedKmh: number, previousStep: Step, distanceM: number): number {
  const speedMps = Math.max(speedKmh, STANDSTILL_SPEED_KMH) / KMH_PER_MPS;
  if (previousStep.distanceM - distanceM > ACCELERATION_DISTANCE_M) return speedMps;
  return Math.max(speedMps, previousStep.distanceM / Math.max(1, previousStep.durationS));
}

import type { Announcement, ArrivalDetails, Step } from '@virage/contracts';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import { type Drive, type DriveState, updateDrive } from '../guidance-state.ts';
import { KMH_PER_MPS, STANDSTILL_SPEED_KMH } from '../positioning/velocity.ts';
import { findNextStepIndex, getStepOffsetM } from '../route/measured-route.ts';
import {
  type Approach,
  isArrivalStep,
  PROMPT_STAGES,
  type PromptStage,
  selectDueStage,
} from './prompt-timing.ts';

const CHAIN_DURATION_S = 10;
const MIN_CHAIN_DISTANCE_M = 80;

/** Beyond this distance, a manoeuvre's only prompt says how far it is. */
const MAX_IMMEDIATE_DISTANCE_M = 80;

/** After "Continue for 2 kilometers", an early prompt within this time would repeat it. */
const MIN_EARLY_PROMPT_DELAY_MS = 30_000;

/** A spoken distance is wrong by a quarter after this time. */
const DISTANCE_PROMPT_LIFETIME_S = 6;

export interface PromptHistory {
  /** The step of the last prompt, and that prompt's stage and time. */
  stepIndex: number;
  stage: PromptStage;
  timeMs: number;
  /** The furthest step that a prompt has named. */
  announcedStepIndex: number;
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

function isSameRoad({ previousStep, step }: Approach): boolean {
  const { name } = step.road;
  return name !== undefined && name === previousStep.road.name && !step.signDestinations?.length;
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
  const approach = { previousStep, step, distanceM, speedKmh };
  const stage = selectDueStage(approach, !prompts);
  const lastStage = prompts?.stepIndex === stepIndex ? prompts.stage : undefined;
  if (!stage || (lastStage && PROMPT_STAGES.indexOf(stage) <= PROMPT_STAGES.indexOf(lastStage))) {
    return state;
  }

  if (stage === 'early' && lastStage && timeMs - prompts!.timeMs < MIN_EARLY_PROMPT_DELAY_MS) {
    return state;
  }

  const history = { stepIndex, stage, timeMs, announcedStepIndex: stepIndex - 1 };
  if (stage === 'follow_road') {
    // After a manoeuvre, its prompt has just named the road.
    const announcement = { kind: stage, road: prompts ? {} : previousStep.road, distanceM };
    if (previousStep.maneuver !== 'ferry') effects.push(createSpeakEffect(announcement, timeMs));
    return updateDrive(state, { prompts: history });
  }

  const isFinal = stage === 'final';
  const hadAdvancePrompt = lastStage === 'advance';
  const isImmediate = isFinal && (hadAdvancePrompt || distanceM <= MAX_IMMEDIATE_DISTANCE_M);
  // The announcement of an arrival or a stop is its final prompt.
  if (isImmediate && isArrivalStep(step)) return state;

  const chainedStepIndex = stage === 'early' ? undefined : findChainedStepIndex(steps, stepIndex);
  const chainedStep = chainedStepIndex === undefined ? undefined : steps[chainedStepIndex];
  const announcement: Announcement = {
    kind: 'maneuver',
    step,
    distanceM: isImmediate ? undefined : distanceM,
    isBrief: hadAdvancePrompt || isSameRoad(approach),
    isUrgent: isFinal,
    // In advance, a chained manoeuvre helps to choose a lane, and a chained arrival does not.
    followingStep:
      chainedStep && (isFinal || !isArrivalStep(chainedStep)) ? chainedStep : undefined,
    ...getArrivalDetails(drive),
  };
  const timeToStepS = (distanceM * KMH_PER_MPS) / Math.max(speedKmh, STANDSTILL_SPEED_KMH);
  const lifetimeS = isFinal ? timeToStepS : DISTANCE_PROMPT_LIFETIME_S;
  effects.push(createSpeakEffect(announcement, timeMs, lifetimeS));
  return updateDrive(state, {
    prompts: { ...history, announcedStepIndex: chainedStepIndex ?? stepIndex },
  });
}

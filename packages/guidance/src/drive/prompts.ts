import type { Announcement, ArrivalDetails } from '@virage/contracts';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import {
  type Drive,
  type DriveState,
  isOnRoute,
  type RouteTracking,
  updateDrive,
} from '../guidance-state.ts';
import { getWeakFixErrorM } from '../positioning/positioning.ts';
import { KMH_PER_MPS, STANDSTILL_SPEED_KMH } from '../positioning/velocity.ts';
import { findNextStepIndex, getStepOffsetM } from '../route/measured-route.ts';
import { findChainedStep } from './chained-step.ts';
import { getCurrentLeg } from './current-leg.ts';
import {
  type Approach,
  isArrivalStep,
  isPreviousStepComplete,
  isRepeatedFork,
  PROMPT_STAGES,
  type PromptStage,
  selectDueStage,
} from './prompt-timing.ts';

/** Beyond this distance, a manoeuvre's only prompt says how far it is. */
const MAX_IMMEDIATE_DISTANCE_M = 80;

/** With less time before a manoeuvre, a distance and a name would still be spoken as the car passes it. */
const MIN_FULL_PROMPT_LEAD_TIME_S = 6;

/** With less time, even "turn left" ends after the turn, and could be taken for another one. */
const MIN_REPEATED_PROMPT_LEAD_TIME_S = 2;

/** After "Continue for 2 kilometers", an early prompt within this time would repeat it. */
const MIN_EARLY_PROMPT_DELAY_MS = 30_000;

/** A spoken distance is wrong by a quarter after this time. */
const DISTANCE_PROMPT_LIFETIME_S = 6;

/** A smaller correction of the offset leaves a prompt true enough. */
const MIN_OFFSET_CORRECTION_M = 75;

/** A prompt that was timed for a speed which the car then lost is given again after both of these. */
const REMINDER_DELAY_MS = 60_000;
const MIN_REMINDER_ADVANCE_M = 120;

/** For this long after "…, then your destination is on your left", the side is not said again. */
const SIDE_REPEAT_DELAY_MS = 10_000;

export interface PromptHistory {
  /** The step of the last prompt, and that prompt's stage, time and distance from the step. */
  stepIndex: number;
  stage: PromptStage;
  timeMs: number;
  distanceM: number;
  /** It was timed by the estimate in a tunnel. */
  isEstimated: boolean;
  /** The furthest step that a prompt has named. */
  announcedStepIndex: number;
}

export function getArrivalDetails({ path: { route }, trip }: Drive): ArrivalDetails {
  if (route.kind === 'parking_loop') return { arrivalTarget: 'parking_loop_end' };
  if (trip.parkingTarget) return { arrivalTarget: 'parking' };
  return { arrivalTarget: 'destination', entranceLabel: route.entrance?.label };
}

/** True if a final prompt has just named the side of the stop or destination at `stepIndex`. */
export function isArrivalSideAnnounced(
  { drive: { prompts }, timeMs }: DriveState,
  stepIndex: number,
): boolean {
  return (
    prompts?.stage === 'final' &&
    prompts.announcedStepIndex === stepIndex &&
    timeMs - prompts.timeMs <= SIDE_REPEAT_DELAY_MS
  );
}

/** A car may stand just short of a stop that it has reached. Its first prompt looks past that stop. */
function findPromptedStepIndex(drive: Drive): number {
  const stepIndex = findNextStepIndex(drive.path, drive.tracking.offsetM);
  return drive.prompts ? stepIndex : Math.max(stepIndex, getCurrentLeg(drive).startStepIndex + 1);
}

function isSameRoad({ previousStep, step }: Approach): boolean {
  if (step.signDestinations?.length) {
    return step.signDestinations.join() === previousStep.signDestinations?.join();
  }
  return step.road.name !== undefined && step.road.name === previousStep.road.name;
}

/** True if `tracking` shows that the car had not come as far as the last prompt assumed. */
export function isLastPromptPremature(drive: Drive, tracking: RouteTracking): boolean {
  const { prompts, path, tracking: lastTracking } = drive;
  if (!prompts || prompts.stage === 'follow_road' || tracking.status !== 'matched') return false;
  // An estimate waits at the far portal until it expires, so its error shows as time, not offset.
  const hasEstimateExpired = prompts.isEstimated && !isOnRoute(lastTracking);
  const isCorrected = lastTracking.offsetM - tracking.offsetM > MIN_OFFSET_CORRECTION_M;
  return (
    (hasEstimateExpired || isCorrected) &&
    findNextStepIndex(path, tracking.offsetM) <= prompts.stepIndex
  );
}

/** Returns the stage of the last prompt for `stepIndex`, unless a queue has made it outdated. */
function getSpokenStage(
  { drive: { prompts }, timeMs }: DriveState,
  stepIndex: number,
  dueStage: PromptStage,
  distanceM: number,
): PromptStage | undefined {
  if (prompts?.stepIndex !== stepIndex) return undefined;
  const isOutdated =
    (dueStage === 'advance' || dueStage === 'final') &&
    timeMs - prompts.timeMs > REMINDER_DELAY_MS &&
    prompts.distanceM - distanceM > Math.max(MIN_REMINDER_ADVANCE_M, distanceM);
  return isOutdated ? undefined : prompts.stage;
}

/** Speaks the prompt that is due for the next manoeuvre, if it has not been spoken. */
export function updatePrompts(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const { drive, timeMs } = state;
  const { path, tracking, prompts } = drive;
  const { vehicle, isSignalWeak, movedDistanceM: fixSpacingM } = state.positioning;
  const speedKmh = vehicle?.speedKmh ?? 0;
  const isEstimated = tracking.status === 'estimated';
  // Weak fixes cannot tell a slow car from a standing one.
  if (prompts && speedKmh < STANDSTILL_SPEED_KMH && !isEstimated && !isSignalWeak) return state;

  const { steps } = path.route;
  const stepIndex = findPromptedStepIndex(drive);
  const step = steps[stepIndex]!;
  const previousStep = steps[stepIndex - 1]!;
  // Between fixes the car drives on, so that a short dropout does not cost the final prompt.
  const unobservedDistanceM =
    (Math.max(0, timeMs - tracking.updatedAtMs) / 1000) * (speedKmh / KMH_PER_MPS);
  const distanceM = getStepOffsetM(path, stepIndex) - tracking.offsetM - unobservedDistanceM;
  if (distanceM < 0) return state;
  const offsetErrorM = getWeakFixErrorM(state.positioning);
  const approach = { previousStep, step, distanceM, speedKmh, fixSpacingM, offsetErrorM };
  const stage = selectDueStage(approach, !prompts);
  if (!stage) return state;
  const lastStage = getSpokenStage(state, stepIndex, stage, distanceM);
  if (lastStage && PROMPT_STAGES.indexOf(stage) <= PROMPT_STAGES.indexOf(lastStage)) return state;

  if (stage === 'early' && lastStage && timeMs - prompts!.timeMs < MIN_EARLY_PROMPT_DELAY_MS) {
    return state;
  }

  const history = {
    stepIndex,
    stage,
    timeMs,
    distanceM,
    isEstimated,
    announcedStepIndex: stepIndex - 1,
  };
  if (stage === 'follow_road') {
    // After a manoeuvre, its prompt has just named the road.
    const announcement = { kind: stage, road: prompts ? {} : previousStep.road, distanceM };
    if (previousStep.maneuver !== 'ferry') effects.push(createSpeakEffect(announcement, timeMs));
    return updateDrive(state, { prompts: history });
  }

  const isFinal = stage === 'final';
  const hadAdvancePrompt = lastStage === 'advance';
  const leadTimeS = (distanceM * KMH_PER_MPS) / speedKmh;
  const isLate = leadTimeS < MIN_FULL_PROMPT_LEAD_TIME_S;
  // With weak fixes, the prompt may come at another junction, and only the name tells them apart.
  const isBrief = isLate || (hadAdvancePrompt && offsetErrorM === 0) || isSameRoad(approach);
  // Without a distance, "turn right" means the next road on the right.
  const isSideRoadAhead = distanceM > (step.sideRoadDistanceM ?? Infinity);
  const isNear = hadAdvancePrompt || isLate || distanceM <= MAX_IMMEDIATE_DISTANCE_M;
  const isImmediate = isFinal && isNear && !isSideRoadAhead;
  // The announcement of an arrival or a stop is its final prompt.
  if (isArrivalStep(step) && (isImmediate || isArrivalSideAnnounced(state, stepIndex)))
    return state;

  // Progress trails weak fixes by up to their error, and they trail the car by as much again.
  const progressLagM = offsetErrorM > 0 ? 2 * offsetErrorM + fixSpacingM : 0;
  const chained = stage === 'early' ? undefined : findChainedStep(steps, stepIndex, progressLagM);
  // "Keep left, then keep left again" has said all that there is to say.
  const isAnnounced =
    prompts?.stepIndex === stepIndex - 1 && prompts.announcedStepIndex === stepIndex;
  // A driver who is pulling up at a stop has just heard what follows it.
  const isAtStop = previousStep.maneuver === 'waypoint' && !isPreviousStepComplete(approach);
  const isRedundant =
    isAtStop || isRepeatedFork(approach) || leadTimeS < MIN_REPEATED_PROMPT_LEAD_TIME_S;
  if (isAnnounced && isRedundant && !chained) return state;

  // In advance, a chained manoeuvre helps to choose a lane, and a chained arrival does not.
  const following = chained && (isFinal || !isArrivalStep(chained.step)) ? chained : undefined;
  const announcement: Announcement = {
    kind: 'maneuver',
    step,
    distanceM: isImmediate ? undefined : distanceM,
    isBrief,
    isUrgent: isFinal,
    followingStep: following?.step,
    followingDistanceM: following?.spokenDistanceM,
    ...getArrivalDetails(drive),
  };
  const timeToStepS = (distanceM * KMH_PER_MPS) / Math.max(speedKmh, STANDSTILL_SPEED_KMH);
  const lifetimeS = isFinal ? timeToStepS : DISTANCE_PROMPT_LIFETIME_S;
  effects.push(createSpeakEffect(announcement, timeMs, lifetimeS));
  return updateDrive(state, {
    prompts: { ...history, announcedStepIndex: chained?.stepIndex ?? stepIndex },
  });
}

import type { ArrivalDetails, InstructionStep, Language } from '@virage/contracts';

import type { Arrival, DrivingManeuver, Grammar } from './grammar.ts';
import { GRAMMARS } from './grammars.ts';
import { getRoadLabel } from './road-name.ts';

/** A driver cannot take in a whole gantry, and the sign is in view anyway. */
const MAX_SIGN_DESTINATION_COUNT = 2;

/** A second destination is spoken only if both have at most this many characters together. */
const MAX_SPOKEN_SIGN_LENGTH = 36;

/** A roundabout with a smaller change of direction is crossed, and one with a larger reverses it. */
const MIN_ROUNDABOUT_TURN_ANGLE_DEG = 25;
const MAX_ROUNDABOUT_TURN_ANGLE_DEG = 150;
const MAX_SLIGHT_TURN_ANGLE_DEG = 45;

/** At these manoeuvres a driver looks for the direction sign, not for the street's name. */
const SIGNPOSTED_MANEUVER_PATTERN = /^(exit|ramp|keep)_/;

interface ClauseOptions extends ArrivalDetails {
  isSpoken?: boolean;
  isBrief?: boolean;
}

export function getArrival(step: InstructionStep, details: ArrivalDetails): Arrival {
  const target = step.maneuver === 'waypoint' ? 'stop' : (details.arrivalTarget ?? 'destination');
  return {
    target,
    side: step.arrivalSide ?? 'ahead',
    entranceLabel: target === 'destination' ? details.entranceLabel : undefined,
  };
}

/** Returns the sign's destinations where they identify the way better than the road's name. */
export function getSignDestinations(step: InstructionStep, language: Language): string[] {
  const isSignPreferred =
    SIGNPOSTED_MANEUVER_PATTERN.test(step.maneuver) || !getRoadLabel(step.road, language);
  return isSignPreferred ? (step.signDestinations?.slice(0, MAX_SIGN_DESTINATION_COUNT) ?? []) : [];
}

function formatAction(step: InstructionStep, maneuver: DrivingManeuver, grammar: Grammar): string {
  if (maneuver === 'roundabout' && step.roundaboutExitNumber) {
    return grammar.formatRoundabout(step.roundaboutExitNumber);
  }
  const { turnAngleDeg = 0 } = step;
  if (maneuver === 'roundabout' && Math.abs(turnAngleDeg) > MIN_ROUNDABOUT_TURN_ANGLE_DEG) {
    const side = turnAngleDeg > 0 ? 'right' : 'left';
    const isUTurn = Math.abs(turnAngleDeg) > MAX_ROUNDABOUT_TURN_ANGLE_DEG;
    const isSlight = Math.abs(turnAngleDeg) <= MAX_SLIGHT_TURN_ANGLE_DEG;
    const turn = isSlight ? (`slight_${side}` as const) : side;
    return grammar.formatRoundaboutTurn(grammar.maneuvers[isUTurn ? 'uturn' : turn]);
  }
  if ((maneuver === 'exit_left' || maneuver === 'exit_right') && step.exitNumber) {
    return grammar.formatNumberedExit(step.exitNumber, maneuver === 'exit_left' ? 'left' : 'right');
  }
  return grammar.maneuvers[maneuver];
}

/** Leaves out what only a reader needs: a note in brackets, a second name and quotation marks. */
function formatSpokenName(name: string, grammar: Grammar): string {
  const note = /\((.*?)\)/.exec(name)?.[1];
  const plainName = name
    .replace(/\(.*?\)| \/ .*|["«»_]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return plainName ? grammar.formatSpokenName(plainName, note) : (note ?? name);
}

export function formatStepClause(
  step: InstructionStep,
  language: Language,
  options: ClauseOptions,
): string {
  const grammar = GRAMMARS[language];
  const { maneuver } = step;
  if (maneuver === 'arrive' || maneuver === 'waypoint') {
    const { target, side, entranceLabel } = getArrival(step, options);
    const isSideUnknown = side === 'ahead' && !entranceLabel;
    return target === 'parking_loop_end' || (isSideUnknown && options.isSpoken)
      ? grammar.upcomingArrivals[target]
      : grammar.formatArrivalSide({ target, side, entranceLabel });
  }

  const action = formatAction(step, maneuver, grammar);
  if (options.isBrief) return action;

  const road = getRoadLabel(step.road, language);
  const formatName = (name: string) => (options.isSpoken ? formatSpokenName(name, grammar) : name);
  const destinations = getSignDestinations(step, language).map(formatName);
  if (options.isSpoken && destinations.join('').length > MAX_SPOKEN_SIGN_LENGTH) {
    destinations.splice(1);
  }
  if (destinations.length > 0) return grammar.addSignDestinations(action, destinations);
  // A U-turn stays on the street that the driver is already on.
  if (!road || maneuver === 'uturn' || maneuver === 'ferry') return action;
  return grammar.addRoad(action, { ...road, text: formatName(road.text) }, maneuver);
}

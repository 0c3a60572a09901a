import type { ArrivalDetails, InstructionStep, Language, Units } from '@virage/contracts';

import { GRAMMARS } from './grammars.ts';
import { formatRoadName, getRoadNumber } from './road-name.ts';
import { formatStepClause, getSignDestinations } from './step-clause.ts';
import { capitalizeText } from './text.ts';
import { roundDisplayDistance } from './units.ts';

/** Returns a step as a written sentence: "Turn right onto Rue de Paris". */
export function formatInstruction(
  step: InstructionStep,
  language: Language,
  details: ArrivalDetails = {},
): string {
  return capitalizeText(formatStepClause(step, language, details), language);
}

/** Returns the text beside a manoeuvre's icon: what the driver reads on the signs there. */
export function formatStepLabel(
  step: InstructionStep,
  language: Language,
  details: ArrivalDetails = {},
): string {
  if (step.maneuver === 'arrive' || step.maneuver === 'waypoint') {
    return formatInstruction(step, language, details);
  }
  const destinations = getSignDestinations(step, language).join(', ');
  const parts = [
    step.exitNumber && GRAMMARS[language].formatExitLabel(step.exitNumber),
    destinations ? getRoadNumber(step.road) : formatRoadName(step.road, language),
    destinations,
  ];
  return parts.filter(Boolean).join(' · ') || formatInstruction(step, language);
}

/** Returns a distance for the screen: "250 m", "1,2 км", "0.4 mi". */
export function formatDistance(distanceM: number, units: Units, language: Language): string {
  const { decimalSeparator, unitSymbols } = GRAMMARS[language];
  const { value, unit } = roundDisplayDistance(Math.max(0, distanceM), units);
  return `${String(value).replace('.', decimalSeparator)} ${unitSymbols[unit]}`;
}

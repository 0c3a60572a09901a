import type { Announcement, Language, ManeuverAnnouncement, Units } from '@virage/contracts';

import { GRAMMARS } from './grammars.ts';
import { getRoadLabel } from './road-name.ts';
import { formatStepClause, getArrival } from './step-clause.ts';
import { capitalizeText } from './text.ts';
import { convertSpeed, roundSpokenDistance } from './units.ts';

/** Returns the text for the voice, with rounded distances and no abbreviations. */
export function formatAnnouncement(
  announcement: Announcement,
  units: Units,
  language: Language,
): string {
  return formatSentences(announcement, units, language)
    .flatMap((sentence) => (sentence ? [capitalizeText(sentence, language)] : []))
    .join('. ');
}

function formatSpokenDistance(distanceM: number, units: Units, language: Language): string {
  return GRAMMARS[language].formatSpokenDistance(roundSpokenDistance(distanceM, units));
}

function formatSentences(
  announcement: Announcement,
  units: Units,
  language: Language,
): (string | undefined)[] {
  const grammar = GRAMMARS[language];
  switch (announcement.kind) {
    case 'maneuver':
      return formatManeuverSentences(announcement, units, language);
    case 'follow_road': {
      const step = { maneuver: 'depart', road: announcement.road } as const;
      const distance = formatSpokenDistance(announcement.distanceM, units, language);
      return [
        getRoadLabel(step.road, language) && formatStepClause(step, language, { isSpoken: true }),
        grammar.formatStretchLength(distance),
      ];
    }
    case 'incident': {
      const distance = formatSpokenDistance(announcement.distanceM, units, language);
      return [grammar.formatIncident(grammar.incidents[announcement.incidentType], distance)];
    }
    case 'danger_zone':
    case 'speed_alert': {
      const { kind, zoneKind, speedLimitKmh } = announcement;
      return [
        kind === 'speed_alert' ? grammar.slowDown : undefined,
        zoneKind && grammar.zones[zoneKind],
        speedLimitKmh ? grammar.formatSpeedLimit(convertSpeed(speedLimitKmh, units)) : undefined,
      ];
    }
    case 'status':
      return [grammar.statuses[announcement.status]];
  }
}

function formatFollowingClause(
  announcement: ManeuverAnnouncement,
  units: Units,
  language: Language,
): string | undefined {
  const { step, followingStep, followingDistanceM } = announcement;
  if (!followingStep) return undefined;
  const grammar = GRAMMARS[language];
  const options = { ...announcement, isSpoken: true, isBrief: true };
  const clause = formatStepClause(followingStep, language, options);
  if (followingDistanceM === undefined) {
    return grammar.formatFollowingClause(clause, followingStep.maneuver === step.maneuver);
  }
  const distance = formatSpokenDistance(followingDistanceM, units, language);
  return grammar.formatFollowingClause(grammar.addDistance(clause, distance), false);
}

function formatManeuverSentences(
  announcement: ManeuverAnnouncement,
  units: Units,
  language: Language,
): (string | undefined)[] {
  const grammar = GRAMMARS[language];
  const { step, distanceM } = announcement;
  let clause = formatStepClause(step, language, { ...announcement, isSpoken: true });
  const followingClause = formatFollowingClause(announcement, units, language);

  if (distanceM !== undefined) {
    clause = grammar.addDistance(clause, formatSpokenDistance(distanceM, units, language));
  } else if (step.maneuver === 'arrive' || step.maneuver === 'waypoint') {
    const { target, side, entranceLabel } = getArrival(step, announcement);
    const isSideUseful = target !== 'parking_loop_end' && (side !== 'ahead' || entranceLabel);
    return [
      !isSideUseful || target === 'destination' ? grammar.arrivals[target] : undefined,
      isSideUseful ? clause : undefined,
      followingClause,
    ];
  }
  return [followingClause ? `${clause}, ${followingClause}` : clause];
}

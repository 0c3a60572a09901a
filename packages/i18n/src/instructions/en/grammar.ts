import type { Grammar } from '../grammar.ts';
import { createAbbreviationExpander, transliterateCyrillic } from '../text.ts';

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

const UNIT_NAMES = {
  meter: ['meter', 'meters'],
  kilometer: ['kilometer', 'kilometers'],
  foot: ['foot', 'feet'],
  mile: ['mile', 'miles'],
} as const;

const MILE_FRACTIONS: Record<number, string> = {
  0.25: 'a quarter of a mile',
  0.5: 'half a mile',
  0.75: 'three quarters of a mile',
};

const TARGETS = { destination: 'your destination', stop: 'your stop', parking: 'the parking' };
const SIDES = { left: 'on your left', right: 'on your right', ahead: 'ahead' };

const expandAbbreviations = createAbbreviationExpander({
  av: 'Avenue',
  ave: 'Avenue',
  bd: 'Boulevard',
  blvd: 'Boulevard',
  cad: 'Caddesi',
  cd: 'Caddesi',
  emb: 'Embankment',
  hwy: 'Highway',
  ln: 'Lane',
  nab: 'naberezhnaya',
  'pr-t': 'prospekt',
  rd: 'Road',
  sk: 'Sokak',
  sq: 'Square',
  st: 'Street',
  str: 'Street',
  ul: 'ulitsa',
  vul: 'vulytsia',
});

export const englishGrammar: Grammar = {
  decimalSeparator: '.',
  unitSymbols: { meter: 'm', kilometer: 'km', foot: 'ft', mile: 'mi' },
  maneuvers: {
    depart: 'start driving',
    continue: 'continue straight',
    slight_left: 'bear left',
    left: 'turn left',
    sharp_left: 'turn sharp left',
    slight_right: 'bear right',
    right: 'turn right',
    sharp_right: 'turn sharp right',
    uturn: 'make a U-turn',
    keep_left: 'keep left',
    keep_straight: 'keep straight',
    keep_right: 'keep right',
    ramp_left: 'take the ramp on the left',
    ramp_right: 'take the ramp on the right',
    exit_left: 'take the exit on the left',
    exit_right: 'take the exit on the right',
    merge: 'merge',
    roundabout: 'enter the roundabout',
    roundabout_exit: 'exit the roundabout',
    ferry: 'board the ferry',
    ferry_exit: 'drive off the ferry',
  },
  incidents: {
    accident: 'accident',
    construction: 'roadworks',
    closed: 'road closed',
    hazard: 'hazard',
    police: 'police check',
    other: 'incident',
  },
  zones: {
    school: 'school zone',
    crossing: 'pedestrian crossing',
    camera: 'speed camera',
    curve: 'sharp curve',
    concealed: 'danger zone',
  },
  statuses: {
    rerouting: 'rerouting',
    join_route: 'proceed to the route',
    off_route: 'you have left the route',
    faster_route: 'faster route found',
    turn_around: 'turn around when possible',
    closure_ahead: 'the road ahead is closed. No way around was found',
    closure_avoided: 'the road ahead is closed. Taking another route',
    parking_loop: 'looking for another spot nearby',
  },
  arrivals: {
    destination: 'you have arrived',
    stop: 'you have reached your stop',
    parking: 'you have reached the parking',
    parking_loop_end: 'you have completed the parking loop',
  },
  upcomingArrivals: {
    destination: 'you will arrive',
    stop: 'you will reach your stop',
    parking: 'you will reach the parking',
    parking_loop_end: 'the parking loop ends',
  },
  slowDown: 'slow down',

  // "St" is "Saint" before a name, and "Street" after one.
  formatSpokenName: (name) =>
    expandAbbreviations(transliterateCyrillic(name).replace(/\bSt(e?)\.?(?=[ -]\S)/g, 'Saint$1')),

  formatSpokenDistance({ value, unit }) {
    const [singular, plural] = UNIT_NAMES[unit];
    if (value === 1.5) return `one and a half ${plural}`;
    return MILE_FRACTIONS[value] ?? `${value} ${value === 1 ? singular : plural}`;
  },

  formatRoundabout(exitNumber) {
    const ordinal = ORDINALS[exitNumber - 1];
    return `at the roundabout, take ${ordinal ? `the ${ordinal} exit` : `exit ${exitNumber}`}`;
  },

  formatRoundaboutTurn: (turn) => `at the roundabout, ${turn}`,
  formatExitLabel: (exitNumber) => `Exit ${exitNumber}`,
  formatNumberedExit: (exitNumber, side) => `take exit ${exitNumber} on the ${side}`,
  addRoad: (clause, road, maneuver) =>
    maneuver === 'depart' ? `follow ${road.text}` : `${clause} onto ${road.text}`,
  addSignDestinations: (clause, destinations) => `${clause} toward ${destinations.join(' and ')}`,
  addDistance: (clause, distance) => `in ${distance}, ${clause}`,
  formatFollowingClause: (clause, isRepeated) => `then ${clause}${isRepeated ? ' again' : ''}`,
  formatStretchLength: (distance) => `continue for ${distance}`,

  formatArrivalSide({ target, side, entranceLabel }) {
    return `${entranceLabel ? `entrance ${entranceLabel}` : TARGETS[target]} is ${SIDES[side]}`;
  },

  formatIncident: (incident, distance) => `${incident} in ${distance}`,
  formatSpeedLimit: (speedLimit) => `speed limit ${speedLimit}`,
};

import type { Grammar } from '../grammar.ts';
import { addArticle, addPrepositionDe, formatSpokenName, getTurnPreposition } from './names.ts';

const ORDINALS =
  'première deuxième troisième quatrième cinquième sixième septième huitième neuvième'.split(' ');

const UNIT_NAMES = { meter: 'mètre', kilometer: 'kilomètre', foot: 'pied', mile: 'mile' };

const MILE_FRACTIONS: Record<number, string> = {
  0.25: 'un quart de mile',
  0.5: 'un demi-mile',
  0.75: 'trois quarts de mile',
};

const TARGETS = { destination: 'votre destination', stop: 'votre étape', parking: 'le parking' };
const SIDES = { left: 'sur votre gauche', right: 'sur votre droite', ahead: 'devant vous' };

export const frenchGrammar: Grammar = {
  decimalSeparator: ',',
  unitSymbols: { meter: 'm', kilometer: 'km', foot: 'pi', mile: 'mi' },
  maneuvers: {
    depart: 'démarrez',
    continue: 'continuez tout droit',
    slight_left: 'tournez légèrement à gauche',
    left: 'tournez à gauche',
    sharp_left: 'tournez franchement à gauche',
    slight_right: 'tournez légèrement à droite',
    right: 'tournez à droite',
    sharp_right: 'tournez franchement à droite',
    uturn: 'faites demi-tour',
    keep_left: 'serrez à gauche',
    keep_straight: 'continuez tout droit',
    keep_right: 'serrez à droite',
    ramp_left: 'prenez la bretelle à gauche',
    ramp_right: 'prenez la bretelle à droite',
    exit_left: 'prenez la sortie à gauche',
    exit_right: 'prenez la sortie à droite',
    merge: 'insérez-vous',
    roundabout: 'engagez-vous sur le rond-point',
    roundabout_exit: 'sortez du rond-point',
    ferry: 'embarquez sur le ferry',
    ferry_exit: 'quittez le ferry',
  },
  incidents: {
    accident: 'accident',
    construction: 'travaux',
    closed: 'route fermée',
    hazard: 'danger',
    police: 'contrôle de police',
    other: 'incident',
  },
  zones: {
    school: 'zone scolaire',
    crossing: 'passage piéton',
    camera: 'radar',
    curve: 'virage dangereux',
    concealed: 'zone de danger',
  },
  statuses: {
    rerouting: "recalcul de l'itinéraire",
    join_route: "rejoignez l'itinéraire",
    off_route: "vous avez quitté l'itinéraire",
    faster_route: 'itinéraire plus rapide trouvé',
    turn_around: 'faites demi-tour dès que possible',
    closure_ahead: 'la route est fermée plus loin. Aucune déviation trouvée',
    closure_avoided: "la route est fermée plus loin. Changement d'itinéraire",
    parking_loop: 'cherchons une autre place à proximité',
  },
  arrivals: {
    destination: 'vous êtes arrivé',
    stop: 'vous avez atteint votre étape',
    parking: 'vous êtes arrivé au parking',
    parking_loop_end: 'vous avez terminé la boucle',
  },
  upcomingArrivals: {
    destination: 'vous serez arrivé',
    stop: 'vous atteindrez votre étape',
    parking: 'vous arriverez au parking',
    parking_loop_end: 'la boucle se termine',
  },
  slowDown: 'ralentissez',

  formatSpokenName,

  formatSpokenDistance({ value, unit }) {
    const name = UNIT_NAMES[unit];
    if (value === 1.5) return `un ${name} et demi`;
    return MILE_FRACTIONS[value] ?? (value === 1 ? `un ${name}` : `${value} ${name}s`);
  },

  formatRoundabout: (exitNumber) =>
    `au rond-point, prenez la ${ORDINALS[exitNumber - 1] ?? `${exitNumber}e`} sortie`,
  formatRoundaboutTurn: (turn) => `au rond-point, ${turn}`,
  formatExitLabel: (exitNumber) => `Sortie ${exitNumber}`,
  formatNumberedExit: (exitNumber, side) =>
    `prenez la sortie ${exitNumber} à ${side === 'left' ? 'gauche' : 'droite'}`,

  addRoad(clause, road, maneuver) {
    if (maneuver === 'depart') return `suivez ${addArticle(road)}`;
    const isIndirect = /^(exit|ramp|roundabout|ferry|keep_(left|right))/.test(maneuver);
    return `${clause} ${isIndirect ? 'vers' : getTurnPreposition(road)} ${addArticle(road)}`;
  },

  addSignDestinations: (clause, destinations) =>
    `${clause} en direction ${destinations.map(addPrepositionDe).join(' et ')}`,
  addDistance: (clause, distance) => `dans ${distance}, ${clause}`,
  formatFollowingClause: (clause, isRepeated) =>
    `puis ${isRepeated ? clause.replace(/ez(-vous)? /, '$&encore ') : clause}`,
  formatStretchLength: (distance) => `continuez sur ${distance}`,

  formatArrivalSide({ target, side, entranceLabel }) {
    const subject = entranceLabel ? `l'entrée ${entranceLabel}` : TARGETS[target];
    return `${subject} se trouve ${SIDES[side]}`;
  },

  formatIncident: (incident, distance) => `${incident} dans ${distance}`,
  formatSpeedLimit: (speedLimit) => `vitesse limitée à ${speedLimit}`,
};

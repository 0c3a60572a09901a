import type { DrivingManeuver, Grammar } from '../grammar.ts';
import type { DistanceUnit } from '../units.ts';
import { declineStreetName } from './declension.ts';
import { formatSpokenName } from './names.ts';
import { type CountedNoun, spellOrdinal, spellQuantity } from './numerals.ts';

const UNIT_NOUNS: Record<DistanceUnit, CountedNoun> = {
  meter: { forms: ['метр', 'метра', 'метров'], gender: 'masculine' },
  kilometer: { forms: ['километр', 'километра', 'километров'], gender: 'masculine' },
  foot: { forms: ['фут', 'фута', 'футов'], gender: 'masculine' },
  mile: { forms: ['милю', 'мили', 'миль'], gender: 'feminine' },
};

const MILE_FRACTIONS: Record<number, string> = {
  0.25: 'четверть мили',
  0.5: 'полмили',
  0.75: 'три четверти мили',
};

/** One drives «по» a street after these manoeuvres, and turns «на» it after the others. */
const STRAIGHT_MANEUVERS: DrivingManeuver[] = ['depart', 'continue', 'keep_straight'];

/** One turns «в переулок», but «на улицу». */
const ENCLOSED_STREET_PATTERN = /(^| )(переулок|провулок|тупик|т[оу]ннель)( |$)/;

const TARGETS = { destination: 'пункт назначения', stop: 'ваша остановка', parking: 'парковка' };
const SIDES = { left: 'слева', right: 'справа', ahead: 'впереди' };

function getTurnPreposition(name: string): string {
  if (!ENCLOSED_STREET_PATTERN.test(name)) return 'на';
  // «во Второй», «во 2-й», «во Вспольный».
  return /^([вф][^аеёиоуыэюяії]|2-)/i.test(name) ? 'во' : 'в';
}

export const russianGrammar: Grammar = {
  decimalSeparator: ',',
  unitSymbols: { meter: 'м', kilometer: 'км', foot: 'фт', mile: 'ми' },
  maneuvers: {
    depart: 'начните движение',
    continue: 'двигайтесь прямо',
    slight_left: 'плавно поверните налево',
    left: 'поверните налево',
    sharp_left: 'круто поверните налево',
    slight_right: 'плавно поверните направо',
    right: 'поверните направо',
    sharp_right: 'круто поверните направо',
    uturn: 'развернитесь',
    keep_left: 'держитесь левее',
    keep_straight: 'двигайтесь прямо',
    keep_right: 'держитесь правее',
    ramp_left: 'сверните налево',
    ramp_right: 'сверните направо',
    exit_left: 'съезжайте налево',
    exit_right: 'съезжайте направо',
    merge: 'перестройтесь в основной поток',
    roundabout: 'выезжайте на круг',
    roundabout_exit: 'съезжайте с круга',
    ferry: 'заезжайте на паром',
    ferry_exit: 'съезжайте с парома',
  },
  incidents: {
    accident: 'авария',
    construction: 'дорожные работы',
    closed: 'дорога перекрыта',
    hazard: 'опасность на дороге',
    police: 'пост полиции',
    other: 'происшествие на дороге',
  },
  zones: {
    school: 'рядом школа',
    crossing: 'впереди пешеходный переход',
    camera: 'впереди камера',
    curve: 'впереди крутой поворот',
    concealed: 'опасная зона',
  },
  statuses: {
    rerouting: 'перестраиваю маршрут',
    join_route: 'выезжайте на маршрут',
    off_route: 'вы ушли с маршрута',
    faster_route: 'найден более быстрый маршрут',
    turn_around: 'развернитесь при первой возможности',
    closure_ahead: 'дорога впереди перекрыта. Объезд не найден',
    closure_avoided: 'дорога впереди перекрыта. Маршрут изменён',
    parking_loop: 'поищем другое место поблизости',
  },
  arrivals: {
    destination: 'вы приехали',
    stop: 'вы доехали до своей остановки',
    parking: 'вы приехали к парковке',
    parking_loop_end: 'круг поиска парковки завершён',
  },
  upcomingArrivals: {
    destination: 'вы прибудете на место',
    stop: 'ваша остановка',
    parking: 'парковка',
    parking_loop_end: 'конец круга',
  },
  slowDown: 'снизьте скорость',

  formatSpokenName,

  formatSpokenDistance({ value, unit }) {
    if (value === 1.5) return unit === 'mile' ? 'полторы мили' : 'полтора километра';
    return MILE_FRACTIONS[value] ?? spellQuantity(value, UNIT_NOUNS[unit]);
  },

  formatRoundabout: (exitNumber) =>
    `на круге сверните на ${spellOrdinal(exitNumber, 'masculine') ?? `${exitNumber}-й`} съезд`,
  formatRoundaboutTurn: (turn) => `на круге ${turn}`,
  formatExitLabel: (exitNumber) => `Съезд ${exitNumber}`,
  formatNumberedExit: (exitNumber, side) =>
    `сверните ${side === 'left' ? 'налево' : 'направо'} на съезд ${exitNumber}`,

  addRoad(clause, { text }, maneuver) {
    if (STRAIGHT_MANEUVERS.includes(maneuver)) {
      return `${maneuver === 'depart' ? 'двигайтесь' : clause} по ${declineStreetName(text, 'dative')}`;
    }
    const target = `${getTurnPreposition(text)} ${declineStreetName(text, 'accusative')}`;
    if (maneuver === 'merge') return `выезжайте ${target}`;
    const needsComma = maneuver.startsWith('keep_') || clause.includes(' на ');
    return `${clause}${needsComma ? ',' : ''} ${target}`;
  },

  // A quotation of the sign needs no declension, which is unreliable for the names of towns.
  addSignDestinations: (clause, destinations) =>
    `${clause} по указателю «${destinations.join(', ')}»`,
  addDistance: (clause, distance) => `через ${distance} ${clause}`,
  formatFollowingClause: (clause, isRepeated) => `затем ${isRepeated ? 'снова ' : ''}${clause}`,
  formatStretchLength: (distance) => `прямо ${distance}`,

  formatArrivalSide({ target, side, entranceLabel }) {
    if (!entranceLabel) return `${TARGETS[target]} ${SIDES[side]}`;
    return `${/^\d/.test(entranceLabel) ? 'подъезд' : 'вход'} ${entranceLabel} ${SIDES[side]}`;
  },

  formatIncident: (incident, distance) => `через ${distance} ${incident}`,
  formatSpeedLimit: (speedLimit) => `ограничение ${speedLimit}`,
};

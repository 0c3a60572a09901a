import type { DrivingManeuver, Grammar } from '../grammar.ts';
import { addDativeSuffix, formatSpokenName } from './names.ts';

const ORDINALS = 'birinci ikinci üçüncü dördüncü beşinci altıncı yedinci sekizinci'.split(' ');

const UNIT_NAMES = { meter: 'metre', kilometer: 'kilometre', foot: 'fit', mile: 'mil' };

const FRACTIONS: Record<number, string> = {
  0.25: 'çeyrek',
  0.5: 'yarım',
  0.75: 'üç çeyrek',
  1.5: 'bir buçuk',
};

/** The "-ip" form of each imperative, which links it to the next verb. */
const CONVERBS: Record<string, string> = { dönün: 'dönüp', çıkın: 'çıkıp', inin: 'inip' };

const STRAIGHT_MANEUVERS: DrivingManeuver[] = ['continue', 'keep_straight'];

const TARGETS = { destination: 'varış noktanız', stop: 'durağınız', parking: 'park yeri' };
const SIDES = { left: 'solunuzda', right: 'sağınızda', ahead: 'önünüzde' };

function formatEntrance(label: string): string {
  return /^\d/.test(label) ? `${label} numaralı giriş` : `${label} girişi`;
}

export const turkishGrammar: Grammar = {
  decimalSeparator: ',',
  unitSymbols: { meter: 'm', kilometer: 'km', foot: 'ft', mile: 'mil' },
  maneuvers: {
    depart: 'yola çıkın',
    continue: 'düz devam edin',
    slight_left: 'hafif sola dönün',
    left: 'sola dönün',
    sharp_left: 'keskin sola dönün',
    slight_right: 'hafif sağa dönün',
    right: 'sağa dönün',
    sharp_right: 'keskin sağa dönün',
    uturn: 'U dönüşü yapın',
    keep_left: 'soldan devam edin',
    keep_straight: 'düz devam edin',
    keep_right: 'sağdan devam edin',
    ramp_left: 'soldaki bağlantı yoluna girin',
    ramp_right: 'sağdaki bağlantı yoluna girin',
    exit_left: 'soldaki çıkıştan çıkın',
    exit_right: 'sağdaki çıkıştan çıkın',
    merge: 'ana yola katılın',
    roundabout: 'döner kavşağa girin',
    roundabout_exit: 'kavşaktan çıkın',
    ferry: 'feribota binin',
    ferry_exit: 'feribottan inin',
  },
  incidents: {
    accident: 'kaza var',
    construction: 'yol çalışması var',
    closed: 'yol kapalı',
    hazard: 'tehlike var',
    police: 'polis kontrolü var',
    other: 'bir olay bildirildi',
  },
  zones: {
    school: 'okul bölgesi',
    crossing: 'yaya geçidi',
    camera: 'hız kamerası',
    curve: 'keskin viraj',
    concealed: 'tehlikeli bölge',
  },
  statuses: {
    rerouting: 'rota yeniden hesaplanıyor',
    join_route: 'rotaya doğru ilerleyin',
    off_route: 'rotadan çıktınız',
    faster_route: 'daha hızlı bir rota bulundu',
    turn_around: 'uygun bir yerden geri dönün',
    closure_ahead: 'ileride yol kapalı. Başka yol bulunamadı',
    closure_avoided: 'ileride yol kapalı. Rota değiştirildi',
    parking_loop: 'yakında başka bir park yeri arıyoruz',
  },
  arrivals: {
    destination: 'hedefinize ulaştınız',
    stop: 'durağınıza ulaştınız',
    parking: 'park yerine ulaştınız',
    parking_loop_end: 'park turunu tamamladınız',
  },
  upcomingArrivals: {
    destination: 'hedefinize ulaşacaksınız',
    stop: 'durağınıza ulaşacaksınız',
    parking: 'park yerine ulaşacaksınız',
    parking_loop_end: 'park turu bitiyor',
  },
  slowDown: 'yavaşlayın',

  formatSpokenName,
  formatSpokenDistance: ({ value, unit }) => `${FRACTIONS[value] ?? value} ${UNIT_NAMES[unit]}`,
  formatRoundabout: (exitNumber) =>
    `döner kavşakta ${ORDINALS[exitNumber - 1] ?? `${exitNumber}.`} çıkıştan çıkın`,
  formatRoundaboutTurn: (turn) => `döner kavşakta ${turn}`,
  formatExitLabel: (exitNumber) => `Çıkış ${exitNumber}`,
  formatNumberedExit: (exitNumber, side) =>
    `${side === 'left' ? 'soldaki' : 'sağdaki'} ${exitNumber} numaralı çıkıştan çıkın`,

  addRoad(clause, road, maneuver) {
    if (maneuver === 'depart') return `${road.text} boyunca ilerleyin`;
    if (maneuver === 'merge') return `${addDativeSuffix(road)} katılın`;
    if (STRAIGHT_MANEUVERS.includes(maneuver)) return `${road.text} üzerinden ${clause}`;
    // The interchange's name adds nothing to its exit number.
    if (clause.includes('numaralı') && road.text.endsWith('Kavşağı')) return clause;
    const verbIndex = clause.lastIndexOf(' ') + 1;
    const converb = CONVERBS[clause.slice(verbIndex)];
    return converb
      ? `${clause.slice(0, verbIndex)}${converb} ${addDativeSuffix(road)} girin`
      : `${road.text} yönünde ${clause}`;
  },

  addSignDestinations: (clause, destinations) => `${destinations.join(' ve ')} yönünde ${clause}`,
  addDistance: (clause, distance) => `${distance} sonra ${clause}`,
  formatFollowingClause: (clause, isRepeated) => `ardından ${isRepeated ? 'tekrar ' : ''}${clause}`,
  formatStretchLength: (distance) => `${distance} düz devam edin`,

  formatArrivalSide({ target, side, entranceLabel }) {
    return `${entranceLabel ? formatEntrance(entranceLabel) : TARGETS[target]} ${SIDES[side]}`;
  },

  formatIncident: (incident, distance) => `${distance} ileride ${incident}`,
  formatSpeedLimit: (speedLimit) => `hız sınırı ${speedLimit}`,
};

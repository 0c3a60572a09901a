import { INCIDENT_TYPES, LANGUAGES, MANEUVER_TYPES } from '@virage/contracts';
import { describe, expect, test } from 'vitest';

import {
  formatAnnouncement,
  formatDistance,
  formatInstruction,
  formatStepLabel,
} from '../index.ts';

const speakStep = (language, step, fields = {}, units = 'km') =>
  formatAnnouncement({ kind: 'maneuver', step: { road: {}, ...step }, ...fields }, units, language);

const speakTurn = (language, name) => speakStep(language, { maneuver: 'right', road: { name } });

const EXIT = {
  maneuver: 'exit_right',
  road: { numbers: ['A 81'] },
  exitNumber: '7',
  signDestinations: ['Le Mans', 'Angers', 'Paris'],
};

describe('Russian', () => {
  test.each([
    ['Тверская улица', 'Тверскую улицу', 'Тверской улице'],
    ['Большая Бронная улица', 'Большую Бронную улицу', 'Большой Бронной улице'],
    ['1-я Тверская-Ямская ул.', 'первую Тверскую-Ямскую улицу', 'первой Тверской-Ямской улице'],
    ['3-я улица Ямского Поля', 'третью улицу Ямского Поля', 'третьей улице Ямского Поля'],
    ['3-й переулок Тружеников', 'третий переулок Тружеников', 'третьему переулку Тружеников'],
    ['31-я линия', '31-ю линию', '31-й линии'],
    ['Нижний Журавлёв пер.', 'Нижний Журавлёв переулок', 'Нижнему Журавлёву переулку'],
    ['Гаврикова улица', 'Гаврикову улицу', 'Гавриковой улице'],
    ['ул.Ленина', 'улицу Ленина', 'улице Ленина'],
    ['улица Земляной Вал', 'улицу Земляной Вал', 'улице Земляной Вал'],
    ['переулок Шамиевой', 'переулок Шамиевой', 'переулку Шамиевой'],
    ['улица Учительская', 'улицу Учительскую', 'улице Учительской'],
    ['Набережная улица', 'Набережную улицу', 'Набережной улице'],
    ['Новодевичья наб.', 'Новодевичью набережную', 'Новодевичьей набережной'],
    ['Ленинградский пр-т', 'Ленинградский проспект', 'Ленинградскому проспекту'],
    ['Третье Транспортное кольцо', 'Третье Транспортное кольцо', 'Третьему Транспортному кольцу'],
    ['Варшавское ш.', 'Варшавское шоссе', 'Варшавскому шоссе'],
    ['Лефортовский тоннель', 'Лефортовский тоннель', 'Лефортовскому тоннелю'],
    [
      'Авиаконструктора Антонова улица',
      'улицу Авиаконструктора Антонова',
      'улице Авиаконструктора Антонова',
    ],
    ['Луговая', 'Луговую', 'Луговой'],
    ['Петровка', 'Петровку', 'Петровке'],
    ['Большая Ордынка', 'Большую Ордынку', 'Большой Ордынке'],
    ['улица Большая Ордынка', 'улицу Большая Ордынка', 'улице Большая Ордынка'],
    ['Ленина', 'Ленина', 'Ленина'],
    ['Маршала Рыбалка', 'Маршала Рыбалка', 'Маршала Рыбалка'],
    ['Радио ул.', 'улицу Радио', 'улице Радио'],
    ['4-я улица (Акбулак)', 'четвёртую улицу', 'четвёртой улице'],
    ['Рубежівська вулиця / вулиця Олега Мудрака', 'Рубежівську вулицю', 'Рубежівській вулиці'],
    ['МКАД', 'МКАД', 'МКАД'],
    ['Вірменська вулиця', 'Вірменську вулицю', 'Вірменській вулиці'],
    ['Ержанов көшесі', 'улицу Ержанов', 'улице Ержанов'],
  ])('declines %s', (name, accusative, dative) => {
    expect(speakTurn('ru', name)).toBe(
      `Поверните направо ${/пер|тоннель/.test(name) ? 'в' : 'на'} ${accusative}`,
    );
    expect(speakStep('ru', { maneuver: 'continue', road: { name } })).toBe(
      `Двигайтесь прямо по ${dative}`,
    );
  });

  test.each([
    ['Волгоградский проспект', 'Волгоградского проспекта'],
    ['Садовая-Триумфальная улица', 'Садовой-Триумфальной улицы'],
    ['улица Красная Пресня', 'улицы Красная Пресня'],
    ['Варшавское шоссе', 'Варшавского шоссе'],
    ['проспект Мира', 'проспекта Мира'],
    ['Липовая аллея', 'Липовой аллеи'],
    ['МКАД', 'МКАД'],
  ])('names the frontage road of %s', (street, genitive) => {
    const road = { name: `${street} (дублёр)` };
    expect(speakTurn('ru', road.name)).toBe(`Поверните направо на дублёр ${genitive}`);
    expect(speakStep('ru', { maneuver: 'depart', road })).toBe(`Двигайтесь по дублёру ${genitive}`);
  });

  test.each([
    ['2-й переулок Тружеников', 'во второй переулок Тружеников'],
    ['Вспольный переулок', 'во Вспольный переулок'],
    ['Волков переулок', 'в Волков переулок'],
  ])('chooses the preposition for %s', (name, expectedPhrase) => {
    expect(speakTurn('ru', name)).toBe(`Поверните направо ${expectedPhrase}`);
  });

  test("a sign's inverted names are spoken in their natural order", () => {
    const signDestinations = ['Радио ул.', 'Беговая ул.'];
    expect(speakStep('ru', { maneuver: 'keep_left', signDestinations })).toBe(
      'Держитесь левее по указателю «улица Радио, Беговая улица»',
    );
  });

  test.each([
    [247, 'km', 'двести пятьдесят метров'],
    [980, 'km', 'один километр'],
    [1450, 'km', 'полтора километра'],
    [2040, 'km', 'два километра'],
    [5100, 'km', 'пять километров'],
    [12_000, 'km', 'двенадцать километров'],
    [21_000, 'km', 'двадцать один километр'],
    [1_243_000, 'km', 'тысячу двести сорок три километра'],
    [150, 'mi', 'пятьсот футов'],
    [800, 'mi', 'полмили'],
    [1600, 'mi', 'одну милю'],
    [3200, 'mi', 'две мили'],
    [8000, 'mi', 'пять миль'],
  ])('speaks %i m in %s', (distanceM, units, expectedDistance) => {
    expect(speakStep('ru', { maneuver: 'left' }, { distanceM }, units)).toBe(
      `Через ${expectedDistance} поверните налево`,
    );
  });
});

test.each([
  ['Bağdat Caddesi', "Bağdat Caddesi'ne"],
  ['Bağdat Cd.', "Bağdat Caddesi'ne"],
  ['Bağdat Caddesi Cd.', "Bağdat Caddesi'ne"],
  ['Dr. Suphi Ezgin Sk.', "Doktor Suphi Ezgin Sokağı'na"],
  ['Moda Sokak', "Moda Sokak'a"],
  ['1203. Sk.', "1203. Sokak'a"],
  ['5. Cadde', "5. Cadde'ye"],
  ['Haliç Köprüsü', "Haliç Köprüsü'ne"],
  ['İSTİKLAL CADDESİ', "İSTİKLAL CADDESİ'ne"],
  ['ATATÜRK BULVARI', "ATATÜRK BULVARI'na"],
  ['MODA SOKAK', "MODA SOKAK'a"],
  ['Uyanış Sokağı;', "Uyanış Sokağı'na"],
  ['Kıyı_Boyu_Sokak', "Kıyı Boyu Sokak'a"],
  ['Tavukçu Yolu Caddesi (İMES İstikameti)', "Tavukçu Yolu Caddesi'ne"],
  ['Fatih S.M. Köp', "Fatih Sultan Mehmet Köprüsü'ne"],
  ['K.Bakkalköy Yolu', "Küçük Bakkalköy Yolu'na"],
  ['K. Karabekir Caddesi', "K. Karabekir Caddesi'ne"],
  ['O-1-O-2 Çamlıca Bağlantısı', "Çamlıca Bağlantısı'na"],
  ['TEM', 'TEM yoluna'],
  ['D100', 'D100 yoluna'],
])('Turkish adds a suffix to %s, and no second street type', (name, expectedName) => {
  expect(speakTurn('tr', name)).toBe(`Sağa dönüp ${expectedName} girin`);
});

test.each([
  ['Rue de Paris', 'dans la rue de Paris'],
  ['Bd de la Liberté', 'sur le boulevard de la Liberté'],
  ['Av. St-Michel', "sur l'avenue Saint-Michel"],
  ['Allée Mozart', "dans l'allée Mozart"],
  ['Rue Pierre Langlais (Père et Fils)', 'dans la rue Pierre Langlais'],
  ['Carrefour Jouaust', 'vers le carrefour Jouaust'],
  ['Тверская', 'sur Tverskaya'],
])('French chooses the article and preposition for %s', (name, expectedPhrase) => {
  expect(speakTurn('fr', name)).toBe(`Tournez à droite ${expectedPhrase}`);
});

test.each([
  ['en', 'km', 'In 800 meters, take exit 7 on the right toward Le Mans and Angers'],
  ['en', 'mi', 'In half a mile, take exit 7 on the right toward Le Mans and Angers'],
  ['fr', 'km', "Dans 800 mètres, prenez la sortie 7 à droite en direction du Mans et d'Angers"],
  ['tr', 'mi', 'Yarım mil sonra Le Mans ve Angers yönünde sağdaki 7 numaralı çıkıştan çıkın'],
  ['ru', 'km', 'Через восемьсот метров сверните направо на съезд 7 по указателю «Le Mans, Angers»'],
])('an exit is spoken in %s and %s with its number and destinations', (language, units, text) => {
  expect(speakStep(language, EXIT, { distanceM: 790 }, units)).toBe(text);
});

test.each([
  ['en', 'Turn left, then turn left again', 'In 300 meters, you will arrive'],
  [
    'ru',
    'Поверните налево, затем снова поверните налево',
    'Через триста метров вы прибудете на место',
  ],
  ['tr', 'Sola dönün, ardından tekrar sola dönün', '300 metre sonra hedefinize ulaşacaksınız'],
  ['fr', 'Tournez à gauche, puis tournez encore à gauche', 'Dans 300 mètres, vous serez arrivé'],
])('%s has phrases for a repeated turn and a destination ahead', (language, turns, arrival) => {
  const step = { maneuver: 'left', road: {} };
  expect(speakStep(language, step, { followingStep: step })).toBe(turns);
  expect(speakStep(language, { maneuver: 'arrive' }, { distanceM: 300 })).toBe(arrival);
});

test.each([
  ['en', 'Your stop is on your right. Then in 100 meters, turn left'],
  ['ru', 'Ваша остановка справа. Затем через сто метров поверните налево'],
  ['tr', 'Durağınız sağınızda. Ardından 100 metre sonra sola dönün'],
  ['fr', 'Votre étape se trouve sur votre droite. Puis dans 100 mètres, tournez à gauche'],
])('%s chains a turn and its distance to a stop', (language, text) => {
  const fields = { followingStep: { maneuver: 'left', road: {} }, followingDistanceM: 90 };
  expect(speakStep(language, { maneuver: 'waypoint', arrivalSide: 'right' }, fields)).toBe(text);
});

test('a long sign is spoken up to its first destination, and written in full', () => {
  const step = { ...EXIT, signDestinations: ['Laval', 'Centre Hospitalier Universitaire Sud'] };
  expect(speakStep('en', step)).toBe('Take exit 7 on the right toward Laval');
  expect(formatInstruction(step, 'en')).toMatch(/Laval and Centre Hospitalier/);
});

test.each([
  ['en', -90, 'At the roundabout, turn left'],
  ['en', -30, 'At the roundabout, bear left'],
  ['en', 0, 'Enter the roundabout'],
  ['ru', 60, 'На круге поверните направо'],
  ['tr', -60, 'Döner kavşakta sola dönün'],
  ['fr', 170, 'Au rond-point, faites demi-tour'],
])('%s describes a roundabout of %i° without an exit number', (language, turnAngleDeg, text) => {
  expect(speakStep(language, { maneuver: 'roundabout', turnAngleDeg })).toBe(text);
});

test("a street's name in the app's language is preferred", () => {
  const road = { name: 'Мінская вуліца', localizedNames: { ru: 'Минская улица' } };
  expect(formatInstruction({ maneuver: 'left', road }, 'ru')).toBe(
    'Поверните налево на Минскую улицу',
  );
  expect(formatInstruction({ maneuver: 'left', road }, 'en')).toBe('Turn left onto Мінская вуліца');
});

test.each([
  [EXIT, 'Exit 7 · A 81 · Le Mans, Angers'],
  [{ maneuver: 'left', road: { name: 'Rocade', numbers: ['N 136'] } }, 'N 136 · Rocade'],
  [{ maneuver: 'left', road: {} }, 'Turn left'],
  [{ maneuver: 'left', road: { numbers: ['34-11', 'D-100'] } }, 'D-100'],
  [{ maneuver: 'arrive', road: {}, arrivalSide: 'right' }, 'Entrance 2 is on your right'],
])('the label of %j', (step, expectedLabel) => {
  expect(formatStepLabel(step, 'en', { entranceLabel: '2' })).toBe(expectedLabel);
});

test.each([
  [254, 'km', 'en', '250 m'],
  [996, 'km', 'en', '1 km'],
  [1240, 'km', 'ru', '1,2 км'],
  [12_600, 'km', 'fr', '13 km'],
  [100, 'mi', 'en', '330 ft'],
  [2000, 'mi', 'en', '1.2 mi'],
])('%i m is shown in %s and %s as %s', (distanceM, units, language, expectedText) => {
  expect(formatDistance(distanceM, units, language)).toBe(expectedText);
});

test('a speed limit is spoken in the chosen units', () => {
  const alert = { kind: 'speed_alert', speedLimitKmh: 80 };
  expect(formatAnnouncement(alert, 'mi', 'en')).toBe('Slow down. Speed limit 50');
});

test.each(LANGUAGES)('%s has a complete sentence for every manoeuvre and incident', (language) => {
  const details = [{}, { road: { name: 'Nom' }, roundaboutExitNumber: 23 }, EXIT];
  const texts = [
    ...MANEUVER_TYPES.flatMap((maneuver) =>
      details.flatMap((fields) => [
        speakStep(language, { ...fields, maneuver }),
        speakStep(language, { ...fields, maneuver }, { distanceM: 400, followingStep: EXIT }, 'mi'),
      ]),
    ),
    ...INCIDENT_TYPES.map((incidentType) =>
      formatAnnouncement({ kind: 'incident', incidentType, distanceM: 800 }, 'km', language),
    ),
  ];
  for (const text of texts) {
    expect(text).toMatch(/^[\p{Lu}\d]/u);
    expect(text).not.toMatch(/undefined|NaN| {2}|[ ,]$/);
  }
});

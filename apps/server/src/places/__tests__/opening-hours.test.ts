import { expect, test } from 'vitest';

import { evaluateOpeningHours } from '../opening-hours.ts';
import { CITIES } from './search-map.ts';

const VLADIVOSTOK = { lat: 43.12, lng: 131.89 };
/** A Wednesday: 08:30 in Rennes, 10:30 in Moscow and Istanbul, 17:30 in Vladivostok. */
const NOW = new Date('2027-01-20T07:30:00Z');

test.each([
  [CITIES.rennes, false, { at: '2027-01-20T09:00:00.000+01:00', weekdayIndex: 2, minute: 540 }],
  [CITIES.moscow, true, { at: '2027-01-20T17:00:00.000+03:00', weekdayIndex: 2, minute: 1020 }],
  [VLADIVOSTOK, false, { at: '2027-01-21T09:00:00.000+10:00', weekdayIndex: 3, minute: 540 }],
])('the state at %o follows the local time', (point, isOpen, nextChange) => {
  const workday = [{ fromMinute: 540, toMinute: 1020 }];
  expect(evaluateOpeningHours('Mo-Fr 09:00-17:00', point, NOW)).toEqual({
    isOpen,
    nextChange,
    todayIndex: 2,
    week: [workday, workday, workday, workday, workday, [], []],
  });
});

test('a place that never closes has no next change', () => {
  expect(evaluateOpeningHours('24/7', CITIES.moscow, NOW)).toMatchObject({
    isOpen: true,
    nextChange: undefined,
    week: Array(7).fill([{ fromMinute: 0, toMinute: 1440 }]),
  });
});

test('hours past midnight belong to the evening on which they start', () => {
  const { isOpen, week } = evaluateOpeningHours('Tu 22:00-09:00', CITIES.rennes, NOW);
  expect(isOpen).toBe(true);
  expect(week).toEqual([[], [{ fromMinute: 1320, toMinute: 1980 }], [], [], [], [], []]);
});

test('a public holiday closes a place in France', () => {
  const bastilleDay = new Date('2027-07-14T10:00:00Z');
  const hours = 'Mo-Su 09:00-19:00; PH off';
  expect(evaluateOpeningHours(hours, CITIES.rennes, bastilleDay).isOpen).toBe(false);
});

test.each(['istanbul', 'almaty', 'minsk', 'kyiv'])(
  'a holiday rule does not break the hours in %s',
  (city) => {
    for (const hours of [
      'Mo-Su 09:00-19:00; PH off',
      'Mo-Su 09:00-19:00, PH off',
      'Mo-Su,PH 09:00-19:00',
      'SH off; 09:00-19:00',
    ]) {
      expect(evaluateOpeningHours(hours, CITIES[city], NOW).isOpen).toBe(true);
    }
  },
);

test.each(['sometimes', '"sur rendez-vous"', 'Mo-Fr 25:99', '08:00-sunset'])(
  '%j is not evaluated',
  (hours) => {
    expect(evaluateOpeningHours(hours, CITIES.rennes, NOW)).toBeUndefined();
  },
);

import { expect, test } from '@jest/globals';
import { createI18n } from '@virage/i18n';

import { formatNextChange, formatWeeklyHours } from '../opening-hours.ts';

const english = createI18n('en');
const MONDAY_NOON_MS = Date.parse('2026-06-15T12:00:00Z');
const createInterval = (fromHour, toHour) => ({ fromMinute: fromHour * 60, toMinute: toHour * 60 });

test.each([
  [true, '2026-06-15T19:30:00Z', 0, 1170, 'Closes at 19:30'],
  [true, '2026-06-16T02:00:00Z', 1, 120, 'Closes at 02:00'],
  [true, '2026-06-20T22:00:00Z', 5, 1320, 'Closes Sat at 22:00'],
  [false, '2026-06-15T14:00:00Z', 0, 840, 'Opens at 14:00'],
  [false, '2026-06-16T09:00:00Z', 1, 540, 'Opens Tue at 09:00'],
  [false, '2026-06-22T08:00:00Z', 0, 480, 'Opens Mon at 08:00'],
])('isOpen %s with a change at %s', (isOpen, at, weekdayIndex, minute, expected) => {
  const hours = { isOpen, todayIndex: 0, nextChange: { at, weekdayIndex, minute } };
  expect(formatNextChange(hours, MONDAY_NOON_MS, english)).toBe(expected);
});

test('joins consecutive days with the same hours, and omits closed days', () => {
  const workday = [createInterval(9, 12.5), createInterval(14, 19)];
  const hours = { week: [workday, workday, [], workday, workday, [createInterval(18, 26)], []] };
  expect(formatWeeklyHours(hours, english)).toEqual([
    'Mon–Tue 09:00–\u206012:30, 14:00–\u206019:00',
    'Thu–Fri 09:00–\u206012:30, 14:00–\u206019:00',
    'Sat 18:00–\u206002:00',
  ]);
  expect(formatWeeklyHours(hours, createI18n('ru')).at(-1)).toBe('сб 18:00–\u206002:00');
});

test('a place that never closes', () => {
  const hours = { isOpen: true, week: Array(7).fill([createInterval(0, 24)]) };
  expect(formatNextChange(hours, MONDAY_NOON_MS, english)).toBe('Open 24 hours');
  expect(formatWeeklyHours(hours, english)).toEqual(['Every day 24 hours']);
});

import type { OpeningHours } from '@virage/contracts';
import type { i18n } from 'i18next';

/** The word joiner keeps a time range on one line. */
const NO_BREAK_DASH = '–\u2060';

const MINUTES_PER_DAY = 1440;
const REFERENCE_MONDAY = { year: 2024, monthIndex: 0, day: 1 };

type DayIntervals = OpeningHours['week'][number];

function formatWeekday(weekdayIndex: number, language: string): string {
  const { year, monthIndex, day } = REFERENCE_MONDAY;
  return new Date(year, monthIndex, day + weekdayIndex, 12).toLocaleDateString(language, {
    weekday: 'short',
  });
}

function formatMinute(minute: number): string {
  const parts = [Math.floor((minute % MINUTES_PER_DAY) / 60), minute % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function formatIntervals(intervals: DayIntervals, { t }: i18n): string {
  return intervals
    .map(({ fromMinute, toMinute }) =>
      fromMinute === 0 && toMinute >= MINUTES_PER_DAY
        ? t('place.hours.allDay')
        : `${formatMinute(fromMinute)}${NO_BREAK_DASH}${formatMinute(toMinute)}`,
    )
    .join(', ');
}

/** Returns when the place next opens or closes, such as "Closes at 19:30". */
export function formatNextChange(
  { isOpen, nextChange, todayIndex }: OpeningHours,
  currentTimeMs: number,
  { t, language }: i18n,
): string {
  if (!nextChange) return t(isOpen ? 'place.hours.alwaysOpen' : 'place.hours.title');
  const time = formatMinute(nextChange.minute);
  // Today's weekday can also mean the same day of next week.
  const isWithinDay = Date.parse(nextChange.at) - currentTimeMs < MINUTES_PER_DAY * 60_000;
  if (isWithinDay && (isOpen || nextChange.weekdayIndex === todayIndex)) {
    return t(isOpen ? 'place.hours.closesAt' : 'place.hours.opensAt', { time });
  }
  const day = formatWeekday(nextChange.weekdayIndex, language);
  return t(isOpen ? 'place.hours.closesOn' : 'place.hours.opensOn', { day, time });
}

/** Returns a line for each run of open days with the same hours, such as "Mon–Sat 09:00–19:30". */
export function formatWeeklyHours({ week }: OpeningHours, translator: i18n): string[] {
  const dayTexts = week.map((intervals) => formatIntervals(intervals, translator));
  const lines: string[] = [];
  let firstIndex = 0;
  dayTexts.forEach((text, lastIndex) => {
    if (text === dayTexts[lastIndex + 1]) return;
    const days =
      lastIndex - firstIndex === week.length - 1
        ? translator.t('place.hours.everyDay')
        : [...new Set([firstIndex, lastIndex])]
            .map((index) => formatWeekday(index, translator.language))
            .join('–');
    if (text) lines.push(`${days} ${text}`);
    firstIndex = lastIndex + 1;
  });
  return lines;
}

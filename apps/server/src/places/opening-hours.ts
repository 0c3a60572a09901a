import { TZDate } from '@date-fns/tz';
import type { OpeningHours, Point } from '@virage/contracts';
import { getCountryCode } from '@virage/geo';
import { addDays, differenceInCalendarDays, getISODay, startOfDay, transpose } from 'date-fns';
import { find as findTimeZones } from 'geo-tz';
import OpeningHoursRules, { type nominatim_object as RuleLocation } from 'opening_hours';

const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 1440;
/** The library throws, and logs an error, on a holiday rule that it has no dates for. */
const KNOWN_HOLIDAYS_COUNTRY_CODES = ['fr', 'ru', 'ua', 'by'];

/** Returns undefined for `hours` that are malformed or only a comment, which the app shows as written. */
export function evaluateOpeningHours(
  hours: string,
  point: Point,
  now: Date,
): OpeningHours | undefined {
  const [timeZone] = findTimeZones(point.lat, point.lng);
  // The library works in the process's time zone, so it gets dates that show the place's wall clock.
  const wallClockNow = transpose(new TZDate(now, timeZone), Date);
  const today = startOfDay(wallClockNow);
  const intervals = listOpenIntervals(hours, point, today);
  if (!intervals) return undefined;

  const getMinute = (date: Date) =>
    differenceInCalendarDays(date, today) * MINUTES_PER_DAY +
    date.getHours() * 60 +
    date.getMinutes();
  const todayIndex = getISODay(today) - 1;
  const week = Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
    const dayStart =
      ((weekdayIndex - todayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK) * MINUTES_PER_DAY;
    return intervals.flatMap(([from, to]) =>
      clipToDay(getMinute(from) - dayStart, getMinute(to) - dayStart),
    );
  });

  const [from, to] = intervals.find(([, end]) => end > wallClockNow) ?? [];
  const isOpen = from !== undefined && from <= wallClockNow;
  const change = isOpen ? to : from;
  const nextChange =
    change && change <= addDays(wallClockNow, DAYS_PER_WEEK)
      ? {
          at: transpose(change, TZDate.tz(timeZone!)).toISOString(),
          weekdayIndex: getISODay(change) - 1,
          minute: getMinute(change) % MINUTES_PER_DAY,
        }
      : undefined;
  return { isOpen, todayIndex, nextChange, week };
}

function listOpenIntervals(hours: string, point: Point, today: Date): [Date, Date][] | undefined {
  const countryCode = getCountryCode(point)?.toLowerCase() ?? '';
  // School holidays differ by region, which is not known here.
  const unknownHolidays = KNOWN_HOLIDAYS_COUNTRY_CODES.includes(countryCode) ? 'SH' : '[PS]H';
  const rules = removeHolidays(hours, unknownHolidays);
  const location: RuleLocation = {
    lat: point.lat,
    lon: point.lng,
    address: { country_code: countryCode, state: '' },
  };
  try {
    const intervals = new OpeningHoursRules(rules, location).getOpenIntervals(
      addDays(today, -1),
      addDays(today, DAYS_PER_WEEK + 2),
    );
    const certainIntervals = intervals.filter(([, , isUnknown]) => !isUnknown);
    if (certainIntervals.length === 0 && intervals.length > 0) return undefined;
    return certainIntervals.map(([from, to]) => [from, to]);
  } catch {
    return undefined;
  }
}

/** Removes a holiday from lists of weekdays, and the rules that are only about it. */
function removeHolidays(hours: string, holidayPattern: string): string {
  return hours
    .replace(new RegExp(`${holidayPattern}, ?|(?<=\\b[A-Z][a-zH]), ?${holidayPattern}`, 'g'), '')
    .replace(new RegExp(`^${holidayPattern}[^;]*;?|[;,] ?${holidayPattern}[^;]*`, 'g'), '');
}

/** An interval shorter than a day belongs whole to the day on which it starts. A longer one is cut. */
function clipToDay(fromMinute: number, toMinute: number): OpeningHours['week'][number] {
  if (toMinute <= 0 || fromMinute >= MINUTES_PER_DAY) return [];
  if (toMinute - fromMinute < MINUTES_PER_DAY)
    return fromMinute < 0 ? [] : [{ fromMinute, toMinute }];
  return [{ fromMinute: Math.max(0, fromMinute), toMinute: Math.min(MINUTES_PER_DAY, toMinute) }];
}

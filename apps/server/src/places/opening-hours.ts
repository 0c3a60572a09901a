import { TZDate } from '@date-fns/tz';
import type { OpeningHours, Point } from '@virage/contracts';
import { getCountryCode } from '@virage/geo';
import { addDays, differenceInCalendarDays, getISODay, startOfDay, transpose } from 'date-fns';
import { find as findTimeZones } from 'geo-tz';
import { LRUCache } from 'lru-cache';
import OpeningHoursRules, { type nominatim_object as RuleLocation } from 'opening_hours';

const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 1440;
/** The library throws, and logs an error, on a holiday rule that it has no dates for. */
const KNOWN_HOLIDAYS_COUNTRY_CODES = ['fr', 'ru', 'ua', 'by'];
/** The library cannot compute these in the place's time zone, and assumes 06:00 and 18:00. */
const SOLAR_EVENT = /sunrise|sunset|dawn|dusk/i;

/** By country and hours. Parsing costs twenty times as much as a lookup, and an entry about 26 kB. */
const rulesCache = new LRUCache<string, OpeningHoursRules>({ max: 1000 });

/** Returns undefined for `hours` that cannot be evaluated, which the app shows as written. */
export function evaluateOpeningHours(
  hours: string,
  point: Point,
  now: Date,
): OpeningHours | undefined {
  const { timeZone, wallClockNow } = getLocalTime(point, now);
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
          at: transpose(change, TZDate.tz(timeZone)).toISOString(),
          weekdayIndex: getISODay(change) - 1,
          minute: getMinute(change) % MINUTES_PER_DAY,
        }
      : undefined;
  return { isOpen, todayIndex, nextChange, week };
}

/** Returns false for `hours` that cannot be evaluated, or that leave the state at `now` unknown. */
export function isClosedAt(hours: string, point: Point, now: Date): boolean {
  const { wallClockNow } = getLocalTime(point, now);
  try {
    const rules = parseRules(hours, point);
    return !rules.getState(wallClockNow) && !rules.getUnknown(wallClockNow);
  } catch {
    return false;
  }
}

/** The library works in the process's time zone, so it gets dates that show the place's wall clock. */
function getLocalTime({ lat, lng }: Point, now: Date): { timeZone: string; wallClockNow: Date } {
  const timeZone = findTimeZones(lat, lng)[0]!;
  return { timeZone, wallClockNow: transpose(new TZDate(now, timeZone), Date) };
}

/** Throws if `hours` are malformed or name a solar event. */
function parseRules(hours: string, point: Point): OpeningHoursRules {
  if (SOLAR_EVENT.test(hours)) throw new Error('`hours` name a solar event.');
  const countryCode = getCountryCode(point)?.toLowerCase() ?? '';
  const cacheKey = `${countryCode}:${hours}`;
  let rules = rulesCache.get(cacheKey);
  if (!rules) {
    // School holidays differ by region, which is not known here.
    const unknownHolidays = KNOWN_HOLIDAYS_COUNTRY_CODES.includes(countryCode) ? 'SH' : '[PS]H';
    const location: RuleLocation = {
      lat: point.lat,
      lon: point.lng,
      address: { country_code: countryCode, state: '' },
    };
    rules = new OpeningHoursRules(removeHolidays(hours, unknownHolidays), location);
    rulesCache.set(cacheKey, rules);
  }
  return rules;
}

function listOpenIntervals(hours: string, point: Point, today: Date): [Date, Date][] | undefined {
  try {
    const intervals = parseRules(hours, point).getOpenIntervals(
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

import type { Point } from '@virage/contracts';
import { getTimes } from 'suncalc';

const DEFAULT_SUNRISE_HOUR = 7;
const DEFAULT_SUNSET_HOUR = 19;

/** Without a position, it assumes fixed hours on the phone's clock. */
export function isDaylight(timeMs: number, position?: Point): boolean {
  const date = new Date(timeMs);
  if (!position)
    return date.getHours() >= DEFAULT_SUNRISE_HOUR && date.getHours() < DEFAULT_SUNSET_HOUR;
  const { sunrise, sunset, alwaysUp = false } = getTimes(date, position.lat, position.lng);
  return sunrise && sunset ? date >= sunrise && date < sunset : alwaysUp;
}

import type { BorderCrossing, Route, TrafficLevel } from '@virage/contracts';
import { getCumulativeDistancesM } from '@virage/geo';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import { formatClockTime } from '../../lib/format-time.ts';

const TRAFFIC_BAR_CELL_COUNT = 24;
const LEVELS_BY_SEVERITY: TrafficLevel[] = ['slow', 'jam'];

/**
 * Divides the route into cells of equal length, each with the worst level in it, so that a short jam
 * on a long route stays visible. Adjacent cells of one level are merged.
 */
export function getTrafficBarParts({ polyline, trafficSegments }: Route) {
  const offsetsM = getCumulativeDistancesM(polyline);
  const cellLengthM = offsetsM[polyline.length - 1]! / TRAFFIC_BAR_CELL_COUNT;
  const cells = new Array<TrafficLevel>(TRAFFIC_BAR_CELL_COUNT).fill('free');
  for (const level of LEVELS_BY_SEVERITY) {
    for (const { fromIdx, toIdx } of trafficSegments.filter((segment) => segment.level === level)) {
      cells.fill(
        level,
        Math.floor(offsetsM[fromIdx]! / cellLengthM),
        Math.ceil(offsetsM[toIdx]! / cellLengthM),
      );
    }
  }
  const parts: { level: TrafficLevel; cellCount: number }[] = [];
  for (const level of cells) {
    const lastPart = parts.at(-1);
    if (lastPart?.level === level) lastPart.cellCount++;
    else parts.push({ level, cellCount: 1 });
  }
  return parts;
}

export function formatArrivalTime(
  departureTimeMs: number,
  durationS: number,
  t: TFunction,
): string {
  const arrivalTimeMs = departureTimeMs + durationS * 1000;
  const time = formatClockTime(arrivalTimeMs);
  // A short drive across midnight needs no day.
  const days = durationS < 12 * 3600 ? 0 : differenceInCalendarDays(arrivalTimeMs, departureTimeMs);
  return days === 0 ? time : t('routePreview.arrivalOnLaterDay', { time, days });
}

export function formatBorderCrossing({ toCountry }: BorderCrossing, t: TFunction): string {
  return t('routePreview.border', { country: t(`routePreview.countries.${toCountry ?? 'other'}`) });
}

/** Returns what a driver must know before choosing the route, besides its incidents. */
export function getRouteWarnings(route: Route, t: TFunction): string[] {
  const worstLevel = (['jam', 'slow'] as const).find((level) =>
    route.trafficSegments.some((segment) => segment.level === level),
  );
  return [
    worstLevel && t(`routePreview.traffic.${worstLevel}`),
    route.hasToll && t('routePreview.toll'),
    route.ferries.length > 0 && t('routePreview.ferry'),
    route.hasUnpaved && t('routePreview.unpaved'),
    ...new Set(route.borderCrossings.map((crossing) => formatBorderCrossing(crossing, t))),
  ].filter((warning) => typeof warning === 'string');
}

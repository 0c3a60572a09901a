import type { Language, Units } from '@virage/contracts';
import type { RouteProgress } from '@virage/guidance';
import { formatDistance } from '@virage/i18n';
import type { TFunction } from 'i18next';

import { formatClockTime } from '../../lib/format-time.ts';

type Remainder = Pick<RouteProgress, 'arrivalTimeMs' | 'remainingDurationS' | 'remainingDistanceM'>;

/** Returns the arrival time, and the remaining time and distance, each as a number above its unit. */
export function getRemainingFigures(
  { arrivalTimeMs, remainingDurationS, remainingDistanceM }: Remainder,
  { t, units, language }: { t: TFunction; units: Units; language: Language },
): { value: string; caption: string }[] {
  const minutes = Math.max(1, Math.round(remainingDurationS / 60));
  const [distance = '', distanceUnit = ''] = formatDistance(
    remainingDistanceM,
    units,
    language,
  ).split(/\s/);
  return [
    { value: formatClockTime(arrivalTimeMs), caption: t('guidance.summary.arrival') },
    minutes < 60
      ? { value: String(minutes), caption: t('guidance.summary.minutes') }
      : {
          value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
          caption: t('guidance.summary.hours'),
        },
    { value: distance, caption: distanceUnit },
  ];
}

import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';

/** How often a screen that shows ages renews its time. */
export const AGE_REFRESH_INTERVAL_MS = 15_000;

/** Returns "now", "12 min", "3 h" or "2 d". */
export function formatShortAge(time: string | number, nowMs: number, t: TFunction): string {
  const days = differenceInDays(nowMs, time);
  if (days > 0) return t('chat.age.days', { days });
  const hours = differenceInHours(nowMs, time);
  if (hours > 0) return t('common.duration.hours', { hours });
  const minutes = differenceInMinutes(nowMs, time);
  return minutes > 0 ? t('common.duration.minutes', { minutes }) : t('chat.age.now');
}

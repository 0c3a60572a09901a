import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

/** Rounds to whole minutes, and to no less than one. */
export function formatDuration(durationS: number, t: TFunction): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.duration.minutes', { minutes });
  if (minutes === 0) return t('common.duration.hours', { hours });
  return t('common.duration.hoursAndMinutes', { hours, minutes });
}

/** Uses the 24-hour clock in every language, as all six countries do. */
export function formatClockTime(timeMs: number): string {
  return lightFormat(timeMs, 'HH:mm');
}

export function formatDateTime(timeMs: number, language: string): string {
  const date = new Date(timeMs).toLocaleDateString(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return `${date}, ${formatClockTime(timeMs)}`;
}

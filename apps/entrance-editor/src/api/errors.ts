import { errorResponseSchema, type ErrorResponse, isErrorCode } from '@virage/contracts';
import { isAxiosError } from 'axios';
import type { i18n } from 'i18next';

export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error) ? errorResponseSchema.safeParse(error.response?.data).data : undefined;
}

export function formatBanMessage(bannedUntil: string, { t, language }: i18n): string {
  const date = new Date(bannedUntil).toLocaleString(language, {
    dateStyle: 'long',
    timeStyle: 'short',
  });
  return t('editor.errors.banned', { date });
}

export function formatErrorMessage(error: unknown, i18n: i18n): string {
  const { t, language } = i18n;
  if (isAxiosError(error) && !error.response) return t('common.noConnection');
  const { code = '', bannedUntil, retryAfterS = 0 } = getErrorResponse(error) ?? {};
  if (bannedUntil) return formatBanMessage(bannedUntil, i18n);
  if (code === 'RATE_LIMITED' && retryAfterS > 60) {
    const time = new Date(Date.now() + retryAfterS * 1000).toLocaleTimeString(language, {
      timeStyle: 'short',
    });
    return t('editor.errors.limitReached', { time });
  }
  return t(`common.errors.${isErrorCode(code) ? code : 'INTERNAL_ERROR'}`);
}

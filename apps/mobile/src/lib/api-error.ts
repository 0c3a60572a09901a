import type { ErrorCode, ErrorDetails } from '@virage/contracts';
import type { i18n } from 'i18next';

import { formatDateTime, formatDuration } from './format-time.ts';

type ApiErrorCode = ErrorCode | 'NO_CONNECTION';

/** A refused or failed request, over HTTP or the socket. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterS?: number;
  readonly bannedUntil?: string;

  constructor(code: ApiErrorCode, { retryAfterS, bannedUntil }: ErrorDetails = {}) {
    super(`API request failed with code ${code}`);
    this.code = code;
    this.retryAfterS = retryAfterS;
    this.bannedUntil = bannedUntil;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns false where the server has refused the request, and would refuse it again. */
export function isRetryableError(error: unknown): boolean {
  return (
    !(error instanceof ApiError) ||
    hasErrorCode(error, 'NO_CONNECTION', 'SERVICE_UNAVAILABLE', 'RATE_LIMITED', 'INTERNAL_ERROR')
  );
}

/** Returns text for the user. The server's own `message` is never shown. */
export function formatErrorMessage(error: unknown, { t, language }: i18n): string {
  if (!(error instanceof ApiError)) return t('common.errors.INTERNAL_ERROR');
  const { code, retryAfterS, bannedUntil } = error;
  if (code === 'USER_BANNED' && bannedUntil) {
    return t('common.bannedUntil', { date: formatDateTime(Date.parse(bannedUntil), language) });
  }
  if (code === 'RATE_LIMITED' && retryAfterS) {
    const duration =
      retryAfterS <= 90
        ? t('common.duration.seconds', { seconds: Math.ceil(retryAfterS) })
        : formatDuration(Math.ceil(retryAfterS / 60) * 60, t);
    return t('common.retryAfter', { duration });
  }
  return t(`common.errors.${code}`);
}

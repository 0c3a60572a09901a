const UNAVAILABLE_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'POOL_ENQUEUELIMIT',
  'PROTOCOL_CONNECTION_LOST',
  'PROTOCOL_SEQUENCE_TIMEOUT',
  'ER_SERVER_SHUTDOWN',
  'ER_CON_COUNT_ERROR',
  'ER_QUERY_INTERRUPTED',
  'ER_CONNECTION_KILLED',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_LOCK_DEADLOCK',
]);

/** TypeORM copies the driver's `code` onto the errors that it throws. */
export function getDriverErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getDriverErrorCode(error) === 'ER_DUP_ENTRY';
}

/** The same call can succeed later. mysql2 marks every error of a closed connection as `fatal`. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  const isFatal = error instanceof Error && 'fatal' in error && error.fatal === true;
  return isFatal || UNAVAILABLE_ERROR_CODES.has(getDriverErrorCode(error) ?? '');
}

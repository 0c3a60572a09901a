import { HttpException } from '@nestjs/common';
import type { ErrorCode, ErrorDetails } from '@virage/contracts';

import { isDatabaseUnavailableError } from '../database/database-errors.ts';

const DATABASE_RETRY_AFTER_S = 5;

/** A refusal that reaches the client as an HTTP error or a socket acknowledgement. */
export class ApiException extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function toApiException(error: unknown): ApiException {
  if (error instanceof ApiException) return error;
  if (isDatabaseUnavailableError(error)) {
    return new ApiException('SERVICE_UNAVAILABLE', 'The database is unavailable.', {
      retryAfterS: DATABASE_RETRY_AFTER_S,
    });
  }
  if (error instanceof Error) {
    // Express's middleware reports a bad request as an error with a `status` property.
    const status =
      error instanceof HttpException
        ? error.getStatus()
        : 'status' in error
          ? Number(error.status)
          : 500;
    if (status === 404) return new ApiException('NOT_FOUND', 'The resource does not exist.');
    if (status === 413) return new ApiException('PAYLOAD_TOO_LARGE', error.message);
    if (status >= 400 && status < 500) return new ApiException('VALIDATION_FAILED', error.message);
  }
  return new ApiException('INTERNAL_ERROR', 'Internal server error.');
}

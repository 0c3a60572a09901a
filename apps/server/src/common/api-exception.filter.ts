import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@virage/contracts';
import type { Response } from 'express';

import { type ApiException, toApiException } from './api-exception.ts';

/** Does nothing once the response has begun. */
export function sendErrorResponse(
  response: Response<ErrorResponse>,
  { code, message, details }: ApiException,
): void {
  if (response.headersSent) return;
  if (details.retryAfterS !== undefined)
    response.setHeader('Retry-After', Math.ceil(details.retryAfterS));
  response
    .status(HTTP_STATUS_BY_ERROR_CODE[code])
    .setHeader('Cache-Control', 'no-store')
    .type('json')
    .json({ code, message, ...details });
}

/** Answers every failed HTTP request with `{code, message}`. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const exception = toApiException(error);
    const response = host.switchToHttp().getResponse<Response<ErrorResponse>>();
    // A handler that outlives its deadline fails when it tries to send a second response.
    if (exception.code === 'INTERNAL_ERROR' && !response.writableEnded) this.logger.error(error);
    sendErrorResponse(response, exception);
  }
}

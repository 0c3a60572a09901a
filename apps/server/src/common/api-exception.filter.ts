import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@virage/contracts';
import type { Response } from 'express';

import { toApiException } from './api-exception.ts';

/** Answers every failed HTTP request with `{code, message}`. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { code, message, details } = toApiException(error);
    if (code === 'INTERNAL_ERROR') this.logger.error(error);
    const response = host.switchToHttp().getResponse<Response<ErrorResponse>>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterS !== undefined)
      response.setHeader('Retry-After', Math.ceil(details.retryAfterS));
    response
      .status(HTTP_STATUS_BY_ERROR_CODE[code])
      .setHeader('Cache-Control', 'no-store')
      .type('json')
      .json({ code, message, ...details });
  }
}

import {
  applyDecorators,
  type ArgumentsHost,
  type CallHandler,
  Catch,
  type ExecutionContext,
  Logger,
  type NestInterceptor,
  UseFilters,
  UseInterceptors,
  type WsExceptionFilter,
} from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import type { Acknowledgement, Refusal } from '@virage/contracts';
import { map, type Observable } from 'rxjs';

import { toApiException } from '../common/api-exception.ts';

class AcknowledgementInterceptor implements NestInterceptor {
  intercept(
    _context: ExecutionContext,
    next: CallHandler<object | undefined>,
  ): Observable<Acknowledgement> {
    return next.handle().pipe(map((result) => ({ ok: true as const, ...result })));
  }
}

/** Nest's own filter emits an `exception` event, and leaves the acknowledgement unanswered. */
@Catch()
class RefusalFilter implements WsExceptionFilter {
  private readonly logger = new Logger(RefusalFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { code, details } = toApiException(error);
    if (code === 'INTERNAL_ERROR') this.logger.error(error);
    const acknowledge = host.getArgByIndex<((refusal: Refusal) => void) | undefined>(2);
    acknowledge?.({ ok: false, reason: code, ...details });
  }
}

/**
 * Declares a Socket.IO gateway. A handler's result is acknowledged as `{ok: true, ...result}`, and
 * an exception from a handler, a guard or a pipe as `{ok: false, reason}`.
 */
export function RealtimeGateway(): ClassDecorator {
  return applyDecorators(
    WebSocketGateway(),
    UseInterceptors(new AcknowledgementInterceptor()),
    UseFilters(new RefusalFilter()),
  );
}

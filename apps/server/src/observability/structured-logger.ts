import type { LoggerService } from '@nestjs/common';
import { type DestinationStream, type Level, type Logger, pino } from 'pino';

import { ApiException } from '../common/api-exception.ts';
import { OperatorError } from '../common/operator-error.ts';
import { getDriverErrorCode } from '../database/database-errors.ts';

/**
 * The message of a library's error can quote an SQL parameter, an email address or a coordinate,
 * so only its type, code and stack frames are logged.
 */
function describeError(error: Error): object {
  return {
    type: error.constructor.name,
    code: getDriverErrorCode(error),
    message:
      error instanceof OperatorError || error instanceof ApiException ? error.message : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => /^\s+at /.test(line))
      .map((line) => line.trim()),
  };
}

/** Writes the entries of Nest's `Logger` as JSON lines. An entry is a text, an object or an error. */
export class StructuredLogger implements LoggerService {
  private readonly logger: Logger;

  constructor(
    level: string,
    destination: DestinationStream = pino.destination({
      sync: false,
      minLength: 4096,
      periodicFlush: 100,
    }),
  ) {
    this.logger = pino(
      {
        level,
        timestamp: pino.stdTimeFunctions.isoTime,
        formatters: { level: (label) => ({ level: label }) },
      },
      destination,
    );
  }

  log(entry: unknown, ...parameters: unknown[]): void {
    const isFrameworkDetail =
      /^(InstanceLoader|RoutesResolver|RouterExplorer|WebSocketsController|Nest\w+)$/.test(
        String(parameters.at(-1)),
      );
    this.writeEntry(isFrameworkDetail ? 'debug' : 'info', entry, parameters);
  }

  warn(entry: unknown, ...parameters: unknown[]): void {
    this.writeEntry('warn', entry, parameters);
  }

  error(entry: unknown, ...parameters: unknown[]): void {
    this.writeEntry('error', entry, parameters);
  }

  debug(entry: unknown, ...parameters: unknown[]): void {
    this.writeEntry('debug', entry, parameters);
  }

  /** Nest passes the logger's context as the last parameter. */
  private writeEntry(level: Level, entry: unknown, parameters: unknown[]): void {
    const fields =
      entry instanceof Error
        ? { error: describeError(entry) }
        : typeof entry === 'object'
          ? entry
          : { msg: entry };
    this.logger[level]({ context: parameters.at(-1), ...fields });
  }
}

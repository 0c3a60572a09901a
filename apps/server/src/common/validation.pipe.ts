import { StandardSchemaValidationPipe } from '@nestjs/common';
import { isErrorCode } from '@virage/contracts';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { ApiException } from './api-exception.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Compiles each schema on its first use. zod then parses valid input several times faster. */
class CompilingValidationPipe extends StandardSchemaValidationPipe {
  private readonly compileSchema = memoize((schema: z.ZodType) => z.compile(schema));

  protected override validate<Output>(value: unknown, schema: z.ZodType) {
    return super.validate<Output>(value, this.compileSchema(schema));
  }
}

/**
 * Validates the `schema` of a `@Body`, `@Query`, `@Param` or `@MessageBody` parameter. A schema
 * selects a code other than `VALIDATION_FAILED` by using that code as its issue's message.
 */
export const validationPipe = new CompilingValidationPipe({
  exceptionFactory(issues) {
    const descriptions = issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(({ path = [], message }) => {
      const keys = path.map((segment) =>
        String(typeof segment === 'object' ? segment.key : segment),
      );
      return `${keys.join('.') || 'input'}: ${message}`;
    });
    const code = issues.map(({ message }) => message).find(isErrorCode) ?? 'VALIDATION_FAILED';
    return new ApiException(code, descriptions.join('; '));
  },
});

import { StandardSchemaValidationPipe } from '@nestjs/common';
import { isErrorCode } from '@virage/contracts';

import { ApiException } from './api-exception.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

/**
 * Validates the `schema` of a `@Body`, `@Query`, `@Param` or `@MessageBody` parameter. A schema
 * selects a code other than `VALIDATION_FAILED` by using that code as its issue's message.
 */
export const validationPipe = new StandardSchemaValidationPipe({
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

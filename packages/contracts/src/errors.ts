import { z } from 'zod';

/** Every error code, with its HTTP status. Socket acknowledgements use the same codes. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  VALIDATION_FAILED: 400,
  CODE_INVALID: 400,
  TEXT_EMPTY: 400,
  TEXT_TOO_LONG: 400,
  LINK_BLOCKED: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  USER_BANNED: 403,
  NOT_FOUND: 404,
  NICKNAME_TAKEN: 409,
  CONFLICT: 409,
  PAYLOAD_TOO_LARGE: 413,
  OUTSIDE_COVERAGE: 422,
  MAP_DATA_MISSING: 422,
  ROUTE_NOT_FOUND: 422,
  REPORT_EXPIRED: 422,
  FEATURE_DISABLED: 422,
  ENTRANCE_TOO_FAR: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.keys(HTTP_STATUS_BY_ERROR_CODE).includes(code);
}

const errorDetailsSchema = z.object({
  retryAfterS: z.number().optional(),
  /** Sent with `USER_BANNED`. */
  bannedUntil: z.string().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** `code` is any string, so that a released app can parse the errors of a newer server. */
export const errorResponseSchema = errorDetailsSchema.extend({
  code: z.string(),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

import type { RequestHandler } from 'express';

import { sendErrorResponse } from '../common/api-exception.filter.ts';
import { ApiException } from '../common/api-exception.ts';

const DEADLINE_MS = 8000;
/** These wait for the route queue, match a whole feed or send an email, and have their own limits. */
const LONG_REQUEST_PATTERN = /^\/(routes|traffic\/feed|auth\/code)/;
const LONG_DEADLINE_MS = 120_000;

/** Answers 503 when a request hangs, as it does when MySQL stalls without closing its connections. */
export const enforceResponseDeadline: RequestHandler = (request, response, next) => {
  const deadlineMs = LONG_REQUEST_PATTERN.test(request.path) ? LONG_DEADLINE_MS : DEADLINE_MS;
  const timer = setTimeout(() => {
    sendErrorResponse(
      response,
      new ApiException('SERVICE_UNAVAILABLE', `No result within ${deadlineMs} ms.`, {
        retryAfterS: 5,
      }),
    );
  }, deadlineMs);
  response.once('close', () => clearTimeout(timer));
  next();
};

import { createHash, timingSafeEqual } from 'node:crypto';

import { ApiException } from './api-exception.ts';

export function parseBearerToken(authorizationHeader: string | undefined): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorizationHeader ?? '')?.[1];
}

/** Guards an operator's endpoint, which refuses every request while `expectedToken` is unset. */
export function assertOperatorToken(
  authorizationHeader: string | undefined,
  expectedToken: string | undefined,
): void {
  const hashToken = (token: string) => createHash('sha256').update(token).digest();
  const token = parseBearerToken(authorizationHeader);
  if (!token || !expectedToken || !timingSafeEqual(hashToken(token), hashToken(expectedToken))) {
    throw new ApiException('UNAUTHORIZED', 'The bearer token is missing or wrong.');
  }
}

import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { User, UserRole } from '@virage/contracts';

/** The first argument of a handler's context: the HTTP request, or the socket. */
export interface AuthenticatedClient {
  user?: User;
}

/** Answers `FORBIDDEN` to a user with any other role. */
export const RequireRole = Reflector.createDecorator<UserRole>();

/** Answers `USER_BANNED` while the user is banned. */
export const RejectBannedUsers = Reflector.createDecorator<void, boolean>({
  transform: () => true,
});

/** The `User` that `AccessGuard` loaded. A `@Public()` handler has none. */
export const CurrentUser = createParamDecorator(
  (_data: unknown, context: ExecutionContext) => context.getArgByIndex<AuthenticatedClient>(0).user,
);
